import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useIsOffline } from '@store/connectionStore';
import { useCurrentMember } from '@store/sessionStore';
import { colors, spacing } from '@theme';
import { Icon, SlideIn, Typography } from '../ui';

/** Puts the offline banner above its children. The patient's home has a larger notice of its own. */
const OfflineBannerFrame = ({ children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const member = useCurrentMember();
  const isVisible = useIsOffline() && member?.role !== 'patient';
  const remainingInsets = useMemo(
    () => (isVisible ? { ...insets, top: 0 } : insets),
    [insets, isVisible],
  );

  return (
    <>
      {isVisible && (
        <SlideIn
          offset={-40}
          role="alert"
          aria-live="assertive"
          style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
        >
          <StatusBar barStyle="light-content" />
          <Icon name="cloud-off-outline" size={18} color="onDark" />
          <Typography variant="label" color="onDark" style={styles.message}>
            {member ? t('common.offline.staff') : t('common.offline.signedOut')}
          </Typography>
        </SlideIn>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.danger,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { flexShrink: 1 },
});

export default OfflineBannerFrame;
