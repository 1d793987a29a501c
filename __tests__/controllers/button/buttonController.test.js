import { requestFastReconnect, subscribeToEvent } from '@api/socket';
import {
  CAPTURE_TIMEOUT_MS,
  createButtonController,
  DEBOUNCE_MS,
} from '@controllers/button';
import { RETRY_DELAY_MS } from '@controllers/button/pressSender';
import { useButtonFeedbackStore, useButtonStore } from '@store/buttonStore';
import { createFakeAdapters } from '../../support/fakes';
import { refuseWith, stubApi } from '../../support/stubApi';

jest.mock('@api/socket');

const PRESS_ROUTE = 'POST /bluetooth-button/presses';
const SHUTTER_KEY = {
  keyCode: 24,
  deviceId: 'shutter',
  deviceName: 'AB Shutter3',
};
const SHUTTER_BUTTON = {
  keyCode: 24,
  deviceId: 'shutter',
  label: 'AB Shutter3',
};
const OTHER_KEY = { keyCode: 24, deviceId: 'remote', deviceName: 'Remote' };

let controller;
let keyEvents;
let requests;
let isServerAvailable;

const listPresses = () =>
  requests.filter(({ route }) => route === PRESS_ROUTE).map(({ body }) => body);

const pressKey = async key => {
  keyEvents.pressKey(key);
  await jest.advanceTimersByTimeAsync(0);
};

const startController = (savedState = {}) => {
  const adapters = createFakeAdapters();
  keyEvents = adapters.keyEvents;
  useButtonStore.setState({ pairedButton: SHUTTER_BUTTON, ...savedState });
  controller = createButtonController({ adapters });
  controller.start();
};

beforeEach(() => {
  jest.useFakeTimers();
  subscribeToEvent.mockReturnValue(jest.fn());
  requestFastReconnect.mockReturnValue(jest.fn());
  isServerAvailable = true;
  requests = stubApi({
    [PRESS_ROUTE]: () =>
      isServerAvailable ? null : refuseWith(503, 'unavailable'),
    'PUT /bluetooth-button': null,
    'DELETE /bluetooth-button': null,
  });
});

afterEach(() => {
  controller.stop();
  jest.useRealTimers();
});

describe('a press', () => {
  beforeEach(() => startController());

  test('is sent and chimes', async () => {
    await pressKey(SHUTTER_KEY);

    expect(listPresses()).toEqual([
      { pressId: expect.any(String), label: 'AB Shutter3', delaySeconds: 0 },
    ]);
    expect(useButtonFeedbackStore.getState().isChimePlaying).toBe(true);
  });

  test('that sends two keys counts once', async () => {
    await pressKey(SHUTTER_KEY);
    await pressKey({ ...SHUTTER_KEY, keyCode: 66 });

    expect(listPresses()).toHaveLength(1);
  });

  test('after the debounce interval gets a new id', async () => {
    await pressKey(SHUTTER_KEY);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    await pressKey(SHUTTER_KEY);

    expect(new Set(listPresses().map(press => press.pressId)).size).toBe(2);
  });

  test('of the same key on another device is ignored', async () => {
    await pressKey(OTHER_KEY);

    expect(listPresses()).toEqual([]);
  });

  test('is resent under one id until the server confirms it', async () => {
    isServerAvailable = false;
    await pressKey(SHUTTER_KEY);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(useButtonFeedbackStore.getState().hasSendFailed).toBe(true);

    isServerAvailable = true;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS * 5);

    const [{ pressId }] = listPresses();
    expect(listPresses()).toMatchObject(
      [0, 2, 4].map(delaySeconds => ({ pressId, delaySeconds })),
    );
    expect(useButtonFeedbackStore.getState().hasSendFailed).toBe(false);
  });

  test('gets a new id while an earlier one, which may have arrived, is unconfirmed', async () => {
    isServerAvailable = false;
    await pressKey(SHUTTER_KEY);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);

    await pressKey(SHUTTER_KEY);

    const [firstPress, secondPress] = listPresses();
    expect(secondPress.pressId).not.toBe(firstPress.pressId);
  });

  test('made during a slow request is sent after it', async () => {
    let sendResponse;
    const response = new Promise(resolve => (sendResponse = resolve));
    requests = stubApi({ [PRESS_ROUTE]: () => response });
    await pressKey(SHUTTER_KEY);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    await pressKey(SHUTTER_KEY);

    sendResponse(null);
    await jest.advanceTimersByTimeAsync(0);

    expect(listPresses()).toHaveLength(2);
  });

  test('is not resent after sign-out', async () => {
    isServerAvailable = false;
    await pressKey(SHUTTER_KEY);

    controller.stop();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(listPresses()).toHaveLength(1);
  });
});

test('a press saved before a restart is sent on start', async () => {
  const pressedAt = Date.now() - 90_000;

  startController({
    pendingPress: { pressId: 'press-1', label: 'AB Shutter3', pressedAt },
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(listPresses()).toMatchObject([
    { pressId: 'press-1', delaySeconds: 90 },
  ]);
});

describe('set-up', () => {
  test('pairing takes only the learned device’s keys', async () => {
    startController({ pairedButton: null });
    const capture = controller.capturePress({ isLearning: true });
    await pressKey(SHUTTER_KEY);

    await controller.pairButton(await capture);

    expect(keyEvents).toMatchObject({
      pairedDeviceId: 'shutter',
      isLearning: false,
    });
    expect(useButtonStore.getState().pairedButton).toEqual(SHUTTER_BUTTON);
  });

  test('a test takes one press, and the next one is real', async () => {
    startController();
    controller.capturePress({ isLearning: false });

    await pressKey(SHUTTER_KEY);
    expect(listPresses()).toEqual([]);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    await pressKey(SHUTTER_KEY);

    expect(listPresses()).toHaveLength(1);
  });

  test('a press after the test has timed out is real', async () => {
    startController();
    controller.capturePress({ isLearning: false });
    await jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS);

    await pressKey(SHUTTER_KEY);

    expect(listPresses()).toHaveLength(1);
  });

  test('unpairing releases the device’s keys', async () => {
    startController();

    await controller.unpairButton();
    await pressKey(SHUTTER_KEY);

    expect(keyEvents.pairedDeviceId).toBeNull();
    expect(listPresses()).toEqual([]);
  });
});
