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

export const CHUNK_PARTS = ['lines', 'positions', 'cars'] as const;
export type ChunkPart = (typeof CHUNK_PARTS)[number];

const WORD_BYTES = 4;
/** A version byte and the chunk's index, which the three parts follow. */
const PREFIX_BYTES = 1 + WORD_BYTES;
/** x, y and z keep their speed from one sample to the next; telemetry does not. */
const MOVING_CHANNELS = { positions: 3, cars: 0 };

const isObjectOrNull = (value: unknown): boolean => typeof value === 'object';
const stepsSchema = z.custom<number[]>((steps) => Array.isArray(steps) && steps.every((step) => step >= 0));
const tableSchema = z.tuple([
  stepsSchema.refine((steps) => steps.length <= MAX_TABLE_ROWS),
  z.array(z.string()).max(MAX_TABLE_CARS),
]);
const linesSchema = z.array(
  z.tuple([
    z.string(),
    z.custom<TimingLine | null>(isObjectOrNull),
    stepsSchema,
    z.custom<LinePatch[]>((patches) => Array.isArray(patches) && patches.every(isObjectOrNull)),
  ]),
);

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The length of a JSON head, the head, then the columns of samples if the part has any. */
export function encodePart(chunk: Chunk, part: ChunkPart): Uint8Array {
  const steps = (times: number[]): number[] =>
    times.map((time, at) => time - (times[at - 1] ?? chunk.index * CHUNK_MS));
  const head =
    part === 'lines'
      ? [...chunk.lines].map(([car, { checkpoint, times, patches }]) => [car, checkpoint, steps(times), patches])
      : [steps(chunk[part].times), [...chunk[part].cars.keys()]];
  const json = new TextEncoder().encode(JSON.stringify(head));
  const headEnd = WORD_BYTES + json.length;
  const bytes = new Uint8Array(headEnd + (part === 'lines' ? 0 : encodedSizeBound(chunk[part])));
  viewOf(bytes).setUint32(0, json.length);
  bytes.set(json, WORD_BYTES);
  return part === 'lines' ? bytes : bytes.slice(0, writeColumns(chunk[part], MOVING_CHANNELS[part], bytes, headEnd));
}

/** A chunk's bytes, from its encoded parts in the order of `CHUNK_PARTS`. */
export function joinParts(index: number, parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, PREFIX_BYTES));
  bytes[0] = REPLAY_VERSION;
  viewOf(bytes).setUint32(1, index);
  let end = PREFIX_BYTES;
  for (const part of parts) {
    bytes.set(part, end);
    end += part.length;
  }
  return bytes;
}

export function encodeChunk(chunk: Chunk): Uint8Array {
  const parts = CHUNK_PARTS.map((part) => encodePart(chunk, part));
  return joinParts(chunk.index, parts);
}

/** Throws when the bytes are of another version, cut short or damaged. */
export function decodeChunk(bytes: Uint8Array): Chunk {
  if (bytes.length < PREFIX_BYTES || bytes[0] !== REPLAY_VERSION) {
    throw new TypeError(`This is not a replay chunk of format ${REPLAY_VERSION}`);
  }
  const index = viewOf(bytes).getUint32(1);
  const damaged = (): RangeError => new RangeError(`Replay chunk ${index} is cut short or damaged`);
  let next = PREFIX_BYTES;

  function readHead<Head>(schema: z.ZodType<Head>): Head {
    const start = next + WORD_BYTES;
    if (start > bytes.length || (next = start + viewOf(bytes).getUint32(next)) > bytes.length) throw damaged();
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes.subarray(start, next))));
  }
  function timesOf(steps: number[]): number[] {
    let time = index * CHUNK_MS;
    return steps.map((step) => (time += step));
  }
  function readTable(channels: number, moving: number): SampleTable {
    const [steps, cars] = readHead(tableSchema);
    const rows = new Map(cars.map((car) => [car, new Int32Array(steps.length * channels)]));
    const table = { channels, times: timesOf(steps), cars: rows };
    next = readColumns(table, moving, bytes, next);
    return table;
  }

  const lines = new Map(
    readHead(linesSchema).map(([car, checkpoint, steps, patches]) => [
      car,
      { checkpoint, times: timesOf(steps), patches },
    ]),
  );
  const positions = readTable(POSITION_CHANNELS, MOVING_CHANNELS.positions);
  const cars = readTable(CAR_CHANNELS, MOVING_CHANNELS.cars);
  if (next !== bytes.length) throw damaged();
  return { index, lines, positions, cars };
}
