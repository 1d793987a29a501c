import { expect } from '@playwright/test';
import { openAdmin } from './history';
import { getButton } from './locators';
import { openPatientSetup } from './people';

// The stand-in for the keyEvents adapter treats this key as a shutter remote.
export const pressBluetoothButton = page => page.keyboard.press('b');

// Longer than the interval within which two keys count as one press.
const DEBOUNCE_DELAY_MS = 1100;

export const getFullScreenAlert = page => page.getByTestId('full-screen-alert');

export const getAlertDetail = page => page.getByTestId('alert-detail');

/** Waits for the acknowledgement of the only emergency. An answer causes it some time after the media connects. */
export const expectAcknowledgedBy = staff =>
  expect
    .poll(() => staff.api.get('/nurse-calls/recent'))
    .toMatchObject([{ state: 'acknowledged', ackBy: staff.id }]);

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function openRouting(page, t) {
  await openAdmin(page, t);
  await page.getByText(t('alerts.routing.title'), { exact: true }).click();
}

export async function openButtonSetup(page, t) {
  await openPatientSetup(page);
  await page.getByText(t('settings.rows.bluetoothButton')).click();
}

/** Pairs the stand-in button on a patient's device, and returns to its home screen. */
export async function pairBluetoothButton(page, t) {
  await openButtonSetup(page, t);
  await getButton(page, t('alerts.button.learn')).click();
  await pressBluetoothButton(page);
  await getButton(page, t('alerts.button.pair')).click();
  await expect(getButton(page, t('alerts.button.test'))).toBeVisible();
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.done')).click();
  await waitForDebounce(page);
}

export const waitForDebounce = page => page.waitForTimeout(DEBOUNCE_DELAY_MS);
