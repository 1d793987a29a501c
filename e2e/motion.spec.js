import { openPhoneAndTv, startCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { openMemberSheet } from './support/people';
import { stallRequests } from './support/states';

const SAMPLE_DURATION_MS = 1500;
// An element that mounts and jumps to its final state has at most this many inline styles.
const MAX_STATIC_STYLE_COUNT = 2;

/** Runs `action`, and returns whether any element's inline style changed frame by frame. */
async function detectMotion(page, action) {
  const stylesByElement = await page.evaluateHandle(() => {
    const styles = new Map();
    new MutationObserver(mutations => {
      for (const { target } of mutations) {
        const previousStyles = styles.get(target) ?? new Set();
        styles.set(target, previousStyles.add(target.style.cssText));
      }
    }).observe(document.body, { attributeFilter: ['style'], subtree: true });
    return styles;
  });
  await action();
  await page.waitForTimeout(SAMPLE_DURATION_MS);
  return stylesByElement.evaluate(
    (styles, limit) => [...styles.values()].some(({ size }) => size > limit),
    MAX_STATIC_STYLE_COUNT,
  );
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  const isMotionExpected = reducedMotion === 'no-preference';

  test.describe(
    isMotionExpected ? 'animates' : 'is static with reduced motion',
    () => {
      test.use({ contextOptions: { reducedMotion } });

      test('the ring pulse', async ({ createGroup, openDevice, t }) => {
        const { phone, tv, patients } = await openPhoneAndTv({
          createGroup,
          openDevice,
        });

        const hasMotion = await detectMotion(tv, async () => {
          await startCall(phone, patients[0], t);
          await tv.getByText('Press Call to answer').waitFor();
        });

        expect(hasMotion).toBe(isMotionExpected);
      });

      test('a sheet', async ({ createGroup, openDevice }) => {
        const { admin, staff } = await createGroup({ staffCount: 2 });
        const page = await openDevice(admin);
        await page.getByText(staff[1].displayName).waitFor();

        const hasMotion = await detectMotion(page, () =>
          openMemberSheet(page, staff[1]),
        );

        expect(hasMotion).toBe(isMotionExpected);
      });

      test('the tab indicator', async ({ createGroup, openDevice }) => {
        const { admin, patients } = await createGroup();
        const page = await openDevice(admin);
        await page.getByText(patients[0].displayName).waitFor();

        const hasMotion = await detectMotion(page, () =>
          page.getByRole('tab', { name: 'Settings' }).click(),
        );

        expect(hasMotion).toBe(isMotionExpected);
      });

      test('a skeleton', async ({ createGroup, openDevice }) => {
        const { admin } = await createGroup();
        const page = await openDevice(admin);
        await stallRequests(page, /sessions/);
        await page.getByRole('tab', { name: 'Settings' }).click();
        await page.getByText('Signed-in devices').click();

        const hasMotion = await detectMotion(page, () =>
          page.getByLabel('Loading').waitFor(),
        );

        expect(hasMotion).toBe(isMotionExpected);
      });
    },
  );
}
