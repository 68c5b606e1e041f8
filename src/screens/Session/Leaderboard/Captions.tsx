import { memo, type ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import type { Column } from './arrangements';
import { useTable } from './tableContext';
import { CAPTION_HEIGHT, isWords, type CellPlace } from './tableLayout';

/** A caption may be this much wider than its figures. */
const OVERHANG = 20;

function placeOf({ column, band, left, width }: CellPlace, scale: number): TextStyle {
  const box = { top: band * CAPTION_HEIGHT * scale, width: width + OVERHANG };
  return isWords(column) || column === 'tyre'
    ? { ...box, left }
    : { ...box, left: left - OVERHANG, textAlign: 'right' };
}

/** For the eye only: each row tells a screen reader what its figures are. */
export const Captions = memo(function Captions({ gapsFromCode }: { gapsFromCode: string | undefined }): ReactElement {
  const { styles, layout, t, wording, type } = useTable();
  const caption = (column: Column): string => {
    if (column === 'part1' || column === 'part2' || column === 'part3')
      return wording.part(type, Number(column.at(-1)));
    return column === 'gap' && gapsFromCode ? t('gapsFromCaption', { code: gapsFromCode }) : t(`column.${column}`);
  };
  return (
    <View aria-hidden style={styles.captions}>
      {layout.cells.map((cell) => (
        <Text key={cell.column} allowFontScaling={false} style={[styles.caption, placeOf(cell, layout.scale)]}>
          {caption(cell.column)}
        </Text>
      ))}
    </View>
  );
});
