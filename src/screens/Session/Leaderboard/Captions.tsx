import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { partName } from './rowSentence';
import { useTable } from './tableContext';
import type { Column } from './tableLayout';

/** For the eye only: each row tells a screen reader what its figures are. */
export const Captions = memo(function Captions({ gapsFromCode }: { gapsFromCode: string | undefined }): ReactElement {
  const table = useTable();
  const { styles, layout, t } = table;
  const caption = (column: Column): string => {
    if (column === 'part1' || column === 'part2' || column === 'part3') return partName(table, Number(column.at(-1)));
    return column === 'gap' && gapsFromCode ? t('gapsFromCaption', { code: gapsFromCode }) : t(`column.${column}`);
  };
  return (
    <View aria-hidden style={styles.captions}>
      {layout.bands.map((band, index) => (
        <View key={index} style={styles.band}>
          {band.map(({ column }) => (
            <View key={column} style={[styles.columns[column], styles.unruled]}>
              <Text allowFontScaling={false} numberOfLines={1} style={styles.caption}>
                {caption(column)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});
