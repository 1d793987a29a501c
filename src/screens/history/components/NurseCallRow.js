import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { cacheHistoryRecord } from '@api/services/history';
import { ListRow, Typography } from '@components/ui';
import { ALERT_ICONS } from '@utils/alertText';
import { formatInterval, getGroupTime } from '@utils/callHistory';
import { getShortName } from '@utils/names';
import { formatTime } from '@utils/time';

const NurseCallRow = ({ nurseCall }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, state, ackAt, ackByName, note } = nurseCall;

  const result = ackByName
    ? t('history.result.response', {
        name: getShortName(ackByName),
        delay: formatInterval(nurseCall.pressedAt, ackAt),
      })
    : t(`history.result.${state}`);

  const openDetail = () => {
    cacheHistoryRecord('nurseCalls', nurseCall);
    navigation.navigate('AlertDetail', {
      nurseCallId: nurseCall.id,
      utcOffsetMinutes: nurseCall.utcOffsetMinutes,
    });
  };

  return (
    <ListRow
      icon={ALERT_ICONS[kind]}
      tone={kind === 'emergency' ? 'danger' : 'warning'}
      name={nurseCall.patientName}
      subtitle={`${t(`alerts.kind.${kind}`)} · ${result}`}
      value={formatTime(getGroupTime(nurseCall, nurseCall.receivedAt))}
      hasChevron={false}
      onPress={openDetail}
      testID="nurse-call-row"
    >
      {note ? (
        <Typography variant="small" numberOfLines={3}>
          {note}
        </Typography>
      ) : null}
    </ListRow>
  );
};

export default NurseCallRow;
