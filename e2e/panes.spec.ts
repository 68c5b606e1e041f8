import type { Locator, Page } from '@playwright/test';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { CHANNELS, heightScale } from '../src/utils/traces';
import { FEATURED } from '../stand-in/demo/identity';
import { formatOffset } from '../timing/feed/streamLines';
import { inflate, REAL_SESSIONS, SHARED_DATA } from '../timing/testing/sharedData';
import { expectAccessible } from './testing/accessibility';
import { clippedTexts } from './testing/clipping';
import { expect, PHONE, test } from './testing/fixtures';

const SPRINT = `/replay/demo/${FEATURED.sprint}?at=00:28:00`;
const MIAMI_RACE = '/replay/2025/10033';
const NOT_PUBLISHED = 'Not published for this session';

test.use(PHONE);

const rowsOf = (card: Locator) =>
  card
    .getByRole('row')
    .evaluateAll((rows) => rows.slice(1).map((row) => [...row.children].map((cell) => cell.textContent!)));

/** Whether the speed trace meets the right edge of its window at this speed. */
const traceEndsAt = (page: Page, speed: number) =>
  page.getByTestId('trace-speed').evaluate((trace: SVGPathElement, y) => {
    const { right } = trace.closest('[data-testid=trace-window]')!.getBoundingClientRect();
    return trace.isPointInStroke({ x: right - trace.getScreenCTM()!.e, y });
  }, heightScale(CHANNELS[0]!)(speed));

test('radio plays one clip at a time, and says which are unavailable', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    const started = new Set<HTMLMediaElement>();
    HTMLMediaElement.prototype.play = function () {
      started.add(this);
      return play.call(this);
    };
    Object.assign(window, { audible: () => [...started].filter(({ paused }) => !paused).length });
  });
  const { journal } = await (await page.request.get(`/api/seasons/demo/sessions/${FEATURED.sprint}/replay`)).json();
  const [missing, noise] = journal.flatMap(([, kind, clip]) => (kind === 'radio' ? [`**/${clip.audioPath}`] : []));
  await page.route(missing, (route) => route.fulfill({ status: 404, json: { code: 'notPublished', message: '' } }));
  await page.route(noise, (route) => route.fulfill({ body: 'not audio' }));
  await page.goto(SPRINT);
  await page.getByTestId('page-race-control').tap();
  await page.getByTestId('feed-radio').tap();
  const clips = page.getByTestId('radio-clip');
  await expect(clips).toHaveCount(4);

  for (const index of [0, 1]) {
    await clips.nth(index).tap();
    await expect(clips.nth(index)).toContainText('Playing');
    expect(await page.evaluate('audible()')).toBe(1);
  }
  await expect(clips.nth(0)).toContainText('Team radio');
  for (const index of [2, 3]) {
    await clips.nth(index).tap();
    await expect(clips.nth(index)).toContainText('Unavailable');
  }

  await page.unroute(missing);
  await clips.nth(3).tap();
  await expect(clips.nth(3)).toContainText('Playing');
  await page.getByTestId('jump-start').tap();
  await expect(page.getByTestId('race-control-list')).toContainText('No team radio yet');
  expect(await page.evaluate('audible()')).toBe(0);
});

test('a stint names its compound from the first lap', async ({ page }) => {
  await page.goto(`/replay/demo/${FEATURED.race}?at=00:04:30&tab=strategy`);
  await expect(page.getByTestId(/^stints-\d+$/).first()).toHaveText(/^[A-Z]{3}[SMH]$/);
});

test('the Miami Race shows its published stops, fastest lap and flags', async ({ page, archiveUrl }) => {
  await page.goto(`${archiveUrl}${MIAMI_RACE}?at=02:29:00&tab=strategy`);
  await page.getByTestId('strategy-overtakes').waitFor();
  const published = parse(readFileSync(join(SHARED_DATA, 'reference/results/2025/06-miami/pit-stops.yml'), 'utf8'));
  const codeOf = (id: string) => id.replace(/-jr$/, '').split('-').at(-1)!.slice(0, 3).toUpperCase();
  const stops = await rowsOf(page.getByTestId('strategy-stops'));
  expect(stops).toHaveLength(18);
  expect(stops.map(([lap, code, lane]) => `${code} ${lap} ${parseFloat(lane!)}`).sort()).toEqual(
    published.map(({ driverId, lap, time }) => `${codeOf(driverId)} ${lap} ${Number(time)}`).sort(),
  );
  await expect(page.getByTestId('stop-label')).toHaveCount(18);
  expect((await rowsOf(page.getByTestId('strategy-laps')))[0]).toEqual(['1', 'NOR', '1:29.746', '–', '36']);

  await page.goto(`${archiveUrl}${MIAMI_RACE}?at=01:00:30&tab=strategy`);
  await expect(page.getByTestId('strategy-stops')).toContainText('No stops yet');
  await page.getByTestId('tab-session').tap();
  await page.getByTestId('page-race-control').tap();
  await page.getByTestId('feed-messages').tap();
  const list = page.getByTestId('race-control-list');
  await expect(list.getByText('VSC', { exact: true }).first()).toHaveCSS('color', 'rgb(255, 152, 0)');
  await expect(list.getByText(/^(Yellow flag|Double yellow)$/).first()).toHaveCSS('color', 'rgb(255, 215, 0)');
  const times = await list.getByText(/^\d\d:\d\d:\d\d$/).allTextContents();
  expect(times.length).toBeGreaterThan(4);
  expect(times).toEqual([...times].sort().reverse());
});

test('telemetry on screen equals the raw samples, and the window is remembered', async ({ page, archiveUrl }) => {
  const { zeroUtcMs } = await (await page.request.get(`${archiveUrl}/api/seasons/2025/sessions/10033/replay`)).json();
  const racing = readFileSync(join(REAL_SESSIONS.miamiRace, 'CarData.z.jsonStream'), 'utf8').match(/^01:.+/gm)!;
  const moments = fc.sample(fc.constantFrom(...racing), { seed: 7, numRuns: 3 });
  // Car 7 has retired, and sends 104 for both pedals.
  for (const [index, car] of ['4', '44', '7'].entries()) {
    const { Utc, Cars } = JSON.parse(inflate(JSON.parse(moments[index]!.slice(12)))).Entries[0];
    const { 0: rpm, 2: speed, 3: gear, 4: throttle, 5: brake, 45: drs } = Cars[car].Channels;
    await page.goto(`${archiveUrl}${MIAMI_RACE}?at=${formatOffset(Date.parse(Utc) - zeroUtcMs + 1)}&tab=telemetry`);
    await page.getByTestId('telemetry-driver').tap();
    await page.getByTestId(`pick-driver-${car}`).tap();
    await expect(page.getByTestId(/^telemetry-(speed|gear|rpm|throttle|brake|drs)$/)).toHaveText([
      `${speed}`,
      `${gear || 'N'}`,
      `${rpm}`,
      throttle === 104 ? '–' : `${throttle}%`,
      { 0: 'Off', 100: 'On', 104: '–' }[brake],
      drs >= 10 ? 'Open' : 'Closed',
    ]);
    if (index === 0) await page.getByTestId('trace-window-120').tap();
    await expect(page.getByRole('img', { name: /last 120 seconds/ })).toBeVisible();
    await expect.poll(() => traceEndsAt(page, speed)).toBe(throttle !== 104);
  }
});

test('a missing topic says so in its own panel', async ({ page, archiveUrl }) => {
  await page.goto(`${archiveUrl}/replay/2026/11245?at=01:30:00&tab=strategy`);
  await expect(page.getByTestId('strategy-laps')).toContainText(NOT_PUBLISHED);
  await expect(page.getByTestId('stints-63')).toBeVisible();
  await page.getByTestId('tab-telemetry').tap();
  await expect(page.getByTestId('second-region')).toContainText(NOT_PUBLISHED);
  await page.getByTestId('tab-session').tap();
  await page.getByTestId('page-race-control').tap();
  await expect(page.getByTestId('message-original').first()).toBeVisible();
  await page.getByTestId('feed-radio').tap();
  await expect(page.getByTestId('pane-race-control')).toContainText(NOT_PUBLISHED);

  await page.goto(`${archiveUrl}/replay/2026/11240?at=01:00:00&tab=telemetry`);
  await expect(page.getByTestId('trace-speed')).toBeVisible();
  await expect(page.getByTestId('telemetry')).not.toContainText('DRS');
});

test('Settings checks the relay and sets French, and no pane is cut short on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.goto('/settings');
  await expect(page.getByTestId('settings')).toContainText('independent and unofficial');
  await page.getByTestId('check-relay').tap();
  await expect(page.getByTestId('relay-result')).toHaveText('Connected.');
  await page.route('**/healthz', (route) => route.abort());
  await page.getByTestId('check-relay').tap();
  await expect(page.getByTestId('relay-result')).toContainText('No answer');
  await page.unrouteAll();
  await page.getByTestId('language-fr').tap();

  const expectFit = async (testID: string, french: string) => {
    await expect(page.getByTestId(testID)).toContainText(french);
    const own = await page.getByTestId(testID).textContent();
    expect((await clippedTexts(page)).filter((text) => own!.includes(text))).toEqual([]);
    await expectAccessible(page, testID);
  };
  await expectFit('settings', 'Vider le cache');
  await page.goto(`${SPRINT}&tab=strategy`);
  await expectFit('strategy', 'Dépassements');
  await page.getByTestId('tab-telemetry').tap();
  await expectFit('telemetry', 'Accélérateur');
  await page.getByTestId('tab-session').tap();
  await page.getByTestId('page-race-control').tap();
  await expectFit('pane-race-control', 'Radios');
});
