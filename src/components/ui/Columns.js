import { StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';

/** Stacks `left` above `right`, or in landscape sets them side by side. A rotation keeps both mounted. */
const Columns = ({ left, right }) => {
  const { hasTwoPanes } = useLayout();
  const columnStyle = [styles.stack, hasTwoPanes && styles.column];

  return (
    <View style={hasTwoPanes ? styles.row : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});

export default Columns;
