import type { PitStop, RaceControlMessage } from '../model/session';
import { followIncidents, type Incident, type InquiryStage } from './incidents';
import { carsOf, readMessage, type StatementForm } from './parseMessage';

export interface StewardMark {
  /** Seconds of time penalties still to serve, or to be added at the flag. */
  penaltyS: number;
  servedS: number;
  /** Still to serve. */
  driveThrough: boolean;
  stopGo: boolean;
  disqualified: boolean;
  /** The most serious of the car's open incidents. */
  inquiry: InquiryStage | null;
}

interface Penalty {
  car: string;
  kind: 'time' | 'driveThrough' | 'stopGo' | 'disqualified';
  seconds: number;
  offsetMs: number;
  served: boolean;
}

const PENALTY_KINDS: Partial<Record<StatementForm, Penalty['kind']>> = {
  timePenalty: 'time',
  driveThrough: 'driveThrough',
  stopGo: 'stopGo',
  timedStopGo: 'stopGo',
  disqualified: 'disqualified',
  blackFlag: 'disqualified',
};
const MILDEST_FIRST: readonly InquiryStage[] = ['noted', 'investigatingLater', 'investigating'];
/** Far more than any session leaves open; it keeps a flood of messages from costing more than its length. */
const MAX_OPEN_INCIDENTS = 100;

/** Adds to each car's penalties what one message gives, corrects, withdraws or reports as served. */
function followPenalties(byCar: Map<string, Penalty[]>, message: RaceControlMessage): void {
  const { prefixes, statements } = readMessage(message);
  const says = (wanted: StatementForm): boolean => statements.some(({ form }) => form === wanted);
  for (const statement of statements) {
    const kind = PENALTY_KINDS[statement.form];
    if (!kind) continue;
    const seconds = kind === 'time' ? Number(statement.values.number) : 0;
    for (const car of carsOf(statement)) {
      const penalties = byCar.get(car) ?? [];
      byCar.set(car, penalties);
      const told = { car, kind, seconds, offsetMs: message.offsetMs, served: says('served') };
      const standing = told.served || says('withdrawn') ? penalties.filter(({ served }) => !served) : [];
      const same = standing.find((it) => it.kind === kind && it.seconds === seconds);
      if (same) penalties.splice(penalties.indexOf(same), 1, ...(told.served ? [{ ...same, served: true }] : []));
      else if (!says('withdrawn')) {
        if (prefixes.some((prefix) => prefix !== 'stewards') && !told.served) penalties.pop();
        penalties.push(told);
      }
    }
  }
}

/** The rules have a penalty served at the car's next visit to the pits, and older seasons never announce it. */
function serveAtStop(penalties: readonly Penalty[], stop: PitStop, taken: Set<Penalty>): void {
  const due = penalties.filter((it) => it.kind !== 'disqualified' && it.offsetMs < stop.offsetMs && !taken.has(it));
  const visit = due.find(({ kind }) => kind !== 'time');
  for (const penalty of visit ? [visit] : due) taken.add(penalty);
}

/** By car number, for the cars that have anything against them. */
export function stewardMarks(
  messages: readonly RaceControlMessage[],
  pitStops: readonly PitStop[] = [],
): Record<string, StewardMark> {
  const penalties = new Map<string, Penalty[]>();
  let incidents: readonly Incident[] = [];
  for (const message of messages) {
    followPenalties(penalties, message);
    incidents = followIncidents(incidents, readMessage(message)).slice(-MAX_OPEN_INCIDENTS);
  }
  const takenAtStops = new Set<Penalty>();
  for (const stop of pitStops) serveAtStop(penalties.get(stop.driverNumber) ?? [], stop, takenAtStops);

  const marks: Record<string, StewardMark> = {};
  const markOf = (car: string): StewardMark =>
    (marks[car] ??= {
      penaltyS: 0,
      servedS: 0,
      driveThrough: false,
      stopGo: false,
      disqualified: false,
      inquiry: null,
    });
  for (const penalty of [...penalties.values()].flat()) {
    const served = penalty.served || takenAtStops.has(penalty);
    if (penalty.kind === 'time') markOf(penalty.car)[served ? 'servedS' : 'penaltyS'] += penalty.seconds;
    else if (!served) markOf(penalty.car)[penalty.kind] = true;
  }
  for (const stage of MILDEST_FIRST) {
    for (const car of incidents.flatMap((it) => (it.stage === stage ? it.cars : []))) markOf(car).inquiry = stage;
  }
  return marks;
}
