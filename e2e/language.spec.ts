import type { Page } from '@playwright/test';
import { TEXTS } from '../src/i18n/testing/texts';
import { FEATURED } from '../stand-in/demo/identity';
import { clippedTexts } from './testing/clipping';
import { expect, PHONE, test } from './testing/fixtures';

test.use({ ...PHONE, viewport: { width: 360, height: 740 }, locale: 'fr-FR' });

const textsIn = (language: string) => TEXTS.flatMap((it) => (it.language === language ? [...it.texts.values()] : []));
const FRENCH = new Set(textsIn('fr'));
const ENGLISH_ONLY = new Set(
  textsIn('en').filter((text) => !FRENCH.has(text) && text.length > 2 && text !== 'English'),
);

const shown = (page: Page, testID: string) => page.getByTestId(testID).filter({ visible: true }).first();

/** Texts and screen-reader labels that are still in English, or are a bare key. */
async function untranslatedTexts(page: Page) {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll('#root *')].flatMap((it) => [
      it.ariaLabel,
      it.children.length ? null : it.textContent,
    ]),
  );
  return texts.filter((text) => text && (ENGLISH_ONLY.has(text) || /\{\{|^[a-z]\w+(\.[a-z]\w+)+$/.test(text)));
}

/** Each step taps all but the last of its test ids, then waits for that one. A step may open a link first. */
async function expectWholeAndFrench(page: Page, steps: string[]) {
  for (const step of steps) {
    const testIDs = step.split(' ');
    if (step.startsWith('/')) await page.goto(testIDs.shift()!);
    const awaited = testIDs.pop()!;
    for (const testID of testIDs) await shown(page, testID).tap();
    await shown(page, awaited).scrollIntoViewIfNeeded();
    await page.evaluate(() => document.fonts.ready);
    // A page that is still sliding in is cut by the screen's edge.
    await expect
      .configure({ soft: true })
      .poll(() => clippedTexts(page), { message: step, timeout: 5000 })
      .toEqual([]);
    expect.soft(await untranslatedTexts(page), step).toEqual([]);
  }
}

test('acceptance check 12: the app follows the device’s language, unless Settings says otherwise', async ({ page }) => {
  await page.addInitScript(() => {
    const languages = () => (sessionStorage.deviceLanguages ?? 'de-DE').split(',');
    Object.defineProperties(navigator, { languages: { get: languages }, language: { get: () => languages()[0] } });
  });
  const setDevice = (tags: string) => page.evaluate((list) => sessionStorage.setItem('deviceLanguages', list), tags);
  async function expectLanguage(lang: string, title: string) {
    await expect(page.locator('html')).toHaveAttribute('lang', lang);
    await expect(page).toHaveTitle(title);
  }
  const tabs = page.getByTestId(/^tab-/);

  await page.goto('/');
  await expect(tabs).toContainText(['Season', 'Session', 'Strategy', 'Telemetry']);
  await setDevice('nl-BE,fr-BE,en');
  await page.reload();
  await expect(tabs).toContainText(['Saison', 'Séance', 'Stratégie', 'Télémétrie']);
  await expect(page.getByTestId('next-session')).toContainText(/Prochaine séance.*Essais libres\s1 · ven\./);
  await expectLanguage('fr', 'Saison · Chrono en direct');

  await setDevice('en-US');
  await page.evaluate(() => window.dispatchEvent(new Event('languagechange')));
  await expectLanguage('en', 'Season · Live Timing');

  await shown(page, 'open-settings').tap();
  await shown(page, 'language-fr').tap();
  await expectLanguage('fr', 'Réglages · Chrono en direct');
  await page.reload();
  await expectLanguage('fr', 'Réglages · Chrono en direct');
  await shown(page, 'language-device').tap();
  await expectLanguage('en', 'Settings · Live Timing');
});

test('at 360 px, the season, Settings and the empty screens are in French and whole', async ({ page }) => {
  await page.goto('/nowhere');
  await page.getByText('Ce lien ne mène nulle part').waitFor();
  expect(await clippedTexts(page)).toEqual([]);
  await page.getByRole('button', { name: 'Parcourir la saison' }).tap();
  await expectWholeAndFrench(page, [
    'leaders',
    'section-driver standing-MAR standing-detail',
    'section-constructor standing-Kestrel driver-shares',
    'standings-chart points-chart',
    'hide-results result-cover',
    'hide-results tab-session tab-season',
    'tab-strategy tab-season',
    `tab-season section-calendar meeting-${FEATURED.meetingKey + 1} session-status`,
    `go-back meeting-${FEATURED.meetingKey} outcome`,
    `choose-${FEATURED.practice} time`,
    `choose-${FEATURED.sprintQualifying} part-3`,
    'open-settings cache-size',
    'sign-in token-field',
    'use-token token-fault',
  ]);
});

test('at 360 px, every pane of a replay is in French and whole, with race control’s original a tap away', async ({
  page,
}) => {
  await expectWholeAndFrench(page, [
    `/replay/demo/${FEATURED.qualifying}?at=00:10:00 drop-zone`,
    `/replay/demo/${FEATURED.race}?at=00:25:00 timing-row-7`,
    'compact-rows timing-row-7',
    'open-championship now-row-7',
    'now-constructor now-row-Kestrel',
    'back-to-leaderboard timing-row-7 open-driver-detail driver-stints',
    'page-track car-callout',
    'tab-strategy stints-7',
    'tab-telemetry telemetry-speed',
    'tab-session page-race-control message-translation',
  ]);
  const message = page
    .getByRole('button')
    .filter({ has: page.getByTestId('message-translation') })
    .first();
  await expect(message.getByTestId('message-original')).toHaveCount(0);
  await message.tap();
  await expect(message.getByTestId('message-original')).toHaveText(/^[^a-z]+$/);
  await expect(message.getByTestId('message-translation')).toHaveText(/[a-z]/);
});

test('at 360 px, the live screens are in French and whole', async ({ page }) => {
  await page.goto('/live');
  await page.getByText('n’a pas de direct').waitFor();
  await expectWholeAndFrench(page, [
    'tab-session',
    '/live/demo timing-row-7',
    'page-track lock-panel',
    'tv-delay delay-panel',
  ]);
});
