import { useTranslation } from 'react-i18next';
import FigureCard, { MISSING_FIGURE } from '@components/FigureCard';
import IdentityCard from '@components/IdentityCard';
import { IconTile } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';
import {
  formatCallSummary,
  formatCallTitle,
  formatInterval,
  getCallAppearance,
  getCounterpartIds,
} from '@utils/callHistory';
import { formatDuration } from '@utils/time';
import RedialButton from './RedialButton';

const CallSummary = ({ call }) => {
  const { t } = useTranslation();
  const viewerId = useCurrentMember().id;

  return (
    <>
      <IdentityCard
        leading={<IconTile size={64} {...getCallAppearance(call, viewerId)} />}
        name={formatCallTitle(call, viewerId)}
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
    </>
  );
};

export default CallSummary;
