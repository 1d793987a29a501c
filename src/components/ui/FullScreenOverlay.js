import { useEffect } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { useBackHandler } from '@hooks/useBackHandler';
import { useIsCovered, useOverlayRegistration } from '@hooks/useIsCovered';
import { colors } from '@theme';
import GradientBackground from './GradientBackground';

/**
 * The root of a call, an alert or quiet-watch. While it is mounted, the layers below lose
 * their sheets, remote focus and screen reader access, and Back only calls `onBack`.
 */
const FullScreenOverlay = ({
  gradient,
  onBack,
  style,
  children,
  ...viewProps
}) => {
  const isCovered = useIsCovered();
  useBackHandler(!isCovered, onBack);
  useOverlayRegistration();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.overlay, style]}
      {...viewProps}
    >
      <StatusBar
        barStyle={gradient === 'day' ? 'dark-content' : 'light-content'}
      />
      {gradient && <GradientBackground gradient={gradient} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.darkBackground },
});

export default FullScreenOverlay;
