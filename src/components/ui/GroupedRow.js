import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@theme';
import Divider from './Divider';

/** Draws one slice of a ListGroup, so that a virtualized list looks the same. */
const GroupedRow = ({ isFirst, isLast, children }) => (
  <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
    {!isFirst && <Divider />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderTopWidth: 1,
  },
  last: {
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    borderBottomWidth: 1,
    marginBottom: spacing.md,
  },
});

export default GroupedRow;
