import type { Fold } from '../types/fold';

export interface Screen {
  width: number;
  height: number;
  /** Null on a device that does not fold, and on one that is closed. */
  fold: Fold | null;
  /** A mouse or trackpad is the main pointer. */
  mouse: boolean;
}

/** The first half is `size` long, and nothing is drawn in the `gap` after it. */
export interface Halves {
  kind: 'sideBySide' | 'stacked';
  size: number;
  gap: number;
  /** A bend or a real hinge, which nothing may cross. A flat screen has only a crease. */
  hinged: boolean;
}

interface Desktop {
  kind: 'desktop';
  leaderboardWidth: number;
  /** To make room for a tab, track and race control become pages, go side by side, or leave it a third column. */
  room: 'pages' | 'across' | 'thirdColumn';
}

type Arrangement = { kind: 'pages' } | Desktop | Halves;

/** `short` as on a phone turned sideways, where the bars close up to leave room for the panes. */
export type Layout = Arrangement & { short: boolean };

const SHORT_UNDER = 480;
/** The bars that close up go side by side, which takes this width. */
const CLOSE_UP_FROM = 640;
/** A window that only just reaches past the fold has no second half to speak of. */
const SMALLEST_HALF = 240;
const DESKTOP_WITH_MOUSE = 960;
/** Wider than any tablet. */
const DESKTOP_WITH_TOUCH = 1400;
const ACROSS = 1260;
const THIRD_COLUMN = 1800;

function halve(width: number, height: number, { axis, offset, thickness, bent }: Fold): Halves | null {
  const hinged = bent || thickness > 0;
  const across = hinged ? axis === 'vertical' : width > height;
  const length = across ? width : height;
  const size = hinged ? offset : length / 2;
  if (Math.min(size, length - size - thickness) < SMALLEST_HALF) return null;
  return { kind: across ? 'sideBySide' : 'stacked', size, gap: thickness, hinged };
}

function arrange({ width, height, fold, mouse }: Screen): Arrangement {
  const halves = fold && halve(width, height, fold);
  if (halves) return halves;
  if (width < (mouse ? DESKTOP_WITH_MOUSE : DESKTOP_WITH_TOUCH)) return { kind: 'pages' };
  return {
    kind: 'desktop',
    leaderboardWidth: Math.round(width * (width >= THIRD_COLUMN ? 0.45 : 0.52)),
    room: width >= THIRD_COLUMN ? 'thirdColumn' : width >= ACROSS ? 'across' : 'pages',
  };
}

export function chooseLayout(screen: Screen): Layout {
  const arrangement = arrange(screen);
  const height = arrangement.kind === 'stacked' ? screen.height - arrangement.size - arrangement.gap : screen.height;
  return { ...arrangement, short: height < SHORT_UNDER && screen.width >= CLOSE_UP_FROM };
}
