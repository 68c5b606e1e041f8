export type Column =
  | 'driver'
  | 'activity'
  | 'gap'
  | 'interval'
  | 'lastLap'
  | 'bestLap'
  | 'bestLapNumber'
  | 'sector1'
  | 'sector2'
  | 'sector3'
  | 'part1'
  | 'part2'
  | 'part3'
  | 'tyre'
  | 'stops'
  | 'laps';

export type TableKind = 'race' | 'practice' | 'qualifying';

/** A row is one or more bands of columns, one above the other. */
type Bands = readonly (readonly Column[])[];

/** At scale 1, each wide enough for its longest text in any language, so that no column ever shifts. */
const WIDTHS: Record<Column, number> = {
  driver: 92,
  activity: 76,
  gap: 76,
  interval: 76,
  lastLap: 72,
  bestLap: 72,
  bestLapNumber: 30,
  sector1: 54,
  sector2: 54,
  sector3: 54,
  part1: 72,
  part2: 72,
  part3: 72,
  tyre: 42,
  stops: 30,
  laps: 30,
};
/** Outside races there are no lapped cars, places gained or penalties to make room for. */
const TIMED_WIDTHS: Record<Column, number> = { ...WIDTHS, driver: 44, activity: 66, gap: 58, interval: 58 };

const SECTORS = ['sector1', 'sector2', 'sector3'] as const;
const PARTS = ['part1', 'part2', 'part3'] as const;

/** `wide` is tried first; then `stacked`, or `brief` where the viewer prefers one line; `tall` is for large text. */
const ARRANGEMENTS: Record<TableKind, Record<'wide' | 'stacked' | 'tall' | 'brief', Bands>> = {
  race: {
    wide: [['driver', 'gap', 'interval', 'lastLap', ...SECTORS, 'tyre', 'stops', 'activity']],
    stacked: [
      ['driver', 'gap', 'interval', 'tyre', 'stops'],
      ['activity', 'lastLap', ...SECTORS],
    ],
    tall: [
      ['driver', 'activity', 'tyre'],
      ['gap', 'interval', 'lastLap'],
      [...SECTORS, 'stops'],
    ],
    brief: [['driver', 'gap', 'interval', 'tyre', 'activity']],
  },
  practice: {
    wide: [
      [
        'driver',
        'bestLap',
        'bestLapNumber',
        'gap',
        'interval',
        'lastLap',
        ...SECTORS,
        'tyre',
        'laps',
        'stops',
        'activity',
      ],
    ],
    stacked: [
      ['driver', 'bestLap', 'bestLapNumber', 'gap', 'interval', 'tyre', 'laps'],
      ['activity', 'lastLap', ...SECTORS, 'stops'],
    ],
    tall: [
      ['driver', 'bestLap', 'bestLapNumber', 'activity', 'laps'],
      ['gap', 'interval', 'lastLap', 'tyre'],
      [...SECTORS, 'stops'],
    ],
    brief: [['driver', 'bestLap', 'bestLapNumber', 'gap', 'tyre', 'activity']],
  },
  qualifying: {
    wide: [['driver', ...PARTS, 'gap', 'interval', 'lastLap', ...SECTORS, 'tyre', 'stops', 'activity']],
    stacked: [
      ['driver', 'bestLap', 'gap', 'interval', 'tyre', 'stops'],
      ['activity', 'lastLap', ...SECTORS],
    ],
    tall: [
      ['driver', 'bestLap', 'activity', 'tyre'],
      ['gap', 'interval', 'lastLap'],
      [...SECTORS, 'stops'],
    ],
    brief: [['driver', ...PARTS, 'activity']],
  },
};

/** The stripe, the rank plate and the row's margins. */
export const LEAD_WIDTH = 34;
const END_MARGIN = 6;
const BAND_HEIGHT = 22;
const CAPTION_HEIGHT = 15;
/** Text shrinks this far before the row takes another band. */
const LEAST_SCALE = 0.86;
const MOST_SCALE = 2.2;
const ROWS_ON_A_PHONE = 10;
const TOUCH_ROW = 44;

export interface TableLayout {
  bands: readonly (readonly { column: Column; width: number }[])[];
  /** Multiplies every size in the table. */
  scale: number;
  rowHeight: number;
  captionHeight: number;
  /** The pane is too narrow for the whole row on one line. */
  narrow: boolean;
}

interface Room {
  kind: TableKind;
  width: number;
  height: number;
  rows: number;
  compact: boolean;
  /** The device's text size. */
  fontScale: number;
}

export function tableLayout({ kind, width, height, rows, compact, fontScale }: Room): TableLayout {
  const widths = kind === 'race' ? WIDTHS : TIMED_WIDTHS;
  const bandWidth = (band: readonly Column[]): number => band.reduce((sum, column) => sum + widths[column], 0);
  const fit = (bands: Bands): number => width / (LEAD_WIDTH + END_MARGIN + Math.max(...bands.map(bandWidth)));
  const fits = (bands: Bands): boolean => fit(bands) >= LEAST_SCALE * fontScale;
  const { wide, stacked, tall, brief } = ARRANGEMENTS[kind];
  const bands = fits(wide) ? wide : compact ? brief : fits(stacked) ? stacked : tall;

  // Figures grow with the pane for as long as the rows that should show still do.
  const rowsInView = bands === wide || bands === brief ? rows : ROWS_ON_A_PHONE;
  const heightScale = height / (bands.length * (rowsInView * BAND_HEIGHT + CAPTION_HEIGHT) + 8);
  const scale = Math.min(fit(bands), Math.max(fontScale * 0.95, heightScale), MOST_SCALE);
  const captionHeight = Math.ceil(bands.length * CAPTION_HEIGHT * scale) + 4;
  const leastHeight = Math.max(Math.floor(bands.length * BAND_HEIGHT * scale), bands.length > 1 ? TOUCH_ROW : 24);
  const mostHeight = bands === wide ? Math.max(TOUCH_ROW, leastHeight * 1.5) : leastHeight + 4;
  const share = Math.floor((height - captionHeight) / Math.max(1, rowsInView));

  const room = width - (LEAD_WIDTH + END_MARGIN) * scale;
  return {
    bands: bands.map((band) => band.map((column) => ({ column, width: (room * widths[column]) / bandWidth(band) }))),
    scale,
    rowHeight: Math.round(Math.max(leastHeight, Math.min(share, mostHeight))),
    captionHeight,
    narrow: bands !== wide,
  };
}
