import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isQualifying, isRacing, type SessionType } from '../../../timing/model/calendar';
import type { Classified } from '../../../timing/results/model';
import { ColumnCaptions } from '../../components/ColumnCaptions';
import { EntrantLine } from '../../components/EntrantLine';
import { Figure } from '../../components/Figure';
import { Words } from '../../components/Words';
import { useWording } from '../../hooks/useWording';
import { table } from '../../styles/standings.styles';
import { formatLapTime } from '../../utils/lapTime';

const PARTS = [0, 1, 2];

interface Props {
  rows: Classified[];
  type: SessionType;
}

function PartTimes({ row, rows, type }: Props & { row: Classified }): ReactElement {
  const wording = useWording();
  return (
    <View style={table.parts}>
      {PARTS.map((part) => {
        const timeMs = row.partBests[part] ?? null;
        const best = timeMs !== null && rows.every((other) => (other.partBests[part] ?? Infinity) >= timeMs);
        return (
          <Figure key={part} testID={`part-${part + 1}`} size="caption" tone="ash" style={table.partCell}>
            {timeMs !== null && `${wording.part(type, part + 1)} `}
            <Figure size="caption" bold={best} tone={best ? 'sessionBest' : 'chalk'}>
              {formatLapTime(timeMs)}
            </Figure>
          </Figure>
        );
      })}
    </View>
  );
}

export const ClassificationTable = memo(function ClassificationTable({ rows, type }: Props): ReactElement {
  const { t } = useTranslation('grandPrix');
  const wording = useWording();
  const racing = isRacing(type);
  const inParts = isQualifying(type) && rows.some(({ partBests }) => partBests.some(Boolean));

  const lapsOf = ({ laps }: Classified): string => (laps === null ? '' : t('laps', { count: laps }));
  const detail = (row: Classified): string =>
    [row.driver.teamName, !racing && !inParts && lapsOf(row)].filter(Boolean).join(' · ');
  function outcome(row: Classified): string {
    if (row.penalised) return t('penalised');
    if (row.retired) return t('retired');
    return row.position === 1 ? t('winner') : wording.gap(row.gap);
  }
  // In qualifying, what counts is the time in the last part that the driver set one in.
  const timeOf = (row: Classified): string =>
    formatLapTime(row.partBests.findLast(Boolean) ?? row.bestLap) || t('noTime');

  return (
    <View testID="classification" style={table.rows}>
      <ColumnCaptions
        lead={t('columns.driver')}
        columns={
          racing
            ? [
                [t('columns.gap'), table.wideCell],
                [t('columns.points'), table.narrowCell],
              ]
            : [[t('columns.time'), table.wideCell]]
        }
      />
      {rows.map((row) => (
        <View key={row.driver.number} accessible testID={`classified-${row.driver.number}`} style={table.plate}>
          <EntrantLine
            rank={row.position}
            colour={row.driver.teamColour}
            name={row.driver.fullName}
            kind="driver"
            detail={detail(row)}
            marks={
              row.flagPosition !== null && (
                <Words size="caption" tone="mist">
                  {t('atFlag', { place: wording.ordinal(row.flagPosition) })}
                </Words>
              )
            }
          >
            {racing ? (
              <>
                <View>
                  <Figure testID="outcome" tone={row.retired || row.penalised ? 'ash' : 'chalk'} style={table.wideCell}>
                    {outcome(row)}
                  </Figure>
                  <Figure size="caption" tone="ash" style={table.wideCell}>
                    {lapsOf(row)}
                  </Figure>
                </View>
                <Figure testID="points" bold style={table.narrowCell}>
                  {row.points ? wording.number(row.points) : ''}
                </Figure>
              </>
            ) : (
              <View>
                <Figure testID="time" bold style={table.wideCell}>
                  {timeOf(row)}
                </Figure>
                <Figure size="caption" tone="ash" style={table.wideCell}>
                  {wording.gap(row.gap)}
                </Figure>
              </View>
            )}
          </EntrantLine>
          {inParts && <PartTimes row={row} rows={rows} type={type} />}
        </View>
      ))}
    </View>
  );
});
