import '../support/androidPlatform';
import { NativeModules, Platform } from 'react-native';
import { render, waitFor } from '@testing-library/react-native';
import { soundPlayer } from '../../src/platform/soundPlayer';

jest.mock('react-native-video', () => 'Video');

const { KinbellRinger } = NativeModules;
const { SoundPlayer } = soundPlayer;

beforeEach(() => jest.clearAllMocks());

it.each([
  ['alarm', true],
  ['ring', false],
  ['file:///ringtones/1.wav', false],
])('loops %s natively with isAlarm %s', (source, isAlarm) => {
  render(<SoundPlayer source={source} isLooping />);

  expect(KinbellRinger.start).toHaveBeenCalledWith(source, isAlarm);
});

it('stops on unmount', () => {
  render(<SoundPlayer source="ring" isLooping />).unmount();

  expect(KinbellRinger.stop).toHaveBeenCalledTimes(1);
});

it('does not restart for a new error handler', () => {
  const view = render(
    <SoundPlayer source="ring" isLooping onError={jest.fn()} />,
  );

  view.rerender(<SoundPlayer source="ring" isLooping onError={jest.fn()} />);

  expect(KinbellRinger.start).toHaveBeenCalledTimes(1);
});

it('reports an unreadable sound', async () => {
  const error = { code: 'sound_unreadable' };
  const onError = jest.fn();
  KinbellRinger.start.mockRejectedValueOnce(error);

  render(<SoundPlayer source="ring" isLooping onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});

it('uses the media player during a call', () => {
  const { root } = render(
    <SoundPlayer source="alarm" isLooping overlapsCall />,
  );

  expect(root.type).toBe('Video');
});

it('uses the media player on a TV', () => {
  const isTv = jest.spyOn(Platform, 'isTV', 'get').mockReturnValue(true);
  const { root } = render(<SoundPlayer source="ring" isLooping />);
  isTv.mockRestore();

  expect(root.type).toBe('Video');
});
