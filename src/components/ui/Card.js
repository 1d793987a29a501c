import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing, tones } from '@theme';
import Touchable from './Touchable';

const Card = ({ tone, isForm = false, style, ...containerProps }) => {
  const Container = containerProps.onPress ? Touchable : View;
  const toneStyle = tone && {
    backgroundColor: tones[tone].background,
    borderColor: tones[tone].border,
  };
  return (
    <Container
      style={[styles.card, isForm && styles.form, toneStyle, style]}
      {...containerProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
  form: { gap: spacing.lg },
});

export default Card;
