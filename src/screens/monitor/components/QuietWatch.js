import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmergencyNotice from '@components/alerts/EmergencyNotice';
import Clock from '@components/clock/Clock';
import { FullScreenOverlay, Icon, Touchable, Typography } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { useControllers } from '@hooks/useControllers';
import { useIsCovered } from '@hooks/useIsCovered';
import { useNow } from '@hooks/useNow';
import { usePatientLayout } from '@hooks/usePatientLayout';
import { useWakeLock } from '@hooks/useWakeLock';
import { useIsOffline } from '@store/connectionStore';
import { useCurrentMember } from '@store/sessionStore';
import { colors, radii, spacing } from '@theme';
import { getDayPeriod } from '@utils/time';

const MARK_ICONS = {
  live: 'video',
  recording: 'record-circle',
  standby: 'video-off-outline',
  offline: 'cloud-off-outline',
};

/** The watched device's screen: the clock and a still mark. `mode` is 'live', 'recording' or 'standby'. */
const QuietWatch = ({ mode }) => {
  const { t } = useTranslation();
  const { deviceInfo, keyEvents } = useAdapters();
  const { dismissQuietWatch, interruptStreams } = useControllers().monitor;
  const { clockStyle, role } = useCurrentMember();
  const { isLandscape, padding } = usePatientLayout();
  const isCovered = useIsCovered();
  const mark = useIsOffline() && mode === 'standby' ? 'offline' : mode;
  const isDimmed = getDayPeriod(useNow()) === 'night' || role === 'staff';
  const color = isDimmed ? 'onDarkDimmed' : 'primaryDark';

  useWakeLock();
  useEffect(
    () => keyEvents.subscribeToUncapturedKeys(dismissQuietWatch),
    [keyEvents, dismissQuietWatch],
  );
  useEffect(() => {
    // A call or an alert hides the mark, and no video is sent without it.
    if (isCovered && mode !== 'standby') {
      interruptStreams('call');
    }
  }, [isCovered, mode, interruptStreams]);

  return (
    <FullScreenOverlay
      gradient={isDimmed ? 'night' : 'day'}
      onBack={dismissQuietWatch}
      style={[styles.overlay, padding]}
      testID="quiet-watch"
    >
      <View style={[styles.clock, !isLandscape && styles.portraitClock]}>
        <Clock clockStyle={clockStyle} isDimmed={isDimmed} />
      </View>
      <View style={[styles.mark, isDimmed && styles.dimmedMark]}>
        <Icon name={MARK_ICONS[mark]} size={28} color={color} />
        <Typography
          variant="patientSmall"
          color={color}
          style={styles.markText}
        >
          {t(`monitor.quietWatch.${mark}`)}
        </Typography>
      </View>
      {role === 'patient' ? (
        <EmergencyNotice />
      ) : (
        <Typography color="onDarkMuted" align="center">
          {deviceInfo.isTv
            ? t('monitor.quietWatch.keyHint')
            : t('monitor.quietWatch.touchHint')}
        </Typography>
      )}
      <Touchable
        accessibilityLabel={t('monitor.quietWatch.stop')}
        hasPreferredFocus
        onPressIn={dismissQuietWatch}
        // A screen reader's activation calls only this.
        onPress={dismissQuietWatch}
        style={StyleSheet.absoluteFill}
      />
    </FullScreenOverlay>
  );
};

const styles = StyleSheet.create({
  overlay: { gap: spacing.md, justifyContent: 'center' },
  clock: { flex: 1, maxHeight: 360 },
  portraitClock: { maxHeight: 264 },
  mark: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  dimmedMark: { backgroundColor: colors.darkSurface },
  markText: { flexShrink: 1 },
});

export default QuietWatch;
