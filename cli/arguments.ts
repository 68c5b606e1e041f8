import { resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';
import { messageOf } from '../relay/runtime/log';

export const HELP = { type: 'boolean', short: 'h' } as const;

export function readArguments<T extends ParseArgsConfig>(config: T): ReturnType<typeof parseArgs<T>> {
  try {
    return parseArgs(config);
  } catch (error) {
    // Node goes on with advice on positional arguments, which is beside the point here.
    throw new Error(`${messageOf(error).split(/\.\s|\.$/)[0]}. See --help.`);
  }
}

export function wholeNumber(option: string, written: string, least: number, most: number): number {
  if (/^\d+$/.test(written) && Number(written) >= least && Number(written) <= most) return Number(written);
  throw new Error(`--${option} takes a number from ${least} to ${most}, not "${written}".`);
}

/** npm runs a script in the package's folder, but a relative path means where the user typed it. */
export function userPath(written: string): string {
  const { npm_package_name: running, INIT_CWD: typedIn = '.' } = process.env;
  return resolve(running === 'live-f1-timing' ? typedIn : '.', written);
}
