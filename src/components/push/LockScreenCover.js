import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FullScreenOverlay, Icon, Typography, Button } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import { usePushStore } from '@store/pushStore';
import { colors, radii, spacing } from '@theme';

/** Hides every screen below the call and alert overlays while the app shows over the lock screen. */
const LockScreenCover = () => {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const isOverLockScreen = usePushStore(state => state.isOverLockScreen);

  const unlockDevice = async () => {
    if (await systemSettings.requestUnlock()) {
      usePushStore.setState({ isOverLockScreen: false });
    }
  };

  if (!isOverLockScreen) {
    return null;
  }
  return (
    <FullScreenOverlay gradient="call">
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.iconCircle}>
          <Icon name="lock" size={44} color="accent" />
        </View>
        <Typography
          role="heading"
          variant="titleSmall"
          color="onDark"
          align="center"
        >
          {t('push.lockScreen.title')}
        </Typography>
        <Typography color="onDarkMuted" align="center" style={styles.message}>
          {t('push.lockScreen.message')}
        </Typography>
        <Button
          variant="accent"
          icon="lock-open-variant"
          label={t('push.lockScreen.unlock')}
          onPress={unlockDevice}
        />
      </ScrollView>
    </FullScreenOverlay>
  );
};

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  iconCircle: {
    backgroundColor: colors.darkControl,
    borderRadius: radii.pill,
    padding: spacing.xxl,
  },
  message: { marginBottom: spacing.md, maxWidth: 340 },
});

export default LockScreenCover;
