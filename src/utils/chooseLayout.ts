import type { Fold } from '../types/fold';

export interface Screen {
  width: number;
  height: number;
  /** Null on a device that does not fold, and on one that is closed. */
  fold: Fold | null;
  /** A mouse or trackpad is the main pointer. */
  mouse: boolean;
}

export type Layout =
  | { kind: 'pages' }
  | { kind: 'desktop'; leaderboardWidth: number; thirdColumn: boolean }
  /** Two halves: the first is `size` long, and nothing is drawn in the `gap` after it. */
  | { kind: 'sideBySide' | 'stacked'; size: number; gap: number };

const DESKTOP_WITH_MOUSE = 960;
/** Wider than any tablet. */
const DESKTOP_WITH_TOUCH = 1400;
const THIRD_COLUMN = 1800;

export function chooseLayout({ width, height, fold, mouse }: Screen): Layout {
  if (fold) {
    // A flat screen with only a crease can be divided anywhere; a bend or a real hinge dictates where.
    if (fold.bent || fold.thickness > 0) {
      return { kind: fold.axis === 'vertical' ? 'sideBySide' : 'stacked', size: fold.offset, gap: fold.thickness };
    }
    return width > height
      ? { kind: 'sideBySide', size: width / 2, gap: 0 }
      : { kind: 'stacked', size: height / 2, gap: 0 };
  }
  if (width < (mouse ? DESKTOP_WITH_MOUSE : DESKTOP_WITH_TOUCH)) return { kind: 'pages' };
  return {
    kind: 'desktop',
    leaderboardWidth: Math.round(width * (width >= THIRD_COLUMN ? 0.45 : 0.52)),
    thirdColumn: width >= THIRD_COLUMN,
  };
}
