import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@theme';
import { useAdapters } from './useAdapters';

// Screens and sheets add `spacing.lg` of their own.
const VERTICAL_INSET = sizes.overscanVertical - spacing.lg;
const HORIZONTAL_INSET = sizes.overscanHorizontal - spacing.lg;
const OVERSCAN_INSETS = {
  top: VERTICAL_INSET,
  right: HORIZONTAL_INSET,
  bottom: VERTICAL_INSET,
  left: HORIZONTAL_INSET,
};

/** Returns a phone's safe area insets, or the edges that a TV may crop. */
export const useScreenInsets = () => {
  const safeAreaInsets = useSafeAreaInsets();
  return useAdapters().deviceInfo.isTv ? OVERSCAN_INSETS : safeAreaInsets;
};
