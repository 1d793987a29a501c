import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '@theme';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import { TONE_ICONS } from './toneIcons';
import Typography from './Typography';

const Notice = ({
  tone = 'primary',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  isActionLoading,
  onAction,
  style,
  ...cardProps
}) => (
  <Card
    tone={tone}
    aria-live="polite"
    style={[styles.notice, style]}
    {...cardProps}
  >
    <Icon name={icon} size={22} color={tones[tone].foreground} />
    <View style={styles.texts}>
      {title ? <Typography variant="bodyStrong">{title}</Typography> : null}
      {message ? <Typography variant="small">{message}</Typography> : null}
      {onAction && (
        <Button
          label={actionLabel}
          variant="outlined"
          size="small"
          isLoading={isActionLoading}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
    {cardProps.onPress && (
      <Icon name="chevron-right" color="textMuted" style={styles.chevron} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
  chevron: { alignSelf: 'center' },
});

export default Notice;
