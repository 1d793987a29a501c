import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const resizeWindow = (width, height, fontScale = 1) =>
  act(() => Dimensions.set({ window: { width, height, scale: 1, fontScale } }));
