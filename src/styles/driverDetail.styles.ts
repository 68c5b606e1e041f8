import { StyleSheet } from 'react-native';
import { palette, radii, space } from './tokens';

const line = { flexDirection: 'row', alignItems: 'center' } as const;

export const detail = StyleSheet.create({
  content: { paddingHorizontal: space.sm, paddingBottom: space.md },
  summary: { gap: space.sm },
  summaryCard: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  line: { ...line, gap: space.sm, minHeight: 24 },
  grow: { flex: 1 },
  rival: { width: 56 },
  trend: { flex: 1, textAlign: 'right' },
  lapRow: { ...line, minHeight: 30, marginBottom: 2, borderRadius: radii.tag, backgroundColor: palette.panel },
  lapCaptions: { ...line, minHeight: 24 },
  narrowCell: { flex: 2, alignItems: 'center' },
  sectorCell: { flex: 3.3, alignItems: 'center' },
  timeCell: { flex: 4.6, alignItems: 'center' },
  time: { paddingHorizontal: 2 },
  deleted: { textDecorationLine: 'line-through' },
});
