import { StyleSheet } from 'react-native';
import { palette, radii, space } from './tokens';

const NODE = 30;
const disc = (size: number) =>
  ({ width: size, height: size, borderRadius: size / 2, alignItems: 'center', justifyContent: 'center' }) as const;

export const raceControl = StyleSheet.create({
  page: { flex: 1 },
  filter: { paddingHorizontal: space.sm },
  list: { flexGrow: 1, paddingBottom: space.md },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  rail: { width: NODE, alignItems: 'center', paddingTop: space.lg },
  railLine: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: palette.rule },
  node: { ...disc(NODE), borderWidth: 2, borderColor: palette.mist, backgroundColor: palette.night },
  card: {
    flex: 1,
    gap: space.xs,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    overflow: 'hidden',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  kind: { flexGrow: 1 },
  clip: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  speaker: { flex: 1, gap: 2 },
  play: { ...disc(36), borderWidth: 1.5, borderColor: palette.sky },
  playing: { backgroundColor: palette.sky },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: palette.sky },
});
