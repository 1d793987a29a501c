import { StyleSheet } from 'react-native';
import { Card, IconTile, Typography } from './ui';
import { spacing } from '@theme';

const ShortcutTile = ({ icon, tone, label, ...cardProps }) => (
  <Card style={styles.tile} {...cardProps}>
    <IconTile icon={icon} tone={tone} size={44} />
    <Typography variant="label" align="center">
      {label}
    </Typography>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});

export default ShortcutTile;
