import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SignalBadge from '@components/devices/SignalBadge';
import { BottomSheet, Button, ProgressBar, Typography } from '@components/ui';
import { useServerNow } from '@hooks/useServerNow';
import { spacing } from '@theme';

const TEST_DURATION_SECONDS = 60;
const BADGES = {
  waiting: { icon: 'gesture-tap-button', tone: 'primary', isPulsing: true },
  passed: { icon: 'check-bold', tone: 'success' },
  expired: { icon: 'access-point-off', tone: 'warning' },
};

const getTestStatus = (device, deviceAtStart, remainingSeconds) => {
  if (device.testedAt !== deviceAtStart.testedAt) {
    return 'passed';
  }
  return device.testExpiresAt && remainingSeconds > 0 ? 'waiting' : 'expired';
};

const ButtonTestSheet = ({
  device,
  deviceAtStart,
  isRestarting,
  onRestart,
  onClose,
}) => {
  const { t } = useTranslation();
  const now = useServerNow(1000);
  const seconds = Math.floor(
    (Date.parse(deviceAtStart.testExpiresAt) - now) / 1000,
  );
  const status = getTestStatus(device, deviceAtStart, seconds);
  const remainingText = t('devices.test.remaining', { seconds });
  const buttonProps = {
    waiting: {
      label: t('common.cancel'),
      variant: 'outlined',
      onPress: onClose,
    },
    passed: { label: t('common.done'), onPress: onClose },
    expired: {
      label: t('devices.test.again'),
      isLoading: isRestarting,
      onPress: onRestart,
    },
  }[status];

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('devices.test.title')}
      subtitle={device.label}
      footer={<Button {...buttonProps} />}
    >
      <View style={styles.status}>
        <SignalBadge size={88} {...BADGES[status]} />
        <View aria-live="polite" style={styles.texts}>
          <Typography variant="titleSmall" align="center">
            {t(`devices.test.${status}.title`)}
          </Typography>
          <Typography color="textMuted" align="center">
            {t(`devices.test.${status}.message`)}
          </Typography>
        </View>
      </View>
      {status === 'waiting' && (
        <View style={styles.countdown}>
          <ProgressBar
            progress={seconds / TEST_DURATION_SECONDS}
            label={remainingText}
            style={styles.progress}
          />
          <Typography variant="label" color="primary" style={styles.seconds}>
            {remainingText}
          </Typography>
        </View>
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  // The texts wrap below the badge in portrait, and fit beside it in landscape.
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  texts: { flexBasis: 290, flexGrow: 1, gap: spacing.xs },
  countdown: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.xs,
  },
  progress: { flex: 1 },
  seconds: { fontVariant: ['tabular-nums'] },
});

export default ButtonTestSheet;
