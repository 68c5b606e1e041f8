import envPaths from 'env-paths';
import { LIMITS, MB } from '../relay/limits';
import { isAddress } from '../relay/season/ownersCalendar';
import type { RelayOptions } from '../relay/server';
import { isLoopback } from '../timing/live/loopback';
import { readPastedToken } from '../timing/live/token';
import { HELP, readArguments, TEXT, userPath, wholeNumber } from './arguments';
import { LOG } from './console';

const DEFAULT_PORT = 8080;
const DEFAULT_DATA_DIR = envPaths('live-f1-timing', { suffix: '' }).cache;

export const SERVE_USAGE = `Usage: live-f1-timing [serve] [options]

Serves the app and its API on one port.

  --demo               Open on the demo season, and contact nothing outside this machine
  --archive DIR        Read a folder in the official layout in place of the sport's host
  --upstream URL       Read a stand-in in place of the sport's host
  --calendar FILE|URL  Take the times of future sessions from an iCalendar file or address
  --port N             Port (default: ${DEFAULT_PORT}; 0 takes a free one)
  --host H             Address to listen on (default: 127.0.0.1; 0.0.0.0 lets phones in)
  --allow-host NAME    Another name under which the relay is reached; can be repeated
  --data-dir DIR       Where prepared sessions are kept (default: ${DEFAULT_DATA_DIR})
  --cache-mb N         Size cap of those sessions (default: ${LIMITS.cacheBytes / MB})
  --version            Show the version
  --help               Show this text

F1_TOKEN may hold your own token, which opens the archive for viewers who are signed out.

Other commands, each with --help:
  live-f1-timing stand-in   Imitate the sport's services
  live-f1-timing inspect    Print a session's state at one moment`;

const OPTIONS = {
  demo: { type: 'boolean' },
  archive: TEXT,
  upstream: TEXT,
  calendar: TEXT,
  port: { ...TEXT, default: `${DEFAULT_PORT}` },
  host: TEXT,
  'allow-host': { ...TEXT, multiple: true },
  'data-dir': { ...TEXT, default: DEFAULT_DATA_DIR },
  'cache-mb': { ...TEXT, default: `${LIMITS.cacheBytes / MB}` },
  help: HELP,
} as const;

function upstreamOrigin(written: string): string {
  const url = URL.parse(written);
  if (url && /^https?:$/.test(url.protocol) && url.href.replace(/\/(static\/?)?$/, '') === url.origin)
    return url.origin;
  throw new Error('--upstream takes an address with no path or password, such as http://127.0.0.1:8090.');
}

function hostName(written: string): string {
  const url = URL.parse(isAddress(written) ? written : `http://${written}`);
  if (!url) throw new Error(`--allow-host takes a name such as timing.example.org, not "${written}".`);
  return url.hostname;
}

/** A token lasts four days, so a stale one must not keep the relay from starting. */
function ownerTokenOf(pasted = ''): string | undefined {
  const { token, fault } = readPastedToken(pasted, Date.now());
  if (fault === 'expired') LOG.warn('F1_TOKEN has expired and is not used. Sign in again and copy the new one.');
  else if (fault && fault !== 'empty') LOG.warn('F1_TOKEN is not used: it holds no whole token or sign-in cookie.');
  return token?.value;
}

/** Null when only the help is wanted. */
export function serveOptions(args: string[], ownerToken?: string): RelayOptions | null {
  const { values } = readArguments({ args, options: OPTIONS });
  if (values.help) return null;
  const { demo, archive, upstream, calendar } = values;
  if (archive && upstream) throw new Error('Give --archive or --upstream, not both.');

  const options = {
    demo,
    archive: archive && userPath(archive),
    upstream: upstream && upstreamOrigin(upstream),
    calendar: calendar && (isAddress(calendar) ? calendar : userPath(calendar)),
    port: wholeNumber('port', values.port, 0, 65_535),
    host: values.host,
    allowedHosts: values['allow-host']?.map(hostName),
    dataDir: userPath(values['data-dir']),
    limits: { cacheBytes: wholeNumber('cache-mb', values['cache-mb'], 0, 1_000_000) * MB },
  };
  for (const name of ['upstream', 'calendar'] as const) {
    const address = options[name];
    if ((demo || archive) && address && isAddress(address) && !isLoopback(URL.parse(address)?.hostname ?? '')) {
      const mode = demo ? '--demo' : '--archive';
      throw new Error(
        `With ${mode} nothing outside this machine is contacted, so --${name} cannot be such an address.`,
      );
    }
  }
  return { ...options, ownerToken: ownerTokenOf(ownerToken) };
}
