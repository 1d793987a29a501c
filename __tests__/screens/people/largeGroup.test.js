import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateCachedMembers } from '@api/services/members';
import CareDetails from '@components/alerts/CareDetails';
import PeopleScreen from '@screens/people/PeopleScreen';
import { buildPatient } from '../../support/factories';
import { renderElement } from '../../support/render';
import { refuseWith, serveRoster } from '../../support/stubApi';

jest.useFakeTimers();

const zoe = buildPatient({ displayName: 'Zoe Young', address: '9 Yew Road' });
const members = [
  ...Array.from({ length: 200 }, (_, index) =>
    buildPatient({ displayName: `Patient ${index}` }),
  ),
  zoe,
];
const servePage = serveRoster(
  members,
  ({ id }, { memberId }) => !memberId || id === memberId,
);

/** Zoe's page stays pending until the returned function answers it, or refuses it with `refusal`. */
const renderWithPendingPage = element => {
  let settlePage;
  const lastPage = new Promise(resolve => (settlePage = resolve));
  renderElement(element, {
    api: {
      'GET /members': async request =>
        (request.params.cursor && (await lastPage)) || servePage(request),
    },
  });
  return refusal => act(async () => settlePage(refusal));
};

test('the first rows show without a count until every page has loaded', async () => {
  const settlePage = renderWithPendingPage(<PeopleScreen />);
  await screen.findByText('Patient 0');
  expect(screen.getByText('Patients')).toBeOnTheScreen();

  await settlePage();

  expect(await screen.findByText(/^Patients.*201/)).toBeOnTheScreen();
});

test('a search waits for the last page instead of reporting no match', async () => {
  const settlePage = renderWithPendingPage(<PeopleScreen />);
  await screen.findByText('Patient 0');
  fireEvent.press(screen.getByLabelText(/Search/));
  fireEvent.changeText(screen.getByPlaceholderText(/Search/), 'zoe');
  expect(screen.getByLabelText(/Loading/)).toBeOnTheScreen();

  await settlePage();

  expect(await screen.findByText('Zoe Young')).toBeOnTheScreen();
});

test('a presence change applies to a member whose page is still loading', async () => {
  const settlePage = renderWithPendingPage(<PeopleScreen />);
  await screen.findByText('Patient 0');

  updateCachedMembers([{ id: zoe.id, status: 'ringing' }]);
  await settlePage();

  await screen.findByText('Zoe Young');
  expect(screen.getByText('Ringing')).toBeOnTheScreen();
});

test('a failed page shows an error instead of a partial list', async () => {
  const settlePage = renderWithPendingPage(<PeopleScreen />);
  await screen.findByText('Patient 0');

  await settlePage(refuseWith(503, 'unavailable'));

  await screen.findByText('Try again');
  expect(screen.queryByText('Patient 0')).toBeNull();
});

test("an emergency shows the patient's address without waiting for their page", async () => {
  renderWithPendingPage(<CareDetails patientId={zoe.id} />);

  expect(await screen.findByText('9 Yew Road')).toBeOnTheScreen();
});
