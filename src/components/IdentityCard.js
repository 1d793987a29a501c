import { StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';
import { Card, NameText, Typography } from './ui';

/** The first card of a detail screen. Children go below the subtitle. */
const IdentityCard = ({ leading, name, subtitle, children }) => {
  const { hasLargeText } = useLayout();
  return (
    <Card style={hasLargeText ? styles.column : styles.row}>
      <View>{leading}</View>
      <View
        style={[styles.texts, hasLargeText ? styles.fullWidth : styles.fill]}
      >
        <NameText variant="heading" name={name} />
        {subtitle && (
          <Typography variant="small" color="textMuted">
            {subtitle}
          </Typography>
        )}
        {children}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start' },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  texts: { gap: spacing.xs },
  fullWidth: { width: '100%' },
  fill: { flex: 1 },
});

export default IdentityCard;
