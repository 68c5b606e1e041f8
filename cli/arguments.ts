import { resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';
import { messageOf } from '../relay/runtime/log';
import { parseOffset } from '../timing/feed/streamLines';

export const TEXT = { type: 'string' } as const;
export const HELP = { type: 'boolean', short: 'h' } as const;

export function readArguments<T extends ParseArgsConfig>(config: T): ReturnType<typeof parseArgs<T>> {
  try {
    const parsed = parseArgs(config);
    const [blank] = Object.entries(parsed.values).find(([, value]) => value === '') ?? [];
    if (blank) throw new Error(`--${blank} needs a value`);
    return parsed;
  } catch (error) {
    // Node goes on with advice on positional arguments, which is beside the point here.
    throw new Error(`${messageOf(error).split(/\.\s|\.$/)[0]}. See --help.`);
  }
}

export function wholeNumber(option: string, written: string, least: number, most: number): number {
  if (/^\d+$/.test(written) && Number(written) >= least && Number(written) <= most) return Number(written);
  throw new Error(`--${option} takes a number from ${least} to ${most}, not "${written}".`);
}

export function streamOffset(option: string, written: string): number {
  const offsetMs = parseOffset(written);
  if (offsetMs !== null) return offsetMs;
  throw new Error(`--${option} takes a time such as 00:46:41 or 00:46:41.500, not "${written}".`);
}

/** npm runs a script in the package's folder, but a relative path means where the user typed it. */
export function userPath(written: string): string {
  const { npm_package_name: running, INIT_CWD: typedIn = '.' } = process.env;
  return resolve(running === 'live-f1-timing' ? typedIn : '.', written);
}

export function explainListening(error: unknown, { host, port }: { host?: string; port?: number }): unknown {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (syscall !== 'listen' && syscall !== 'getaddrinfo') return error;
  if (code === 'EADDRINUSE') return new Error(`Port ${port} is in use. Choose another with --port.`);
  if (code === 'EACCES') return new Error(`Port ${port} needs privileges. Choose one above 1023 with --port.`);
  return new Error(`"${host}" is not an address of this machine. To let phones in, use --host 0.0.0.0.`);
}
