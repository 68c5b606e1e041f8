import { access, constants, mkdir, readdir } from 'node:fs/promises';
import { ownAddresses } from '../relay/http/callers';
import { codeOf } from '../relay/runtime/log';
import { startRelay, type Relay, type RelayOptions } from '../relay/server';
import { FEATURED } from '../stand-in/demo/identity';
import { isLoopback } from '../timing/live/loopback';
import { explainListening } from './arguments';
import { LOG } from './console';
import { SERVE_USAGE, serveOptions } from './serveOptions';

async function checkDataDir(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new Error(`Cannot write to "${folder}" (${codeOf(error)}). Choose another folder with --data-dir.`);
  }
}

function phoneAddresses(origin: string, host: string | undefined): string[] {
  const { hostname, port } = new URL(origin);
  if (!isLoopback(hostname)) return [origin];
  if (host !== '0.0.0.0' && host !== '::') return [];
  return ownAddresses().flatMap((own) =>
    own.internal || own.family !== 'IPv4' ? [] : `http://${own.address}:${port}`,
  );
}

async function announce({ origin }: Relay, { host, archive, upstream, demo }: RelayOptions): Promise<void> {
  LOG.info(`Live F1 Timing is at ${origin}`);
  LOG.info(`Sessions come from ${archive ?? upstream ?? (demo ? 'the demo season' : "the sport's own services")}.`);
  if (archive && !(await readdir(archive)).some((name) => /^\d{4}$/.test(name))) {
    LOG.warn('That folder has no year in it. The layout is YEAR/MEETING/SESSION/*.jsonStream.');
  }
  const forPhones = phoneAddresses(origin, host);
  if (forPhones.length > 0) LOG.info(`On a phone, open ${forPhones.join(' or ')}, or enter it in the app's Settings.`);
  else LOG.info(host === '0.0.0.0' ? 'This machine is on no network.' : 'To let phones in, add --host 0.0.0.0.');
}

/** The demo is simulated on first use, which takes about as long as opening a browser and finding the race. */
async function warmUpDemo(origin: string): Promise<void> {
  const { circuitKey, race } = FEATURED;
  for (const call of ['seasons/demo', `circuits/${circuitKey}?year=demo&session=${race}`]) {
    await fetch(`${origin}/api/${call}`, { method: 'HEAD' }).catch(() => {});
  }
}

export async function serve(args: string[]): Promise<Relay | null> {
  const options = serveOptions(args, process.env.F1_TOKEN);
  if (!options) {
    console.log(SERVE_USAGE);
    return null;
  }
  await checkDataDir(options.dataDir);
  const relay = await startRelay({ ...options, log: LOG }).catch((error: unknown) => {
    throw explainListening(error, options);
  });
  await announce(relay, options);
  if (options.demo) void warmUpDemo(relay.origin);
  return relay;
}
