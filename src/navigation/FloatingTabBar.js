import { useContext, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { useSpringValue } from '@hooks/useSpringValue';
import { colors, maxWidths, radii, shadows, spacing } from '@theme';
import TabBarItem from './TabBarItem';

const FloatingTabBar = ({ state, navigation, insets }) => {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const openAlertCount = useOpenAlerts().length;
  const [rowWidth, setRowWidth] = useState(0);
  const tabWidth = rowWidth / state.routes.length;
  const translateX = useSpringValue(state.index).interpolate({
    inputRange: [0, 1],
    outputRange: [0, tabWidth],
  });

  return (
    <View
      onLayout={event => reportHeight(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={styles.bar}>
        <View
          role="tablist"
          onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
          style={styles.row}
        >
          <Animated.View
            style={[
              styles.indicator,
              { width: tabWidth, transform: [{ translateX }] },
            ]}
          />
          {state.routes.map(({ key, name }, index) => (
            <TabBarItem
              key={key}
              name={name}
              isSelected={index === state.index}
              badgeCount={name === 'Alerts' ? openAlertCount : 0}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  bar: {
    ...shadows.floating,
    backgroundColor: colors.surface,
    borderRadius: radii.xxl,
    maxWidth: maxWidths.form,
    padding: 6,
    width: '100%',
  },
  row: { flexDirection: 'row' },
  indicator: {
    backgroundColor: colors.primaryTint,
    borderRadius: 18,
    bottom: 0,
    position: 'absolute',
    top: 0,
  },
});

export default FloatingTabBar;
