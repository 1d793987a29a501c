import { fireEvent, screen } from '@testing-library/react-native';
import MonitorOverlay from '@screens/monitor/MonitorOverlay';
import { registerOverlay } from '@store/overlayStore';
import { haru } from '../../support/callFactories';
import { runAction, signIn } from '../../support/callHarness';
import { buildGroup } from '../../support/factories';
import {
  expectNothingCaptured,
  listStopReasons,
  receiveStream,
  startMonitorController,
} from '../../support/monitorHarness';
import { renderElement } from '../../support/render';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

async function renderQuietWatch(stream) {
  const { adapters, monitor } = startMonitorController(haru);
  renderElement(<MonitorOverlay />, {
    member: haru,
    adapters,
    controllers: { monitor },
    api: { 'GET /group': buildGroup() },
  });
  await runAction(() => signIn(haru));
  await receiveStream(stream);
  return adapters;
}

test.each([
  ['live', 'Camera on'],
  ['recording', 'Recording'],
])(
  'a %s stream shows the clock and the mark "%s"',
  async (kind, expectedText) => {
    await renderQuietWatch({ kind });

    expect(screen.getByRole('timer')).toBeVisible();
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

test('the start of a touch ends the stream', async () => {
  const { webrtc } = await renderQuietWatch();

  fireEvent(screen.getByLabelText('Turn the camera off'), 'pressIn');

  expectNothingCaptured(webrtc);
  expect(screen.queryByTestId('quiet-watch')).toBeNull();
});

test('any remote key ends the stream', async () => {
  const { keyEvents } = await renderQuietWatch();

  await runAction(keyEvents.pressUncapturedKey);

  expect(listStopReasons()).toEqual(['touched']);
});

test('an overlay that hides the mark ends the stream', async () => {
  const { webrtc } = await renderQuietWatch();
  let unregisterOverlay;

  await runAction(() => {
    unregisterOverlay = registerOverlay(1);
  });
  await runAction(unregisterOverlay);

  expectNothingCaptured(webrtc);
});
