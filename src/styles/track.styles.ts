import { StyleSheet, type ViewStyle } from 'react-native';
import type { Box, RoadFlags, Size } from '../types/map';
import { space, TOUCH_TARGET, type Tone } from './tokens';

const HEADER = { width: 270, height: 46 };
const MODES_WIDTH = 96;
const BUTTONS_WIDTH = 3 * TOUCH_TARGET;
const NOTE = { width: 190, height: 24 };

export const neutralisedTone: Record<NonNullable<RoadFlags['neutralised']>, Tone> = {
  safetyCar: 'safetyCar',
  virtualSafetyCar: 'safetyCar',
  red: 'stop',
};

export const centredOnOrigin = (width: number, height: number): ViewStyle => ({
  position: 'absolute',
  left: -width / 2,
  top: -height / 2,
  width,
  height,
});

/** Where the styles below put the controls, for the road and the cars' codes to stay clear of. */
export function controlBoxes({ width, height }: Size, noteLines: number): Box[] {
  const box = (left: number, top: number, size: Size): Box => ({
    ...size,
    x: left + size.width / 2,
    y: top + size.height / 2,
  });
  return [
    box(space.sm, space.sm, HEADER),
    box(width - space.sm - MODES_WIDTH, space.sm, { width: MODES_WIDTH, height: TOUCH_TARGET }),
    box(0, height - noteLines * NOTE.height, { width: NOTE.width, height: noteLines * NOTE.height }),
    box(width - BUTTONS_WIDTH, height - TOUCH_TARGET, { width: BUTTONS_WIDTH, height: TOUCH_TARGET }),
  ];
}

export const track = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  top: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  header: {
    flex: 1,
    maxWidth: HEADER.width,
    minHeight: HEADER.height,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  title: { paddingLeft: space.xs },
  modes: { width: MODES_WIDTH },
  notes: { position: 'absolute', left: space.sm, bottom: space.sm, right: BUTTONS_WIDTH, pointerEvents: 'none' },
  viewButtons: { position: 'absolute', right: space.xs + TOUCH_TARGET, bottom: 0, flexDirection: 'row' },
  foldButton: { position: 'absolute', right: space.xs, bottom: 0 },
});

/** None where it would leave the map too little room. */
export const heightsStripHeight = (paneHeight: number): number =>
  paneHeight < 300 ? 0 : Math.min(116, Math.max(80, Math.round(paneHeight * 0.18)));
