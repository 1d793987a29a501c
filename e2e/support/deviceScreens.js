import { openTab } from './alerts';
import { getRow, openAdmin } from './history';

export const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function openDevices(page, t) {
  await openAdmin(page, t);
  await getRow(page, t('devices.list.title')).click();
}

export async function openSensors(page, t) {
  await openTab(page, t('common.tabs.Services'));
  await page.getByTestId('service-sensors').click();
}
