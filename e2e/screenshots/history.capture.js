import { openTab } from '../support/alerts';
import { expect, test } from '../support/capture';
import { postMessage } from '../support/files';
import { addButton } from '../support/gateway';
import { getRow, logCall, openHistory } from '../support/history';
import { getButton } from '../support/locators';
import { openMemberSheet } from '../support/people';
import { failRequests, goOffline, stallRequests } from '../support/states';

const TEXTS = {
  en: {
    message: 'We are coming at three, Mum.',
    note: 'Felt dizzy getting up. Fine now.',
    address: '12 Maple Lane, Flat 3',
  },
  ja: {
    message: 'お母さん、3時に会いに行くね。',
    note: '立ちくらみ。今は落ち着いています。',
    address: '横浜市青葉区もみじ台3-12 かえで荘203',
  },
};

async function createActiveGroup(createGroup, language) {
  const { admin, staff, patients } = await createGroup({
    staffCount: 2,
    patientCount: 3,
  });
  await admin.api.patch('/group', {
    conferenceUrl: 'https://meet.example.org/maple',
  });
  await postMessage(admin, patients[0], {
    text: TEXTS[language].message,
  });
  await logCall(patients[1], [staff[1]], 'call:answer');
  await logCall(admin, [patients[2]], 'call:reject');
  await logCall(staff[1], patients.slice(0, 2), 'call:answer');
  await logCall(admin, [patients[0]], 'call:answer');
  await logCall(patients[2], [staff[1]]);
  await (await addButton(admin, patients[0])).press();
  const [{ id }] = (await admin.api.get('/nurse-calls')).items;
  await admin.api.post(`/nurse-calls/${id}/acknowledge`);
  await admin.api.post(`/nurse-calls/${id}/close`, {
    note: TEXTS[language].note,
  });
  return { admin, patients };
}

test('hub and history', async ({
  capture,
  createGroup,
  openDevice,
  language,
  t,
}) => {
  const { admin } = await createActiveGroup(createGroup, language);
  const page = await openDevice(admin);
  const closeSheet = () => getButton(page, t('common.close')).click();
  const rows = page.getByTestId('call-row');

  await openTab(page, t('common.tabs.Services'));
  await capture(page, 'hub');
  await page.getByTestId('service-history').click();
  await expect(rows.first()).toBeVisible();
  await capture(page, 'calls');
  await rows.first().click();
  await capture(page, 'detail-missed');
  await getButton(page, t('common.back')).click();
  await rows.nth(2).click();
  await capture(page, 'detail');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('history.export.action')).click();
  await capture(page, 'export');
  await closeSheet();
  await getRow(page, t('history.filter.dates')).click();
  await capture(page, 'dates');
  await getButton(page, t('history.filter.apply')).click();
  await openTab(page, t('history.resource.nurseCalls'));
  await capture(page, 'nurse-calls');
  await goOffline(page);
  await expect(page.getByText(t('history.list.cached'))).toBeVisible();
  await capture(page, 'offline');
});

test('history states', async ({ capture, createGroup, openDevice, t }) => {
  const { admin } = await createGroup();
  const page = await openDevice(admin);

  const resumeRequests = await stallRequests(page, '/calls');
  await failRequests(page, '/summary');
  await openHistory(page, t);
  await capture(page, 'loading');
  await resumeRequests();
  await getButton(page, t('history.filter.person')).click();
  await capture(page, 'person');
  await page.getByRole('radio').first().click();
  await capture(page, 'empty');
  await failRequests(page, '/nurse-calls');
  await openTab(page, t('history.resource.nurseCalls'));
  await capture(page, 'error');
  await getButton(page, t('common.back')).click();
  await capture(page, 'hub-error');
});

test('patient page', async ({
  capture,
  createGroup,
  openDevice,
  language,
  t,
}) => {
  const { admin, patients } = await createActiveGroup(createGroup, language);
  await admin.api.patch(`/members/${patients[0].id}`, {
    address: TEXTS[language].address,
    phoneNumber: '555-0142',
  });
  const page = await openDevice(admin);

  await openMemberSheet(page, patients[0]);
  await getRow(page, t('people.sheet.patientPage')).click();
  await capture(page, 'patient');
  await getButton(page, t('admin.patient.editCare')).click();
  await capture(page, 'patient-edit');
  await getButton(page, t('common.close')).click();
  await page.getByText(t('admin.patient.recentCalls')).scrollIntoViewIfNeeded();
  await capture(page, 'patient-calls');
  await capture(page, 'patient-settings', { isScrolledToEnd: true });
});
