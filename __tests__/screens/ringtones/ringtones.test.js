import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useRingtoneUri } from '@hooks/useRingtoneUri';
import RingtonesScreen from '@screens/ringtones/RingtonesScreen';
import { useUploadStore } from '@store/uploadStore';
import { maria } from '../../support/callFactories';
import { buildUploadController } from '../../support/mediaFactories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';

const SELECT_ROUTE = 'PUT /members/maria/ringtone';

const buildRingtone = slot => ({
  id: `ringtone-${slot}`,
  slot,
  name: `Melody ${slot}`,
  isSelected: false,
  durationSeconds: 8,
  fileUrl: `/media/melody-${slot}/original?token=signature`,
});

function renderRingtones(slots) {
  const ringtones = slots.map(buildRingtone);
  const upload = buildUploadController();
  const view = renderScreen(RingtonesScreen, {
    member: maria,
    controllers: { upload },
    api: {
      'GET /members': [maria],
      'GET /members/maria/ringtones': () => [...ringtones],
      'DELETE /ringtones/ringtone-1': () => ringtones.shift(),
      [SELECT_ROUTE]: null,
    },
  });
  return { ...view, upload };
}

test('a picked file is queued under its name without the extension', async () => {
  const { upload } = renderRingtones([]);

  await pressButton('Add ringtone');

  await waitFor(() =>
    expect(upload.enqueueUpload.mock.lastCall[0].target.name).toBe(
      'Wind chimes',
    ),
  );
});

test('a sixth ringtone is refused before the picker opens', async () => {
  const { adapters } = renderRingtones([1, 2, 3, 4, 5]);

  await pressButton('Add ringtone');

  expect(await screen.findByText(/^Maximum 5/)).toBeOnTheScreen();
  expect(adapters.mediaPicker.pickAudio).not.toHaveBeenCalled();
});

test('a queued ringtone counts towards the limit', async () => {
  useUploadStore.setState({
    uploads: [
      { id: 'upload-1', kind: 'ringtone', target: { memberId: maria.id } },
    ],
  });
  renderRingtones([1, 2, 3, 4]);

  await pressButton('Add ringtone');

  expect(await screen.findByText(/^Maximum 5/)).toBeOnTheScreen();
});

test('a pressed ringtone is selected', async () => {
  const { requests } = renderRingtones([1, 2]);

  fireEvent.press(await screen.findByRole('radio', { name: /Melody 2/ }));

  await waitFor(() =>
    expect(requests).toContainEqual({
      route: SELECT_ROUTE,
      body: { ringtoneId: 'ringtone-2' },
    }),
  );
});

test('a preview replaces the one that is playing', async () => {
  renderRingtones([1]);
  await pressButton('Play Kinbell');
  expect(screen.getByTestId('sound-ring')).toBeOnTheScreen();

  await pressButton('Play Melody 1');

  expect(
    await screen.findByTestId(/melody-1-original\.wav$/),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('sound-ring')).toBeNull();
});

test('removing a ringtone frees its slot', async () => {
  renderRingtones([1]);

  await pressButton('Remove Melody 1');
  await pressButton('Remove');

  expect(await screen.findByText('Added ringtones · 0 of 5')).toBeOnTheScreen();
});

test('useRingtoneUri returns a local copy of the chosen ringtone', async () => {
  const RingtoneUri = () => <Text>{useRingtoneUri()}</Text>;

  renderScreen(RingtoneUri, {
    member: { ...maria, ringtoneId: 'ringtone-2' },
    api: { 'GET /members/maria/ringtones': [1, 2].map(buildRingtone) },
  });

  expect(
    await screen.findByText(/^file:.*melody-2-original\.wav$/),
  ).toBeOnTheScreen();
});
