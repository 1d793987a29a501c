import { StyleSheet } from 'react-native';
import { spacing } from '@theme';
import Typography from './Typography';

/** Set `isInList` inside a ScreenList, which has no gap between its items. */
const SectionLabel = ({ isInList = false, style, children }) => (
  <Typography
    role="heading"
    variant="overline"
    color="textMuted"
    style={[isInList ? styles.inList : styles.inColumn, style]}
  >
    {children}
  </Typography>
);

const styles = StyleSheet.create({
  inColumn: { marginBottom: -spacing.xs, marginTop: spacing.xs },
  inList: { paddingBottom: spacing.sm, paddingTop: spacing.xs },
});

export default SectionLabel;
