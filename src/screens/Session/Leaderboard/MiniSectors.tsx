import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { MINI_SECTOR } from '../../../../timing/model/session';
import type { Column } from './arrangements';
import { useTable } from './tableContext';

/** Each best is a block of its own; the rest join into a line, which shows how far the car has come. */
const STRETCH = new RegExp(`[${MINI_SECTOR.personalBest}${MINI_SECTOR.overallBest}]|(.)\\1*`, 'g');

/** The mini-sectors under one sector's time. */
export const MiniSectors = memo(function MiniSectors(props: { column: Column; letters: string }): ReactElement {
  const { styles } = useTable();
  return (
    <View style={[styles.miniSectors, styles.boxes[props.column]]}>
      {props.letters.match(STRETCH)?.map((stretch, index) => (
        <View key={index} style={[styles.segments[stretch.charAt(0)], { flexGrow: stretch.length }]} />
      ))}
    </View>
  );
});
