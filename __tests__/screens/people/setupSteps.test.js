import { getNextSetupStep } from '@screens/people/setupSteps';
import { buildAdmin, buildPatient } from '../../support/factories';

const patient = buildPatient();
const button = { id: 'device-1', type: 'pushButton', testedAt: null };

test.each([
  ['patient', [buildAdmin()], []],
  ['screen', [{ ...patient, presence: 'offline' }], []],
  ['button', [patient], [{ type: 'co2', testedAt: null }]],
  ['test', [patient], [button]],
])('the next step is %s', (expected, members, devices) => {
  expect(getNextSetupStep(members, devices).name).toBe(expected);
});

test('a tested button completes the guide', () => {
  expect(
    getNextSetupStep(
      [patient],
      [{ ...button, testedAt: '2027-01-09T10:00:00Z' }],
    ),
  ).toBeNull();
});
