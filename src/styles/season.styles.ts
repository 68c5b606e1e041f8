import { StyleSheet } from 'react-native';
import { palette, radii, space } from './tokens';

/** From this width a pane has room for two columns. */
export const TWO_COLUMNS_FROM = 720;

const row = { flexDirection: 'row', alignItems: 'center', gap: space.sm } as const;

/** Shared by the Season and Grand Prix screens. */
export const season = StyleSheet.create({
  page: { flexGrow: 1, gap: space.md, padding: space.md, width: '100%', maxWidth: 1100, alignSelf: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  column: { flex: 1, gap: space.md },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  row,
  toolbar: { ...row, marginTop: -space.sm },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  flushCard: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  cardBody: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  ruledLeft: { borderLeftWidth: 1, borderLeftColor: palette.rule },
  cells: { flexDirection: 'row' },
  podiumCell: { ...row, flex: 1, justifyContent: 'center' },
  podiumStripe: { marginVertical: 2 },
  nextCard: { alignItems: 'center', gap: space.xs },
  /** Overhangs the countdown by half a character on each side. */
  units: { flexDirection: 'row', marginHorizontal: -12, marginTop: -space.xs },
  playTile: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    backgroundColor: palette.lime,
  },
  nextAction: { alignSelf: 'stretch', marginTop: space.xs },
  switch: { ...row, paddingHorizontal: space.xs, borderRadius: radii.button, flexShrink: 1 },
  switchTrack: { width: 36, padding: 2, borderRadius: 11, borderWidth: 1, borderColor: palette.ash },
  switchTrackOn: { alignItems: 'flex-end', borderColor: palette.lime, backgroundColor: palette.lime },
  switchThumb: { width: 14, height: 14, borderRadius: 7, backgroundColor: palette.ash },
  switchThumbOn: { backgroundColor: palette.night },
  slot: { ...row, alignItems: 'stretch' },
  rail: { width: 20, alignItems: 'center' },
  railLine: { flex: 1, width: 2, backgroundColor: palette.rule },
  railEnd: { backgroundColor: 'transparent' },
  slotCard: { ...row, flex: 1, marginVertical: 3, borderRadius: radii.row, backgroundColor: palette.panel },
  slotText: { flex: 1, justifyContent: 'center', padding: space.sm, paddingLeft: space.md, borderRadius: radii.row },
  slotAction: { marginRight: space.sm, paddingHorizontal: space.md },
  chosen: { backgroundColor: palette.lifted },
});
