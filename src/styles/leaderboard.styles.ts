import { PixelRatio, Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { MINI_SECTOR, type TimeStatus } from '../../timing/model/session';
import type { Column } from '../screens/Session/Leaderboard/arrangements';
import {
  CAPTION_HEIGHT,
  LEAD_WIDTH,
  ROW_MARGIN,
  type CellPlace,
  type TableLayout,
} from '../screens/Session/Leaderboard/tableLayout';
import { mono, palette, pressTint, radii } from './tokens';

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

export const looks = StyleSheet.create({
  plain: { color: palette.mist },
  strong: { color: palette.chalk, fontFamily: mono.bold },
  quiet: { color: palette.ash },
  accent: { color: palette.sky },
  close: { color: palette.sky, fontFamily: mono.bold, boxShadow: `inset 0 0 0 1px ${palette.sky}` },
  inLane: { color: palette.night, backgroundColor: palette.sky, fontFamily: mono.bold },
  up: { color: palette.personalBest, fontFamily: mono.bold },
  down: { color: palette.caution, fontFamily: mono.bold },
  hugging: { width: 'auto' },
  dropZone: { color: palette.stop },
  selectedPlate: { color: palette.night, backgroundColor: palette.sky },
  dropZonePlate: { color: palette.night, backgroundColor: palette.stop },
  selectedRow: { backgroundColor: palette.lifted },
  figures: { flex: 1 },
  rowButton: { position: 'absolute', inset: 0, borderRadius: radii.tag },
  selectedButton: { borderWidth: 1.5, borderColor: palette.sky, marginVertical: -1 },
  pressedButton: { backgroundColor: pressTint },
});

const ROW_GAP = 2;
const CELL_HEIGHT = 16;
const MINI_SECTOR_HEIGHT = 4;
const CELL_PADDING = 2;
const FIGURE_SIZE = 12.8;
/** Of the monospaced font, as a share of its size. */
const CHARACTER_WIDTH = 0.61;

/** Android rounds type up to a whole pixel, which would wrap a figure's last digit out of sight. */
const notAbove = (size: number): number => (Platform.OS === 'android' ? size - 1 / PixelRatio.get() : size);

interface Box {
  left: number;
  top: number;
  width: number;
}

/** Text sits in the middle of its band, or as much higher as the mini-sectors under it need. */
function boxOf({ band, left, width }: CellPlace, { cells, rowHeight, bandCount, scale }: TableLayout): Box {
  const bandHeight = (rowHeight - ROW_GAP) / bandCount;
  const spare = bandHeight - CELL_HEIGHT * scale;
  const hasSectors = cells.some((cell) => cell.band === band && cell.column === 'sector1');
  const above = hasSectors ? Math.min(spare / 2, spare - MINI_SECTOR_HEIGHT * scale - 1) : spare / 2;
  return { left, width, top: Math.round(band * bandHeight + Math.max(0, above)) };
}

type TextShape = 'figure' | 'lapTime' | 'code' | 'note' | 'gained' | 'tag' | 'penalty' | 'plate';
type Sized = Record<TextShape | 'caption', TextStyle> &
  Record<'row' | 'stripe' | 'rule' | 'captions' | 'parts' | 'miniSectors', ViewStyle>;

export interface TableStyles extends Sized {
  boxes: Partial<Record<Column, Box>>;
  /** A smaller type for the rare text that is too long for its column, such as a gap of many laps. */
  squeezed: (column: Column, text: string) => TextStyle | null;
  /** By the letters of `MINI_SECTOR`. A better one is taller as well as of another colour. */
  segments: Record<string, ViewStyle>;
}

/** Every size follows the table's scale, which already allows for the device's text size. */
export function tableStyles(layout: TableLayout): TableStyles {
  const { cells, scale, rowHeight, captionHeight } = layout;
  const [height, plateHeight] = [CELL_HEIGHT, 19].map((size) => Math.round(size * scale)) as [number, number];
  const type = (size: number, fontFamily: string = mono.regular): TextStyle => ({
    fontFamily,
    fontSize: notAbove(size * scale),
    lineHeight: height,
  });
  // Each cell is placed by itself, so that a changing figure moves nothing else and needs no wrapper.
  const cell = { position: 'absolute', height, paddingHorizontal: CELL_PADDING * scale } as const;
  const figure = (size: number): TextStyle => ({
    ...cell,
    ...type(size),
    paddingLeft: 0,
    textAlign: 'right',
    borderRadius: radii.tag,
  });
  const segment = (backgroundColor: string, share: number): ViewStyle => ({
    backgroundColor,
    height: Math.max(1, Math.round(share * MINI_SECTOR_HEIGHT * scale)),
  });

  const sized = StyleSheet.create<Sized>({
    row: {
      height: rowHeight - ROW_GAP,
      marginBottom: ROW_GAP,
      marginHorizontal: ROW_MARGIN * scale,
      borderRadius: radii.tag,
      backgroundColor: palette.panel,
    },
    stripe: {
      flex: 1,
      width: 4 * scale,
      borderRadius: 0,
      borderTopLeftRadius: radii.tag,
      borderBottomLeftRadius: radii.tag,
    },
    rule: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 1,
      marginLeft: ROW_MARGIN * scale,
      backgroundColor: palette.night,
      pointerEvents: 'none',
    },
    plate: {
      ...type(14, mono.bold),
      position: 'absolute',
      left: 7 * scale,
      top: Math.round((rowHeight - ROW_GAP - plateHeight) / 2),
      width: (LEAD_WIDTH - 9) * scale,
      lineHeight: plateHeight,
      textAlign: 'center',
      borderRadius: radii.tag,
      color: palette.chalk,
      backgroundColor: palette.night,
    },
    captions: { height: captionHeight, marginHorizontal: ROW_MARGIN * scale },
    caption: { ...cell, fontSize: 11 * scale, lineHeight: Math.round(CAPTION_HEIGHT * scale), color: palette.ash },
    parts: { ...cell, flexDirection: 'row', alignItems: 'center', gap: 2 * scale },
    code: { ...type(16, mono.bold), color: palette.chalk },
    note: { ...type(11.5), color: palette.ash },
    gained: { ...type(11), width: 21 * scale, marginLeft: scale, color: palette.ash },
    penalty: {
      ...type(11, mono.bold),
      paddingHorizontal: 1,
      borderRadius: 2,
      color: palette.night,
      backgroundColor: palette.chalk,
    },
    figure: figure(FIGURE_SIZE),
    lapTime: figure(13.5),
    miniSectors: {
      ...cell,
      marginTop: height,
      height: Math.round(MINI_SECTOR_HEIGHT * scale),
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 1,
    },
    tag: { ...cell, ...type(11.5), borderRadius: radii.tag },
  });
  const boxes = StyleSheet.create(Object.fromEntries(cells.map((place) => [place.column, boxOf(place, layout)])));
  return {
    ...sized,
    boxes,
    squeezed(column, text) {
      const room = (boxes[column]!.width - 2 * CELL_PADDING * scale) / text.length;
      return room < FIGURE_SIZE * scale * CHARACTER_WIDTH
        ? { fontSize: notAbove(Math.floor(room) / CHARACTER_WIDTH) }
        : null;
    },
    segments: StyleSheet.create({
      [MINI_SECTOR.notReached]: segment(palette.rule, 0.25),
      [MINI_SECTOR.normal]: segment(palette.ash, 0.3),
      [MINI_SECTOR.pitLane]: segment(palette.sky, 0.3),
      [MINI_SECTOR.personalBest]: segment(palette.personalBest, 0.6),
      [MINI_SECTOR.overallBest]: segment(palette.sessionBest, 1),
    }),
  };
}
