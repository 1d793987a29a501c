import { fireEvent, screen } from '@testing-library/react-native';
import AlertBanner from '@components/alerts/AlertBanner';
import { storeAlert } from '@store/alertStore';
import { buildAlert } from '../../support/alerts';
import { renderElement } from '../../support/render';

test('opens the only open alert', () => {
  const alert = buildAlert();
  storeAlert(alert);
  const { navigations } = renderElement(<AlertBanner />);

  fireEvent.press(screen.getByText('Haru needs help'));

  expect(navigations).toEqual([
    { name: 'AlertDetail', params: { nurseCallId: alert.id } },
  ]);
});

test('opens the Alerts tab if several are open', () => {
  [buildAlert(), buildAlert()].forEach(storeAlert);
  const { navigations } = renderElement(<AlertBanner />);

  fireEvent.press(screen.getByText('1 more alert is open'));

  expect(navigations).toEqual([{ name: 'Tabs', params: { screen: 'Alerts' } }]);
});
