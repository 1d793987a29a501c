import { StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';
import { IconTile, Typography } from './ui';

/** The `aside` of a Screen that holds a form. */
const FormIntro = ({ icon, message }) => {
  const { hasLargeText, hasTwoPanes } = useLayout();
  return (
    <View style={hasTwoPanes ? styles.stacked : styles.inline}>
      {!hasLargeText && (
        <IconTile icon={icon} size={hasTwoPanes ? 72 : 52} isFilled />
      )}
      <Typography
        variant={hasTwoPanes ? 'lead' : 'body'}
        color="textMuted"
        textBreakStrategy="balanced"
        style={styles.message}
      >
        {message}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  inline: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  stacked: { gap: spacing.lg, marginTop: spacing.sm },
  message: { flexShrink: 1 },
});

export default FormIntro;
