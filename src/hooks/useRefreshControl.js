import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '@theme';

/** Returns a `refreshControl` element that spins until the promise of `onRefresh` settles. */
export const useRefreshControl = onRefresh => {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    )
  );
};
