import type { Stage, StandingKind } from '../../../../timing/results/model';

export interface ChartColumn {
  /** Rounds are spaced by number where that is known, so that a missing one leaves room. */
  x: number;
  label: string;
  points: Map<string, number>;
}

/** One column for each weekend, after its last race or sprint, and one for the zero that precedes them. */
export function chartColumns(stages: readonly Stage[], kind: StandingKind): ChartColumn[] {
  const weekends = stages.filter((stage, at) => stage.meetingKey !== stages[at + 1]?.meetingKey);
  const columns = weekends.map(({ round, circuitName, after }, at) => ({
    x: round ?? at + 1,
    label: round === null ? circuitName.slice(0, 3).toUpperCase() : String(round),
    points: new Map(after[kind].map(({ id, points }) => [id, points])),
  }));
  const opening = stages[0]?.beforeRound?.[kind];
  if (!columns[0] || !opening) return columns;
  return [
    { x: columns[0].x - 1, label: '', points: new Map(opening.map(({ id, points }) => [id, points])) },
    ...columns,
  ];
}

/** Moves labels, given top first, apart until each has `gap` to itself and none is below `bottom`. */
export function spreadLabels(wanted: readonly number[], gap: number, bottom: number): number[] {
  let floor = -Infinity;
  return wanted.map((y, at) => {
    floor = Math.max(y, floor + gap);
    return Math.min(floor, bottom - (wanted.length - 1 - at) * gap);
  });
}
