import { StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';
import { Card, Skeleton, Typography } from './ui';

export const MISSING_FIGURE = '–';

/** Shows `figures` ({label, value, color?}) side by side. An undefined value is still loading. */
const FigureCard = ({ figures }) => {
  const { hasLargeText } = useLayout();

  return (
    <Card tone="primary" style={!hasLargeText && styles.row}>
      {figures.map(({ label, value, color = 'primary' }) => (
        <View
          key={label}
          accessible
          style={hasLargeText ? styles.inlineFigure : styles.column}
        >
          {value === undefined ? (
            <Skeleton width={48} height={34} />
          ) : (
            <Typography variant="title" color={color}>
              {value}
            </Typography>
          )}
          <Typography variant="small" color="textMuted">
            {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  inlineFigure: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});

export default FigureCard;
