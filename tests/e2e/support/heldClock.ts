import { expect, type Locator, type Page } from '@playwright/test';

const FRAME_MS = 100;

/**
 * Stops the page's clock, so that a test says how much time passes however
 * slow the machine is. Every frame in that time still goes through the models.
 */
export async function holdClock(page: Page, launch: () => Promise<void>) {
  await page.clock.install({ time: '2027-05-11T09:00-07:00' });
  await launch();
  await page.clock.pauseAt('2027-05-11T10:00-07:00');

  return {
    run: (ms: number) => page.clock.runFor(ms),
    /** A frame at a time, for what waits on real time too, as loading the models does. */
    runUntil: (shown: Locator) =>
      expect
        .poll(() => page.clock.runFor(FRAME_MS).then(() => shown.isVisible()))
        .toBe(true),
  };
}
