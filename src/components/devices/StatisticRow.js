import { StyleSheet, View } from 'react-native';

import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';

import { Typography } from '../ui';

/** `statistics` are `{label, value}`. */
const StatisticRow = ({ statistics }) => {
  const { hasLargeText } = useLayout();
  return (
    <View style={!hasLargeText && styles.row}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={hasLargeText ? styles.inlineStatistic : styles.statistic}
        >
          <Typography variant="subheading">{value}</Typography>
          <Typography variant="small" color="textMuted">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  statistic: { flexGrow: 1 },
  inlineStatistic: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});

export default StatisticRow;
