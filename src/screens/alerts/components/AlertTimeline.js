import { useTranslation } from 'react-i18next';
import moment from 'moment';
import TimeZoneHint from '@components/history/TimeZoneHint';
import { ListGroup, ListRow } from '@components/ui';
import { ALERT_ICONS, ALERT_TONES, formatCallStatus } from '@utils/alertText';
import { formatDateTime, formatDuration } from '@utils/time';

const MIN_REPORTED_DELAY_SECONDS = 60;

/** Shows times at `utcOffsetMinutes`, which History passes, or else in the device's time zone. */
const AlertTimeline = ({ alert, utcOffsetMinutes }) => {
  const { t } = useTranslation();
  const applyOffset = time =>
    moment(time).utcOffset(utcOffsetMinutes ?? moment(time).utcOffset());
  const getSecondsAfterPress = time =>
    (Date.parse(time) - Date.parse(alert.pressedAt)) / 1000;
  const formatStepTime = time =>
    t('alerts.detail.stepTime', {
      time: formatDateTime(applyOffset(time)),
      delay: formatDuration(getSecondsAfterPress(time)),
    });

  return (
    <>
      <ListGroup>
        <ListRow
          icon={ALERT_ICONS[alert.kind]}
          tone={ALERT_TONES[alert.kind]}
          title={t('alerts.detail.pressed', { count: alert.pressCount })}
          subtitle={formatDateTime(applyOffset(alert.pressedAt))}
        />
        {getSecondsAfterPress(alert.receivedAt) >=
          MIN_REPORTED_DELAY_SECONDS && (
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
      <TimeZoneHint groupTime={applyOffset(alert.pressedAt)} />
    </>
  );
};

export default AlertTimeline;
