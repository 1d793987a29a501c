import { openTab } from './support/alerts';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import {
  downloadCsv,
  getRow,
  logCall,
  openHistory,
  parseCsv,
} from './support/history';
import { getButton } from './support/locators';
import { goOffline } from './support/states';

const TOKYO_TIME = expect.stringMatching(
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+09:00$/,
);

test(
  'the exported call history has the stated columns',
  { tag: '@acceptance-11' },
  async ({ createGroup, openDevice, t }) => {
    const { admin, patients } = await createGroup();
    await admin.api.patch('/group', { timeZone: 'Asia/Tokyo' });
    await admin.api.patch(`/members/${patients[0].id}`, {
      displayName: '=佐藤, "ハル"',
    });
    const callId = await logCall(admin, patients);
    const page = await openDevice(admin);
    await openHistory(page, t);

    const text = await downloadCsv(page, t);

    expect(text.lastIndexOf('\ufeff')).toBe(0);
    expect(parseCsv(text)).toEqual([
      ['id', 'caller', 'callees', 'kind', 'state', 'startedAt', 'durationSec'],
      [
        callId,
        'Maria Lopez',
        `'=佐藤, "ハル"`,
        'direct',
        'missed',
        TOKYO_TIME,
        '0',
      ],
    ]);
  },
);

test(
  'the exported nurse-call history has the stated columns',
  { tag: '@acceptance-11' },
  async ({ createGroup, openDevice, t }) => {
    const { admin, patients } = await createGroup();
    await admin.api.patch('/group', { timeZone: 'Asia/Tokyo' });
    await (await addButton(admin, patients[0], { type: 'nurseCall' })).press();
    const [{ id }] = (await admin.api.get('/nurse-calls')).items;
    await admin.api.post(`/nurse-calls/${id}/acknowledge`);
    const page = await openDevice(admin);
    await openHistory(page, t);
    await openTab(page, 'Nurse calls');

    expect(parseCsv(await downloadCsv(page, t))).toEqual([
      ['patient', 'receivedAt', 'ackBy', 'ackAt'],
      ['Haru Sato', TOKYO_TIME, 'Maria Lopez', TOKYO_TIME],
    ]);
  },
);

test('the export follows the filters on screen', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup({ patientCount: 2 });
  await logCall(admin, [patients[0]]);
  const expectedId = await logCall(admin, [patients[1]]);
  const page = await openDevice(admin);
  await openHistory(page, t);
  const downloadIds = async () =>
    parseCsv(await downloadCsv(page, t)).map(([id]) => id);

  await getButton(page, 'Filter by person').click();
  await page.getByRole('radio', { name: 'Edith Moore' }).click();
  expect(await downloadIds()).toEqual(['id', expectedId]);

  await getRow(page, 'Dates').click();
  await getRow(page, 'To').click();
  await page.getByTestId('date-picker').fill('2020-01-01');
  await getButton(page, 'Show these dates').click();
  expect(await downloadIds()).toEqual(['id']);
});

test('a missed call appears in the open history and on the hub', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { staff, patients } = await createGroup({ staffCount: 2 });
  const page = await openDevice(staff[0]);
  await openHistory(page, t);
  await expect(page.getByText('No calls')).toBeVisible();

  await logCall(staff[1], patients);

  await expect(page.getByTestId('call-row')).toContainText('From Ken · missed');
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('service-history')).toContainText(
    '1 missed today',
  );
});

test('the history and its details open offline', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { admin, patients } = await createGroup();
  await logCall(admin, patients, 'call:answer');
  const page = await openDevice(admin);
  await openHistory(page, t);
  await expect(page.getByTestId('call-row')).toBeVisible();
  await getButton(page, 'Back').click();

  await goOffline(page);
  await openHistory(page, t);

  await expect(page.getByText(t('history.list.cached'))).toBeVisible();
  await page.getByTestId('call-row').click();
  await expect(page.getByText('Haru Sato answered')).toBeVisible();
});
