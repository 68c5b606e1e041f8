import type { Compound } from '../../timing/model/session';

/** Every text colour here reaches a contrast of 4.5 on `night`, `panel` and `lifted`. */
export const palette = {
  night: '#081D2C',
  panel: '#0F2A3F',
  lifted: '#143A57',
  /** Dividers and casings only, never behind coloured text. */
  rule: '#1A4A6E',
  chalk: '#F9FAFB',
  mist: '#D1D5DB',
  ash: '#9CA3AF',
  sky: '#6AB0FF',
  /** Never beside timing, where it would pass for yellow or green. */
  lime: '#D5DA28',
  sessionBest: '#D29BFF',
  personalBest: '#88E788',
  caution: '#FFD700',
  safetyCar: '#FF9800',
  stop: '#FF8080',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;

export const typeScale = {
  caption: 12,
  detail: 14,
  body: 16,
  heading: 18,
  title: 20,
  large: 24,
  display: 28,
  hero: 40,
} as const;

export const radii = { tag: 4, button: 8, row: 10, card: 12, segmented: 14, popup: 16, sheet: 28 } as const;

/** Figures and driver codes; words use the system font. */
export const mono = { regular: 'JetBrainsMono_500Medium', bold: 'JetBrainsMono_700Bold' } as const;

export const TOUCH_TARGET = 44;

export type Tone = keyof typeof palette;
export type Accent = Extract<Tone, 'sky' | 'lime'>;

/** Laid over whatever is pressed. */
export const pressTint = `${palette.chalk}33`;

export const compoundTone: Record<Compound, Tone> = {
  SOFT: 'stop',
  MEDIUM: 'caution',
  HARD: 'chalk',
  INTERMEDIATE: 'personalBest',
  WET: 'sky',
  UNKNOWN: 'ash',
  SUPERSOFT: 'safetyCar',
  ULTRASOFT: 'sessionBest',
  HYPERSOFT: 'mist',
};
