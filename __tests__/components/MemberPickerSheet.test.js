import { screen } from '@testing-library/react-native';
import MemberPickerSheet from '@components/MemberPickerSheet';
import { isPatient } from '@utils/roles';
import { buildPatient, buildStaff } from '../support/factories';
import { renderElement } from '../support/render';

const renderPicker = async filter => {
  const patient = buildPatient();
  renderElement(<MemberPickerSheet isVisible filter={filter} />, {
    api: { 'GET /members': [patient, buildStaff()] },
  });
  await screen.findByText(patient.displayName);
};

test('a list of patients and staff names each role', async () => {
  await renderPicker();

  expect(screen.getByText('Patient')).toBeOnTheScreen();
});

test('a list of one role does not repeat it', async () => {
  await renderPicker(isPatient);

  expect(screen.queryByText('Patient')).toBeNull();
});
