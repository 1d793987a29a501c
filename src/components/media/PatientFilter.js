import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MemberPickerSheet from '@components/MemberPickerSheet';
import { FilterChip } from '@components/ui';
import { spacing } from '@theme';
import { isPatient } from '@utils/roles';

// More names than this do not fit on one line of a phone.
const MAX_PATIENT_CHIP_COUNT = 2;

const PickerChip = ({ selectedPatient, onChange }) => {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const selectPatient = ({ id }) => {
    setIsPicking(false);
    onChange(id);
  };

  return (
    <>
      <FilterChip
        icon="account-search"
        label={selectedPatient?.displayName ?? t('media.choosePatient')}
        isSelected={Boolean(selectedPatient)}
        onPress={() => setIsPicking(true)}
        style={styles.pickerChip}
      />
      <MemberPickerSheet
        isVisible={isPicking}
        title={t('media.choosePatient')}
        filter={isPatient}
        selectedIds={[selectedPatient?.id]}
        onSelect={selectPatient}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
};

/** Narrows a list to one of `patients`, by chip or by searchable picker. An undefined `value` is everyone. */
const PatientFilter = ({ patients, value, onChange }) => {
  const { t } = useTranslation();
  const hasPicker = patients.length > MAX_PATIENT_CHIP_COUNT;
  return (
    <View style={[styles.chips, !hasPicker && styles.wrappedChips]}>
      <FilterChip
        label={t('media.everyone')}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {hasPicker ? (
        <PickerChip
          selectedPatient={patients.find(({ id }) => id === value)}
          onChange={onChange}
        />
      ) : (
        patients.map(({ id, displayName }) => (
          <FilterChip
            key={id}
            label={displayName}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrappedChips: { flexWrap: 'wrap', rowGap: spacing.md },
  pickerChip: { flexShrink: 1 },
});

export default PatientFilter;
