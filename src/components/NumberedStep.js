import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@theme';
import { Typography } from './ui';

/** One line of a list of instructions. `variant` is the Typography variant of its text. */
const NumberedStep = ({ number, variant, children }) => (
  <View style={styles.step}>
    <View style={styles.number}>
      <Typography variant="label" color="primary" allowFontScaling={false}>
        {number}
      </Typography>
    </View>
    <Typography variant={variant} style={styles.text}>
      {children}
    </Typography>
  </View>
);

const styles = StyleSheet.create({
  step: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  number: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radii.pill,
    height: 32,
    justifyContent: 'center',
    width: 32,
  },
  text: { flex: 1 },
});

export default NumberedStep;
