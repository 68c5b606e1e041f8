import fc from 'fast-check';
import { expect } from 'vitest';
import type { SectorTime, SessionState } from '../model/session';
import { Timeline } from '../replay/Timeline';
import { mergedOverTime, millis, rawRecords } from './plainMerge';
import { inflate, type timelineOf } from './sharedData';

type Session = ReturnType<typeof timelineOf> & { streams: Record<string, string> };

const seededMoments = ({ manifest }: Session, count: number) =>
  fc.sample(fc.noBias(fc.nat(manifest.durationMs)), { seed: manifest.session.key, numRuns: count });

const plainTime = (time: any = {}): SectorTime => ({
  timeMs: millis(time.Value),
  status: !time.Value ? 'none' : time.OverallFastest ? 'overallBest' : time.PersonalFastest ? 'personalBest' : 'normal',
});
const plainGap = (gap = '') =>
  gap.startsWith('LAP') ? '' : gap.replace(/^\+?(\d+) ?L$/, (_, laps) => `+${laps} LAP${laps === '1' ? '' : 'S'}`);

/** At 60 seeded moments, every cell equals a plain merge of the lines up to then. */
export function expectPlainMerge(session: Session) {
  const { streams, timeline, manifest } = session;
  const timingAt = mergedOverTime(streams.TimingData ?? streams.TimingDataF1);
  const tyresAt = mergedOverTime(streams.TimingAppData);
  const messagesAt = mergedOverTime(streams.RaceControlMessages);
  const flagAt = mergedOverTime(streams.TrackStatus);
  const weatherAt = mergedOverTime(streams.WeatherData);
  const racing = ['race', 'sprint'].includes(manifest.session.type);
  const endsMs = rawRecords(streams.SessionStatus).find(([, { Status }]) => Status === 'Ends')?.[0] ?? Infinity;

  for (const offsetMs of seededMoments(session, 60).sort((a, b) => a - b)) {
    const state = timeline.at(offsetMs);
    const untilMs = Math.min(offsetMs, endsMs);
    const rawLines: Record<string, any> = timingAt(untilMs).Lines ?? {};
    const rawPlaces = state.lines.map((line) => Number(rawLines[line.driverNumber].Position));
    expect(rawPlaces).toEqual(
      Object.values(rawLines)
        .map((raw) => Number(raw.Position))
        .sort((a, b) => a - b),
    );

    const expected = state.lines.map(({ driverNumber, qualiPart }, index) => {
      const raw = rawLines[driverNumber];
      const stats = raw.Stats?.[qualiPart! - 1] ?? raw;
      const stint: any = Object.values(tyresAt(untilMs).Lines?.[driverNumber]?.Stints ?? {}).at(-1);
      const gaps = racing
        ? [raw.GapToLeader, raw.IntervalToPositionAhead?.Value]
        : [stats.TimeDiffToFastest, stats.TimeDifftoPositionAhead ?? stats.TimeDiffToPositionAhead];
      return {
        position: index + 1,
        ...(racing && index === 0 ? {} : { gapToLeader: plainGap(gaps[0]), interval: plainGap(gaps[1]) }),
        laps: raw.NumberOfLaps ?? 0,
        lastLap: plainTime(raw.LastLapTime).timeMs,
        lastLapStatus: plainTime(raw.LastLapTime).status,
        sectors: [0, 1, 2].map((sector) => plainTime(raw.Sectors?.[sector])),
        bestLap: millis(raw.BestLapTime?.Value),
        compound: stint?.Compound?.replace(/^TEST.*/, 'UNKNOWN') ?? 'UNKNOWN',
        // A visit to the pits becomes a stop at the exit.
        stops: raw.InPit
          ? expect.toBeOneOf([raw.NumberOfPitStops ?? 0, raw.NumberOfPitStops - 1])
          : (raw.NumberOfPitStops ?? 0),
        inPit: raw.InPit === true,
        pitOut: raw.PitOut === true,
        stopped: raw.Stopped === true,
        retired: raw.Retired === true,
        knockedOut: raw.KnockedOut === true,
      };
    });
    expect(state.lines, `at ${offsetMs}`).toMatchObject(expected);
    const messages = Object.values<any>(messagesAt(untilMs).Messages ?? {});
    expect(state.messages.map(({ text }) => text)).toEqual(messages.map(({ Message }) => Message));
    expect(state.trackStatus?.code).toBe(flagAt(untilMs).Status);
    expect(state.weather?.trackTemp ?? NaN).toBe(Number(weatherAt(untilMs).TrackTemp));
    const dated = [...state.laps, ...state.pitStops, ...state.overtakes, ...state.radio];
    expect(dated.filter((entry) => entry.offsetMs > offsetMs)).toEqual([]);
  }
}

/** Jumping to a moment with only its own chunks gives what playing up to it gave. */
export function expectSeekEqualsPlay(session: Session) {
  const { timeline: played, manifest } = session;
  const view = (timeline: Timeline, offsetMs: number) => {
    const state = { ...timeline.at(offsetMs) };
    const cars = state.lines.map(({ driverNumber }) => driverNumber);
    return JSON.stringify([
      state,
      cars.map((car) => [timeline.positionAt(car, offsetMs), timeline.carAt(car, offsetMs)]),
    ]);
  };
  const property = fc.property(
    fc.noBias(fc.nat(manifest.durationMs)),
    fc.integer({ min: 100, max: 5000 }),
    (offsetMs, stepMs) => {
      for (let time = Math.max(0, offsetMs - 150_000); time < offsetMs; time += stepMs) played.at(time);
      const sought = Timeline.from(manifest);
      for (const index of sought.missingChunks(offsetMs)) sought.putChunk(played.getChunk(index)!);
      expect(view(sought, offsetMs)).toBe(view(played, offsetMs));
    },
  );
  fc.assert(property, { seed: manifest.session.key, numRuns: 12 });
}

export function expectRawTelemetry({ streams, timeline, manifest }: Session) {
  const batches = rawRecords(streams['CarData.z']).filter(([offsetMs]) => offsetMs < manifest.durationMs / 1.5);
  for (const [, payload] of fc.sample(fc.constantFrom(...batches), { seed: 5, numRuns: 40 })) {
    const { Utc, Cars } = JSON.parse(inflate(payload)).Entries.at(-1);
    for (const [car, { Channels }] of Object.entries<any>(Cars)) {
      expect(timeline.carAt(car, Date.parse(Utc) - manifest.zeroUtcMs + 1)).toMatchObject({
        rpm: Channels[0],
        speed: Channels[2],
        gear: Channels[3],
        throttle: Channels[4] === 104 ? null : Channels[4],
        brake: Channels[5] === 104 ? null : Channels[5] > 0,
        drs: Channels[45] ?? null,
      });
    }
  }
}

/** Stints never overlap, and add up to each driver's laps. */
export function expectWholeStints({ lines, stints }: SessionState) {
  const covered = (car: string) =>
    stints
      .filter(({ driverNumber }) => driverNumber === car)
      .flatMap(({ startLap, endLap }) => Array.from({ length: endLap! - startLap + 1 }, (_, lap) => startLap + lap));
  expect(lines.map((line) => covered(line.driverNumber))).toEqual(
    lines.map(({ laps }) => Array.from({ length: laps }, (_, lap) => lap + 1)),
  );
}
