/** At scale 1, each wide enough for its usual text in any language. No column ever shifts. */
const RACE_WIDTHS = {
  driver: 92,
  activity: 76,
  gap: 59,
  interval: 59,
  lastLap: 70,
  bestLap: 70,
  bestLapNumber: 32,
  sector1: 51,
  sector2: 51,
  sector3: 51,
  part1: 70,
  part2: 70,
  part3: 70,
  tyre: 38,
  stops: 22,
  laps: 32,
};
export type Column = keyof typeof RACE_WIDTHS;

/** Outside races there are no places gained, penalties or lane timer to make room for. */
const TIMED_WIDTHS = { ...RACE_WIDTHS, driver: 42, activity: 62 };

/** A column, or two side by side. */
export type Slot = Column | readonly Column[];
/** A row is one or more bands, one above the other. Each has as many slots as the next, and they line up. */
export type Bands = readonly (readonly Slot[])[];

/** `wide` is tried first; then `stacked`, or `brief` where the viewer prefers one line; `tall` is for large text. */
type Arrangements = Record<'wide' | 'stacked' | 'tall' | 'brief', Bands> & { widths: Record<Column, number> };

export type TableKind = 'race' | 'practice' | 'qualifying';

export const SECTORS = ['sector1', 'sector2', 'sector3'] as const;
const PARTS = ['part1', 'part2', 'part3'] as const;
const TYRES = ['tyre', 'stops'] as const;

export const ARRANGEMENTS: Record<TableKind, Arrangements> = {
  race: {
    widths: RACE_WIDTHS,
    wide: [['driver', 'gap', 'interval', 'lastLap', ...SECTORS, TYRES, 'activity']],
    stacked: [
      ['driver', 'gap', 'interval', ...TYRES],
      ['activity', 'lastLap', ...SECTORS],
    ],
    tall: [['driver', 'gap', 'interval'], ['activity', 'lastLap', TYRES], SECTORS],
    brief: [['driver', 'gap', 'interval', 'tyre', 'activity']],
  },
  practice: {
    widths: TIMED_WIDTHS,
    wide: [
      ['driver', ['bestLap', 'bestLapNumber'], 'gap', 'interval', ['lastLap', 'laps'], ...SECTORS, TYRES, 'activity'],
    ],
    stacked: [
      ['driver', ['bestLap', 'bestLapNumber'], 'gap', 'interval', TYRES],
      ['activity', ['lastLap', 'laps'], ...SECTORS],
    ],
    tall: [
      ['driver', 'bestLap', 'bestLapNumber', 'gap'],
      ['activity', 'lastLap', 'laps', 'interval'],
      [TYRES, ...SECTORS],
    ],
    brief: [['driver', ['bestLap', 'bestLapNumber'], 'gap', 'tyre', 'activity']],
  },
  qualifying: {
    widths: TIMED_WIDTHS,
    wide: [['driver', ...PARTS, 'gap', 'interval', 'lastLap', ...SECTORS, TYRES, 'activity']],
    stacked: [
      ['driver', 'bestLap', 'gap', 'interval', TYRES],
      ['activity', 'lastLap', ...SECTORS],
    ],
    tall: [
      ['driver', 'bestLap', 'gap', 'tyre'],
      ['activity', 'lastLap', 'interval', 'stops'],
      [[], ...SECTORS],
    ],
    brief: [['driver', ...PARTS, 'activity']],
  },
};
