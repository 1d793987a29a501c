import { formatDay } from '@utils/time';
import { GroupedRow, ScreenList, SectionLabel } from './ui';

/** Lists the items of a paged `query` in one card for each day. `getTime` returns an item's timestamp. */
const DayGroupedList = ({ query, getTime, renderRow, ...listProps }) => {
  const items = query.data;
  const getDay = index => items[index] && formatDay(getTime(items[index]));

  const renderItem = ({ item, index }) => {
    const day = getDay(index);
    const isFirst = day !== getDay(index - 1);
    return (
      <>
        {isFirst && <SectionLabel isInList>{day}</SectionLabel>}
        <GroupedRow isFirst={isFirst} isLast={day !== getDay(index + 1)}>
          {renderRow(item)}
        </GroupedRow>
      </>
    );
  };

  return (
    <ScreenList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      onEndReached={query.loadMore}
      onRefresh={query.refetch}
      {...listProps}
    />
  );
};

export default DayGroupedList;
