import { fireEvent, render, screen } from '@testing-library/react-native';
import { datePicker } from '../../src/platform/datePicker';

test('the native change event is reported as a date', () => {
  const expected = new Date(2020, 5, 3);
  const onSelect = jest.fn();
  render(
    <datePicker.DatePicker
      testID="picker"
      value={new Date(2020, 5, 1)}
      onSelect={onSelect}
    />,
  );

  fireEvent(screen.getByTestId('picker'), 'change', {
    nativeEvent: { timestamp: expected.getTime() },
  });

  expect(onSelect).toHaveBeenCalledWith(expected);
});
