import { formatDay } from '@utils/time';
import PagedList from './PagedList';
import { GroupedRow, SectionLabel } from './ui';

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
    <PagedList
      query={query}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      {...listProps}
    />
  );
};

export default DayGroupedList;
