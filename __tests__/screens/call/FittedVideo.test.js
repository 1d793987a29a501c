import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import SnapshotSource from '@components/media/SnapshotSource';
import FittedVideo from '@screens/call/components/FittedVideo';
import { renderElement } from '../../support/render';

const VIDEO_SIZE = { width: 1280, height: 720 };

const getVideoView = () =>
  screen.getByTestId('video-view', { includeHiddenElements: true });

const getMaxVideoWidth = () =>
  StyleSheet.flatten(screen.UNSAFE_getByType(SnapshotSource).props.style)
    .maxWidth;

function renderInTile(layout) {
  renderElement(<FittedVideo memberId="patient-1" track={{}} />, {
    controllers: { snapshot: { registerSource: jest.fn() } },
  });
  fireEvent(getVideoView(), 'layout', { nativeEvent: { layout } });
  fireEvent(getVideoView(), 'dimensionsChange', VIDEO_SIZE);
}

test('a very wide tile narrows the video to keep 70% of its height', () => {
  renderInTile({ width: 588, height: 189 });

  expect(getMaxVideoWidth()).toBeCloseTo(480);
});

test('the video fills a slightly wider tile', () => {
  renderInTile({ width: 844, height: 390 });

  expect(getVideoView()).toHaveProp('objectFit', 'cover');
  expect(getMaxVideoWidth()).toBeGreaterThan(844);
});

test('a tall tile shows the whole video', () => {
  renderInTile({ width: 390, height: 640 });

  expect(getVideoView()).toHaveProp('objectFit', 'contain');
});
