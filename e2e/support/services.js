/** Opens the tile `service-NAME` of the Services tab. */
export async function openService(page, name, t) {
  await page.getByRole('tab', { name: t('common.tabs.Services') }).click();
  await page.getByTestId(`service-${name}`).click();
}
