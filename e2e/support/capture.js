import path from 'node:path';
import { VIEWPORTS } from './devices';
import { test as base } from './fixtures';

export { expect } from './fixtures';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

// Covers the layout passes and transitions that follow a resize, which emit no event.
const LAYOUT_DELAY_MS = 350;

const DISPLAYS = {
  ...VIEWPORTS,
  // The app reads `fontScale` on a resize, so this viewport differs from all others.
  'large-text': { width: 360, height: 740, fontScale: 2 },
};

const ENABLED_SIZES =
  process.env.CAPTURE_SIZES?.split(',') ?? Object.keys(DISPLAYS);

/** Adds `large-text` to `sizes` that include a portrait phone, then applies CAPTURE_SIZES. */
function selectSizes(sizes = Object.keys(VIEWPORTS)) {
  const hasPortraitPhone = sizes.includes('small') || sizes.includes('phone');
  return (hasPortraitPhone ? [...sizes, 'large-text'] : sizes).filter(size =>
    ENABLED_SIZES.includes(size),
  );
}

async function setDisplay(page, { width, height, fontScale = 1 }) {
  await page.evaluate(value => window.setFontScale(value), fontScale);
  await page.setViewportSize({ width, height });
}

function scrollToEnd(page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

export const test = base.extend({
  /** Writes the page's current state to screenshots/FEATURE/STATE.LANGUAGE.SIZE.png for each size. */
  capture: ({ language }, use, testInfo) =>
    use(async (page, state, { sizes, isScrolledToEnd = false } = {}) => {
      const feature = path.basename(testInfo.file, '.capture.js');
      const initialViewport = page.viewportSize();
      await page.evaluate(() => document.fonts.ready);
      for (const size of selectSizes(sizes)) {
        await setDisplay(page, DISPLAYS[size]);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        if (isScrolledToEnd) {
          await scrollToEnd(page);
        }
        const file = `${state}.${language}.${size}.png`;
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, feature, file),
        });
      }
      await setDisplay(page, initialViewport);
    }),
});
