/* eslint no-empty-pattern: off -- Playwright reads a fixture's needs from that pattern */
import { test as base, expect } from '@playwright/test';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { launchRelay, type RunningRelay } from './relayProcess';

const ARCHIVE = resolve('../shared/data/archive');

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

interface TestFixtures {
  /** The address of a relay on the recorded sessions. Skips the test where they are absent. */
  archiveUrl: string;
  /** Starts a relay for this test alone. */
  startRelay: (args: string[], env?: Record<string, string>) => Promise<RunningRelay>;
}

interface WorkerFixtures {
  demoRelay: RunningRelay;
  archiveRelay: RunningRelay | null;
}

/** `page.goto('/…')` opens a relay started with `--demo`. An uncaught error in the page fails the test. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  demoRelay: [
    async ({}, provide) => {
      const relay = await launchRelay(['--demo']);
      await provide(relay);
      await relay.dispose();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  archiveRelay: [
    async ({}, provide) => {
      const relay = existsSync(ARCHIVE) ? await launchRelay(['--archive', ARCHIVE]) : null;
      await provide(relay);
      await relay?.dispose();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  baseURL: ({ demoRelay }, provide) => provide(demoRelay.url),
  archiveUrl: async ({ archiveRelay }, provide, testInfo) => {
    testInfo.skip(!archiveRelay, `No recorded sessions in ${ARCHIVE}`);
    await provide(archiveRelay!.url);
  },
  startRelay: async ({}, provide) => {
    const started: RunningRelay[] = [];
    await provide(async (args, env) => {
      started.push(await launchRelay(args, env));
      return started.at(-1)!;
    });
    await Promise.all(started.map((relay) => relay.dispose()));
  },
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
