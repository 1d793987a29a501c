import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomPadding } from '@hooks/useBottomPadding';
import { getErrorMessage } from '@utils/errors';
import EmptyState from './EmptyState';
import SkeletonList from './SkeletonList';

const isEmptyArray = data => Array.isArray(data) && data.length === 0;

/**
 * Renders the loading, offline, error or empty state of a react-query result, and
 * otherwise `children(data)`. Cached data is shown even if its refresh failed.
 */
const QueryState = ({
  query,
  skeleton = <SkeletonList />,
  empty,
  isEmpty = isEmptyArray,
  isCompact = false,
  children,
}) => {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();

  const renderScrollable = content =>
    isCompact ? (
      content
    ) : (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {content}
      </ScrollView>
    );

  if (query.data !== undefined) {
    return empty && isEmpty(query.data)
      ? renderScrollable(empty)
      : children(query.data);
  }
  if (!query.isError) {
    return skeleton;
  }
  const isOffline = query.error.code === 'offline';
  return renderScrollable(
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={
        isOffline
          ? t('common.query.offlineTitle')
          : t('common.query.errorTitle')
      }
      message={getErrorMessage(query.error)}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      onAction={() => query.refetch()}
      isCompact={isCompact}
    />,
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default QueryState;
