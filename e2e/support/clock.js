/** Stops the timers that `page` sets from now on, until the test advances or resumes its clock. */
export async function pauseClock(page) {
  // `pauseAt` rejects a time that has passed, so the clock is fixed first.
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
}
