import { useWindowDimensions } from 'react-native';

const NARROW_LIMIT = 380;
const COMPACT_LIMIT = 500;
const MIN_TWO_PANE_WIDTH = 700;
const LARGE_FONT_SCALE = 1.4;

/** `isCompact` is true on a phone in either orientation, and `isShort` on a phone in landscape. */
export const useLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  return {
    width,
    height,
    isLandscape,
    isCompact: Math.min(width, height) < COMPACT_LIMIT,
    isNarrow: width < NARROW_LIMIT,
    isShort: height < COMPACT_LIMIT,
    hasLargeText,
    hasTwoPanes: isLandscape && width >= MIN_TWO_PANE_WIDTH && !hasLargeText,
  };
};
