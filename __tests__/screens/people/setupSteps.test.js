import { getNextSetupStep } from '@screens/people/setupSteps';
import { buildAdmin, buildPatient } from '../../support/factories';

const patient = buildPatient();
const button = { id: 'device-1', type: 'pushButton', testedAt: null };
const testedButton = { ...button, testedAt: '2027-01-09T10:00:00Z' };

test.each([
  ['patient', [buildAdmin()], []],
  ['screen', [{ ...patient, presence: 'offline' }], []],
  ['button', [patient], [{ type: 'co2', testedAt: null }]],
  ['test', [patient], [button]],
  ['address', [patient], [testedButton]],
])('the next step is %s', (expected, members, devices) => {
  expect(getNextSetupStep(members, devices).name).toBe(expected);
});

test('a tested button and an address complete the guide', () => {
  const members = [{ ...patient, address: '18 Alder Lane' }];

  expect(getNextSetupStep(members, [testedButton])).toBeNull();
});
