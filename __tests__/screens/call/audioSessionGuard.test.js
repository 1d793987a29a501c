import { screen } from '@testing-library/react-native';
import {
  buildActiveCall,
  buildRingingCall,
  ken,
  maria,
} from '../../support/callFactories';
import { receiveCall } from '../../support/callHarness';
import { renderCallOverlay } from '../../support/renderCallOverlay';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

it.each([
  ['ringing', buildRingingCall(ken, maria)],
  ['active', buildActiveCall([maria, ken])],
])('is mounted once a call is %s', async (_state, call) => {
  renderCallOverlay(maria);
  expect(screen.queryByTestId('audio-session-guard')).toBeNull();

  await receiveCall(call);

  expect(screen.getByTestId('audio-session-guard')).toBeOnTheScreen();
});
