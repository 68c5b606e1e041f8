import type { FeedBatch, JournalEntry, JournalValues, SampleFrame } from '../model/events';
import type { CarPosition, CarSample, PositionSample, SessionClock, SessionState, Stint } from '../model/session';
import { chunkIndexAt, emptyChunk, type Chunk } from './chunk';
import { Journal } from './Journal';
import { carryLines, LineReader } from './LineReader';
import type { ReplayManifest } from './manifest';
import { interpolatePosition, SAMPLE_REACH_MS } from './motion';
import { carFrom, positionFrom } from './readings';
import { SampleReader } from './SampleReader';
import { appendFrame } from './sampleTable';

const NO_DRIVERS = {};

/**
 * A session that can be read at any moment. What it answers depends only on what it holds and the moment asked for.
 * A replay fills it with a manifest and chunks; a live session, or the decoder, appends batches.
 */
export class Timeline {
  /** The time of the newest message. */
  endMs = 0;
  private readonly history = new Journal();
  private readonly chunks = new Map<number, Chunk>();
  private readonly lineReader = new LineReader();
  private readonly positions = new SampleReader((index) => this.chunks.get(index)?.positions, positionFrom);
  private readonly cars = new SampleReader((index) => this.chunks.get(index)?.cars, carFrom);
  private readonly flatStints = new WeakMap<readonly JournalValues['stints'][], Stint[]>();
  private lastClock: SessionClock = { remaining: null, lap: null, totalLaps: null };

  static from({ journal, durationMs }: Pick<ReplayManifest, 'journal' | 'durationMs'>): Timeline {
    const timeline = new Timeline();
    timeline.addJournal(journal);
    timeline.endMs = durationMs;
    return timeline;
  }

  get journal(): readonly JournalEntry[] {
    return this.history.entries;
  }

  /** Entries of one kind must come in order of time. */
  addJournal(entries: readonly JournalEntry[]): void {
    for (const entry of entries) this.history.add(entry);
  }

  putChunk(chunk: Chunk): void {
    this.chunks.set(chunk.index, chunk);
  }

  getChunk(index: number): Chunk | undefined {
    return this.chunks.get(index);
  }

  dropChunk(index: number): void {
    this.chunks.delete(index);
  }

  /** The chunks still needed to answer exactly for every moment from `fromMs` to `toMs`. */
  missingChunks(fromMs: number, toMs: number = fromMs): number[] {
    const missing: number[] = [];
    const last = chunkIndexAt(Math.min(toMs + SAMPLE_REACH_MS, this.endMs));
    for (let index = Math.min(last, chunkIndexAt(fromMs - SAMPLE_REACH_MS)); index <= last; index++) {
      if (!this.chunks.has(index)) missing.push(index);
    }
    return missing;
  }

  /** Extends the session. The chunk that holds `endMs` must be loaded, unless the timeline is new. */
  append({ offsetMs, journal, lines, positions, cars }: FeedBatch): void {
    const chunk = this.advanceTo(offsetMs);
    this.addJournal(journal);
    for (const [car, patch] of lines) {
      let history = chunk.lines.get(car);
      if (!history) chunk.lines.set(car, (history = { checkpoint: null, times: [], patches: [] }));
      history.times.push(this.endMs);
      history.patches.push(patch);
    }
    for (const frame of positions) this.appendSample('positions', frame);
    for (const frame of cars) this.appendSample('cars', frame);
  }

  at(offsetMs: number): SessionState {
    const { history, flatStints } = this;
    const untilMs = Math.min(offsetMs, this.endMs);
    const list = history.listsAt(untilMs);
    // The lists are getters, so that a seek pays only for what is on screen.
    return {
      offsetMs,
      phase: history.latest('phase', untilMs) ?? 'Inactive',
      clock: this.clockAt(offsetMs),
      trackStatus: history.latest('trackStatus', untilMs),
      qualifying: history.latest('qualifying', untilMs),
      weather: history.latest('weather', untilMs),
      championship: history.latest('championship', untilMs),
      drivers: history.latest('drivers', untilMs) ?? NO_DRIVERS,
      lines: this.lineReader.read(this.chunks.get(chunkIndexAt(untilMs)), untilMs),
      get messages() {
        return list('message');
      },
      get radio() {
        return list('radio');
      },
      get laps() {
        return list('lap');
      },
      get stints() {
        const byDriver = list('stints');
        const stints = flatStints.get(byDriver) ?? byDriver.flatMap((driver) => driver.stints);
        flatStints.set(byDriver, stints);
        return stints;
      },
      get pitStops() {
        return list('pitStop');
      },
      get lapPositions() {
        return list('lapPosition');
      },
      get overtakes() {
        return list('overtake');
      },
      get bestSectors() {
        return list('bestSectors');
      },
    };
  }

  /** Null where the feed has no fix on the car. */
  positionAt(car: string, offsetMs: number): CarPosition | null {
    return interpolatePosition(this.positions, car, offsetMs);
  }

  /** Everything with a position in this minute, which includes the Safety Car and other course cars. */
  positionedCars(offsetMs: number): string[] {
    return [...(this.chunks.get(chunkIndexAt(offsetMs))?.positions.cars.keys() ?? [])];
  }

  /** As sent, repeats included. */
  positionSamples(car: string, fromMs: number, toMs: number): PositionSample[] {
    return this.positions.between(car, fromMs, Math.min(toMs, this.endMs + SAMPLE_REACH_MS));
  }

  /** The newest telemetry at or before `offsetMs`, unless it is stale. */
  carAt(car: string, offsetMs: number): CarSample | null {
    return this.cars.findBack(car, offsetMs, offsetMs - SAMPLE_REACH_MS);
  }

  carSamples(car: string, fromMs: number, toMs: number): CarSample[] {
    return this.cars.between(car, fromMs, Math.min(toMs, this.endMs + SAMPLE_REACH_MS));
  }

  private clockAt(offsetMs: number): SessionClock {
    const countdown = this.history.latest('countdown', offsetMs);
    const { lap = null, totalLaps = null } = this.history.latest('lapCount', offsetMs) ?? {};
    const elapsedMs = countdown?.running ? Math.max(0, offsetMs - countdown.sinceMs) : 0;
    const remaining = countdown && Math.max(0, Math.ceil((countdown.remainingMs - elapsedMs) / 1000) * 1000);
    const last = this.lastClock;
    if (remaining !== last.remaining || lap !== last.lap || totalLaps !== last.totalLaps) {
      this.lastClock = { remaining, lap, totalLaps };
    }
    return this.lastClock;
  }

  private openChunk(index: number): Chunk {
    const chunk = this.chunks.get(index) ?? emptyChunk(index);
    this.chunks.set(index, chunk);
    return chunk;
  }

  /** Gives each minute that has begun its checkpoint. */
  private advanceTo(offsetMs: number): Chunk {
    let chunk = this.openChunk(chunkIndexAt(this.endMs));
    this.endMs = Math.max(this.endMs, offsetMs);
    while (chunk.index < chunkIndexAt(this.endMs)) chunk = carryLines(chunk, this.openChunk(chunk.index + 1));
    return chunk;
  }

  /** A sample can run a little ahead of its message, or belong to a minute that is no longer loaded. */
  private appendSample(kind: 'positions' | 'cars', frame: SampleFrame): void {
    const index = chunkIndexAt(frame[0]);
    const chunk = index > chunkIndexAt(this.endMs) ? this.openChunk(index) : this.chunks.get(index);
    if (chunk) appendFrame(chunk[kind], frame);
  }
}
