import type { SessionHeader } from '../model/calendar';
import type { ChampionshipEntry } from '../model/session';
import { sum } from './points';
import type { ScoringSession } from './reckon';

type Listed = Pick<ScoringSession, 'session' | 'record'>;

/** A penalty can take a fastest-lap point away, or give one. The shortest race pays far more. */
const SLACK_POINTS = 1;

const figuresIn = (sessions: readonly Listed[]): ChampionshipEntry[][] =>
  sessions.flatMap(({ record }) => (record?.championship?.drivers.length ? [record.championship.drivers] : []));

/**
 * The listed races and sprints that never ran. They have no result, and the championship figures on either side of
 * them hold the same points. Without those figures, a cancelled race cannot be told from an unpublished one.
 */
export function calledOff(past: readonly Listed[]): SessionHeader[] {
  const unpaid = past.filter(({ session, record }, at) => {
    if (record?.rows.length) return false;
    const [before, after] = [figuresIn(past.slice(0, at)).at(-1), figuresIn(past.slice(at + 1))[0]];
    if (!after || (!before && session.meetingKey !== past[0]?.session.meetingKey)) return false;
    const earlier = new Map(before?.map(({ id, predictedPoints }) => [id, predictedPoints]));
    const paid = sum(after.map(({ id, currentPoints }) => currentPoints - (earlier.get(id) ?? 0)));
    return Math.abs(paid) <= SLACK_POINTS;
  });
  return unpaid.map(({ session }) => session);
}
