import { act, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { BottomSheet, FullScreenOverlay, Screen } from '@components/ui';
import { LayerContext } from '@hooks/useIsCovered';
import { showToast } from '@store/toastStore';
import { navigationRef } from '@utils/navigation';
import { renderElement } from '../support/render';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const queryToastWithin = testId =>
  within(screen.getByTestId(testId)).queryByText('Saved');

const renderWithToast = element => {
  renderElement(element);
  act(() => showToast('Saved'));
};

test('a screen shows the toast once, inside its own layout', () => {
  renderWithToast(<Screen testID="screen" />);

  expect(queryToastWithin('screen')).toBeOnTheScreen();
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('an open sheet shows the toast instead of the screen behind it', () => {
  renderWithToast(
    <Screen>
      <View testID="sheet">
        <BottomSheet isVisible title="Options" />
      </View>
    </Screen>,
  );

  expect(queryToastWithin('sheet')).toBeOnTheScreen();
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('opening a sheet dismisses an earlier toast', () => {
  showToast('Saved');

  renderElement(<BottomSheet isVisible title="Options" />);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('the toast is shown above an overlay that covers the screen', () => {
  renderWithToast(
    <>
      <Screen testID="screen" />
      <LayerContext value={1}>
        <FullScreenOverlay />
      </LayerContext>
    </>,
  );

  expect(queryToastWithin('screen')).toBeNull();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('the toast remains after its screen closes', () => {
  renderWithToast(<Screen />);

  act(() => navigationRef.goBack());

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('the toast is dismissed after five seconds', () => {
  renderWithToast(<Screen />);

  act(() => jest.advanceTimersByTime(5_000));

  expect(screen.queryByText('Saved')).toBeNull();
});
