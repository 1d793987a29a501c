import { useContext } from 'react';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScreenInsets } from './useScreenInsets';
import { spacing } from '@theme';

/** Returns the padding that keeps scrolled content clear of the tab bar or the home indicator. */
export const useBottomPadding = () => {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useScreenInsets();
  return (tabBarHeight ?? insets.bottom) + spacing.lg;
};
