import { parseArgs } from 'node:util';
import { parseOffset } from '../timing/feed/streamLines';
import { MAX_RACE_LAPS, MIN_RACE_LAPS } from './demo/identity';
import { startStandIn, type StandIn, type StandInOptions } from './server';

export const STAND_IN_USAGE = `Usage: live-f1-timing stand-in [options]

Imitates the sport's archive, live hub, sign-in page and calendar on this machine.

  --port N               Port on 127.0.0.1 (default: a free one)
  --archive DIR          Serve a folder in the official layout (default: the demo season)
  --archive-needs-token  Answer 401 to archive requests without a valid token
  --live KEY             Play this session on the hub, from the first subscription on
  --from HH:MM:SS        Where in its streams to start (default: 00:00:00)
  --speed X              How fast to play it (default: 1)
  --seed N               The demo season's seed
  --race-laps N          Length of the demo's latest race and of its live race (${MIN_RACE_LAPS} to ${MAX_RACE_LAPS})
  --help                 Show this text

Switch a fault while it runs:
  curl http://127.0.0.1:N/control/faults --json '{"hub":"silence"}'

  archive  none, 401, 403, 404, 500, timeout, cut
  hub      none, 401, 403, 404, 500, timeout, cut, silence, staleSnapshot, garbage, ignoreTokens`;

const TEXT = { type: 'string' } as const;
const SWITCH = { type: 'boolean' } as const;
const OPTIONS = {
  port: TEXT,
  archive: TEXT,
  'archive-needs-token': SWITCH,
  live: TEXT,
  from: TEXT,
  speed: TEXT,
  seed: TEXT,
  'race-laps': TEXT,
  help: SWITCH,
};

const wholeNumber = (least: number, most: number) => (text: string) =>
  /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most ? Number(text) : null;
const aboveZero = (text: string) => (Number(text) > 0 && Number.isFinite(Number(text)) ? Number(text) : null);

function optionsFrom(values: Partial<Record<keyof typeof OPTIONS, string | boolean>>): StandInOptions {
  const read = (name: keyof typeof OPTIONS, expected: string, parse: (text: string) => number | null) => {
    const value = values[name] === undefined ? undefined : parse(String(values[name]));
    if (value === null) throw new Error(`--${name} takes ${expected}, not "${values[name]}".`);
    return value;
  };
  const key = read('live', 'a session key', wholeNumber(0, Number.MAX_SAFE_INTEGER));
  const fromMs = read('from', 'a time such as 00:46:30', parseOffset);
  const speed = read('speed', 'a number above 0', aboveZero);
  const seed = read('seed', 'a whole number', wholeNumber(0, Number.MAX_SAFE_INTEGER));
  const lapRange = `a number from ${MIN_RACE_LAPS} to ${MAX_RACE_LAPS}`;
  const raceLaps = read('race-laps', lapRange, wholeNumber(MIN_RACE_LAPS, MAX_RACE_LAPS));
  if (key === undefined && (fromMs ?? speed) !== undefined) throw new Error('--from and --speed need --live KEY.');
  if (values.archive !== undefined && (seed ?? raceLaps) !== undefined) {
    throw new Error('--seed and --race-laps shape the demo season, so they cannot go with --archive.');
  }
  return {
    port: read('port', 'a number from 0 to 65535', wholeNumber(0, 65_535)),
    archive: values.archive?.toString(),
    archiveNeedsToken: values['archive-needs-token'] === true,
    live: key === undefined ? undefined : { key, fromMs, speed },
    demo: { seed, raceLaps },
  };
}

/** The `stand-in` command. Resolves to null when it only showed its help. */
export async function runStandIn(args: string[]): Promise<StandIn | null> {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.help) {
    console.log(STAND_IN_USAGE);
    return null;
  }
  const standIn = await startStandIn(optionsFrom(values));
  console.log(`The stand-in serves ${values.archive ?? 'the demo season'} at ${standIn.origin}`);
  console.log(`Point a relay at it with --upstream ${standIn.origin}, and sign in at ${standIn.origin}/sign-in`);
  return standIn;
}
