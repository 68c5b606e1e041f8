import { scaleLinear } from 'd3-scale';

/** Groups in order of first appearance. */
export function byDriver<Item extends { driverNumber: string }>(items: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.driverNumber);
    if (group) group.push(item);
    else groups.set(item.driverNumber, [item]);
  }
  return groups;
}

/** The left edge of each label: centred on its mark where there is room, else pushed along, and inside `span`. */
export function spreadLabels(labels: readonly { centre: number; width: number }[], span: number): number[] {
  let free = 0;
  const lefts = labels.map(({ centre, width }) => {
    const left = Math.max(free, centre - width / 2);
    free = left + width;
    return left;
  });
  let limit = span;
  for (let index = labels.length - 1; index >= 0; index--) {
    limit = Math.min(lefts[index]!, limit - labels[index]!.width);
    lefts[index] = limit;
  }
  return lefts;
}

const TICK_SPACING = 50;

/** Round lap numbers to mark along an axis that is `span` wide. */
export function lapTicks(lastLap: number, span: number): number[] {
  return scaleLinear([0, lastLap], [0, span])
    .ticks(span / TICK_SPACING)
    .filter((lap) => lap > 0 && Number.isInteger(lap));
}
