import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { FilterChip } from '@components/ui';
import { spacing } from '@theme';

/** A row of chips that narrows a list to one of `patients`. An undefined `value` is everyone. */
const PatientFilter = ({ patients, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <FlatList
        horizontal
        data={[{ displayName: t('media.everyone') }, ...patients]}
        keyExtractor={({ id }) => id ?? 'everyone'}
        renderItem={({ item }) => (
          <FilterChip
            label={item.displayName}
            isSelected={item.id === value}
            onPress={() => onChange(item.id)}
            style={styles.chip}
          />
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  chip: { maxWidth: 220 },
});

export default PatientFilter;
