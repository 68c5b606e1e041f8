import { COMPOUNDS, type Compound, type Stint } from '../model/session';
import { NO_TYRE, type FittedTyre } from './timingLine';
import { items, numeric, truthy, type Fields } from './values';

/** The feed's tyre age follows the lap count by a few seconds; further behind than this, it has stuck. */
const AGE_LAG_LAPS = 1;

/** What the timing knows of a car, which is more dependable than the feed's count of laps on each set. */
interface Running {
  /** Null in a session without timing. */
  laps: number | null;
  /** No more laps will come. */
  over: boolean;
  /** Null outside races, where sets are not tied to stops. */
  stops: number | null;
  inLap: (stop: number) => number | undefined;
}

interface TyreSet {
  compound: Compound;
  isNew: boolean;
  unchanged: boolean;
  ageWhenFitted: number;
  age: number | null;
  laps: number;
}

function tyreSet(entry: Fields): TyreSet {
  const ageWhenFitted = numeric(entry.StartLaps) ?? 0;
  const age = numeric(entry.TotalLaps);
  return {
    compound: COMPOUNDS.find((known) => known === entry.Compound) ?? 'UNKNOWN',
    isNew: truthy(entry.New),
    unchanged: truthy(entry.TyresNotChanged),
    ageWhenFitted,
    age,
    laps: Math.max(0, (age ?? 0) - ageWhenFitted),
  };
}

/** Sets that ran no lap and that no stop accounts for were changed on the grid, or announced by mistake. */
function withoutUnraced(sets: TyreSet[], stops: number | null): TyreSet[] {
  let surplus = stops === null ? 0 : sets.length - 1 - stops;
  return sets.filter((set) => set.laps > 0 || surplus-- <= 0);
}

/** The lap after which each set went on: at a stop where one fits, otherwise by the feed's count. */
function fittedAfter(sets: TyreSet[], { stops, inLap }: Running): number[] {
  const after = [0];
  let stopsUsed = 0;
  for (let index = 1; index < sets.length; index++) {
    const previous = after[index - 1] ?? 0;
    const counted = previous + (sets[index - 1]?.laps ?? 0);
    let nearest: number | undefined;
    // Leave a stop for each later set.
    const lastStop = (stops ?? 0) - (sets.length - 1 - index);
    const firstStop = ++stopsUsed;
    for (let stop = firstStop; stop <= lastStop; stop++) {
      const lap = inLap(stop);
      if (lap === undefined) break;
      if (nearest !== undefined && Math.abs(lap - counted) >= Math.abs(nearest - counted)) break;
      [nearest, stopsUsed] = [lap, stop];
    }
    if (lastStop < firstStop) stopsUsed--;
    after.push(Math.max(previous, nearest ?? counted));
  }
  return after;
}

/** A driver's stints, which never overlap and add up to the laps run, and the set now on the car. */
export function readStints(
  driverNumber: string,
  rawStints: unknown,
  car: Running,
): { stints: Stint[]; tyre: FittedTyre } {
  const announced = items(rawStints).map(tyreSet);
  const latest = announced.at(-1);
  if (!latest) return { stints: [], tyre: NO_TYRE };
  const laps = car.laps ?? announced.reduce((sum, set) => sum + set.laps, 0);
  const sets = withoutUnraced(announced, car.stops);
  const after = fittedAfter(sets, car);

  const stints: Stint[] = [];
  sets.forEach(({ compound, isNew, unchanged }, index) => {
    const startLap = (after[index] ?? 0) + 1;
    const planned = after[index + 1] ?? null;
    const endLap = car.over ? Math.min(planned ?? laps, laps) : planned;
    if (endLap !== null && endLap < startLap) return;
    const previous = stints.at(-1);
    // The flag can be left standing after the feed has named another compound.
    if (previous && unchanged && (compound === previous.compound || compound === 'UNKNOWN')) previous.endLap = endLap;
    else stints.push({ driverNumber, index: stints.length, compound, startLap, endLap, isNew });
  });

  const onCar = sets.at(-1) ?? latest;
  const ageByLaps = onCar.ageWhenFitted + laps - (after.at(-1) ?? 0);
  const stuck =
    car.stops !== null && ageByLaps - (latest.age ?? 0) > AGE_LAG_LAPS && onCar.compound === latest.compound;
  return { stints, tyre: { compound: latest.compound, tyreAge: stuck ? ageByLaps : latest.age } };
}
