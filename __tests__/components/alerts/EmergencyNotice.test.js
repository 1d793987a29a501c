import { screen } from '@testing-library/react-native';
import EmergencyNotice, {
  RESPONSE_NOTICE_DURATION_MS,
} from '@components/alerts/EmergencyNotice';
import { storeAlert } from '@store/alertStore';
import { useButtonFeedbackStore } from '@store/buttonStore';
import {
  buildAcknowledgedAlert,
  buildAlert,
  buildClosedAlert,
} from '../../support/alerts';
import { buildGroup, buildPatient } from '../../support/factories';
import { renderElement } from '../../support/render';

const renderNotice = (...alerts) => {
  alerts.forEach(storeAlert);
  renderElement(<EmergencyNotice />, {
    member: buildPatient(),
    api: { 'GET /group': buildGroup({ phoneNumber: '555 0142' }) },
  });
};

test('says that staff are still being alerted', async () => {
  renderNotice(buildAlert());

  expect(
    await screen.findByText(/We will keep alerting them/),
  ).toBeOnTheScreen();
});

test('names who responded', async () => {
  renderNotice(buildAcknowledgedAlert(buildAlert()));

  expect(await screen.findByText('Ken has responded')).toBeOnTheScreen();
});

test('a new emergency replaces the response to an earlier one', async () => {
  renderNotice(buildAcknowledgedAlert(buildAlert()), buildAlert());

  await screen.findByText('Everyone is away right now');
  expect(screen.queryByText('Ken has responded')).toBeNull();
});

test.each([
  ['is closed', buildClosedAlert(buildAlert())],
  [
    'is old',
    buildAcknowledgedAlert(buildAlert(), {
      ackAt: new Date(Date.now() - RESPONSE_NOTICE_DURATION_MS).toISOString(),
    }),
  ],
])('the response leaves by itself once the alert %s', (_, alert) => {
  renderNotice(alert);

  expect(screen.queryByText('Ken has responded')).toBeNull();
});

test('an unsent press shows the group’s phone number', async () => {
  useButtonFeedbackStore.setState({ hasSendFailed: true });

  renderNotice();

  expect(await screen.findByText(/phone 555 0142/)).toBeOnTheScreen();
});
