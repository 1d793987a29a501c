import { useState } from 'react';
import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import VideoPlayer from '@components/media/VideoPlayer';
import { BottomSheet, Typography } from '@components/ui';
import TakePhotoScreen from '@screens/albums/TakePhotoScreen';
import { navigateTo, navigationRef } from '@utils/navigation';
import { renderElement, renderScreen } from '../support/render';

jest.useFakeTimers();

const ANY_VISIBILITY = { includeHiddenElements: true };

describe('a screen opened on top', () => {
  const pushScreen = () =>
    act(() => navigationRef.dispatch(StackActions.push('Previous')));

  test('releases the camera below', async () => {
    renderScreen(TakePhotoScreen, {
      params: { destination: { kind: 'photo' } },
    });
    await screen.findByTestId('camera-preview');

    pushScreen();

    expect(
      screen.queryByTestId('camera-preview', ANY_VISIBILITY),
    ).not.toBeOnTheScreen();
  });

  test('stops the video below', () => {
    renderElement(<VideoPlayer url="file:///video.mp4" />);
    const player = screen.getByTestId('video-player');

    pushScreen();

    expect(player).not.toBeOnTheScreen();
  });

  test('withdraws the sheet below', () => {
    renderElement(<BottomSheet isVisible title="Haru Sato" />);

    pushScreen();

    expect(
      screen.queryByText('Haru Sato', ANY_VISIBILITY),
    ).not.toBeOnTheScreen();
  });
});

describe('navigateTo the current route', () => {
  const DraftScreen = ({ route }) => {
    const [draft] = useState(`Dear ${route.params.name}`);
    return <Typography>{`To ${route.params.name}: ${draft}`}</Typography>;
  };

  beforeEach(() => {
    renderScreen(DraftScreen, { params: { name: 'Edith', isUrgent: false } });
  });

  test('with other parameters does not hand them the open screen’s state', () => {
    act(() => navigateTo('Subject', { name: 'Haru' }));

    expect(screen.getByText('To Haru: Dear Haru')).toBeOnTheScreen();
  });

  test('with matching parameters opens no second copy', () => {
    const { routes } = navigationRef.getRootState();

    act(() => navigateTo('Subject', { name: 'Edith' }));

    expect(navigationRef.getRootState().routes).toEqual(routes);
  });
});

test('navigateTo replaces an open alert with the next one', () => {
  renderScreen(() => null, {
    routeName: 'AlertDetail',
    params: { nurseCallId: 'alert-1' },
  });

  act(() => navigateTo('AlertDetail', { nurseCallId: 'alert-2' }));

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Previous' },
    { name: 'AlertDetail', params: { nurseCallId: 'alert-2' } },
  ]);
});
