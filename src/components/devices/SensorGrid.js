import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';

const WIDE_WINDOW_WIDTH = 700;
const CELL_PADDING = spacing.md / 2;

const SensorGrid = ({ children, ...viewProps }) => {
  const { width, hasLargeText } = useLayout();
  const columnCount =
    (width >= WIDE_WINDOW_WIDTH ? 4 : 2) / (hasLargeText ? 2 : 1);

  return (
    <View style={styles.grid} {...viewProps}>
      {Children.map(children, child => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});

export default SensorGrid;
