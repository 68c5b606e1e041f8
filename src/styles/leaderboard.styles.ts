import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { MINI_SECTOR, type TimeStatus } from '../../timing/model/session';
import { LEAD_WIDTH, type Column, type TableLayout } from '../screens/Session/Leaderboard/tableLayout';
import { mono, palette, radii, space } from './tokens';

const bests = StyleSheet.create({
  overallBest: {
    color: palette.night,
    backgroundColor: palette.sessionBest,
    fontFamily: mono.bold,
    borderRadius: radii.tag,
  },
  personalBest: { color: palette.personalBest, textDecorationLine: 'underline' },
});
/** A session best is filled and a personal best underlined, so that neither depends on its colour. */
export const timeColours: Partial<Record<TimeStatus, TextStyle>> = bests;

const segment = (backgroundColor: string, height: `${number}%`): ViewStyle => ({ flex: 1, backgroundColor, height });
export const miniSectorLooks: Record<string, ViewStyle> = StyleSheet.create({
  [MINI_SECTOR.notReached]: segment(palette.rule, '25%'),
  [MINI_SECTOR.normal]: segment(palette.ash, '35%'),
  [MINI_SECTOR.pitLane]: segment(palette.sky, '35%'),
  [MINI_SECTOR.personalBest]: segment(palette.personalBest, '65%'),
  [MINI_SECTOR.overallBest]: segment(palette.sessionBest, '100%'),
});

const ALIGNED: Partial<Record<Column, ViewStyle['alignItems']>> = {
  driver: 'flex-start',
  activity: 'flex-start',
  gap: 'flex-end',
  interval: 'flex-end',
};
/** Each of these opens a group of columns. */
const RULED: readonly Column[] = ['lastLap', 'tyre'];

function columnStyles({ bands, narrow }: TableLayout): Partial<Record<Column, ViewStyle>> {
  const entries = bands.flat().map(({ column, width }): [Column, ViewStyle] => [
    column,
    {
      width,
      alignItems: ALIGNED[column] ?? 'center',
      justifyContent: 'center',
      paddingRight: ALIGNED[column] === 'flex-end' ? 2 : 0,
      ...(!narrow && RULED.includes(column) && { borderLeftWidth: 1, borderLeftColor: palette.rule }),
    },
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}

type TextLook =
  | 'plain'
  | 'strong'
  | 'quiet'
  | 'dimmed'
  | 'accent'
  | 'close'
  | 'inLane'
  | 'up'
  | 'down'
  | 'selectedPlate'
  | 'dropZonePlate';
type TextShape = 'figure' | 'lapTime' | 'sectorTime' | 'code' | 'note' | 'tag' | 'penalty' | 'plate' | 'caption';
type Box =
  | 'row'
  | 'selectedRow'
  | 'stripe'
  | 'bands'
  | 'band'
  | 'captions'
  | 'unruled'
  | 'driver'
  | 'gained'
  | 'activity'
  | 'tyre'
  | 'miniSectors';
export type TableStyles = Record<TextLook | TextShape, TextStyle> &
  Record<Box, ViewStyle> & { columns: Partial<Record<Column, ViewStyle>> };

const looks = StyleSheet.create<Record<TextLook, TextStyle>>({
  plain: { color: palette.mist },
  strong: { color: palette.chalk, fontFamily: mono.bold },
  quiet: { color: palette.ash },
  dimmed: { color: palette.ash },
  accent: { color: palette.sky },
  close: { color: palette.sky, fontFamily: mono.bold, borderColor: palette.sky },
  inLane: { color: palette.night, backgroundColor: palette.sky, fontFamily: mono.bold, paddingHorizontal: 2 },
  up: { color: palette.personalBest, fontFamily: mono.bold },
  down: { color: palette.caution, fontFamily: mono.bold },
  selectedPlate: { color: palette.night, backgroundColor: palette.sky },
  dropZonePlate: { color: palette.night, backgroundColor: palette.stop },
});

/** Every size follows the table's scale, which already allows for the device's text size. */
export function tableStyles(layout: TableLayout): TableStyles {
  const { scale, rowHeight, captionHeight } = layout;
  const type = (size: number, fontFamily: string = mono.regular): TextStyle => ({
    fontFamily,
    fontSize: size * scale,
    lineHeight: Math.round((size + 2) * scale),
  });
  const line: ViewStyle = { flexDirection: 'row', alignItems: 'center' };
  const clear = 'transparent';
  const sized = StyleSheet.create<Record<TextShape, TextStyle> & Record<Box, ViewStyle>>({
    row: {
      ...line,
      height: rowHeight - 2,
      marginBottom: 2,
      marginHorizontal: 2 * scale,
      borderRadius: Math.min(radii.row, rowHeight / 6),
      overflow: 'hidden',
      backgroundColor: palette.panel,
    },
    selectedRow: {
      backgroundColor: palette.lifted,
      outlineColor: palette.sky,
      outlineWidth: 1.5,
      outlineOffset: -1.5,
      outlineStyle: 'solid',
    },
    stripe: { width: 4 * scale, alignSelf: 'stretch' },
    plate: {
      ...type(14, mono.bold),
      lineHeight: Math.round(19 * scale),
      width: (LEAD_WIDTH - 11) * scale,
      marginLeft: 3 * scale,
      marginRight: 4 * scale,
      textAlign: 'center',
      borderRadius: radii.tag,
      overflow: 'hidden',
      color: palette.chalk,
      backgroundColor: palette.night,
    },
    bands: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-evenly' },
    band: { flexDirection: 'row' },
    captions: { height: captionHeight, justifyContent: 'center', paddingLeft: (LEAD_WIDTH + 2) * scale },
    unruled: { borderLeftColor: clear },
    caption: { fontSize: 11 * scale, lineHeight: Math.round(14 * scale), color: palette.ash },
    driver: { ...line, gap: 1 * scale },
    code: { ...type(16, mono.bold), color: palette.chalk },
    gained: { ...line, width: 24 * scale, justifyContent: 'center' },
    note: { ...type(11.5), color: palette.ash },
    penalty: {
      ...type(11, mono.bold),
      paddingHorizontal: 1,
      borderRadius: 2,
      color: palette.night,
      backgroundColor: palette.chalk,
    },
    figure: { ...type(12.8), paddingHorizontal: 1, borderWidth: 1, borderColor: clear, borderRadius: radii.tag },
    lapTime: { ...type(13.5), paddingHorizontal: 2 * scale },
    sectorTime: { ...type(12.5), width: '94%', height: Math.round(14.5 * scale), textAlign: 'center' },
    miniSectors: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 1,
      width: '88%',
      height: Math.round(4 * scale),
      marginTop: 1,
    },
    activity: { ...line, gap: space.xs },
    tag: { ...type(11.5), borderRadius: radii.tag },
    tyre: { ...line, gap: 2 * scale, width: 36 * scale },
  });
  return { ...sized, ...looks, columns: columnStyles(layout) };
}
