import { expect } from '@playwright/test';
import { getButton, getText } from './locators';
import { openMemberSheet } from './people';

// Longer than the interval within which the patient's Hang up ignores a repeated press.
const DELIBERATE_PRESS_DELAY_MS = 1400;

export const getRemoteTiles = page => page.getByTestId('remote-tile');

export const getSound = (page, name) =>
  page.locator(`audio[data-sound="${name}"]`);

export const getHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

export const waitForDeliberatePress = page =>
  page.waitForTimeout(DELIBERATE_PRESS_DELAY_MS);

/** Calls `callee` from a staff member's People tab. */
export async function startCall(page, callee, t) {
  const sheet = await openMemberSheet(page, callee);
  await getButton(sheet, t('people.sheet.call')).click();
}

export async function answerAsStaff(page, t) {
  await getButton(page, t('calls.controls.answer')).click();
}

export async function answerAsPatient(page, t) {
  await expect(
    page.getByText(t('calls.patient.incomingMessage')),
  ).toBeVisible();
  await getButton(page, t('patient.home.call')).click();
}

export async function addParty(page, member, t) {
  await getButton(page, t('calls.controls.add')).click();
  await getText(page.getByRole('dialog'), member.displayName).click();
}

export function enableAutoAnswer(staff, patient) {
  return staff.api.put(
    `/patients/${patient.id}/auto-answer-rules/${staff.id}`,
    { enabled: true },
  );
}

/** Creates a group, and opens its admin's `phone` and its first patient's `tv`. */
export async function openPhoneAndTv(
  { createGroup, openDevice },
  groupOptions,
) {
  const group = await createGroup(groupOptions);
  const [phone, tv] = await Promise.all([
    openDevice(group.admin),
    openDevice(group.patients[0], { kind: 'tv' }),
  ]);
  return { ...group, phone, tv };
}

/** Like `openPhoneAndTv`, with a call from `phone` that `tv` has answered. */
export async function establishCall({ t, ...fixtures }, groupOptions) {
  const scenario = await openPhoneAndTv(fixtures, groupOptions);
  const { phone, tv, patients } = scenario;
  await startCall(phone, patients[0], t);
  await answerAsPatient(tv, t);
  for (const page of [phone, tv]) {
    await expect(getRemoteTiles(page).locator('video')).toBeVisible();
  }
  return scenario;
}

export async function expectStaffHome(page) {
  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
}
