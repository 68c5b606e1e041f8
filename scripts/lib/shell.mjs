// Everything in scripts/lib runs before the dependencies are installed, so it imports only Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Progress goes to standard error, which leaves standard output to the command that was asked for. */
export const say = (message) => console.error(message);

/** An outer npm passes on its own settings, such as `--global`, which would misdirect an inner one. */
const OUTER_NPM = /^npm_config_(global|location|prefix|omit|production|dry_run)$/i;

function environment(extra) {
  const inherited = Object.entries(process.env).filter(([name]) => !OUTER_NPM.test(name) && !/^path$/i.test(name));
  const PATH = [join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter);
  return { ...Object.fromEntries(inherited), PATH, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...extra };
}

/** Runs a command line in the project's folder. With `quiet`, its output is shown only if it fails. */
export async function run(command, { env, quiet = false, output = process.stderr } = {}) {
  const stream = quiet ? 'pipe' : output;
  const child = spawn(command, { cwd: ROOT, shell: true, env: environment(env), stdio: ['ignore', stream, stream] });
  const heard = [];
  for (const pipe of [child.stdout, child.stderr]) pipe?.on('data', (part) => heard.push(part));
  const [code] = await once(child, 'close');
  if (code === 0) return;
  for (const part of heard) output.write(part);
  throw new Error(`"${command}" failed.`);
}

/** Ends the process with the message alone: a stack trace of the build scripts helps nobody. */
export function giveUp(error) {
  say(error.message);
  process.exit(1);
}
