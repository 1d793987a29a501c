import { useContext } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useActiveNoticeCount } from '@hooks/useActiveNoticeCount';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { useOpenAlerts } from '@hooks/useOpenAlerts';
import { useSpringValue } from '@hooks/useSpringValue';
import { colors, maxWidths, radii, shadows, spacing } from '@theme';
import TabBarItem from './TabBarItem';

const TabList = ({ state, navigation, isVertical }) => {
  const openAlertCount = useOpenAlerts().length + useActiveNoticeCount();
  const [{ width, height }, onLayout] = useMeasuredSize();
  const tabLength = (isVertical ? height : width) / state.routes.length;
  const offset = useSpringValue(state.index).interpolate({
    inputRange: [0, 1],
    outputRange: [0, tabLength],
  });
  const indicatorFrame = isVertical
    ? { height: tabLength, width, transform: [{ translateY: offset }] }
    : { height, width: tabLength, transform: [{ translateX: offset }] };

  return (
    <View
      style={[
        styles.bar,
        isVertical ? styles.verticalBar : styles.horizontalBar,
      ]}
    >
      <View
        role="tablist"
        onLayout={onLayout}
        style={isVertical ? styles.column : styles.row}
      >
        <Animated.View style={[styles.indicator, indicatorFrame]} />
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
  );
};

/** Floats over the bottom of the screen or, with `isVertical`, stands at its left edge. */
const FloatingTabBar = ({ insets, ...listProps }) => {
  const reportCoveredHeight = useContext(BottomTabBarHeightCallbackContext);

  return listProps.isVertical ? (
    // The negative margin cancels the left inset that the screen beside it applies again.
    <View
      onLayout={() => reportCoveredHeight(insets.bottom)}
      style={[
        styles.side,
        {
          marginRight: -insets.left,
          paddingLeft: Math.max(insets.left, spacing.md),
        },
      ]}
    >
      <TabList {...listProps} />
    </View>
  ) : (
    <View
      onLayout={event => reportCoveredHeight(event.nativeEvent.layout.height)}
      style={styles.bottom}
    >
      <View style={styles.contentMask} />
      <TabList {...listProps} />
      <View style={{ height: Math.max(insets.bottom, spacing.md) }} />
    </View>
  );
};

const styles = StyleSheet.create({
  side: { justifyContent: 'center', zIndex: 1 },
  bottom: {
    alignItems: 'center',
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.md,
    position: 'absolute',
    right: 0,
  },
  contentMask: {
    backgroundColor: colors.background,
    bottom: 0,
    left: 0,
    position: 'absolute',
    right: 0,
    top: spacing.xxxl,
  },
  bar: {
    ...shadows.floating,
    backgroundColor: colors.surface,
    borderRadius: radii.xxl,
    padding: 6,
  },
  horizontalBar: { maxWidth: maxWidths.content, width: '100%' },
  verticalBar: { height: 284, width: 88 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  indicator: {
    backgroundColor: colors.primaryTint,
    borderRadius: 18,
    position: 'absolute',
  },
});

export default FloatingTabBar;
