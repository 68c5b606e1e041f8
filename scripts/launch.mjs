// Behind `npm start` and its siblings: installs and builds what the command needs, then runs it.
import { ensureBuilt } from './lib/build.mjs';
import { giveUp } from './lib/shell.mjs';

const [command, ...args] = process.argv.slice(2);
const showsApp = command === 'serve' && !args.some((arg) => ['--help', '-h', '--version'].includes(arg));

await ensureBuilt('server', ...(showsApp ? ['web'] : [])).catch(giveUp);
await import('../bin/live-f1-timing.mjs');
