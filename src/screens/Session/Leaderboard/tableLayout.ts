import { sum } from '../../../../timing/results/points';
import { TOUCH_TARGET } from '../../../styles/tokens';
import { ARRANGEMENTS, type Bands, type Column, type Slot, type TableKind } from './arrangements';

/** The stripe, the rank plate and the space after it. */
export const LEAD_WIDTH = 32;
export const ROW_MARGIN = 2;
/** Kept free on either side of a rule. */
const RULE_CLEARANCE = 1.5;
const BAND_HEIGHT = 22;
export const CAPTION_HEIGHT = 15;
/** Text shrinks this far before the row takes another band. */
const LEAST_SCALE = 0.86;
const MOST_SCALE = 2.2;
const ROWS_ON_A_PHONE = 10;

export const isWords = (column: Column): boolean => column === 'driver' || column === 'activity';

/** Where a column lies in every row. */
export interface CellPlace {
  column: Column;
  band: number;
  left: number;
  width: number;
}

export interface TableLayout {
  cells: readonly CellPlace[];
  /** How far along the row each upright rule is. */
  rules: readonly number[];
  bandCount: number;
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

type Widths = Record<Column, number>;

const slotWidth = (slot: Slot, widths: Widths): number => sum([slot].flat().map((column) => widths[column]));

/** A stack is the slots that lie one above the other. */
const stackWidths = (bands: Bands, widths: Widths): number[] =>
  bands[0]!.map((_, stack) => Math.max(...bands.map((band) => slotWidth(band[stack]!, widths))));

/** Spare room is shared between the stacks. In a stack, words start together and figures end together. */
function spread(bands: Bands, widths: Widths, scale: number, width: number): Pick<TableLayout, 'cells' | 'rules'> {
  const stacks = stackWidths(bands, widths);
  const padding = (width / scale - 2 * ROW_MARGIN - LEAD_WIDTH - sum(stacks)) / stacks.length / 2;
  const edges = stacks.map((_, stack) => LEAD_WIDTH + sum(stacks.slice(0, stack)) + 2 * padding * stack);
  const cells = bands.flatMap((slots, band) =>
    slots.flatMap((slot, stack) => {
      const columns = [slot].flat();
      const indent = columns.some(isWords) ? 0 : stacks[stack]! - slotWidth(slot, widths);
      return columns.map((column, index) => ({
        column,
        band,
        left: Math.round(scale * (edges[stack]! + padding + indent + slotWidth(columns.slice(0, index), widths))),
        width: scale * widths[column],
      }));
    }),
  );
  return { cells, rules: edges.slice(1).map((edge) => Math.round(scale * edge)) };
}

export function tableLayout({ kind, width, height, rows, compact, fontScale }: Room): TableLayout {
  const { widths, wide, stacked, tall, brief } = ARRANGEMENTS[kind];
  const fit = (bands: Bands): number =>
    width / (LEAD_WIDTH + 2 * ROW_MARGIN + sum(stackWidths(bands, widths).map((one) => one + 2 * RULE_CLEARANCE)));
  const fits = (bands: Bands): boolean => fit(bands) >= LEAST_SCALE * fontScale;
  const bands = fits(wide) ? wide : compact ? brief : fits(stacked) ? stacked : tall;

  // Figures grow with the pane for as long as the rows that should show still do.
  const rowsInView = bands === wide || bands === brief ? rows : ROWS_ON_A_PHONE;
  const heightScale = height / (bands.length * (rowsInView * BAND_HEIGHT + CAPTION_HEIGHT) + 8);
  const scale = Math.min(fit(bands), Math.max(fontScale * 0.95, heightScale), MOST_SCALE);
  const captionHeight = Math.ceil(bands.length * CAPTION_HEIGHT * scale) + 4;
  const leastHeight = Math.max(Math.floor(bands.length * BAND_HEIGHT * scale), bands.length > 1 ? TOUCH_TARGET : 24);
  const mostHeight = bands === wide ? Math.max(TOUCH_TARGET, leastHeight * 1.5) : leastHeight + 4;
  const share = Math.floor((height - captionHeight) / Math.max(1, rowsInView));

  return {
    ...spread(bands, widths, scale, width),
    bandCount: bands.length,
    scale,
    rowHeight: Math.round(Math.max(leastHeight, Math.min(share, mostHeight))),
    captionHeight,
    narrow: bands !== wide,
  };
}
