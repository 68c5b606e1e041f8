/* eslint no-empty-pattern: off -- Playwright reads a fixture's needs from that pattern */
import type { Page } from '@playwright/test';
import { DEMO_YEAR, FEATURED } from '../stand-in/demo/identity';
import { expectAccessible } from './testing/accessibility';
import { clippedTexts } from './testing/clipping';
import { test as base, expect, PHONE } from './testing/fixtures';
import { launchRelay, type RunningRelay } from './testing/relayProcess';
import { launchStandIn, type RunningStandIn } from './testing/standInProcess';
import { dots } from './testing/trackMap';

const JUST_BEFORE_LIGHTS_OUT = '00:03:59';
const PRACTICE_AT_ANOTHER_CIRCUIT = 90011;
const LONG_AFTER_MS = 86_400_000;

/** One race runs on the hub through these tests, as it would on a Sunday. Only the last two change the session. */
const test = base.extend<object, { hub: RunningStandIn; relay: RunningRelay }>({
  hub: [
    async ({}, provide) => {
      const hub = await launchStandIn(['--live', `${FEATURED.race}`, '--from', JUST_BEFORE_LIGHTS_OUT]);
      await provide(hub);
      await hub.dispose();
    },
    { scope: 'worker' },
  ],
  relay: [
    async ({ hub }, provide) => {
      const relay = await launchRelay(['--upstream', hub.url]);
      await provide(relay);
      await relay.dispose();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ relay }, provide) => provide(relay.url),
});
test.use(PHONE);

const shown = (page: Page, testID: string) => page.getByTestId(testID).filter({ visible: true });
const secondsIn = (clock: string) => clock.match(/\d+/g)!.reduce((sum, part) => sum * 60 + Number(part), 0);
const raceSeconds = async (page: Page) => 7200 - secondsIn(await page.getByTestId('status-remaining').innerText());

async function tap(page: Page, ...testIDs: string[]) {
  for (const testID of testIDs) await shown(page, testID).tap();
}

async function paste(page: Page, text: string) {
  await page.getByTestId('token-field').fill(text);
  await tap(page, 'use-token');
}

async function expectTimingToUpdate(page: Page) {
  await tap(page, 'tab-session', 'page-leaderboard');
  const board = () => page.getByTestId(/^timing-row-\d+$/).allTextContents();
  const before = await board();
  await expect.poll(board, { intervals: [100] }).not.toEqual(before);
  await expect(page.getByTestId('mark-live')).toBeVisible();
}

/** Everything that the page has stored, as text. */
function storedByPage(page: Page) {
  return page.evaluate(async () => {
    const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const stores = {
      localStorage: { ...localStorage },
      sessionStorage: { ...sessionStorage },
      cookie: document.cookie,
    };
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const shelf of database.objectStoreNames) {
        stores[shelf] = await settled(database.transaction(shelf).objectStore(shelf).getAll());
      }
    }
    const isBytes = (value) => value instanceof ArrayBuffer || ArrayBuffer.isView(value);
    return JSON.stringify(stores, (_, value) => (isBytes(value) ? new TextDecoder().decode(value) : value));
  });
}

test('acceptance check 9: signed out, Track and Telemetry are locked while timing updates', async ({ page }) => {
  await page.goto(`/season/${DEMO_YEAR}`);
  await expect(async () => {
    await page.reload();
    await expect(page.getByTestId('follow-live')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await tap(page, `meeting-${FEATURED.meetingKey}`);
  await page.getByTestId(`session-${FEATURED.race}`).getByTestId('live').tap();

  for (const pane of ['page-track', 'tab-telemetry']) {
    await tap(page, pane);
    await expect(shown(page, 'lock-panel').getByRole('button', { name: 'Sign in' })).toBeVisible();
  }
  await expect(dots(page)).toHaveCount(0);
  await expectTimingToUpdate(page);
});

test('acceptance check 10: signing in brings the cars and keeps only a sealed token', async ({ page, context }) => {
  const [addresses, logged, hellos] = [[], [], []];
  context.on('request', (request) => addresses.push(request.url()));
  context.on('console', (message) => logged.push(message.text()));
  page.on('websocket', (socket) => {
    addresses.push(socket.url());
    socket.on('framesent', ({ payload }) => hellos.push(JSON.parse(String(payload))));
  });
  await page.goto('/live/demo');
  await tap(page, 'page-track', 'lock-sign-in');
  await expectAccessible(page, 'sign-in-sheet');
  await tap(page, 'sign-in-cancel', 'lock-sign-in');
  const [signInPage] = await Promise.all([page.waitForEvent('popup'), tap(page, 'open-sign-in-page')]);
  await signInPage.getByTestId('sign-in-paid').click({ noWaitAfter: true });
  await expect(page.getByTestId('sign-in-sheet')).toBeHidden();

  await page.reload();
  await tap(page, 'page-track');
  await expect(dots(page).nth(19)).toBeVisible();
  await tap(page, 'open-settings');
  const account = page.getByTestId('account-demo');
  const inFourDays = new Date(Date.now() + 4 * 86_400_000);
  const day = inFourDays.toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'Europe/London' });
  await expect(account.getByTestId('subscription-expiry')).toContainText(`Expires ${day}`);

  const stored = await storedByPage(page);
  expect(Object.keys(JSON.parse(stored).tokens[0])).toEqual(['key', 'iv', 'cipher']);
  const signature = hellos.at(-1).token.split('.')[2];
  expect([stored, ...addresses, ...logged].join()).not.toContain(signature);

  await account.getByTestId('sign-out').tap();
  await expect(account.getByTestId('subscription-status')).toHaveText('Signed out');
  expect(JSON.parse(await storedByPage(page)).tokens).toEqual([]);
  await tap(page, 'go-back');
  await expect(shown(page, 'lock-panel')).toBeVisible();
  await expect.poll(() => hellos.at(-1).token).toBeNull();
});

test('a free account opens a gated archive, but not the live cars', async ({ page, hub }) => {
  await hub.control('faults', { archiveNeedsToken: true });
  await page.goto(`/replay/${DEMO_YEAR}/${FEATURED.sprintQualifying}`);
  await expect(shown(page, 'lock-panel')).toContainText('asks for a sign-in to open its archive');
  await tap(page, 'lock-sign-in');
  await paste(page, 'hunter2');
  await expect(page.getByTestId('token-fault')).toContainText('neither a token nor');
  await paste(page, ` "Bearer%20${(await hub.control('tokens', { plan: 'free' })).token}" `);
  await expect(page.getByTestId('status-flag')).toBeVisible();
  await hub.control('faults', { archiveNeedsToken: false });

  await page.goto('/live');
  await tap(page, 'page-track');
  await expect(shown(page, 'lock-panel')).toContainText('A subscription is needed');
});

test('a token that expires mid-session is deleted, and timing goes on', async ({ page, hub }) => {
  await page.goto('/live');
  await tap(page, 'tab-telemetry', 'lock-sign-in');
  await paste(page, (await hub.control('tokens', { plan: 'paid', lifetimeS: 8 })).token);
  await expect(page.getByTestId('telemetry-speed')).toBeVisible();

  await expect(shown(page, 'lock-panel')).toContainText('Session expired – sign in again');
  await expectTimingToUpdate(page);
  await expect(page.getByTestId('live-expired')).toBeVisible();
  expect(JSON.parse(await storedByPage(page)).tokens).toEqual([]);
});

test.describe('in French on a small phone', () => {
  test.use({ locale: 'fr-FR', viewport: { width: 360, height: 640 } });

  test('one tap sets the TV delay, which is remembered and which "Back to live" respects', async ({ page, hub }) => {
    const behindS = async () => (await hub.control('status')).offsetMs / 1000 - 240 - (await raceSeconds(page));
    const delayS = async () => secondsIn(await page.getByTestId('delay-value').innerText());
    /** Cars run three seconds behind the feed, and the clock shows whole seconds. */
    const expectDelay = (seconds) =>
      expect.poll(async () => Math.abs((await behindS()) - seconds - 3.5)).toBeLessThan(1);
    await page.goto('/live');
    await tap(page, 'tv-delay');
    await expectDelay(0);
    await tap(page, 'sync-lightsOut');
    const synced = await delayS();
    expect(synced).toBeGreaterThan(0);
    await tap(page, 'delay-more', 'delay-more', 'delay-less');
    expect(await clippedTexts(page)).toEqual([]);
    await expectAccessible(page, 'delay-panel');

    await page.reload();
    await expectDelay(synced + 1);
    await tap(page, 'transport-play', 'jump-start');
    await expect.poll(() => raceSeconds(page)).toBe(0);
    const beforeTheStart = await page.getByTestId('status-flag').textContent();
    await tap(page, 'back-to-live');
    await expectDelay(synced + 1);
    await expect(page.getByTestId('status-flag')).not.toHaveText(beforeTheStart!);

    await tap(page, 'tv-delay');
    const { width } = (await page.getByTestId('delay-slider').boundingBox())!;
    await page.getByTestId('delay-slider').click({ position: { x: width - 1, y: 22 } });
    await expect(page.getByTestId('delay-value')).toHaveText('5:00');
    await expect(page.getByTestId('status-flag')).toHaveText(beforeTheStart!);
    await expect(page.getByTestId('waiting-for-tv')).toBeVisible();
  });
});

test('the app comes back by itself after the network drops, and after the relay is killed', async ({ page, relay }) => {
  await page.goto('/live');
  await expect(page.getByTestId('mark-live')).toBeVisible();
  for (const [cut, mend] of [
    [() => page.context().setOffline(true), () => page.context().setOffline(false)],
    [() => relay.stop('SIGKILL'), () => relay.start()],
  ]) {
    await cut();
    await expect(page.getByTestId('live-stale')).toContainText(/No connectionLast data 0:\d\d ago/);
    await expect(page.getByTestId(/^timing-row-\d+$/).first()).toBeVisible();
    await mend();
    await expect(page.getByTestId('live-stale')).toBeHidden();
  }
  await expectTimingToUpdate(page);
});

test('the next session opens by itself, and its new circuit is drawn once a lap exists', async ({ page, hub }) => {
  await page.goto('/live');
  await tap(page, 'page-track', 'lock-sign-in');
  await paste(page, (await hub.control('tokens', { plan: 'paid' })).token);
  await expect(page.getByTestId('map-2d')).toBeVisible();

  await hub.control('faults', { archive: '404' });
  await hub.control('live', { key: PRACTICE_AT_ANOTHER_CIRCUIT });
  await expect(page.getByTestId('map-awaiting-lap')).toBeVisible();
  await hub.control('live', { key: PRACTICE_AT_ANOTHER_CIRCUIT, fromMs: 60_000, speed: 80 });
  await expect(page.getByTestId('corner-1')).toBeVisible();
  await expect(dots(page).first()).toBeVisible();
});

test('a session that is over is not live, and its last timing is a tap away', async ({ page, hub }) => {
  await hub.control('live', { key: FEATURED.sprintQualifying, fromMs: LONG_AFTER_MS });
  await page.goto('/live');
  await expect(page.getByTestId('off-air')).toContainText('No session is running');
  await tap(page, 'show-last-session');
  await expect(page.getByTestId('mark-ended')).toBeVisible();
  await expect(page.getByTestId('best-lap').first()).toHaveText(/\d:\d\d\.\d{3}/);
});
