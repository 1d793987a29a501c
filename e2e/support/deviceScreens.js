import { getRow, openAdmin } from './history';
import { getText } from './locators';
import { openService } from './services';

export const getVisibleText = (page, text) =>
  getText(page, text).filter({ visible: true });

export async function openDevices(page, t) {
  await openAdmin(page, t);
  await getRow(page, t('devices.list.title')).click();
}

export const openSensors = (page, t) => openService(page, 'sensors', t);
