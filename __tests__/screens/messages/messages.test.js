import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import ComposeMessageScreen from '@screens/messages/ComposeMessageScreen';
import MessagesScreen from '@screens/messages/MessagesScreen';
import { haru } from '../../support/callFactories';
import { buildPage } from '../../support/factories';
import {
  buildMessage,
  buildUploadController,
  buildVideoMessage,
} from '../../support/mediaFactories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';

jest.useFakeTimers();

describe('the composer', () => {
  async function renderComposer(text, options) {
    const upload = buildUploadController();
    const { adapters } = renderScreen(ComposeMessageScreen, {
      params: { patientId: haru.id },
      controllers: { upload },
      api: { 'GET /members': [haru] },
      ...options,
    });
    await screen.findByText('To Haru Sato');
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    return { adapters, enqueueUpload: upload.enqueueUpload };
  }

  test('queues the text with the chosen end time', async () => {
    const { enqueueUpload } = await renderComposer(' Love you! ');

    await pressButton('1 week');
    await pressButton('Send');

    await screen.findByText('Your message is on its way.');
    expect(enqueueUpload.mock.lastCall[0].target).toEqual({
      patientId: haru.id,
      text: 'Love you!',
      showUntil: moment().add(7, 'days').endOf('day').toISOString(),
    });
  });

  test('queues a recorded video without text', async () => {
    const { enqueueUpload } = await renderComposer('');

    await pressButton('Record');
    await screen.findByText('Watch your video');
    await pressButton('Send');

    await screen.findByText('Your message is on its way.');
    expect(enqueueUpload.mock.lastCall[0].uri).toBe('file:///tmp/video.mp4');
  });

  test.each([
    ['blank text', ' ', 'Write a message or add a video.'],
    ['201 characters', 'あ'.repeat(201), 'Use at most 200 characters.'],
  ])('refuses %s', async (_, text, expectedError) => {
    const { enqueueUpload } = await renderComposer(text);

    await pressButton('Send');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(enqueueUpload).not.toHaveBeenCalled();
  });

  test('counts an emoji as one character', async () => {
    await renderComposer('🌸🌸');

    expect(screen.getByText('2 of 200 characters')).toBeOnTheScreen();
  });

  test('refuses a video over two minutes when it is picked', async () => {
    const { adapters } = await renderComposer('');
    adapters.mediaPicker.pickVideo.mockResolvedValue([
      { uri: 'long', durationSeconds: 121 },
    ]);

    await pressButton('Choose');

    expect(await screen.findByText(/That video is too long/)).toBeOnTheScreen();
  });

  test('leads to the settings if the camera is blocked', async () => {
    const { adapters } = await renderComposer('');
    adapters.permissions.statuses.camera = 'blocked';

    await pressButton('Record');
    await pressButton('Open settings');

    expect(adapters.permissions.openSettings).toHaveBeenCalled();
  });

  test('says that a message written offline is sent later', async () => {
    await renderComposer('Love you!', { isConnected: false });

    await pressButton('Send');

    expect(
      await screen.findByText(/when you’re back online/),
    ).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await renderComposer('Love you!');

    await pressButton('Back');

    expect(
      await screen.findByText('Discard what you typed?'),
    ).toBeOnTheScreen();
  });
});

describe('the message list', () => {
  const renderMessages = messages =>
    renderScreen(MessagesScreen, {
      api: {
        'GET /members': [haru],
        'GET /messages': () => buildPage([...messages]),
        [`DELETE /messages/${messages[0]?.id}`]: () => messages.shift(),
      },
    });

  test('separates ended messages from those on screen', async () => {
    renderMessages([
      buildMessage(),
      buildMessage({ showUntil: '2020-01-01T00:00:00Z' }),
    ]);

    expect(await screen.findByText('On screen now')).toBeOnTheScreen();
    expect(screen.getByText('Ended · kept for 30 days')).toBeOnTheScreen();
  });

  test('plays a video', async () => {
    const message = buildVideoMessage();
    renderMessages([message]);

    await pressButton('Play video');

    expect(await screen.findByTestId('video-player')).toHaveProp(
      'uri',
      message.videoUrl,
    );
  });

  test('tells staff that a video failed', async () => {
    renderMessages([buildVideoMessage('failed')]);

    expect(await screen.findByText(/couldn’t be prepared/)).toBeOnTheScreen();
  });

  test('removes a message after confirmation', async () => {
    renderMessages([buildMessage()]);

    await pressButton('Remove message');
    await pressButton('Remove');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('writes to the only patient without asking', async () => {
    const { navigations } = renderMessages([]);

    await pressButton('Write a message');

    await waitFor(() =>
      expect(navigations).toEqual([
        { name: 'ComposeMessage', params: { patientId: haru.id } },
      ]),
    );
  });
});
