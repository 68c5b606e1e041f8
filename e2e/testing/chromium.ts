import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));

/** CHROMIUM_PATH, else a browser on the PATH, else the one that `npx playwright install chromium` fetches. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || onPath.find(existsSync),
  args: ['--disable-background-networking', '--disable-quic'],
};
