import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { dismissToast, useToastStore } from '@store/toastStore';
import { spacing } from '@theme';
import Toast from '../ui/Toast';

const TOAST_DURATION_MS = 5_000;

/** Announces and dismisses each toast. It shows the toast at the top of a screen that has no ToastOutlet. */
const ToastHost = () => {
  const toast = useToastStore(state => state.toast);
  const isShownHere = useToastStore(
    state => state.toast !== null && state.outlets.length === 0,
  );
  const insets = useScreenInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    isShownHere && <Toast {...toast} style={{ top: insets.top + spacing.lg }} />
  );
};

export default ToastHost;
