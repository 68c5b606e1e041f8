import { StyleSheet } from 'react-native';
import { palette, radii, space } from './tokens';

export const TRACE_CAPTION_HEIGHT = 24;
const SCALE_WIDTH = 28;

const row = { flexDirection: 'row', alignItems: 'center' } as const;
const wideCell = { flex: 1, minWidth: '47%' } as const;
const reading = { position: 'absolute', top: 0, lineHeight: 19, textAlign: 'right' } as const;

export const telemetry = StyleSheet.create({
  page: { gap: space.sm, padding: space.sm },
  beside: { flexDirection: 'row' },
  stack: { gap: space.sm },
  main: { flex: 3 },
  side: { flex: 2 },
  controls: { ...row, justifyContent: 'space-between', gap: space.md, paddingLeft: space.xs },
  card: { paddingHorizontal: space.md, paddingVertical: space.sm },

  cells: row,
  speed: { ...row, ...wideCell, gap: space.xs },
  speedFigure: { minWidth: 76, textAlign: 'right' },
  unit: { alignSelf: 'flex-end', marginBottom: space.sm },
  pedals: {
    minHeight: 48,
    justifyContent: 'center',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  wideCell,

  chart: { marginRight: SCALE_WIDTH },
  traceCaption: { height: TRACE_CAPTION_HEIGHT, paddingTop: 6 },
  band: { backgroundColor: palette.night },
  mark: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: palette.rule },
  markFigure: { position: 'absolute', top: -8, right: -SCALE_WIDTH, lineHeight: 16, width: SCALE_WIDTH - space.xs },
  window: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  drawing: { position: 'absolute', top: 0 },
  timeAxis: { ...row, justifyContent: 'space-between' },

  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  tileSlot: { padding: 2 },
  tile: {
    ...row,
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
  },
  shownTile: { borderColor: palette.sky, backgroundColor: palette.lifted },
  denseTile: { minHeight: 0, paddingVertical: 2 },
  readings: { flex: 1, height: 32 },
  tileCode: { lineHeight: 19 },
  tileSpeed: { ...reading, right: 28, width: 36 },
  tileGear: { ...reading, right: 0, width: 18 },
  tileFlag: { ...reading, top: 19, right: 0, width: 27, lineHeight: 13 },
  throttle: { position: 'absolute', left: 0, right: 28, top: 23, height: 4, backgroundColor: palette.night },
  throttleFill: { flex: 1, transformOrigin: 'left', backgroundColor: palette.sky },
});
