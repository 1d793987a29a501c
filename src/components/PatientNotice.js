import { StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { colors, radii, spacing, tones } from '@theme';
import { Icon, Typography } from './ui';

const PLAIN_PALETTE = {
  background: colors.surface,
  border: colors.border,
  badge: colors.primary,
  icon: colors.onDark,
  label: colors.primaryDark,
  text: colors.text,
};
const DIMMED_PALETTE = {
  ...PLAIN_PALETTE,
  background: colors.darkSurface,
  border: colors.darkControl,
  label: colors.onDarkMuted,
  text: colors.onDarkDimmed,
};

const getPalette = (tone, isDimmed) => {
  if (!tone) {
    return isDimmed ? DIMMED_PALETTE : PLAIN_PALETTE;
  }
  const { background, border, foreground } = tones[tone];
  const badgeColors =
    tone === 'warning'
      ? { badge: colors.warningBright, icon: colors.text }
      : { badge: foreground };
  return { ...PLAIN_PALETTE, background, border, ...badgeColors };
};

/** A banner on the patient's home. One with a `tone` needs attention, so it stays bright at night. */
const PatientNotice = ({
  icon,
  leading,
  trailing,
  tone,
  label,
  title,
  message,
  isDimmed = false,
  ...viewProps
}) => {
  const { isCompact, isLandscape } = useLayout();
  const palette = getPalette(tone, isDimmed);
  const badgeSize = isCompact ? 44 : 76;
  const isNarrow = isCompact && !isLandscape;
  useVoiceOverAnnouncement(title);

  const messageText = message ? (
    <Typography
      variant={isCompact || title ? 'patientSmall' : 'patientBody'}
      color={palette.text}
    >
      {message}
    </Typography>
  ) : null;

  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        isCompact && styles.compactNotice,
        { backgroundColor: palette.background, borderColor: palette.border },
      ]}
      {...viewProps}
    >
      <View style={[styles.row, isCompact && styles.compactRow]}>
        {leading ?? (
          <View
            style={[
              styles.badge,
              {
                backgroundColor: palette.badge,
                height: badgeSize,
                width: badgeSize,
              },
            ]}
          >
            <Icon name={icon} size={badgeSize * 0.58} color={palette.icon} />
          </View>
        )}
        <View style={styles.texts}>
          {label ? (
            <Typography
              variant="patientLabel"
              color={palette.label}
              allowFontScaling={!isNarrow}
            >
              {label}
            </Typography>
          ) : null}
          {title ? (
            <Typography
              variant={isCompact ? 'patientLabel' : 'patientHeading'}
              color={palette.text}
            >
              {title}
            </Typography>
          ) : null}
          {!isNarrow && messageText}
        </View>
        {trailing}
      </View>
      {isNarrow && messageText}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.xxl,
    borderWidth: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  compactNotice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xl },
  compactRow: { gap: spacing.md },
  badge: {
    alignItems: 'center',
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});

export default PatientNotice;
