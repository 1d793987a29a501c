import { useTranslation } from 'react-i18next';
import moment from 'moment';
import { ListRow } from '@components/ui';
import { ALERT_ICONS } from '@utils/alertText';
import { getShortName } from '@utils/names';
import { formatDay, formatTime } from '@utils/time';

/** An acknowledged or closed alert. */
const AlertRow = ({ alert, onPress }) => {
  const { t } = useTranslation();
  const isToday = moment(alert.pressedAt).isSame(moment(), 'day');
  const response = alert.ackByName
    ? t(`alerts.list.response.${alert.state}`, {
        name: getShortName(alert.ackByName),
      })
    : t('alerts.state.closed');

  return (
    <ListRow
      name={alert.patientName}
      subtitle={`${t(`alerts.kind.${alert.kind}`)} · ${response}`}
      value={isToday ? formatTime(alert.pressedAt) : formatDay(alert.pressedAt)}
      icon={ALERT_ICONS[alert.kind]}
      tone={alert.state === 'closed' ? 'neutral' : 'primary'}
      hasChevron={false}
      onPress={onPress}
    />
  );
};

export default AlertRow;
