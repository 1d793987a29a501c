import { act, render, screen } from '@testing-library/react-native';
import { getHandAngles } from '@components/clock/AnalogFace';
import Clock from '@components/clock/Clock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T23:59:45') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['digital', /Saturday night11:59$/],
  ['digitalDate', /Saturday night11:599 January 2027$/],
])('the %s style shows its parts', (clockStyle, expected) => {
  render(<Clock clockStyle={clockStyle} />);

  expect(screen.getByRole('timer')).toHaveTextContent(expected);
});

test('the analog style gives the time to screen readers only', () => {
  render(<Clock clockStyle="analog" />);

  expect(screen.getByLabelText(/11:59 PM/)).toBeOnTheScreen();
  expect(screen.queryByText('11:59')).toBeNull();
});

test('the time and date change exactly at midnight', () => {
  render(<Clock clockStyle="digitalDate" />);

  act(() => jest.advanceTimersByTime(15_000));

  expect(
    screen.getByLabelText('Sunday night, 12:00 AM, 10 January 2027'),
  ).toBeOnTheScreen();
});

test('the hour hand moves with the minutes', () => {
  expect(getHandAngles('2027-01-09T21:30:00')).toEqual({
    hour: 285,
    minute: 180,
  });
});
