import { act, fireEvent, screen } from '@testing-library/react-native';
import CrashFallback, {
  RECOVERY_DELAY_MS,
} from '@components/app/CrashFallback';
import ErrorBoundary from '@components/app/ErrorBoundary';
import { BottomSheet, FullScreenOverlay, Typography } from '@components/ui';
import { LayerContext } from '@hooks/useIsCovered';
import { buildPatient, buildStaff } from '../support/factories';
import { renderElement } from '../support/render';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('BottomSheet', () => {
  test('withdraws while an overlay covers its screen', () => {
    renderElement(
      <>
        <BottomSheet isVisible title="Below the call" />
        <LayerContext value={1}>
          <FullScreenOverlay>
            <BottomSheet isVisible title="Inside the call" />
          </FullScreenOverlay>
        </LayerContext>
      </>,
    );

    expect(screen.getByRole('heading')).toHaveTextContent('Inside the call');
  });

  test('closes over typed text only after a confirmation', () => {
    const onClose = jest.fn();
    renderElement(
      <BottomSheet isVisible isDirty title="Note" onClose={onClose} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(onClose).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ErrorBoundary', () => {
  const renderError = new Error('Render failed.');

  /** Renders a screen that fails now and works on any later attempt. */
  const renderFailingScreen = (member, layer = 0) => {
    let isFailing = true;
    const FailingScreen = () => {
      if (isFailing) {
        throw renderError;
      }
      return <Typography>Recovered</Typography>;
    };
    const onError = jest.fn();
    const consoleError = jest
      .spyOn(console, 'error')
      .mockImplementation(() => {});
    renderElement(
      <LayerContext value={layer}>
        <ErrorBoundary Fallback={CrashFallback} onError={onError}>
          <FailingScreen />
        </ErrorBoundary>
      </LayerContext>,
      { member },
    );
    consoleError.mockRestore();
    isFailing = false;
    return { onError };
  };

  test('reports the error', () => {
    const { onError } = renderFailingScreen(buildStaff());

    expect(onError).toHaveBeenCalledWith(renderError);
  });

  test('restores a patient’s screen with no touch', () => {
    renderFailingScreen(buildPatient());

    act(() => jest.advanceTimersByTime(RECOVERY_DELAY_MS));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  test('restores a staff member’s call or alert with no touch', () => {
    renderFailingScreen(buildStaff(), 1);

    act(() => jest.advanceTimersByTime(RECOVERY_DELAY_MS));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });

  test('lets staff try again', () => {
    renderFailingScreen(buildStaff());

    fireEvent.press(screen.getByText('Try again'));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
