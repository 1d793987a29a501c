import { fireEvent, screen } from '@testing-library/react-native';
import { ROSTER_PAGE_SIZE } from '@api/rosters';
import DevicesScreen from '@screens/devices/DevicesScreen';
import { buildDevice } from '../../support/deviceFactories';
import { buildPatient } from '../../support/factories';
import { renderScreen } from '../../support/render';
import { refuseWith, serveRoster } from '../../support/stubApi';

jest.useFakeTimers();

const haru = buildPatient();
const walter = buildPatient({ displayName: 'Walter Reed' });
const servePage = serveRoster(
  [
    ...Array.from({ length: ROSTER_PAGE_SIZE }, (_, index) =>
      buildDevice(haru, { id: `button-${index}` }),
    ),
    buildDevice(walter, { label: 'Wristband' }),
  ],
  ({ patientId }, { search }) => search !== 'walter' || patientId === walter.id,
);

/** Walter's device is on the second page, whose first request fails. */
const renderFirstPage = () => {
  const serveSecondPage = jest
    .fn(servePage)
    .mockReturnValueOnce(refuseWith(503, 'unavailable'));
  renderScreen(DevicesScreen, {
    api: {
      'GET /members': [haru, walter],
      'GET /notices': [],
      'GET /devices': request =>
        request.params.cursor ? serveSecondPage(request) : servePage(request),
    },
  });
};

test('a page that failed to load can be retried', async () => {
  renderFirstPage();

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Wristband')).toBeOnTheScreen();
});

test('a search finds a patient whose page has not loaded', async () => {
  renderFirstPage();
  await screen.findByText('Try again');

  fireEvent.changeText(screen.getByPlaceholderText(/Search/), 'walter');

  expect(await screen.findByText('Wristband')).toBeOnTheScreen();
  expect(screen.queryByText(haru.displayName)).toBeNull();
});
