import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { FeedDecoder } from '../feed/FeedDecoder';
import { millis } from '../testing/plainMerge';
import {
  hasSharedData,
  inflate,
  readStreams,
  SHARED_ARCHIVE,
  SHARED_DATA,
  sharedSessionPaths,
  timelineOf,
} from '../testing/sharedData';
import {
  expectPlainMerge,
  expectRawTelemetry,
  expectSeekEqualsPlay,
  expectWholeStints,
} from '../testing/timelineChecks';
import { findLandmarks } from './landmarks';
import { Timeline } from './Timeline';

const PUBLISHED_ORDER: Record<string, string> = {
  '2026-03-14_Sprint': '2026/02-china/sprint-race-results',
  '2025-05-04_Race': '2025/06-miami/race-results',
  '2025-05-03_Qualifying': '2025/06-miami/qualifying-results',
  '2025-05-02_Practice_1': '2025/06-miami/free-practice-1-results',
  '2024-04-19_Sprint_Qualifying': '2024/05-china/sprint-qualifying-results',
  '2024-06-22_Qualifying': '2024/10-spain/qualifying-results',
  '2024-07-05_Practice_1': '2024/12-great-britain/free-practice-1-results',
};
const published = (name: string): any[] =>
  parse(readFileSync(join(SHARED_DATA, 'reference/results', `${name}.yml`), 'utf8'));

const opened = new Map<string, ReturnType<typeof timelineOf> & { streams: Record<string, string> }>();
function open(ending: string) {
  const path = sharedSessionPaths().find((candidate) => candidate.endsWith(ending))!;
  if (!opened.has(path)) {
    const streams = readStreams(join(SHARED_ARCHIVE, path));
    opened.set(path, { streams, ...timelineOf(streams) });
  }
  return opened.get(path)!;
}
const atEnd = (ending: string) => open(ending).timeline.at(Infinity);

describe.skipIf(!hasSharedData)('real sessions', () => {
  it.each(sharedSessionPaths())('%s: seeking equals playing, and both equal a plain merge', (path) => {
    expect(open(path).manifest.skippedLines).toBe(0);
    expectPlainMerge(open(path));
    expectSeekEqualsPlay(open(path));
  });

  it.each(sharedSessionPaths())("%s: stints never overlap, and add up to each driver's laps", (path) => {
    expectWholeStints(atEnd(path));
  });

  it.each(sharedSessionPaths())('%s: a best lap has the number of the lap that it was set on', (path) => {
    const { lines, laps } = atEnd(path);
    const timeOf = (car: string, number: number | null) =>
      laps.find(({ driverNumber, lap }) => driverNumber === car && lap === number)?.timeMs ?? null;
    expect(lines.map((line) => timeOf(line.driverNumber, line.bestLapNumber))).toEqual(
      lines.map((line) => line.bestLap),
    );
  });

  it.each(Object.entries(PUBLISHED_ORDER))('%s ends in the published order', (ending, results) => {
    const order = published(results).map((row) => String(row.driverNumber));
    expect(atEnd(ending).lines.map((line) => line.driverNumber)).toEqual(order);
  });

  it.each(['2026-03-14_Sprint', '2025-05-04_Race'])('%s: telemetry equals the raw samples', (ending) => {
    expectRawTelemetry(open(ending));
  });

  it('the Miami Race has its 18 published stops and its fastest lap', () => {
    const { pitStops, lines } = atEnd('2025-05-04_Race');
    const stops = published('2025/06-miami/pit-stops').map(
      (stop) => `${stop.driverNumber} ${stop.lap} ${Number(stop.time)}`,
    );
    expect(stops).toHaveLength(18);
    expect(pitStops.map((stop) => `${stop.driverNumber} ${stop.lap} ${stop.durationS}`).sort()).toEqual(stops.sort());
    const [fastest] = lines.filter((line) => line.bestLap).sort((a, b) => a.bestLap! - b.bestLap!);
    expect(fastest).toMatchObject({ driverNumber: '4', bestLap: 89_746 });
  });

  it('the China Sprint has its start, Safety Car and final lap', () => {
    const { manifest, timeline } = open('2026-03-14_Sprint');
    const { startMs, finalLapMs, flags } = findLandmarks(manifest.journal);
    expect(startMs).toBe(millis('00:46:41.459'));
    expect(timeline.at(finalLapMs!).clock).toMatchObject({ lap: 19, totalLaps: 19 });
    expect(flags.filter((flag) => flag.kind === 'safetyCar')).toHaveLength(1);
  });

  it('Miami Qualifying drops places 11 to 15 in Q2', () => {
    const state = open('2025-05-03_Qualifying').timeline.at(millis('00:50:00')!);
    expect(state.qualifying).toEqual({ part: 2, dropZone: { from: 11, to: 15 } });
    expect(state.lines.filter((line) => line.knockedOut).map((line) => line.qualiPart)).toEqual([1, 1, 1, 1, 1]);
  });

  it('the Suzuka capture drops places 17 to 22, then 11 to 16', () => {
    const frames = JSON.parse(readFileSync(join(SHARED_DATA, 'live/2026-suzuka-qualifying.json'), 'utf8'));
    const zeroUtcMs = Date.parse(frames[0].timestamp);
    const decoder = new FeedDecoder({ type: 'qualifying', zeroUtcMs, inflate });
    const timeline = new Timeline();
    for (const { timestamp, updates } of frames) {
      for (const [topic, data] of Object.entries(updates)) {
        timeline.append(decoder.read(topic, data, Date.parse(timestamp) - zeroUtcMs));
      }
    }
    const zones = timeline.journal.flatMap(([, kind, value]) => (kind === 'qualifying' ? [value.dropZone] : []));
    expect(zones).toEqual([{ from: 17, to: 22 }, { from: 11, to: 16 }, null]);
  });
});
