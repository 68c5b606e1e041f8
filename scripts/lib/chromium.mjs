import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { run, say } from './shell.mjs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const HOW_TO_INSTALL = `The browser tests need Chromium, and none was found or could be downloaded. Install it:
  Debian, Ubuntu   sudo apt-get install chromium
  macOS            brew install --cask google-chrome
or set CHROMIUM_PATH to a Chromium or Chrome program, and run "npm test" again.`;

/** The machine's own Chromium or Chrome, or else Playwright's, downloaded if need be. */
export async function findChromium() {
  const { CHROMIUM_PATH: chosen, PATH = '' } = process.env;
  if (chosen && !existsSync(chosen)) throw new Error(`CHROMIUM_PATH is "${chosen}", which does not exist.`);
  if (chosen) return chosen;

  const playwrights = (await import('@playwright/test')).chromium.executablePath();
  const onPath = NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
  const found = [...onPath, ...USUAL_PLACES, playwrights].find((path) => existsSync(path));
  if (found) return found;

  say('Downloading Chromium for the browser tests…');
  await run('playwright install --no-shell chromium', { quiet: true }).catch(() => {
    throw new Error(HOW_TO_INSTALL);
  });
  return playwrights;
}
