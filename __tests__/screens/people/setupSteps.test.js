import { getNextSetupStep } from '@screens/people/setupSteps';
import { buildAdmin, buildPatient } from '../../support/factories';

const patient = buildPatient();
const noButton = { pushButtonId: null, testedPatientId: null };
const untestedButton = { ...noButton, pushButtonId: 'device-1' };
const testedButton = { ...untestedButton, testedPatientId: patient.id };

test.each([
  ['patient', [buildAdmin()], noButton],
  ['screen', [{ ...patient, presence: 'offline' }], noButton],
  ['button', [patient], noButton],
  ['test', [patient], untestedButton],
  ['address', [patient], testedButton],
])('the next step is %s', (expected, members, deviceSummary) => {
  expect(getNextSetupStep(members, deviceSummary).name).toBe(expected);
});

test('a tested button and an address complete the guide', () => {
  const members = [{ ...patient, address: '18 Alder Lane' }];

  expect(getNextSetupStep(members, testedButton)).toBeNull();
});
