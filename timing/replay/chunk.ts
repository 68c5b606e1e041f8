import { z } from 'zod';
import type { LinePatch } from '../model/events';
import type { TimingLine } from '../model/session';
import { REPLAY_VERSION } from './manifest';
import { CAR_CHANNELS, POSITION_CHANNELS } from './readings';
import { encodedSizeBound, readColumns, writeColumns } from './sampleCodec';
import { emptyTable, MAX_TABLE_CARS, MAX_TABLE_ROWS, type SampleTable } from './sampleTable';

export const CHUNK_MS = 60_000;

export const chunkIndexAt = (offsetMs: number): number => Math.floor(Math.max(0, offsetMs) / CHUNK_MS);

/** One car's minute: its line as the minute began, and each change with its time. */
export interface LineHistory {
  checkpoint: TimingLine | null;
  readonly times: number[];
  readonly patches: LinePatch[];
}

/** A minute of a session. It needs no other chunk, and its three parts do not depend on each other. */
export interface Chunk {
  readonly index: number;
  readonly lines: Map<string, LineHistory>;
  readonly positions: SampleTable;
  readonly cars: SampleTable;
}

export const emptyChunk = (index: number): Chunk => ({
  index,
  lines: new Map(),
  positions: emptyTable(POSITION_CHANNELS),
  cars: emptyTable(CAR_CHANNELS),
});

/** A version byte and the length of the JSON head, which the columns of samples follow. */
const PREFIX_BYTES = 5;
/** x, y and z keep their speed from one sample to the next; telemetry does not. */
const [MOVING_POSITION_CHANNELS, MOVING_CAR_CHANNELS] = [3, 0];

const isObjectOrNull = (value: unknown): boolean => typeof value === 'object';
const stepsSchema = z.custom<number[]>((steps) => Array.isArray(steps) && steps.every((step) => step >= 0));
const tableSchema = z.tuple([
  stepsSchema.refine((steps) => steps.length <= MAX_TABLE_ROWS),
  z.array(z.string()).max(MAX_TABLE_CARS),
]);
const headSchema = z.object({
  index: z.int().nonnegative(),
  lines: z.array(
    z.tuple([
      z.string(),
      z.custom<TimingLine | null>(isObjectOrNull),
      stepsSchema,
      z.custom<LinePatch[]>((patches) => Array.isArray(patches) && patches.every(isObjectOrNull)),
    ]),
  ),
  positions: tableSchema,
  cars: tableSchema,
});

export function encodeChunk({ index, lines, positions, cars }: Chunk): Uint8Array {
  const steps = (times: number[]): number[] => times.map((time, at) => time - (times[at - 1] ?? index * CHUNK_MS));
  const outline = (table: SampleTable): [number[], string[]] => [steps(table.times), [...table.cars.keys()]];
  const head: z.infer<typeof headSchema> = {
    index,
    lines: [...lines].map(([car, { checkpoint, times, patches }]) => [car, checkpoint, steps(times), patches]),
    positions: outline(positions),
    cars: outline(cars),
  };
  const json = new TextEncoder().encode(JSON.stringify(head));
  const bytes = new Uint8Array(PREFIX_BYTES + json.length + encodedSizeBound(positions) + encodedSizeBound(cars));
  bytes[0] = REPLAY_VERSION;
  new DataView(bytes.buffer).setUint32(1, json.length);
  bytes.set(json, PREFIX_BYTES);
  const positionsEnd = writeColumns(positions, MOVING_POSITION_CHANNELS, bytes, PREFIX_BYTES + json.length);
  return bytes.slice(0, writeColumns(cars, MOVING_CAR_CHANNELS, bytes, positionsEnd));
}

/** Throws when the bytes are of another version, cut short or damaged. */
export function decodeChunk(bytes: Uint8Array): Chunk {
  if (bytes.length < PREFIX_BYTES || bytes[0] !== REPLAY_VERSION) {
    throw new TypeError(`This is not a replay chunk of format ${REPLAY_VERSION}`);
  }
  const headEnd = PREFIX_BYTES + new DataView(bytes.buffer, bytes.byteOffset).getUint32(1);
  const head = headSchema.parse(JSON.parse(new TextDecoder().decode(bytes.subarray(PREFIX_BYTES, headEnd))));
  const timesOf = (steps: number[]): number[] => {
    let time = head.index * CHUNK_MS;
    return steps.map((step) => (time += step));
  };
  const tableOf = ([steps, cars]: [number[], string[]], channels: number): SampleTable => ({
    channels,
    times: timesOf(steps),
    cars: new Map(cars.map((car) => [car, new Int32Array(steps.length * channels)])),
  });
  const positions = tableOf(head.positions, POSITION_CHANNELS);
  const cars = tableOf(head.cars, CAR_CHANNELS);
  const positionsEnd = readColumns(positions, MOVING_POSITION_CHANNELS, bytes, headEnd);
  if (readColumns(cars, MOVING_CAR_CHANNELS, bytes, positionsEnd) !== bytes.length) {
    throw new RangeError(`Replay chunk ${head.index} is cut short or damaged`);
  }
  const lines = new Map(
    head.lines.map(([car, checkpoint, steps, patches]) => [car, { checkpoint, times: timesOf(steps), patches }]),
  );
  return { index: head.index, lines, positions, cars };
}
