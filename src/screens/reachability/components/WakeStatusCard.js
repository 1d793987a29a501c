import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';

const STATUS_STYLES = {
  ready: { icon: 'bell-check', tone: 'success' },
  restricted: { icon: 'bell-alert', tone: 'warning' },
  blocked: { icon: 'bell-off', tone: 'danger' },
  iphone: { icon: 'email-fast', tone: 'primary' },
};

const WakeStatusCard = ({ status }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { icon, tone } = STATUS_STYLES[status];

  return (
    <Card tone={tone} aria-live="polite" style={!hasLargeText && styles.row}>
      <IconTile icon={icon} tone={tone} size={56} isFilled />
      <View style={styles.texts}>
        <Typography role="heading" variant="subheading">
          {t(`push.reachability.${status}.title`)}
        </Typography>
        <Typography variant="small" color="textMuted">
          {t(`push.reachability.${status}.message`)}
        </Typography>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  texts: { flexShrink: 1, gap: spacing.xxs },
});

export default WakeStatusCard;
