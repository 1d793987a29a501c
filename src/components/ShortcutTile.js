import { StyleSheet } from 'react-native';
import { Card, IconTile, LIMITED_FONT_SCALE, Typography } from './ui';
import { spacing } from '@theme';

const ShortcutTile = ({ icon, tone, label, ...cardProps }) => (
  <Card style={styles.tile} {...cardProps}>
    <IconTile icon={icon} tone={tone} size={44} />
    <Typography
      variant="label"
      align="center"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    >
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
