import { StyleSheet } from 'react-native';
import { palette } from './tokens';

export const frame = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  hidden: { display: 'none' },
  row: { flexDirection: 'row' },
  window: { flex: 1, backgroundColor: palette.night },
  ruleLeft: { borderLeftWidth: 1, borderLeftColor: palette.rule },
  ruleTop: { borderTopWidth: 1, borderTopColor: palette.rule },
  larger: { flex: 1.6 },
  statusRow: { flexDirection: 'row', backgroundColor: palette.panel },
  statusCell: { flex: 1, justifyContent: 'center' },
  /** Keeps the calendar readable when it has a whole desktop window. */
  readingColumn: { width: '100%', maxWidth: 1100, alignSelf: 'center' },
  homeBar: { backgroundColor: palette.panel },
});
