import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@theme';
import { useLayout } from './useLayout';

/** Extends `useLayout` with the `padding` style that clears a TV's overscan and a phone's safe areas. */
export const usePatientLayout = () => {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const horizontal = layout.isCompact ? spacing.xl : sizes.overscanHorizontal;
  const vertical = layout.isCompact ? spacing.lg : sizes.overscanVertical;
  return {
    ...layout,
    padding: {
      paddingTop: insets.top + vertical,
      paddingRight: insets.right + horizontal,
      paddingBottom: insets.bottom + vertical,
      paddingLeft: insets.left + horizontal,
    },
  };
};
