import { join, resolve, sep } from 'node:path';
import { ensureBuilt } from './lib/build.mjs';
import { mendGlobalGitInstall } from './lib/globalInstall.mjs';
import { giveUp, ROOT } from './lib/shell.mjs';

const PARTS = ['server', 'web'];
const asked = process.argv.slice(2);
const { npm_lifecycle_event: event, npm_command: npmCommand, INIT_CWD: typedIn = '.' } = process.env;

// npm runs `prepare` to pack the project or install it from git, which need a build, but also after an
// install in the checkout, which does not.
const inCheckout = join(resolve(typedIn), sep).startsWith(ROOT);
const needed = event !== 'prepare' || !inCheckout || ['pack', 'publish', 'link'].includes(npmCommand);

if (asked.some((part) => !PARTS.includes(part))) {
  console.log('Usage: npm run build -- [server] [web]\n\nBuilds dist/ where its sources have changed.');
  process.exitCode = asked.includes('--help') ? 0 : 1;
} else if (needed) {
  await ensureBuilt(...(asked.length > 0 ? asked : PARTS)).catch(giveUp);
  await mendGlobalGitInstall().catch(giveUp);
}
