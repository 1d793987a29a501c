import { useNavigation } from '@react-navigation/native';
import { cacheHistoryRecord } from '@api/services/history';
import { useCurrentMember } from '@store/sessionStore';
import {
  formatCallSummary,
  formatCallTitle,
  getCallAppearance,
  getGroupTime,
} from '@utils/callHistory';
import { formatDateTime, formatTime } from '@utils/time';
import { ListRow } from '../ui';

/** `hasName={false}` suits one member's page: the row then shows its day instead of a name. */
const CallRow = ({ call, hasName = true }) => {
  const navigation = useNavigation();
  const viewerId = useCurrentMember().id;
  const startTime = getGroupTime(call, call.startedAt);
  const summary = formatCallSummary(call, viewerId);
  const textProps = hasName
    ? {
        name: formatCallTitle(call, viewerId),
        subtitle: summary,
        value: formatTime(startTime),
      }
    : { title: summary, subtitle: formatDateTime(startTime) };

  const openDetail = () => {
    cacheHistoryRecord('calls', call);
    navigation.navigate('CallDetail', { callId: call.id });
  };

  return (
    <ListRow
      {...getCallAppearance(call, viewerId)}
      {...textProps}
      hasChevron={!hasName}
      onPress={openDetail}
      testID="call-row"
    />
  );
};

export default CallRow;
