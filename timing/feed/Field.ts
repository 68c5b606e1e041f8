import type { TimingLine } from '../model/session';
import type { DecoderContext } from './DecoderContext';
import { LapLog } from './LapLog';
import { OvertakeLog } from './OvertakeLog';
import { PitLog } from './PitLog';
import { readDrivers } from './plainTopics';
import { readStints } from './stints';
import { NO_TYRE, timingLineFrom, type FittedTyre } from './timingLine';
import { fields, isCarNumber, positive, type Fields } from './values';

/** More than twice the largest grid. */
const MAX_CARS = 60;
const UNPLACED = 1000;

function changedFields(before: TimingLine, line: TimingLine): Partial<TimingLine> | null {
  let patch: Record<string, unknown> | null = null;
  for (const key in line) {
    const field = key as keyof TimingLine;
    if (line[field] !== before[field]) (patch ??= {})[field] = line[field];
  }
  return patch;
}

/** Keeps every car's line up to date, and tells the logs of laps, stops and passes what changed. */
export class Field {
  readonly pits: PitLog;
  private readonly laps: LapLog;
  private readonly overtakes: OvertakeLog;
  private readonly tyres = new Map<string, FittedTyre>();
  private order: string[] = [];

  constructor(private readonly context: DecoderContext) {
    this.pits = new PitLog(context);
    this.laps = new LapLog(context);
    this.overtakes = new OvertakeLog(context);
  }

  readTiming(delta: Fields): void {
    const changes = fields(delta.Lines);
    const cars = Object.keys(changes);
    const reordered = cars.some((car) => {
      const change = fields(changes[car]);
      return change.Position !== undefined || change.Line !== undefined || !this.context.lines.has(car);
    });
    if (reordered || this.context.snapshot || delta.SessionPart !== undefined) this.refreshAll();
    else for (const car of cars) this.refresh(car);
  }

  readTyres(delta: Fields): void {
    for (const [car, change] of Object.entries(fields(delta.Lines))) {
      const { Stints, GridPos } = fields(change);
      if (!isCarNumber(car) || (Stints === undefined && GridPos === undefined)) continue;
      this.refreshStints(car, this.context.lines.get(car));
      this.refresh(car);
    }
  }

  /** For when the session's phase, lap or part has moved on. */
  readProgress(): void {
    for (const car of new Set([...this.order, ...this.tyres.keys()])) {
      this.refreshStints(car, this.context.lines.get(car));
      this.refresh(car);
    }
  }

  settle(nowMs: number): void {
    this.laps.settle(nowMs);
    this.overtakes.settle(nowMs);
  }

  private refreshAll(): void {
    const { context, order: orderBefore } = this;
    this.order = this.runningOrder();
    const withdrawn = orderBefore.filter((car) => !this.order.includes(car));
    for (const car of withdrawn) {
      context.lines.delete(car);
      context.batch.lines.push([car, null]);
    }
    for (const car of this.order) this.refresh(car);
    if (withdrawn.length > 0 || this.order.length !== orderBefore.length) readDrivers(context);
    this.overtakes.observe(orderBefore, this.order);
  }

  /** Two cars can hold one place for a moment; the feed's row number, then the order before, parts them. */
  private runningOrder(): string[] {
    const { context } = this;
    const raw = fields(context.topic('TimingData').Lines);
    const entryOpen = !(context.started && context.finalised) || context.lines.size === 0;
    return Object.keys(raw)
      .filter((car) => isCarNumber(car) && (entryOpen || context.lines.has(car)))
      .slice(0, MAX_CARS)
      .map((car) => {
        const { Position, Line } = fields(raw[car]);
        const row = positive(Line) ?? UNPLACED;
        return { car, place: positive(Position) ?? row, row, was: context.lines.get(car)?.position ?? UNPLACED };
      })
      .sort((a, b) => a.place - b.place || a.row - b.row || a.was - b.was)
      .map(({ car }) => car);
  }

  private refresh(car: string): void {
    const { context } = this;
    const position = this.order.indexOf(car) + 1;
    if (position === 0) return;
    const before = context.lines.get(car);
    const line = timingLineFrom(car, position, this.tyres.get(car) ?? NO_TYRE, context);
    line.bestLapNumber = this.laps.bestLapNumber(line);
    if (before) this.pits.observe(before, line);
    const ranOn = line.laps !== before?.laps || line.stops !== before.stops;
    if (ranOn || line.finished !== before.finished || line.retired !== before.retired) {
      Object.assign(line, this.refreshStints(car, line));
    }
    const patch = before ? changedFields(before, line) : line;
    if (!patch) return;
    context.lines.set(car, line);
    context.batch.lines.push([car, patch]);
    this.laps.observe(before ?? line, line);
  }

  private refreshStints(car: string, line: TimingLine | undefined): FittedTyre {
    const { context } = this;
    const raw = fields(fields(context.topic('TimingAppData').Lines)[car]).Stints;
    const { stints, tyre } = readStints(car, raw, {
      laps: line?.laps ?? null,
      over: context.finalised || (context.racing && line !== undefined && (line.finished || line.retired)),
      stops: context.racing && line ? line.stops : null,
      inLap: (stop) => this.pits.inLap(car, stop),
    });
    if (raw !== undefined) context.record('stints', { driverNumber: car, stints }, car);
    this.tyres.set(car, tyre);
    return tyre;
  }
}
