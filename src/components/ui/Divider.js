import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@theme';

const Divider = ({ style }) => <View style={[styles.divider, style]} />;

const styles = StyleSheet.create({
  divider: {
    backgroundColor: colors.border,
    height: 1,
    marginHorizontal: spacing.lg,
  },
});

export default Divider;
