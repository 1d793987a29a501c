import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshQueries } from '@api/queryClient';
import { useAutoAnswerRuleList } from '@api/services/autoAnswerRules';
import { useMember } from '@api/services/members';
import AutoAnswerRuleRow from '@components/calls/AutoAnswerRuleRow';
import MemberPickerSheet from '@components/MemberPickerSheet';
import PagedList from '@components/PagedList';
import {
  Avatar,
  EmptyState,
  GroupedRow,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SectionLabel,
} from '@components/ui';
import { usePatientList } from '@hooks/usePatientList';
import { spacing } from '@theme';
import { getShortName } from '@utils/names';
import { isPatient } from '@utils/roles';
import AllCallersSwitch from './components/AllCallersSwitch';

const CallerRule = ({ rule }) => {
  const member = useMember(rule.staffId).data;
  return (
    member && (
      <AutoAnswerRuleRow
        rule={rule}
        name={member.displayName}
        leading={<Avatar member={member} size={40} />}
        testID="auto-answer-row"
      />
    )
  );
};

/** `onChangePatient` is undefined if the group has no other patient. */
const PatientRules = ({ patient, onChangePatient }) => {
  const { t } = useTranslation();
  const query = useAutoAnswerRuleList(patient.id);
  const rules = query.data ?? [];

  const header = (
    <View style={styles.header}>
      <ListGroup>
        <ListRow
          name={patient.displayName}
          subtitle={t(
            onChangePatient
              ? 'calls.autoAnswer.changePatient'
              : 'people.role.patient',
          )}
          leading={<Avatar member={patient} />}
          hasChevron={Boolean(onChangePatient)}
          onPress={onChangePatient}
        />
      </ListGroup>
      <Notice
        icon="shield-account-outline"
        message={t('calls.autoAnswer.explanation', {
          name: getShortName(patient.displayName),
        })}
      />
      <SectionLabel>{t('calls.autoAnswer.callers')}</SectionLabel>
      <QueryState isCompact query={query}>
        {() => rules.length > 1 && <AllCallersSwitch patientId={patient.id} />}
      </QueryState>
    </View>
  );

  const renderItem = ({ item: rule, index }) => (
    <GroupedRow isFirst={index === 0} isLast={index === rules.length - 1}>
      {/* The key keeps a recycled row from showing another rule's pending save. */}
      <CallerRule key={rule.staffId} rule={rule} />
    </GroupedRow>
  );

  return (
    <PagedList
      query={query}
      data={rules}
      keyExtractor={rule => rule.staffId}
      renderItem={renderItem}
      onRefresh={() => refreshQueries()}
      ListHeaderComponent={header}
    />
  );
};

const AutoAnswerRulesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [selectedPatientId, setSelectedPatientId] = useState(null);
  const [isPickingPatient, setIsPickingPatient] = useState(false);
  const patientsQuery = usePatientList();
  const patients = patientsQuery.data ?? [];
  const patient =
    patients.find(({ id }) => id === selectedPatientId) ?? patients[0];

  const selectPatient = ({ id }) => {
    setSelectedPatientId(id);
    setIsPickingPatient(false);
  };

  return (
    <Screen title={t('calls.autoAnswer.title')} isScrollable={false}>
      <QueryState
        query={patientsQuery}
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
        {() => (
          <PatientRules
            key={patient.id}
            patient={patient}
            onChangePatient={
              patients.length > 1 ? () => setIsPickingPatient(true) : undefined
            }
          />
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

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});

export default AutoAnswerRulesScreen;
