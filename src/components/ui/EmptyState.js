import { StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { colors, radii, shadows, spacing, tones } from '@theme';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';
import Typography from './Typography';

/** Fills a screen, or with `isCompact` is a card that stands for one empty section. */
const EmptyState = ({
  icon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCompact = false,
}) => {
  const Container = isCompact ? Card : View;
  const { foreground, background, border } = tones[tone];
  const { isShort, hasLargeText } = useLayout();

  return (
    <Container style={[styles.container, !isCompact && styles.fullScreen]}>
      {isCompact || isShort || hasLargeText ? (
        <IconTile
          icon={icon}
          tone={tone}
          isFilled={!isCompact && tone === 'primary'}
        />
      ) : (
        <View
          style={[
            styles.outerCircle,
            { backgroundColor: background, borderColor: border },
          ]}
        >
          <View style={styles.innerCircle}>
            <Icon name={icon} size={44} color={foreground} />
          </View>
        </View>
      )}
      <Typography
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        align="center"
      >
        {title}
      </Typography>
      {message ? (
        <Typography
          variant={isCompact ? 'small' : 'body'}
          color="textMuted"
          align="center"
          style={styles.message}
        >
          {message}
        </Typography>
      ) : null}
      {onAction && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          variant={isCompact ? 'tinted' : 'primary'}
          size={isCompact ? 'small' : 'medium'}
          onPress={onAction}
          style={!isCompact && styles.action}
        />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  fullScreen: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  outerCircle: {
    borderRadius: radii.pill,
    borderWidth: 1,
    marginBottom: spacing.md,
    padding: spacing.xl,
  },
  innerCircle: {
    ...shadows.raised,
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    height: 88,
    justifyContent: 'center',
    width: 88,
  },
  message: { maxWidth: 340 },
  action: { marginTop: spacing.md, minWidth: 160 },
});

export default EmptyState;
