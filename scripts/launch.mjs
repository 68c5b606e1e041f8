// Behind `npm start` and its siblings: installs and builds what the command needs, then runs it.
import { ensureBuilt } from './lib/build.mjs';
import { giveUp } from './lib/shell.mjs';

const [command, ...args] = process.argv.slice(2);
const showsApp = command === 'serve' && !args.some((arg) => ['--help', '-h', '--version'].includes(arg));

// npm passes a signal on to its shell, and some shells then end without passing it on in turn.
const shell = process.ppid;
if (process.env.npm_lifecycle_event) {
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 250).unref();
}

await ensureBuilt('server', ...(showsApp ? ['web'] : [])).catch(giveUp);
await import('../bin/live-f1-timing.mjs');
