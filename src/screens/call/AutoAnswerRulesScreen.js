import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshQueries } from '@api/queryClient';
import { useAutoAnswerRuleList } from '@api/services/autoAnswerRules';
import { useMemberList } from '@api/services/members';
import AutoAnswerRuleRow from '@components/calls/AutoAnswerRuleRow';
import MemberPickerSheet from '@components/MemberPickerSheet';
import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SectionLabel,
} from '@components/ui';
import { getShortName } from '@utils/names';
import AllCallersSwitch from './components/AllCallersSwitch';
import { isPatient } from '@utils/roles';

const CallerRules = ({ rules, members }) => (
  <ListGroup>
    {members.flatMap(member =>
      rules
        .filter(({ staffId }) => staffId === member.id)
        .map(rule => (
          <AutoAnswerRuleRow
            key={`${rule.patientId}:${rule.staffId}`}
            rule={rule}
            title={member.displayName}
            leading={<Avatar member={member} size={40} />}
          />
        )),
    )}
  </ListGroup>
);

const AutoAnswerRulesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [selectedPatientId, setSelectedPatientId] = useState(null);
  const [isPickingPatient, setIsPickingPatient] = useState(false);
  const membersQuery = useMemberList();
  const patients = membersQuery.data?.filter(isPatient) ?? [];
  const patient =
    patients.find(({ id }) => id === selectedPatientId) ?? patients[0];
  const rulesQuery = useAutoAnswerRuleList(patient?.id);

  const selectPatient = ({ id }) => {
    setSelectedPatientId(id);
    setIsPickingPatient(false);
  };

  return (
    <Screen
      title={t('calls.autoAnswer.title')}
      onRefresh={() => refreshQueries()}
    >
      <QueryState
        isCompact
        query={membersQuery}
        isEmpty={() => !patient}
        empty={
          <EmptyState
            icon="phone-check"
            title={t('calls.autoAnswer.emptyTitle')}
            message={t('calls.autoAnswer.emptyMessage')}
            actionLabel={t('calls.autoAnswer.addPatient')}
            actionIcon="account-plus"
            onAction={() =>
              navigation.navigate('InviteMember', { role: 'patient' })
            }
          />
        }
      >
        {members => (
          <>
            <ListGroup>
              <ListRow
                title={patient.displayName}
                subtitle={t(
                  patients.length > 1
                    ? 'calls.autoAnswer.changePatient'
                    : 'people.role.patient',
                )}
                leading={<Avatar member={patient} />}
                hasChevron={patients.length > 1}
                onPress={
                  patients.length > 1
                    ? () => setIsPickingPatient(true)
                    : undefined
                }
              />
            </ListGroup>
            <SectionLabel>{t('calls.autoAnswer.callers')}</SectionLabel>
            <QueryState isCompact query={rulesQuery}>
              {rules => (
                <>
                  {rules.length > 1 && (
                    <AllCallersSwitch key={patient.id} rules={rules} />
                  )}
                  <CallerRules rules={rules} members={members} />
                </>
              )}
            </QueryState>
            <Notice
              icon="shield-account-outline"
              message={t('calls.autoAnswer.explanation', {
                name: getShortName(patient.displayName),
              })}
            />
          </>
        )}
      </QueryState>
      <MemberPickerSheet
        isVisible={isPickingPatient}
        onClose={() => setIsPickingPatient(false)}
        title={t('calls.autoAnswer.choosePatient')}
        filter={isPatient}
        selectedIds={[patient?.id]}
        onSelect={selectPatient}
      />
    </Screen>
  );
};

export default AutoAnswerRulesScreen;
