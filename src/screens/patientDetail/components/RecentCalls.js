import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useHistoryList } from '@api/services/history';
import CallRow from '@components/history/CallRow';
import {
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  SectionLabel,
  SkeletonList,
} from '@components/ui';

const CALL_COUNT = 3;

const RecentCalls = ({ patientId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useHistoryList('calls', {
    memberId: patientId,
    limit: CALL_COUNT,
  });

  return (
    <>
      <SectionLabel>{t('admin.patient.recentCalls')}</SectionLabel>
      <QueryState
        query={query}
        skeleton={<SkeletonList rowCount={CALL_COUNT} />}
        empty={
          <Notice
            tone="neutral"
            icon="phone-log"
            message={t('admin.patient.noCalls')}
          />
        }
        isCompact
      >
        {calls => (
          <ListGroup>
            {calls.map(call => (
              <CallRow key={call.id} call={call} hasName={false} />
            ))}
            <ListRow
              icon="history"
              tone="held"
              title={t('people.sheet.history')}
              onPress={() =>
                navigation.navigate('History', { memberId: patientId })
              }
            />
          </ListGroup>
        )}
      </QueryState>
    </>
  );
};

export default RecentCalls;
