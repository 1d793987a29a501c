import { useTranslation } from 'react-i18next';
import moment from 'moment';
import { Typography } from '@components/ui';
import { formatUtcOffset } from '@utils/timeZones';

/** Renders nothing if `groupTime` has the device's UTC offset. */
const TimeZoneHint = ({ groupTime, style }) => {
  const { t } = useTranslation();
  const offsetMinutes = groupTime.utcOffset();

  return (
    offsetMinutes !== moment(groupTime).local().utcOffset() && (
      <Typography variant="small" color="textMuted" style={style}>
        {t('history.list.timeZone', { offset: formatUtcOffset(offsetMinutes) })}
      </Typography>
    )
  );
};

export default TimeZoneHint;
