import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's Back button while `isEnabled`, calling `onBack` if it is given. */
export const useBackHandler = (isEnabled, onBack) => {
  const onBackRef = useRef(onBack);

  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current?.();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
