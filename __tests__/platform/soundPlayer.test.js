import { render } from '@testing-library/react-native';
import { bundledSounds } from '@assets/bundledSounds';
import { soundPlayer } from '../../src/platform/soundPlayer';

jest.mock('react-native-video', () => 'Video');

const renderPlayerProps = props =>
  render(<soundPlayer.SoundPlayer {...props} />).root.props;

it.each([
  ['alarm', bundledSounds.alarm],
  ['file:///ringtones/1.wav', 'file:///ringtones/1.wav'],
])('resolves the source %s', (source, expectedUri) => {
  expect(renderPlayerProps({ source }).source).toEqual({ uri: expectedUri });
});

it('leaves the audio session and the audio focus to a call that it overlaps', () => {
  expect(
    renderPlayerProps({ source: 'chime', overlapsCall: true }),
  ).toMatchObject({
    disableAudioSessionManagement: true,
    disableFocus: true,
  });
});

it('reports a failure by its code, without the file name', () => {
  const onError = jest.fn();

  renderPlayerProps({ source: 'ring', onError }).onError({
    error: { errorCode: '22005', errorString: 'file:///ringtones/1.wav' },
  });

  expect(onError).toHaveBeenCalledWith(
    new Error('Sound playback failed with code 22005.'),
  );
});

it('guards the audio session with an idle player that does not manage it', () => {
  const { props } = render(<soundPlayer.AudioSessionGuard />).root;

  expect(props.disableAudioSessionManagement).toBe(true);
  expect(props.source).toBeUndefined();
});
