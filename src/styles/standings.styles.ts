import { StyleSheet } from 'react-native';
import { palette, radii, space } from './tokens';

const row = { flexDirection: 'row', alignItems: 'center', gap: space.sm } as const;

/** Shared by the standings, classifications and the championship as it stands. */
export const table = StyleSheet.create({
  rows: { gap: 3 },
  plate: { borderRadius: radii.row, backgroundColor: palette.panel, overflow: 'hidden' },
  opened: { backgroundColor: palette.lifted },
  line: { ...row, minHeight: 48, paddingHorizontal: space.sm, paddingVertical: 6 },
  captions: { ...row, paddingHorizontal: space.sm },
  place: { alignItems: 'center', minWidth: 28 },
  names: { flex: 1 },
  movement: { flexDirection: 'row', alignItems: 'center', height: 16 },
  narrowCell: { minWidth: 36, textAlign: 'right' },
  cell: { minWidth: 44, textAlign: 'right' },
  halfPoints: { minWidth: 56, textAlign: 'right' },
  wideCell: { minWidth: 80, textAlign: 'right' },
  partCell: { flex: 1, textAlign: 'right' },
  parts: { ...row, paddingHorizontal: space.sm, paddingBottom: 6 },
  barTrack: { height: 3, marginTop: space.xs, borderRadius: 2, backgroundColor: palette.night },
  bar: { height: 3, borderRadius: 2 },
  cutLine: { ...row, paddingVertical: space.xs },
  cutRule: { flex: 1, minWidth: space.md, height: 1, backgroundColor: palette.ash },
  detail: { gap: space.md, padding: space.sm, borderTopWidth: 1, borderTopColor: palette.rule },
  outing: { ...row, gap: 6, paddingVertical: 3 },
  round: { minWidth: 15, textAlign: 'right' },
  finishes: { ...row, gap: space.xs },
  finish: { minWidth: 34, alignItems: 'center', paddingHorizontal: 3, paddingVertical: 2, borderRadius: radii.tag },
  teamFinish: { minWidth: 57 },
  facts: { ...row, flexWrap: 'wrap', rowGap: 0 },
  firstName: { fontWeight: '400' },
  legend: { ...row, gap: space.lg, padding: space.sm },
  tag: { ...row, gap: space.xs, flexShrink: 1 },
  pane: { gap: space.sm, padding: space.sm },
});

export const chart = StyleSheet.create({
  card: { paddingHorizontal: space.md },
  targets: { position: 'absolute', inset: 0, overflow: 'hidden' },
  target: { position: 'absolute', top: 0, bottom: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  chip: { width: '33.3%', padding: 3, borderRadius: radii.button },
  teamChip: { width: '50%' },
  chipFace: {
    ...row,
    flexGrow: 1,
    gap: 6,
    padding: 6,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: palette.rule,
  },
  chipOn: { borderColor: palette.sky, backgroundColor: palette.lifted },
});

const ruledTop = { borderTopWidth: 1, borderTopColor: palette.rule, paddingVertical: space.sm } as const;

export const leaderCard = StyleSheet.create({
  top: { ...row, paddingLeft: 56, paddingRight: space.lg, paddingVertical: space.sm, backgroundColor: palette.lifted },
  livery: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 48 },
  points: { alignItems: 'flex-end' },
  cells: { flexDirection: 'row', ...ruledTop },
  title: { ...row, ...ruledTop, gap: space.md, paddingHorizontal: space.md },
});
