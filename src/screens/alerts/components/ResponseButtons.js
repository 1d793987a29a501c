import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@theme';
import AcknowledgeButton from './AcknowledgeButton';
import CallBackButton from './CallBackButton';

/** The two responses to an open alert. They stack when their labels do not fit side by side. */
const ResponseButtons = ({ alert, size, isOnDark = false, style }) => (
  <View style={[styles.buttons, style]}>
    <CallBackButton
      alert={alert}
      variant={isOnDark ? 'light' : 'danger'}
      hasPreferredFocus={isOnDark}
      size={size}
      style={styles.button}
    />
    <AcknowledgeButton
      alert={alert}
      variant={isOnDark ? 'translucent' : 'outlined'}
      size={size}
      style={[styles.button, isOnDark && styles.outlinedOnDark]}
    />
  </View>
);

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  outlinedOnDark: { borderColor: colors.onDark },
});

export default ResponseButtons;
