import type { Stage, StandingKind, Tally } from '../../../../timing/results/model';

/** `gap` is the points behind each round's leader, which parts the lines of a close fight. */
export const MEASURES = ['points', 'gap'] as const;
export type Measure = (typeof MEASURES)[number];

export interface ChartColumn {
  /** Rounds are spaced by number where that is known, so that a missing one leaves room. */
  x: number;
  label: string;
  /** Null for the column that precedes the first round. */
  stage: Stage | null;
  valueFor(id: string): number;
}

function measured(tally: Tally, measure: Measure): ChartColumn['valueFor'] {
  const points = new Map(tally.map((row) => [row.id, row.points]));
  const origin = measure === 'gap' ? (tally[0]?.points ?? 0) : 0;
  return (id) => (points.get(id) ?? 0) - origin;
}

/** One column for each weekend whose table is known, after its last race or sprint, and one for the start. */
export function chartColumns(stages: readonly Stage[], kind: StandingKind, measure: Measure): ChartColumn[] {
  // A sum that lacks a race would draw a dip between two whole tables.
  const whole = stages.at(-1)?.complete;
  const known = stages.filter(({ after, complete }) => after[kind].length > 0 && (complete || !whole));
  const weekends = known.filter((stage, at) => stage.meetingKey !== known[at + 1]?.meetingKey);
  const columns = weekends.map((stage, at) => ({
    x: stage.round ?? at + 1,
    label: String(stage.round ?? stage.circuitName.slice(0, 3).toUpperCase()),
    stage,
    valueFor: measured(stage.after[kind], measure),
  }));
  const opening = known[0]?.beforeRound?.[kind];
  if (!columns[0] || !opening) return columns;
  return [{ x: columns[0].x - 1, label: '', stage: null, valueFor: measured(opening, measure) }, ...columns];
}
