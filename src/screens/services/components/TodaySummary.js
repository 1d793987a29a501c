import { useTranslation } from 'react-i18next';
import FigureCard, { MISSING_FIGURE } from '@components/FigureCard';
import { Notice } from '@components/ui';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { useIsOffline } from '@store/connectionStore';
import { formatDuration } from '@utils/time';

const formatAnswerTime = seconds =>
  seconds === null ? MISSING_FIGURE : formatDuration(seconds);

const TodaySummary = ({ query }) => {
  const { t } = useTranslation();
  const openAlertCount = useOpenAlerts().length;
  const isOffline = useIsOffline();
  const summary = query.data;
  const unloadedValue = query.isError ? MISSING_FIGURE : undefined;

  return (
    <>
      <FigureCard
        figures={[
          {
            label: t('history.hub.callsToday', {
              count: summary?.callCount ?? 0,
            }),
            value: summary ? summary.callCount : unloadedValue,
          },
          {
            label: t('history.hub.answerTime'),
            value: summary
              ? formatAnswerTime(summary.medianAnswerSeconds)
              : unloadedValue,
          },
          {
            label: t('history.hub.openAlerts', { count: openAlertCount }),
            value: isOffline ? MISSING_FIGURE : openAlertCount,
            color: openAlertCount > 0 ? 'danger' : 'primary',
          },
        ]}
      />
      {query.isError && !isOffline && (
        <Notice
          tone="warning"
          title={t('history.hub.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={() => query.refetch()}
        />
      )}
    </>
  );
};

export default TodaySummary;
