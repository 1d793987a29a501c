import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@hooks/useLayout';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { spacing } from '@theme';

const MIN_FOUR_COLUMN_WIDTH = 660;
const CELL_PADDING = spacing.md / 2;

const SensorGrid = ({ children, ...viewProps }) => {
  const { hasLargeText } = useLayout();
  const [{ width }, onLayout] = useMeasuredSize();
  const columnCount =
    (width >= MIN_FOUR_COLUMN_WIDTH ? 4 : 2) / (hasLargeText ? 2 : 1);

  return (
    <View onLayout={onLayout} style={styles.grid} {...viewProps}>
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
