import { expect, type Locator, type Page } from '@playwright/test';

export const CHINA_SPRINT = '/replay/2026/11240';

export const rows = (page: Page) => page.getByTestId(/^timing-row-\d+$/);

/** Reads a clock such as `1:04:05`. */
export const secondsOn = async (clock: Locator) =>
  (await clock.innerText()).split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);

export const expectPlayheadAt = (page: Page, time: string | RegExp) =>
  expect(page.getByTestId('transport-time')).toHaveText(time);

/** Follows a link inside the running app, which is much quicker than loading it again. */
export async function followLink(page: Page, link: string) {
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, link);
}
