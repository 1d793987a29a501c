import { getText } from './locators';

export const getMemberRow = (page, { displayName }) =>
  page.getByTestId('member-row').filter({ has: getText(page, displayName) });

export async function openMemberSheet(page, member) {
  await getMemberRow(page, member).click();
  return page.getByRole('dialog');
}

export async function openPatientSetup(page) {
  await page.getByTestId('patient-clock').click({ clickCount: 5 });
}
