import { StyleSheet, type ViewStyle } from 'react-native';
import type { Halves } from '../utils/chooseLayout';
import { palette } from './tokens';

/** Reaches the hinge from inside the given insets, and keeps what follows clear of it. */
export const firstHalf = ({ kind, size, gap }: Halves, { top, left } = { top: 0, left: 0 }): ViewStyle =>
  kind === 'stacked' ? { height: size - top, marginBottom: gap } : { width: size - left, marginRight: gap };

export const frame = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  hidden: { display: 'none' },
  row: { flexDirection: 'row' },
  window: { flex: 1, backgroundColor: palette.night },
  ruleLeft: { borderLeftWidth: 1, borderLeftColor: palette.rule },
  ruleTop: { borderTopWidth: 1, borderTopColor: palette.rule },
  larger: { flex: 1.6 },
  double: { flex: 2 },
  /** No narrower than the chosen car's figures and the 2D/3D switch. */
  narrowTrack: { flex: 1, minWidth: 344 },
  statusRow: { flexDirection: 'row', backgroundColor: palette.panel },
  statusCell: { flex: 1, justifyContent: 'center' },
  homeBar: { backgroundColor: palette.panel },
});
