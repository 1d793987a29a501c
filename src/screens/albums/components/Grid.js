import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PagedList from '@components/PagedList';
import { QueryState, Skeleton } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { maxWidths, radii, spacing } from '@theme';

const SKELETON_ROW_COUNT = 3;

/** A paged grid of a query's items, with as many columns of `minCellWidth` as fit. */
const Grid = ({ query, minCellWidth, gap, header, empty, renderCell }) => {
  const { t } = useTranslation();
  const { width } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const contentWidth =
    Math.min(width - left - right, maxWidths.wide) - 2 * spacing.lg;
  const columnCount = Math.max(1, Math.floor(contentWidth / minCellWidth));
  const cellStyle = { padding: gap / 2 };

  const headerCell = header ? (
    <View style={[cellStyle, styles.header]}>{header}</View>
  ) : null;
  const skeleton = (
    <View accessible aria-label={t('common.loading')} style={styles.skeleton}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View
          key={index}
          style={[cellStyle, { width: `${99.9 / columnCount}%` }]}
        >
          <Skeleton height={contentWidth / columnCount} radius={radii.lg} />
        </View>
      ))}
    </View>
  );

  return (
    <View style={[styles.grid, { marginHorizontal: -gap / 2 }]}>
      {!query.data && headerCell}
      <QueryState query={query} skeleton={skeleton} empty={!header && empty}>
        {() => (
          <PagedList
            key={columnCount}
            query={query}
            numColumns={columnCount}
            keyExtractor={item => item.id}
            renderItem={({ item }) => (
              <View style={[styles.cell, cellStyle]}>{renderCell(item)}</View>
            )}
            ListHeaderComponent={headerCell}
          />
        )}
      </QueryState>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1 },
  cell: { flexGrow: 1 },
  header: { marginBottom: spacing.sm },
  skeleton: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
});

export default Grid;
