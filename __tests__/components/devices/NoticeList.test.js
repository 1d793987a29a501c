import { fireEvent, screen } from '@testing-library/react-native';

import NoticeList from '@components/devices/NoticeList';

import { buildNotice } from '../../support/deviceFactories';
import { buildPatient } from '../../support/factories';
import { renderElement } from '../../support/render';

const patient = buildPatient();

const renderNotices = (...notices) =>
  renderElement(<NoticeList />, {
    api: {
      'GET /notices': notices.map(notice => buildNotice(patient, notice)),
    },
  });

test.each([
  [
    'CO₂ is high: 1,620 ppm',
    {
      kind: 'excursion',
      details: { sensorKind: 'co2', level: 'high', value: 1620 },
    },
  ],
  [
    'CO₂ was high: 1,620 ppm',
    {
      kind: 'excursion',
      details: { sensorKind: 'co2', level: 'high', value: 1620 },
      resolvedAt: '2027-01-09T09:00:00Z',
    },
  ],
  ['Haru Sato may need help', { kind: 'fault' }],
  [
    'Haru Sato’s device is offline',
    { kind: 'offline', deviceLabel: 'Lounge TV' },
  ],
  ['Haru Sato is offline', { kind: 'offline', deviceLabel: undefined }],
  ['Battery is low', { kind: 'lowBattery' }],
  ['No signal for 48 h', { kind: 'silence', details: { hours: 48 } }],
  ['No movement for 12 h', { kind: 'inactivity', details: { hours: 12 } }],
])('a notice reads "%s"', async (title, notice) => {
  renderNotices(notice);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a dismissed notice is hidden', async () => {
  renderNotices({ kind: 'fault' }, { kind: 'lowBattery', isDismissed: true });

  await screen.findByText('Haru Sato may need help');
  expect(screen.queryByText('Battery is low')).toBeNull();
});

test('a fault opens the patient', async () => {
  const { navigations } = renderNotices({ kind: 'fault' });

  fireEvent.press(await screen.findByText('Haru Sato may need help'));

  expect(navigations).toEqual([
    { name: 'Patient', params: { patientId: patient.id } },
  ]);
});

test('a failed request is not presented as having no notices', async () => {
  renderElement(<NoticeList />);

  expect(await screen.findByText(/notices didn’t load/)).toBeOnTheScreen();
});
