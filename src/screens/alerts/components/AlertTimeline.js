import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@components/ui';
import { ALERT_ICONS, formatCallStatus } from '@utils/alertText';
import { formatDateTime, formatDuration } from '@utils/time';

const MIN_REPORTED_DELAY_SECONDS = 60;

const AlertTimeline = ({ alert }) => {
  const { t } = useTranslation();
  const getSecondsAfterPress = time =>
    (Date.parse(time) - Date.parse(alert.pressedAt)) / 1000;
  const formatStepTime = time =>
    t('alerts.detail.stepTime', {
      time: formatDateTime(time),
      delay: formatDuration(getSecondsAfterPress(time)),
    });

  return (
    <ListGroup>
      <ListRow
        icon={ALERT_ICONS[alert.kind]}
        tone="danger"
        title={t('alerts.detail.pressed', { count: alert.pressCount })}
        subtitle={formatDateTime(alert.pressedAt)}
      />
      {getSecondsAfterPress(alert.receivedAt) >= MIN_REPORTED_DELAY_SECONDS && (
        <ListRow
          icon="cloud-off-outline"
          tone="warning"
          title={t('alerts.detail.delayed')}
          subtitle={formatStepTime(alert.receivedAt)}
        />
      )}
      {alert.noCallReason && (
        <ListRow
          icon="bullhorn"
          tone="warning"
          title={t('alerts.detail.escalated')}
          subtitle={formatCallStatus(alert)}
        />
      )}
      {alert.ackAt && (
        <ListRow
          icon="account-check"
          title={t('alerts.detail.acknowledgedBy', { name: alert.ackByName })}
          subtitle={formatStepTime(alert.ackAt)}
        />
      )}
      {alert.closedAt && (
        <ListRow
          icon="check-circle"
          tone="success"
          title={
            alert.closedByName
              ? t('alerts.detail.closedBy', { name: alert.closedByName })
              : t('alerts.detail.closedOnRemoval')
          }
          subtitle={formatStepTime(alert.closedAt)}
        />
      )}
    </ListGroup>
  );
};

export default AlertTimeline;
