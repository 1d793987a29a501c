import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@theme';
import ListGroup from './ListGroup';
import Skeleton from './Skeleton';

const SkeletonList = ({ rowCount = 4 }) => {
  const { t } = useTranslation();
  return (
    <ListGroup accessible aria-busy aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '45%' : '60%'} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});

export default SkeletonList;
