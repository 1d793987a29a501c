import { act, fireEvent, screen } from '@testing-library/react-native';
import InactivitySetting from '@screens/sensors/components/InactivitySetting';
import { navigationRef } from '@utils/navigation';
import { renderElement } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

jest.useFakeTimers();

test('a save that fails after the screen has closed is still shown', async () => {
  let sendResponse;
  renderElement(<InactivitySetting patientId="haru" />, {
    api: {
      'GET /patients/haru/inactivity-rule': { hours: null },
      'PUT /patients/haru/inactivity-rule': new Promise(
        resolve => (sendResponse = resolve),
      ),
    },
  });
  fireEvent.press(await screen.findByText('Off'));
  fireEvent.press(screen.getByText('8 h'));
  await act(async () => navigationRef.goBack());

  await act(async () => sendResponse(refuseWith(503, 'unavailable')));

  expect(await screen.findByText(/Kinbell is unavailable/)).toBeOnTheScreen();
});
