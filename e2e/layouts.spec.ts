import type { Page } from '@playwright/test';
import { FEATURED } from '../stand-in/demo/identity';
import { clippedTexts } from './testing/clipping';
import { expect, PHONE, test } from './testing/fixtures';
import { touchDrag } from './testing/touch';

const SPRINT = `/replay/demo/${FEATURED.sprint}?at=00:26:00`;

interface Posture {
  width: number;
  height: number;
  hinge?: { orientation: 'vertical' | 'horizontal'; offset: number; maskLength: number };
  bent?: boolean;
}

const WIDE = { width: 1114, height: 720, hinge: { orientation: 'vertical', offset: 540, maskLength: 34 } } as const;
const TALL = { width: 720, height: 1114, hinge: { orientation: 'horizontal', offset: 540, maskLength: 34 } } as const;
const POSTURES = {
  book: { ...WIDE, bent: true },
  laptop: { ...TALL, bent: true },
  'flat landscape': WIDE,
  'flat portrait': TALL,
};

async function foldable(page: Page) {
  const browser = await page.context().newCDPSession(page);
  return async ({ width, height, hinge, bent }: Posture) => {
    await browser.send('Emulation.setDevicePostureOverride', { posture: { type: bent ? 'folded' : 'continuous' } });
    const metrics = { width, height, deviceScaleFactor: 1, mobile: true, displayFeature: hinge };
    await browser.send('Emulation.setDeviceMetricsOverride', metrics);
  };
}

/** The texts, controls and drawings found along the middle of the hinge. */
const underHinge = (page: Page, hinge: NonNullable<Posture['hinge']>) =>
  page.evaluate(({ orientation, offset, maskLength }) => {
    const middle = offset + maskLength / 2;
    const found = new Set<string>();
    for (let along = 0; along < Math.max(innerWidth, innerHeight); along += 8) {
      const [x, y] = orientation === 'vertical' ? [middle, along] : [along, middle];
      const content = document.elementFromPoint(x, y)?.closest('[dir=auto], button, input, svg, [tabindex="0"]');
      if (content) found.add(content.outerHTML.slice(0, 200));
    }
    return [...found];
  }, hinge);

const boxOf = async (page: Page, testID: string) => (await page.getByTestId(testID).boundingBox())!;

test.describe('on a foldable', () => {
  test.use(PHONE);

  test('each posture divides at the hinge, and folding keeps the playhead and the driver', async ({ page }) => {
    await page.goto(SPRINT);
    const fold = await foldable(page);
    const row = page.getByTestId(/^timing-row-\d+$/).nth(2);
    const car = (await row.getAttribute('data-testid'))!.replace('timing-row', 'car');
    await row.tap();
    await page.getByTestId('skip-forward').tap();
    const expectKept = async () => {
      await expect(page.getByTestId('transport-time')).toContainText('26:10');
      await expect(page.getByTestId(car)).toHaveAttribute('aria-selected', 'true');
    };

    for (const [name, posture] of Object.entries(POSTURES)) {
      await test.step(name, async () => {
        await fold(posture);
        const across = posture.hinge.orientation === 'vertical';
        const [start, length] = across ? (['x', 'width'] as const) : (['y', 'height'] as const);
        await expect(async () => {
          const table = await boxOf(page, 'page-leaderboard');
          expect(table[start] + table[length]).toBe(540);
          for (const pane of ['page-track', 'page-race-control', 'transport']) {
            expect((await boxOf(page, pane))[start]).toBeGreaterThanOrEqual(574);
          }
        }).toPass({ intervals: [50], timeout: 30_000 });
        await expectKept();
        expect(await underHinge(page, posture.hinge)).toEqual([]);
        if (!('bent' in posture)) return;

        for (const [button, shown] of [
          ['tab-season', 'season-screen'],
          ['tab-strategy', 'strategy-stints'],
          ['tab-telemetry', car.replace('car', 'telemetry-tile')],
          ['open-settings', 'cache-size'],
        ]) {
          await page.getByTestId(button).tap();
          await expect(page.getByTestId(shown)).toBeVisible();
          expect(await underHinge(page, posture.hinge)).toEqual([]);
        }
        await page.getByTestId('go-back').tap();
        await page.getByTestId('tab-session').tap();
      });
    }

    await test.step('closed', async () => {
      await fold(PHONE.viewport);
      await expect(page.getByTestId('page-leaderboard')).toHaveAttribute('aria-selected', 'true');
      await expect(row).toBeVisible();
      expect(await underHinge(page, { ...TALL.hinge, offset: 400 })).not.toEqual([]);
      await touchDrag(page, [
        [
          { x: 360, y: 400 },
          { x: 30, y: 400 },
        ],
      ]);
      await expect(page.getByTestId('page-track')).toHaveAttribute('aria-selected', 'true');
      await expectKept();
    });
  });
});

test('a desktop shows every tab beside the session, in one window', async ({ page }) => {
  await page.goto(SPRINT);
  for (const viewport of [
    { width: 1440, height: 900 },
    { width: 1920, height: 1080 },
  ]) {
    await page.setViewportSize(viewport);
    for (const [tab, screen] of [
      ['season', 'season-screen'],
      ['strategy', 'strategy'],
      ['telemetry', 'telemetry'],
    ]) {
      await page.getByTestId(`tab-${tab}`).click();
      for (const pane of [screen, 'page-leaderboard', 'page-track', 'page-race-control', 'transport']) {
        await expect(page.getByTestId(pane)).toBeInViewport({ ratio: 0.99 });
      }
    }
    await expect(page.getByTestId(/^telemetry-tile-/).last()).toBeInViewport();
  }

  await page
    .getByTestId(/^telemetry-tile-/)
    .first()
    .click();
  for (const width of [1280, 1024]) {
    await page.setViewportSize({ width, height: 720 });
    await expect(page.getByTestId('session-pager')).toHaveCount(width === 1024 ? 1 : 0);
    await expect.poll(() => clippedTexts(page)).toEqual([]);
  }
});
