import { act, fireEvent, screen } from '@testing-library/react-native';
import FamilyMessageBanner, {
  ROTATION_INTERVAL_MS,
} from '@components/media/FamilyMessageBanner';
import { isVideoDue } from '@components/media/familyMessages/isVideoDue';
import { splitIntoPages } from '@components/media/familyMessages/splitIntoPages';
import FamilyVideoStage from '@components/media/FamilyVideoStage';
import { clearAlerts, replaceAlerts, storeAlert } from '@store/alertStore';
import { useButtonFeedbackStore } from '@store/buttonStore';
import { registerOverlay } from '@store/overlayStore';
import { buildAlert } from '../../support/alerts';
import { buildPage, buildPatient } from '../../support/factories';
import { createFakeAdapters } from '../../support/fakes';
import { buildMessage, buildVideoMessage } from '../../support/mediaFactories';
import { renderElement } from '../../support/render';
import { resizeWindow } from '../../support/window';

beforeEach(() => {
  jest.useFakeTimers();
  clearAlerts();
});

afterEach(() => jest.useRealTimers());

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const findPlayer = () => screen.findByTestId('video-player');

const queryPlayer = () => screen.queryByTestId('video-player');

async function renderMessages(messages, { isDimmed = false, adapters } = {}) {
  renderElement(
    <>
      <FamilyVideoStage isDimmed={isDimmed} />
      <FamilyMessageBanner isDimmed={isDimmed} />
    </>,
    {
      adapters,
      member: buildPatient(),
      api: { 'GET /messages': buildPage(messages) },
    },
  );
  await advanceTime(100);
}

describe('the banner', () => {
  test('names the sender', async () => {
    await renderMessages([buildMessage()]);

    expect(screen.getByText('Ken says')).toBeOnTheScreen();
  });

  test('rotates from the newest message to the older one', async () => {
    await renderMessages([
      buildMessage({ text: 'Older', createdAt: '2020-01-01T00:00:00Z' }),
      buildMessage({ text: 'Newer' }),
    ]);
    expect(screen.getByText('Newer')).toBeOnTheScreen();

    await advanceTime(ROTATION_INTERVAL_MS);

    expect(screen.getByText('Older')).toBeOnTheScreen();
  });

  test.each([
    [1, 'The nurse is coming at ten tomorrow, so there is no hurry.'],
    [2, 'The nurse is coming at ten tomorrow, …'],
  ])(
    'at font scale %d, a phone shows "%s"',
    async (fontScale, expectedText) => {
      resizeWindow(360, 740, fontScale);
      const text = 'The nurse is coming at ten tomorrow, so there is no hurry.';

      await renderMessages([buildMessage({ text })]);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('drops a message when it expires, without a request', async () => {
    const showUntil = new Date(Date.now() + 60_000).toISOString();
    await renderMessages([buildMessage({ showUntil })]);
    expect(screen.getByTestId('family-message')).toBeOnTheScreen();

    await advanceTime(65_000);

    expect(screen.queryByTestId('family-message')).toBeNull();
  });

  test('expires a message by the server’s clock', async () => {
    replaceAlerts({ nurseCalls: [], serverTime: '2020-01-01T09:00:00Z' });

    await renderMessages([buildMessage({ showUntil: '2020-01-01T10:00:00Z' })]);

    expect(screen.getByTestId('family-message')).toBeOnTheScreen();
  });

  test('does not announce a video that is still being prepared', async () => {
    await renderMessages([buildVideoMessage('processing')]);

    expect(screen.queryByTestId('family-message')).toBeNull();
  });

  test.each([
    ['We are coming at three', ['We are coming\u00a0…', '… at three']],
    ['Hello, no hurry at all', ['Hello,\u00a0…', '… no hurry at all']],
    [
      '三時に行くね。待っていてね。',
      ['三時に行くね。\u00a0…', '… 待っていてね。'],
    ],
    ['Love you!', ['Love you!']],
  ])('splits "%s" between clauses, or else words', (text, expectedPages) => {
    expect(splitIntoPages(text, 15)).toEqual(expectedPages);
  });
});

describe('a video', () => {
  test('plays aloud by itself in the daytime', async () => {
    await renderMessages([buildVideoMessage()]);

    expect(await findPlayer()).toHaveProp('isMuted', false);
  });

  test('is muted at night', async () => {
    await renderMessages([buildVideoMessage()], { isDimmed: true });

    expect(await findPlayer()).toHaveProp('isMuted', true);
  });

  test('does not loop', async () => {
    await renderMessages([buildVideoMessage()]);

    fireEvent(await findPlayer(), 'end');
    await advanceTime(10 * ROTATION_INTERVAL_MS);

    expect(queryPlayer()).toBeNull();
  });

  test('is followed by the next one', async () => {
    await renderMessages([buildVideoMessage(), buildVideoMessage()]);
    const firstUri = (await findPlayer()).props.uri;

    fireEvent(queryPlayer(), 'end');

    expect(await findPlayer()).not.toHaveProp('uri', firstUri);
  });

  test('has no replay button while it plays', async () => {
    await renderMessages([buildVideoMessage()]);

    await findPlayer();

    expect(screen.queryByRole('button', { name: 'Play video' })).toBeNull();
  });

  test('plays again when its poster is tapped', async () => {
    await renderMessages([buildVideoMessage()]);
    fireEvent(await findPlayer(), 'end');

    fireEvent.press(screen.getByRole('button', { name: 'Play video' }));
    await advanceTime(1000);

    expect(queryPlayer()).toBeOnTheScreen();
  });

  test('stops for a call and starts again afterwards', async () => {
    await renderMessages([buildVideoMessage()]);
    await findPlayer();

    const closeCall = await act(async () => registerOverlay(2));
    expect(queryPlayer()).toBeNull();
    act(closeCall);

    expect(await findPlayer()).toBeOnTheScreen();
  });

  test('plays after its first download failed', async () => {
    const adapters = createFakeAdapters();
    adapters.fileSystem.downloadStatus = null;
    await renderMessages([buildVideoMessage()], { adapters });

    adapters.fileSystem.downloadStatus = 200;
    await advanceTime(60_000);

    expect(queryPlayer()).toBeOnTheScreen();
  });

  test('stops while a press cannot be sent', async () => {
    await renderMessages([buildVideoMessage()]);
    await findPlayer();

    act(() => useButtonFeedbackStore.setState({ hasSendFailed: true }));

    expect(queryPlayer()).toBeNull();
  });

  test('stops while the patient waits for help', async () => {
    await renderMessages([buildVideoMessage()]);
    await findPlayer();

    act(() => storeAlert(buildAlert()));

    expect(queryPlayer()).toBeNull();
  });

  test.each([
    ['10:00', '12:59', false],
    ['10:00', '13:00', true],
    ['17:00', '22:00', false],
    ['01:00', '06:00', false],
    ['01:00', '09:00', true],
  ])('played at %s is due at %s: %s', (playedAt, now, expected) => {
    const parseLocalTime = time => Date.parse(`2027-01-09T${time}`);

    expect(isVideoDue(parseLocalTime(playedAt), parseLocalTime(now))).toBe(
      expected,
    );
  });
});
