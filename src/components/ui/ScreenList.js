import { FlashList } from '@shopify/flash-list';
import { useBottomPadding } from '@hooks/useBottomPadding';
import { useRefreshControl } from '@hooks/useRefreshControl';

// FlashList otherwise holds the first visible row in position, which hides rows that move above it.
const POSITION_ANCHORING = { disabled: true };

/** A FlashList that fills a Screen, with pull to refresh and room for the tab bar. */
const ScreenList = ({ onRefresh, ...listProps }) => {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      contentContainerStyle={{ paddingBottom }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_ANCHORING}
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
};

export default ScreenList;
