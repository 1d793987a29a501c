import { useCallback } from 'react';
import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { colors } from '@theme';

/**
 * While mounted, shows a dialog on Android and an inline calendar on iOS. `onSelect` and
 * `onDismiss` must be stable: Android resets the dialog's selection when either changes.
 */
const DatePicker = ({ onSelect, ...pickerProps }) => {
  const handleValueChange = useCallback(
    (_event, date) => onSelect(date),
    [onSelect],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.primary}
      themeVariant="light"
      onValueChange={handleValueChange}
      {...pickerProps}
    />
  );
};

export const datePicker = { DatePicker };
