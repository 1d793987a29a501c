import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@theme';
import { getErrorMessage } from '@utils/errors';
import { Notice, ScreenList, SkeletonList } from './ui';

const NextPageState = ({ query }) => {
  const { t } = useTranslation();

  if (query.isError && !query.isFetching) {
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(query.error)}
        actionLabel={t('common.retry')}
        onAction={query.loadMore}
      />
    );
  }
  return query.isFetchingNextPage && <SkeletonList rowCount={2} />;
};

/** A ScreenList that loads the next page of `query` near its end. `footer` follows the rows. */
const PagedList = ({ query, footer, ...listProps }) => (
  <ScreenList
    data={query.data}
    // The list reports its end again whenever `data` is rebuilt, which would retry in a loop.
    onEndReached={query.isError ? undefined : query.loadMore}
    onRefresh={query.refetch}
    ListFooterComponent={
      <>
        {query.hasNextPage && (
          <View style={styles.nextPage}>
            <NextPageState query={query} />
          </View>
        )}
        {footer}
      </>
    }
    {...listProps}
  />
);

const styles = StyleSheet.create({
  nextPage: { paddingVertical: spacing.sm },
});

export default PagedList;
