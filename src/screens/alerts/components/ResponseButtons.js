import { StyleSheet, View } from 'react-native';
import { spacing } from '@theme';
import AcknowledgeButton from './AcknowledgeButton';
import CallBackButton from './CallBackButton';

/** The two responses to an open alert. They stack when their labels do not fit side by side. */
const ResponseButtons = ({ alert, size }) => (
  <View style={styles.buttons}>
    <CallBackButton
      alert={alert}
      variant="danger"
      size={size}
      style={styles.button}
    />
    <AcknowledgeButton
      alert={alert}
      variant="outlined"
      size={size}
      style={styles.button}
    />
  </View>
);

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});

export default ResponseButtons;
