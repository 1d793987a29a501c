import { useTranslation } from 'react-i18next';
import { useCallRecord } from '@api/services/history';
import { QueryState, Screen, SectionLabel } from '@components/ui';
import CallSummary from './components/CallSummary';
import CallTimeline from './components/CallTimeline';
import LinkedAlert from './components/LinkedAlert';

const CallDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useCallRecord(route.params.callId);

  return (
    <Screen
      title={t('history.detail.title')}
      aside={query.data && <CallSummary call={query.data} />}
      onRefresh={query.refetch}
      testID="call-detail"
    >
      <QueryState query={query}>
        {call => (
          <>
            <SectionLabel>{t('alerts.detail.timeline')}</SectionLabel>
            <CallTimeline call={call} />
            {call.nurseCallId && <LinkedAlert call={call} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default CallDetailScreen;
