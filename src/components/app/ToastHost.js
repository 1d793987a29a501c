import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentMember } from '@store/sessionStore';
import { dismissToast, useToastStore } from '@store/toastStore';
import { maxWidths, radii, shadows, spacing, tones } from '@theme';
import { Icon, SlideIn, Typography } from '../ui';
import { TONE_ICONS } from '../ui/toneIcons';

const TOAST_DURATION_MS = 5_000;

const ToastHost = () => {
  const toast = useToastStore(state => state.toast);
  const isPatient = useCurrentMember()?.role === 'patient';
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { foreground, background, border } = tones[toast.tone];
  return (
    <View
      style={[
        styles.host,
        { top: insets.top + (isPatient ? spacing.xxxl : spacing.md) },
      ]}
    >
      <SlideIn
        key={toast.message}
        offset={-48}
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: background, borderColor: border },
        ]}
      >
        <Icon
          name={TONE_ICONS[toast.tone]}
          size={isPatient ? 32 : 22}
          color={foreground}
        />
        <Typography
          variant={isPatient ? 'patientLabel' : 'bodyStrong'}
          style={styles.message}
        >
          {toast.message}
        </Typography>
      </SlideIn>
    </View>
  );
};

const styles = StyleSheet.create({
  host: {
    alignItems: 'center',
    left: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.md,
  },
  toast: {
    ...shadows.floating,
    alignItems: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    maxWidth: maxWidths.form,
    padding: spacing.lg,
    width: '100%',
  },
  message: { flex: 1 },
});

export default ToastHost;
