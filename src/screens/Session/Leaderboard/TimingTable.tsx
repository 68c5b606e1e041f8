import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { isQualifying, isRacing } from '../../../../timing/model/calendar';
import { useSessionFrame, useSessionSource } from '../../../hooks/useSessionFrame';
import { useWording } from '../../../hooks/useWording';
import { usePreferencesStore } from '../../../store/usePreferencesStore';
import { tableStyles } from '../../../styles/leaderboard.styles';
import { remembered } from '../../../utils/remembered';
import { Captions } from './Captions';
import { rowFactsReader } from './rowFacts';
import { rowSpeaker } from './rowSentence';
import { SlidingRows } from './SlidingRows';
import { TableContext, type Table } from './tableContext';
import { tableLayout, type TableLayout } from './tableLayout';

export function useTableLayout(width: number, height: number): TableLayout {
  const { type } = useSessionSource().header;
  const rows = useSessionFrame(({ lines }) => lines.length);
  const compact = usePreferencesStore(({ compactRows }) => compactRows);
  const { fontScale } = useWindowDimensions();
  const kind = isRacing(type) ? 'race' : isQualifying(type) ? 'qualifying' : 'practice';
  return useMemo(
    () => tableLayout({ kind, width, height, rows, compact, fontScale }),
    [kind, width, height, rows, compact, fontScale],
  );
}

interface Props extends Pick<Table, 'layout' | 'onPressRow'> {
  /** The car that gaps are counted from, in place of the leader. */
  gapsFrom: string | null;
}

export function TimingTable({ layout, gapsFrom, onPressRow }: Props): ReactElement {
  const { t: translate } = useTranslation('leaderboard');
  const wording = useWording();
  const { type } = useSessionSource().header;
  const gapsFromCode = useSessionFrame(({ drivers }) => drivers[gapsFrom ?? '']?.code);
  const table = useMemo((): Table => {
    // Rows say the same few things again and again, so each is translated once.
    const t = remembered(translate);
    const speech = { t, wording, type, racing: isRacing(type) };
    const factsAt = rowFactsReader(speech.racing, gapsFrom);
    return { ...speech, layout, styles: tableStyles(layout), factsAt, sentenceOf: rowSpeaker(speech), onPressRow };
  }, [type, layout, translate, wording, gapsFrom, onPressRow]);
  return (
    <TableContext value={table}>
      <Captions gapsFromCode={gapsFromCode} />
      <ScrollView testID="timing-rows" showsVerticalScrollIndicator={false}>
        <SlidingRows />
        {layout.rules.map((left) => (
          <View key={left} style={[table.styles.rule, { left }]} />
        ))}
      </ScrollView>
    </TableContext>
  );
}
