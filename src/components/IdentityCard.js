import { StyleSheet, View } from 'react-native';
import { spacing } from '@theme';
import { Card, Typography } from './ui';

/** The first card of a detail screen. Children go below the subtitle. */
const IdentityCard = ({ leading, title, subtitle, children }) => (
  <Card style={styles.card}>
    {leading}
    <View style={styles.texts}>
      <Typography variant="heading">{title}</Typography>
      {subtitle && (
        <Typography variant="small" color="textMuted">
          {subtitle}
        </Typography>
      )}
      {children}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});

export default IdentityCard;
