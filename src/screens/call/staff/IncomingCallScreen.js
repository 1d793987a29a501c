import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import OverlayLabel from '@components/OverlayLabel';
import RoundButton from '@components/RoundButton';
import { LIMITED_FONT_SCALE, Typography } from '@components/ui';
import { useControllers } from '@hooks/useControllers';
import { useElapsedTime } from '@hooks/useElapsedTime';
import { useAlertStore } from '@store/alertStore';
import { useIsConnected } from '@store/connectionStore';
import { colors, radii } from '@theme';
import { formatShortNames } from '@utils/callText';
import { preventWordBreaks } from '@utils/lineBreaks';
import CallAvatars from '../components/CallAvatars';
import CallHeading from '../components/CallHeading';
import CallStatusLayout from '../components/CallStatusLayout';

function useCallDescription(call) {
  const { t } = useTranslation();
  const source = useAlertStore(
    state => state.alertsById[call.nurseCallId]?.sourceLabel,
  );
  const thirdParties = [...call.joinedOthers, ...call.ringingOthers].filter(
    other => other !== call.inviter,
  );
  if (thirdParties.length > 0) {
    return t('calls.incoming.withOthers', {
      name: formatShortNames(thirdParties),
    });
  }
  if (call.isEmergency) {
    return source
      ? t('calls.incoming.pressedNamedButton', { source })
      : t('calls.incoming.pressedButton');
  }
  return t(`calls.incoming.${call.kind}`);
}

const BroadcastProgress = ({ call, ...textProps }) => {
  const { t } = useTranslation();
  const time = useElapsedTime(call.startedAt);
  return (
    <Typography
      color="onDarkDimmed"
      align="center"
      style={styles.progress}
      {...textProps}
    >
      {t('calls.incoming.ringingStaff', { count: call.recipientCount, time })}
    </Typography>
  );
};

/** With a `waitingBadge`, two callers share the screen, so Answer names its caller. */
const IncomingCallScreen = ({ call, waitingBadge }) => {
  const { t } = useTranslation();
  const { answerCall, declineCall } = useControllers().call;
  const isConnected = useIsConnected();
  const description = useCallDescription(call);
  const answerLabel = waitingBadge
    ? t('calls.incoming.answerCaller', {
        name: formatShortNames([call.inviter]),
      })
    : t('calls.controls.answer');
  const maxFontScale = waitingBadge ? LIMITED_FONT_SCALE : undefined;

  return (
    <CallStatusLayout
      gradient={call.isEmergency ? 'emergency' : 'call'}
      waitingBadge={waitingBadge}
      picture={
        <>
          <OverlayLabel
            icon={call.isEmergency ? 'alarm-light' : 'video'}
            text={t(
              call.isEmergency
                ? 'calls.incoming.emergencyCall'
                : 'calls.incoming.videoCall',
            )}
            style={styles.kindLabel}
          />
          <CallAvatars members={[call.inviter]} />
        </>
      }
      actions={
        <View style={styles.actions}>
          <RoundButton
            isLarge
            icon="phone-hangup"
            label={t('calls.controls.decline')}
            variant={call.isEmergency ? 'plain' : 'danger'}
            onPress={() => declineCall(call.id)}
            style={styles.action}
          />
          <RoundButton
            isLarge
            hasPreferredFocus
            icon="video"
            label={preventWordBreaks(answerLabel)}
            accessibilityLabel={answerLabel}
            variant="answer"
            disabled={!isConnected}
            onPress={() => answerCall(call.id)}
            style={styles.action}
          />
        </View>
      }
    >
      <CallHeading isName text={call.inviter.displayName} />
      <Typography
        variant="lead"
        color="onDark"
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {isConnected ? description : t('calls.tile.reconnecting')}
      </Typography>
      {call.kind === 'broadcast' && !call.answeredAt && (
        <BroadcastProgress call={call} maxFontSizeMultiplier={maxFontScale} />
      )}
    </CallStatusLayout>
  );
};

const styles = StyleSheet.create({
  kindLabel: { backgroundColor: colors.darkControl, borderRadius: radii.pill },
  progress: { fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});

export default IncomingCallScreen;
