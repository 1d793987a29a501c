import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MemberPickerSheet from '@components/MemberPickerSheet';
import { IconButton, Screen, SegmentedControl } from '@components/ui';
import DateRangeSheet from './components/DateRangeSheet';
import ExportButton from './components/ExportButton';
import FilterChips from './components/FilterChips';
import HistoryList from './components/HistoryList';
import { ALL_DATES, DEFAULT_DATE_RANGE } from './dateRanges';

const RESOURCES = ['calls', 'nurseCalls'];

const HistoryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [resource, setResource] = useState(route.params?.resource ?? 'calls');
  const [dateRange, setDateRange] = useState(DEFAULT_DATE_RANGE);
  const [isPickingMember, setIsPickingMember] = useState(false);
  const [isPickingDates, setIsPickingDates] = useState(false);
  const memberId = route.params?.memberId;
  const filter = { ...dateRange, memberId };
  const isFiltered = Object.values(filter).some(Boolean);

  const selectMember = member => {
    setIsPickingMember(false);
    navigation.setParams({ memberId: member.id });
  };
  const clearMember = () => navigation.setParams({ memberId: undefined });
  const clearFilter = () => {
    setDateRange(ALL_DATES);
    clearMember();
  };

  return (
    <Screen
      title={t('history.services.history.title')}
      isScrollable={false}
      testID="history"
      actions={
        <>
          <IconButton
            icon="account-filter"
            label={t('history.filter.person')}
            onPress={() => setIsPickingMember(true)}
          />
          <ExportButton resource={resource} filter={filter} />
        </>
      }
      aside={
        <>
          <SegmentedControl
            options={RESOURCES.map(value => ({
              value,
              label: t(`history.resource.${value}`),
            }))}
            value={resource}
            onChange={setResource}
          />
          <FilterChips
            filter={filter}
            onDateRangeChange={setDateRange}
            onPickDates={() => setIsPickingDates(true)}
            onClearMember={clearMember}
          />
        </>
      }
    >
      <HistoryList
        // A new key resets the scroll position.
        key={JSON.stringify([resource, filter])}
        resource={resource}
        filter={filter}
        onClearFilter={isFiltered ? clearFilter : undefined}
      />
      <MemberPickerSheet
        isVisible={isPickingMember}
        onClose={() => setIsPickingMember(false)}
        title={t('history.filter.person')}
        selectedIds={[memberId]}
        onSelect={selectMember}
      />
      {isPickingDates && (
        <DateRangeSheet
          initialRange={dateRange}
          onChange={setDateRange}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </Screen>
  );
};

export default HistoryScreen;
