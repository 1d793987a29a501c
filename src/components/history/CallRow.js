import { useNavigation } from '@react-navigation/native';
import { cacheHistoryRecord } from '@api/services/history';
import { useCurrentMember } from '@store/sessionStore';
import {
  formatCallSummary,
  formatCallTitle,
  getCallAppearance,
  getGroupTime,
} from '@utils/callHistory';
import { formatTime } from '@utils/time';
import { ListRow } from '../ui';

const CallRow = ({ call, formatStartTime = formatTime }) => {
  const navigation = useNavigation();
  const viewerId = useCurrentMember().id;

  const openDetail = () => {
    cacheHistoryRecord('calls', call);
    navigation.navigate('CallDetail', { callId: call.id });
  };

  return (
    <ListRow
      {...getCallAppearance(call, viewerId)}
      title={formatCallTitle(call, viewerId)}
      subtitle={formatCallSummary(call, viewerId)}
      value={formatStartTime(getGroupTime(call, call.startedAt))}
      hasChevron={false}
      onPress={openDetail}
      testID="call-row"
    />
  );
};

export default CallRow;
