import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, FontScaleLimit, Typography } from '@components/ui';
import { colors, spacing } from '@theme';

/** A message with an optional action, between the tiles and the controls. */
const CallBar = ({ leading, text, actionLabel, onAction }) => {
  const paddingLeft = useSafeAreaInsets().left + spacing.md;
  return (
    <FontScaleLimit>
      <View aria-live="polite" style={[styles.bar, { paddingLeft }]}>
        {leading}
        <Typography variant="label" color="onDark" style={styles.text}>
          {text}
        </Typography>
        {onAction && (
          <Button
            size="small"
            variant="accent"
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.darkControl,
    flexDirection: 'row',
    gap: spacing.md,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  action: { maxWidth: '50%', minWidth: 104 },
});

export default CallBar;
