import { FEATURED } from '../stand-in/demo/identity';
import { inCache, savedFolders, untilSaved } from './testing/deviceCache';
import { expect, PHONE, test } from './testing/fixtures';

const SPRINT = `/replay/demo/${FEATURED.sprint}?at=00:26:00`;
const RELAY_CALLS = /\/(api\/|healthz)/;

test.use(PHONE);

async function expectPlayback(page) {
  const before = await page.getByTestId('transport-time').innerText();
  await page.getByTestId('speed-4').tap();
  await page.getByTestId('transport-play').tap();
  await expect(page.getByTestId('transport-time')).not.toHaveText(before);
  await page.getByTestId('transport-play').tap();
}

async function expectFinalLap(page) {
  await page.getByTestId('jump-final-lap').tap();
  await expect(page.getByTestId('status-lap')).toHaveText(/ (\d+)\/\1$/);
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 11: offline, the app reloads and replays a cached session, but no other', async ({
    page,
    context,
  }) => {
    await page.goto(SPRINT);
    await page.getByTestId('tab-season').tap();
    await page.getByTestId(`meeting-${FEATURED.meetingKey}`).waitFor();
    await untilSaved(page, FEATURED.sprint);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    // The browser's own cache would otherwise stand in for ours.
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await expect(page.getByTestId('offline-banner')).toContainText('Offline');

    await page.reload();
    await expect(page.getByTestId(`meeting-${FEATURED.meetingKey}`)).toBeVisible();
    await page.goto(SPRINT);
    await expect(page.getByTestId('offline-banner')).toBeVisible();
    await expectFinalLap(page);
    await expectPlayback(page);
    await page.getByTestId('page-track').tap();
    await expect(page.getByTestId(/^car-\d+$/).first()).toBeVisible();
    await page.getByTestId('page-race-control').tap();
    await page.getByTestId('feed-radio').tap();
    await page.getByTestId('radio-clip').first().tap();
    await expect(page.getByTestId('radio-clip').first()).toContainText('Playing');

    await page.goto(`/replay/demo/${FEATURED.sprintQualifying}`);
    await expect(page.getByTestId('first-region').getByTestId('failure-notice')).toContainText('No connection');
  });
});

test('a slow or absent relay leaves saved data on screen, and the app recovers alone', async ({ page }) => {
  const meeting = page.getByTestId(`meeting-${FEATURED.meetingKey}`);
  await page.goto('/season/demo');
  await meeting.waitFor();
  await expect.poll(async () => String(await inCache(page, (all) => all.getAllKeys()))).toContain('seasons/demo?');

  const answering = Promise.withResolvers<void>();
  await page.route(/\/api\//, (route) => answering.promise.then(() => route.continue()));
  await page.reload();
  await expect(page.getByTestId('slow-banner').getByRole('progressbar')).toBeVisible();
  await expect(meeting).toBeVisible();
  answering.resolve();
  await expect(page.getByTestId('slow-banner')).toBeHidden();

  // The network is up, but what answers is a portal.
  await page.route(RELAY_CALLS, (route) => route.fulfill({ contentType: 'text/html', body: 'Accept our terms' }));
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(meeting).toBeVisible();

  await page.route(RELAY_CALLS, (route) => route.abort('connectionrefused'));
  await page.goto(SPRINT);
  await expect(page.getByTestId('first-region')).toContainText('No connection');
  await page.unrouteAll();
  await expect(page.getByTestId('status-lap')).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

test('the cache evicts the least recently opened, repairs damage, and is cleared in Settings', async ({ page }) => {
  await page.goto('/healthz');
  await inCache(page, (entries) => {
    entries.put({ bytes: 200e6, openedAt: 3 }, ['usage', '2024-1']);
    entries.put({ bytes: 100, openedAt: 1 }, ['usage', '2024-2']);
    entries.put({ bytes: 200e6, openedAt: 2 }, ['usage', '2024-3']);
    entries.put({ bytes: 99.9e6, openedAt: 4 }, ['usage', '2024-4']);
    return entries.put({ bytes: 'damaged', openedAt: 5 }, ['usage', '2024-5']);
  });
  await page.goto(SPRINT);
  await untilSaved(page, FEATURED.sprint);
  const kept = ['2024-1', '2024-4', '2024-5', `demo-${FEATURED.sprint}`, 'shared'];
  expect(await savedFolders(page)).toEqual(kept);

  const rows = page.getByTestId(/^timing-row-\d+$/);
  const sound = await rows.allTextContents();
  await inCache(page, (entries) => {
    const walk = entries.openCursor(IDBKeyRange.upperBound(['usage']));
    let turn = 0;
    walk.onsuccess = () => {
      const bytes: Uint8Array = walk.result?.value;
      if (!bytes) return;
      const otherDigits = bytes.map((byte, at) => (at > 8 && byte === 0x33 ? 0x34 : byte));
      walk.result!.update([otherDigits, bytes.slice(0, bytes.length / 2), 'text'][turn++ % 3]);
      walk.result!.continue();
    };
    return walk;
  });
  await page.reload();
  await expect.poll(() => rows.allTextContents()).toEqual(sound);
  expect(await savedFolders(page)).toEqual(kept);

  await page.getByTestId('open-settings').filter({ visible: true }).tap();
  await expect(page.getByTestId('cache-size')).toHaveText(/^30\d(\.\d)?\sMB of 500\sMB4 sessions$/);
  await page.getByTestId('clear-cache').tap();
  await expect(page.getByTestId('cache-size')).toHaveText(/^0\sMB of 500\sMB0 sessions$/);
  await page.getByTestId('go-back').tap();
  await expectFinalLap(page);
});

test('a full quota loses no session and does not stop playback', async ({ page, context, baseURL }) => {
  const browser = await context.newCDPSession(page);
  await page.goto('/healthz');
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 100_000 });
  await inCache(page, (entries) => entries.put({ bytes: 5e6, openedAt: 1 }, ['usage', '2024-1']));
  await page.goto(SPRINT);
  await expectPlayback(page);
  await expectFinalLap(page);
  expect(await savedFolders(page)).toContain('2024-1');
  expect(String(await inCache(page, (entries) => entries.getAllKeys()))).not.toContain('manifest');

  await page.route(RELAY_CALLS, (route) => route.abort());
  await page.getByTestId('jump-start').tap();
  await expect(page.getByTestId('transport')).toContainText('No connection');
});
