import { ensureBuilt } from './lib/build.mjs';
import { findChromium } from './lib/chromium.mjs';
import { giveUp, run, say } from './lib/shell.mjs';

const output = process.stdout;
const quietly = (command) => () => run(command, { output, quiet: true });
// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

const STEPS = {
  lint: quietly('npm run --silent lint'),
  types: quietly('tsc'),
  unused: quietly('knip'),
  unit: () => run('vitest run', { output }),
  native: () => run('jest', { output }),
  bundles: quietly(`expo export --platform ios --platform android --output-dir .cache/phone-bundles ${bytecode}`),
  async browser() {
    const CHROMIUM_PATH = await findChromium();
    await ensureBuilt('server', 'web');
    await run('playwright test', { output, env: { CHROMIUM_PATH } });
  },
};

/** Steps in one stage run side by side: on two cores, each of those would leave one idle. */
const STAGES = [['lint', 'types', 'unused'], ['unit'], ['native', 'bundles'], ['browser']];

const USAGE = `Usage: npm test -- [step...]

Installs what is missing, then runs every step, or those named.

  lint     ESLint and Prettier
  types    tsc
  unused   knip
  unit     Vitest
  native   Jest, with the iOS and Android presets
  bundles  expo export for iOS and Android
  browser  The web build, then Playwright (CHROMIUM_PATH chooses the browser)`;

async function attempt(step) {
  const started = Date.now();
  say(`\n== ${step}`);
  const passed = await STEPS[step]().then(
    () => true,
    (error) => say(error.message),
  );
  return { step, passed, seconds: Math.round((Date.now() - started) / 1000) };
}

const asked = process.argv.slice(2);
if (asked.some((step) => !Object.hasOwn(STEPS, step))) {
  console.log(USAGE);
  process.exit(asked.includes('--help') ? 0 : 1);
}

await ensureBuilt('server').catch(giveUp);
const results = [];
for (const stage of STAGES) {
  const steps = stage.filter((step) => asked.length === 0 || asked.includes(step));
  results.push(...(await Promise.all(steps.map(attempt))));
}
say('');
for (const { step, passed, seconds } of results) say(`${passed ? 'passed' : 'FAILED'}  ${step} (${seconds} s)`);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
