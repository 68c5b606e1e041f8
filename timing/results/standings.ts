import { NO_TEAM_COLOUR } from '../feed/plainTopics';
import type { History, Outing, Stage, StandingKind } from './model';
import { sum } from './points';
import { idOf, totalOf } from './tallies';

export interface Standing {
  kind: StandingKind;
  position: number;
  name: string;
  points: number;
  afterMeetingKey: number;
  /** A driver's code or a team's name. */
  id: string;
  /** Drivers only. */
  driverNumber: string | null;
  /** The team at that point of the season. */
  teamName: string;
  teamColour: string;
  /** False when the sport gives no position, and `position` is only the row's number. */
  ranked: boolean;
  /** Places and points gained since the round before, where that is known. */
  movement: number | null;
  gained: number | null;
  gapToLeader: number;
  wins: number;
  podiums: number;
  /** Null when the remaining rounds are unknown. */
  title: 'champion' | 'contender' | 'out' | null;
}

export const outingsOf = (stage: Stage, kind: StandingKind, id: string): Outing[] =>
  stage.outings.filter((outing) => idOf(outing, kind) === id);

/** A driver's team in the last race that they had entered, or else in their first. */
function teamAt({ stages, drivers }: History, stageIndex: number, id: string): string {
  const nearestFirst = [...stages.slice(0, stageIndex + 1).reverse(), ...stages.slice(stageIndex + 1)];
  const entered = nearestFirst.find((stage) => outingsOf(stage, 'driver', id).length > 0);
  return (entered && outingsOf(entered, 'driver', id)[0]?.teamId) ?? drivers[id]?.teamName ?? '';
}

function withTitles(rows: Standing[], stage: Stage, kind: StandingKind): Standing[] {
  const [leader] = rows;
  const { toCome } = stage;
  if (!leader || !toCome || !stage.complete) return rows;
  const canCatch = (row: Standing): boolean => {
    if (toCome[kind] === 0 || row.gapToLeader > toCome[kind]) return false;
    // Drawing level means winning every race left, and then most wins takes the title.
    const losesCountback = stage.everyRaceKnown && row.wins + toCome.races < leader.wins;
    return row.gapToLeader < toCome[kind] || !losesCountback;
  };
  const open = rows.slice(1).some(canCatch);
  return rows.map((row) => {
    if (row === leader) return { ...row, title: open ? 'contender' : 'champion' };
    return { ...row, title: canCatch(row) ? 'contender' : 'out' };
  });
}

/** One table as it stood after a race or a sprint. */
export function standingsAfter(history: History, stageIndex: number, kind: StandingKind): Standing[] {
  const stage = history.stages[stageIndex];
  if (!stage) return [];
  const races = history.stages.slice(0, stageIndex + 1).filter(({ type }) => type === 'race');
  const before = stage.beforeRound?.[kind];
  const hadOrder = before !== undefined && totalOf(before) > 0;
  const leaderPoints = stage.after[kind][0]?.points ?? 0;

  const rows = stage.after[kind].map(({ id, points, ranked }, place): Standing => {
    const driver = kind === 'driver' ? history.drivers[id] : undefined;
    const teamName = kind === 'driver' ? teamAt(history, stageIndex, id) : id;
    const placeBefore = before?.findIndex((row) => row.id === id) ?? -1;
    const earlier = before?.[placeBefore];
    const finishes = races.flatMap((race) => outingsOf(race, kind, id).flatMap(({ position }) => position ?? []));
    return {
      kind,
      position: place + 1,
      name: driver?.fullName ?? id,
      points,
      afterMeetingKey: stage.meetingKey,
      id,
      driverNumber: driver?.number ?? null,
      teamName,
      teamColour: history.teamColours[teamName] ?? NO_TEAM_COLOUR,
      ranked,
      movement: hadOrder && ranked && earlier?.ranked ? placeBefore - place : null,
      gained: before ? points - (earlier?.points ?? 0) : null,
      gapToLeader: leaderPoints - points,
      wins: finishes.filter((position) => position === 1).length,
      podiums: finishes.filter((position) => position <= 3).length,
      title: null,
    };
  });
  return withTitles(rows, stage, kind);
}

/** The points that each driver has scored for a team, most first, in the sessions whose results are known. */
export function driverShares(stages: readonly Stage[], teamId: string): { driverId: string; points: number }[] {
  const outings = stages.flatMap((stage) => outingsOf(stage, 'constructor', teamId));
  const pointsOf = (id: string): number =>
    sum(outings.map(({ driverId, points }) => (driverId === id ? (points ?? 0) : 0)));
  return [...new Set(outings.map(({ driverId }) => driverId))]
    .map((driverId) => ({ driverId, points: pointsOf(driverId) }))
    .sort((a, b) => b.points - a.points);
}
