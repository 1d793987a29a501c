import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '@api/services/members';
import { FilterChip } from '@components/ui';
import { spacing } from '@theme';
import { formatDateRange, PRESET_DAY_COUNTS } from '../dateRanges';

const FilterChips = ({
  filter,
  onDateRangeChange,
  onPickDates,
  onClearMember,
}) => {
  const { t } = useTranslation();
  const name =
    useMember(filter.memberId).data?.displayName ??
    t('history.filter.formerMember');
  const isCustomRange = !filter.days;

  return (
    <View style={styles.chips}>
      {PRESET_DAY_COUNTS.map(days => (
        <FilterChip
          key={days}
          label={formatDateRange({ days })}
          isSelected={filter.days === days}
          onPress={() => onDateRangeChange({ days })}
        />
      ))}
      <FilterChip
        icon="calendar"
        label={
          isCustomRange ? formatDateRange(filter) : t('history.filter.dates')
        }
        isSelected={isCustomRange}
        onPress={onPickDates}
      />
      {filter.memberId && (
        <FilterChip
          icon="close"
          label={name}
          accessibilityLabel={t('history.filter.clearPerson', { name })}
          isSelected
          onPress={onClearMember}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
  },
});

export default FilterChips;
