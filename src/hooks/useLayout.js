import { useWindowDimensions } from 'react-native';

const COMPACT_LIMIT = 500;
const LARGE_FONT_SCALE = 1.4;

/** `isCompact` is true on a phone in either orientation, and false on a tablet or TV. */
export const useLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isCompact: Math.min(width, height) < COMPACT_LIMIT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
};
