import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import HistoryScreen from '@screens/history/HistoryScreen';
import { buildAlert } from '../../support/alerts';
import { buildAdmin, buildPage, buildPatient } from '../../support/factories';
import { buildCallRecord } from '../../support/historyFactories';
import { waitForModalDismissal } from '../../support/modals';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';
import { refuseWith } from '../../support/stubApi';

jest.useFakeTimers();

const member = buildAdmin();
const patient = buildPatient();
const call = buildCallRecord(member, [patient], { utcOffsetMinutes: 540 });

const renderHistory = async ({ api, ...options } = {}) => {
  const view = renderScreen(HistoryScreen, {
    member,
    api: {
      'GET /members': [member, patient],
      'GET /calls': buildPage([call]),
      ...api,
    },
    ...options,
  });
  await screen.findByText('From you · 12 min');
  const getLastParams = () =>
    view.requests.findLast(({ route }) => route === 'GET /calls').params;
  const expectFilter = expected =>
    waitFor(() => expect(getLastParams()).toEqual(expected));
  return { ...view, expectFilter };
};

const pickDate = (bound, date) => {
  fireEvent.press(screen.getByText(bound));
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
};

test('a call is listed under its day and time in the group’s time zone', async () => {
  await renderHistory();

  expect(screen.getByText('2 Jun 2020')).toBeOnTheScreen();
  expect(screen.getByText(/^8:30/)).toBeOnTheScreen();
});

test('a date chip sets the day count', async () => {
  const { expectFilter } = await renderHistory();

  fireEvent.press(screen.getByText('30 days'));

  await expectFilter({ days: 30 });
});

test('custom dates replace the day count', async () => {
  const { expectFilter } = await renderHistory();

  fireEvent.press(screen.getByText('Dates'));
  pickDate('From', new Date(2020, 5, 1));
  pickDate('To', new Date(2020, 5, 3));
  await pressButton('Show these dates');

  await expectFilter({ from: '2020-06-01', to: '2020-06-03' });
});

test('an end date before the start date moves the start date', async () => {
  const { expectFilter } = await renderHistory();

  fireEvent.press(screen.getByText('Dates'));
  pickDate('To', new Date(2020, 5, 3));
  await pressButton('Show these dates');

  await expectFilter({ from: '2020-06-03', to: '2020-06-03' });
});

test('the person chip clears the person filter', async () => {
  const { expectFilter } = await renderHistory({
    params: { memberId: patient.id },
  });
  await expectFilter({ days: 7, memberId: patient.id });

  await pressButton('Stop filtering by Haru Sato');

  await expectFilter({ days: 7 });
});

test('an empty result offers the whole history', async () => {
  const { expectFilter } = await renderHistory({
    api: {
      'GET /calls': ({ params }) => buildPage(params.days === 1 ? [] : [call]),
    },
  });
  fireEvent.press(screen.getByText('Today'));

  await pressButton('Show all history');

  await expectFilter({});
});

test('a next page that failed to load can be retried', async () => {
  let nextPage = refuseWith(503, 'unavailable');
  await renderHistory({
    api: {
      'GET /calls': ({ params }) =>
        params.cursor ? nextPage : buildPage([call], 'cursor-1'),
    },
  });
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await screen.findByText(/unavailable right now/);

  nextPage = buildPage([
    buildCallRecord(member, [patient], { state: 'missed' }),
  ]);
  await pressButton('Try again');

  expect(await screen.findByText('From you · missed')).toBeOnTheScreen();
});

test('a nurse call opens its alert', async () => {
  const alert = buildAlert({ utcOffsetMinutes: 0 });
  const { navigations } = await renderHistory({
    api: { 'GET /nurse-calls': buildPage([alert]) },
  });

  fireEvent.press(screen.getByText('Nurse calls'));
  fireEvent.press(await screen.findByText('Emergency · waiting'));

  expect(navigations).toEqual([
    {
      name: 'AlertDetail',
      params: { nurseCallId: alert.id, utcOffsetMinutes: 0 },
    },
  ]);
});

test('sharing exports the filter on screen', async () => {
  const { adapters } = await renderHistory({
    params: { memberId: patient.id },
  });

  await pressButton('Export CSV');
  await pressButton('Share');
  const completeDismissal = await waitForModalDismissal();
  await completeDismissal();

  await waitFor(() =>
    expect(adapters.fileSystem.sharedFiles).toMatchObject([
      { mimeType: 'text/csv' },
    ]),
  );
  expect(adapters.fileSystem.downloads[0].url).toContain(
    `/export/calls.csv?days=7&memberId=${patient.id}`,
  );
});

test('on iOS the share sheet does not open above the export sheet', async () => {
  const { adapters } = await renderHistory();

  await pressButton('Export CSV');
  await pressButton('Share');
  await waitForModalDismissal();

  expect(adapters.fileSystem.sharedFiles).toEqual([]);
});

test('export is disabled offline', async () => {
  await renderHistory({ isConnected: false });

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});
