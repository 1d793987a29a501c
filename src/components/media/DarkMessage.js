import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Icon, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { colors, radii, spacing } from '@theme';

/** The counterpart of EmptyState for the dark viewer and camera screens. */
const DarkMessage = ({ icon, title, message, actionLabel, onAction }) => {
  const { hasLargeText } = useLayout();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      {!hasLargeText && (
        <View style={styles.circle}>
          <Icon name={icon} size={36} color="accent" />
        </View>
      )}
      <Typography
        role="heading"
        variant="heading"
        color="onDark"
        align="center"
      >
        {title}
      </Typography>
      <Typography color="onDarkMuted" align="center" style={styles.message}>
        {message}
      </Typography>
      {onAction && (
        <Button label={actionLabel} variant="accent" onPress={onAction} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  circle: {
    backgroundColor: colors.darkSurface,
    borderRadius: radii.pill,
    padding: spacing.xl,
  },
  message: { marginBottom: spacing.sm, maxWidth: 340 },
});

export default DarkMessage;
