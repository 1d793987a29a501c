import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '@store/connectionStore';
import { useCurrentMember } from '@store/sessionStore';
import { colors, spacing } from '@theme';
import { Icon, LIMITED_FONT_SCALE, SlideIn, Typography } from '../ui';

/** Puts the offline banner above its children. The patient's home has a larger notice of its own. */
const OfflineBannerFrame = ({ children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const member = useCurrentMember();
  const isVisible = useIsOffline() && member?.role !== 'patient';
  // The negative margin cancels the top inset that the screen below applies again.
  const insetStyle = {
    marginBottom: -insets.top,
    paddingTop: insets.top + spacing.sm,
  };

  return (
    <>
      {isVisible && (
        <SlideIn
          offset={-40}
          role="alert"
          aria-live="assertive"
          style={[styles.banner, insetStyle]}
        >
          <Icon name="cloud-off-outline" size={18} />
          <Typography
            variant="label"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.message}
          >
            {member ? t('common.offline.staff') : t('common.offline.signedOut')}
          </Typography>
        </SlideIn>
      )}
      {children}
    </>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.warningBright,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    zIndex: 1,
  },
  message: { flexShrink: 1 },
});

export default OfflineBannerFrame;
