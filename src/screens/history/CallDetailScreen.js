import { useTranslation } from 'react-i18next';
import { useCallRecord } from '@api/services/history';
import FigureCard, { MISSING_FIGURE } from '@components/FigureCard';
import IdentityCard from '@components/IdentityCard';
import { IconTile, QueryState, Screen, SectionLabel } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';
import {
  formatCallSummary,
  formatCallTitle,
  formatInterval,
  getCallAppearance,
  getCounterpartIds,
} from '@utils/callHistory';
import { formatDuration } from '@utils/time';
import CallTimeline from './components/CallTimeline';
import LinkedAlert from './components/LinkedAlert';
import RedialButton from './components/RedialButton';

const CallDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const viewerId = useCurrentMember().id;
  const query = useCallRecord(route.params.callId);

  return (
    <Screen
      title={t('history.detail.title')}
      onRefresh={query.refetch}
      testID="call-detail"
    >
      <QueryState query={query}>
        {call => (
          <>
            <IdentityCard
              leading={
                <IconTile size={64} {...getCallAppearance(call, viewerId)} />
              }
              title={formatCallTitle(call, viewerId)}
              subtitle={formatCallSummary(call, viewerId)}
            />
            {call.answeredAt && (
              <FigureCard
                figures={[
                  {
                    label: t('history.hub.answerTime'),
                    value: formatInterval(call.startedAt, call.answeredAt),
                  },
                  {
                    label: t('history.detail.duration'),
                    value: call.endedAt
                      ? formatDuration(call.durationSec)
                      : MISSING_FIGURE,
                  },
                ]}
              />
            )}
            {call.endedAt && (
              <RedialButton memberIds={getCounterpartIds(call, viewerId)} />
            )}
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
