import { StyleSheet } from 'react-native';
import { palette, radii, space, typeScale } from './tokens';

export const DRIVER_WIDTH = 44;
/** JetBrains Mono is 0.6 em wide. */
export const CAPTION_CHARACTER = typeScale.caption * 0.6;
const BAR_HEIGHT = 18;

/** What is left of a pane inside its own padding and a card's padding and border. */
export const contentWidth = (paneWidth: number): number => paneWidth - 2 * (space.sm + space.md + 1);

/** Lets a row's highlight reach past its text. */
const bleed = { marginHorizontal: -space.xs, paddingHorizontal: space.xs };

export const strategy = StyleSheet.create({
  page: { gap: space.sm, padding: space.sm },
  stack: { gap: space.sm },
  columns: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1 },
  card: { paddingHorizontal: space.md },
  selected: { borderRadius: radii.tag, backgroundColor: palette.lifted },
  driver: { flexDirection: 'row', alignItems: 'center', gap: 6 },

  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  keyItem: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  usedSwatch: { width: 22, height: 14, borderRadius: radii.tag, borderWidth: 1, borderColor: palette.mist },
  axis: { paddingBottom: 2, borderBottomWidth: 1, borderBottomColor: palette.rule },
  tick: { position: 'absolute', paddingRight: 2, borderRightWidth: 1, borderRightColor: palette.ash, bottom: 0 },
  stintRow: {
    ...bleed,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: 2,
  },
  lane: { height: BAR_HEIGHT + 19 },
  bar: {
    position: 'absolute',
    bottom: 0,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    borderWidth: 1,
  },
  afterBar: { position: 'absolute', bottom: 0, paddingLeft: 2, lineHeight: BAR_HEIGHT },
  stopLabel: { position: 'absolute', bottom: BAR_HEIGHT, lineHeight: 14, textAlign: 'center' },

  tableRow: { ...bleed, flexDirection: 'row', alignItems: 'center', minHeight: 28 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.rule },
  leftCell: { alignItems: 'flex-start' },
  rightCell: { alignItems: 'flex-end' },
  best: { marginRight: -3, paddingHorizontal: 3, borderRadius: radii.tag, backgroundColor: palette.sessionBest },
});
