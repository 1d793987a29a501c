import path from 'node:path';
import { VIEWPORTS } from './devices';
import { test as base } from './fixtures';

export { expect } from './fixtures';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

// Covers the layout passes and transitions that follow a resize, which emit no event.
const LAYOUT_DELAY_MS = 350;

export const test = base.extend({
  /** Writes the page's current state to screenshots/FEATURE/STATE.LANGUAGE.SIZE.png for each size. */
  capture: ({ language }, use, testInfo) =>
    use(async (page, state, { sizes = Object.keys(VIEWPORTS) } = {}) => {
      const feature = path.basename(testInfo.file, '.capture.js');
      const initialViewport = page.viewportSize();
      await page.evaluate(() => document.fonts.ready);
      for (const size of sizes) {
        await page.setViewportSize(VIEWPORTS[size]);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        const file = `${state}.${language}.${size}.png`;
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, feature, file),
        });
      }
      await page.setViewportSize(initialViewport);
    }),
});
