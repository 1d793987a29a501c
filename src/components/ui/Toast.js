import { StyleSheet, View } from 'react-native';
import { useCurrentMember } from '@store/sessionStore';
import { colors, maxWidths, radii, shadows, spacing, tones } from '@theme';
import FontScaleLimit from './FontScaleLimit';
import Icon from './Icon';
import SlideIn from './SlideIn';
import { TONE_ICONS } from './toneIcons';
import Typography from './Typography';

/** Floats across its parent without taking touches. `style` sets `top` or `bottom`. */
const Toast = ({ message, tone, style }) => {
  const isPatient = useCurrentMember()?.role === 'patient';

  return (
    <View style={[styles.frame, style]}>
      <SlideIn key={message} role="alert" style={styles.toast}>
        <Icon
          name={TONE_ICONS[tone]}
          size={isPatient ? 32 : 22}
          color={tones[tone].border}
        />
        <FontScaleLimit>
          <Typography
            variant={isPatient ? 'patientLabel' : 'bodyStrong'}
            color="onDark"
            style={styles.message}
          >
            {message}
          </Typography>
        </FontScaleLimit>
      </SlideIn>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    left: spacing.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.lg,
  },
  toast: {
    ...shadows.floating,
    alignItems: 'center',
    backgroundColor: colors.darkSurface,
    borderColor: colors.darkControl,
    borderRadius: radii.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    maxWidth: maxWidths.form,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    width: '100%',
  },
  message: { flex: 1 },
});

export default Toast;
