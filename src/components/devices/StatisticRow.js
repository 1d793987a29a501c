import { StyleSheet, View } from 'react-native';

import { spacing } from '@theme';

import { Typography } from '../ui';

/** `statistics` are `{label, value}`. */
const StatisticRow = ({ statistics }) => (
  <View style={styles.row}>
    {statistics.map(({ label, value }) => (
      <View key={label} accessible style={styles.statistic}>
        <Typography variant="subheading">{value}</Typography>
        <Typography variant="small" color="textMuted">
          {label}
        </Typography>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  statistic: { flexGrow: 1 },
});

export default StatisticRow;
