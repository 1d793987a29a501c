import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@components/ui';
import { useIsConnected } from '@store/connectionStore';
import { formatShortNames } from '@utils/callText';
import CallAvatars from '../components/CallAvatars';
import CallHeading from '../components/CallHeading';
import CallStatusLayout from '../components/CallStatusLayout';
import SelfView from '../components/SelfView';
import HangUpButton from './HangUpButton';
import MediaToggles from './MediaToggles';

const OutgoingCallScreen = ({ call, waitingBadge }) => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const callees = call.ringingOthers;
  const progressKey = call.ringExpiresAt
    ? 'calls.tile.ringing'
    : 'calls.tile.connecting';

  return (
    <CallStatusLayout
      gradient="call"
      waitingBadge={waitingBadge}
      selfView={<SelfView />}
      picture={<CallAvatars members={callees} />}
      actions={
        <View style={styles.actions}>
          <MediaToggles buttonStyle={styles.button} />
          <HangUpButton style={styles.button} />
        </View>
      }
    >
      <CallHeading
        isName
        text={
          callees.length === 1
            ? callees[0].displayName
            : formatShortNames(callees)
        }
      />
      <Typography variant="lead" color="onDarkDimmed" align="center">
        {t(isConnected ? progressKey : 'calls.tile.reconnecting')}
      </Typography>
    </CallStatusLayout>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'center' },
  button: { width: 104 },
});

export default OutgoingCallScreen;
