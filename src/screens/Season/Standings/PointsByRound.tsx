import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Stage, StandingKind } from '../../../../timing/results/model';
import type { Standing } from '../../../../timing/results/standings';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { Segmented } from '../../../components/Segmented';
import { TeamStripe } from '../../../components/TeamStripe';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import { season } from '../../../styles/season.styles';
import { chart as styles } from '../../../styles/standings.styles';
import { chartColumns, MEASURES, type Measure } from './chartLayout';
import { PointsChart } from './PointsChart';
import { useStandingsWording } from './useStandingsWording';

const LINES_AT_FIRST = 5;

interface SwitchProps {
  row: Standing;
  value: number;
  shown: boolean;
  onPress: () => void;
}

function LineSwitch({ row, value, shown, onPress }: SwitchProps): ReactElement {
  const { t } = useTranslation();
  const words = useStandingsWording();
  const Label = row.kind === 'driver' ? Figure : Words;
  return (
    <Touch
      role="checkbox"
      aria-checked={shown}
      aria-label={t('labelled', { label: words.name(row), value: words.figure(value) })}
      testID={`chart-toggle-${row.id}`}
      onPress={onPress}
      style={[styles.chip, row.kind === 'constructor' && styles.teamChip]}
    >
      <View style={[styles.chipFace, shown && styles.chipOn]}>
        <TeamStripe colour={row.teamColour} />
        <Label size="caption" bold={shown} tone={shown ? 'chalk' : 'ash'} style={season.grow}>
          {row.id}
        </Label>
        <Figure size="caption" tone={shown ? 'chalk' : 'ash'}>
          {words.figure(value)}
        </Figure>
      </View>
    </Touch>
  );
}

interface Props {
  rows: Standing[];
  kind: StandingKind;
  stages: Stage[];
}

/** The chart, and under it a switch for each line, which also gives its value at the round pointed at. */
export function PointsByRound({ rows, kind, stages }: Props): ReactElement {
  const { t } = useTranslation('standings');
  const words = useStandingsWording();
  const [measure, setMeasure] = useState<Measure>('points');
  const [picked, setPicked] = useState<string[] | null>(null);
  const [pointed, setPointed] = useState<{ x: number; stageCount: number } | null>(null);
  const shownIds = picked ?? rows.slice(0, LINES_AT_FIRST).map(({ id }) => id);
  const columns = chartColumns(stages, kind, measure);
  const read = columns.find(({ x }) => x === pointed?.x && stages.length === pointed.stageCount) ?? columns.at(-1)!;
  const toggle = (id: string): void =>
    setPicked(shownIds.includes(id) ? shownIds.filter((other) => other !== id) : [...shownIds, id]);

  return (
    <Card style={styles.card}>
      <View style={season.row}>
        <View style={season.grow}>
          <Words role="heading" size="caption" tone="ash" caps bold>
            {t(`chart.caption.${measure}`)}
          </Words>
          <Words testID="chart-round" tone="mist">
            {read.stage && words.short(read.stage)}
          </Words>
        </View>
        <Segmented
          label={t('chart.measure.label')}
          options={MEASURES.map((value) => ({ value, label: t(`chart.measure.${value}`), testID: `chart-${value}` }))}
          value={measure}
          onChange={setMeasure}
        />
      </View>
      <PointsChart
        rows={rows.filter(({ id }) => shownIds.includes(id))}
        columns={columns}
        read={read}
        onPoint={({ x }) => setPointed({ x, stageCount: stages.length })}
      />
      <View style={styles.chips}>
        {rows.map((row) => (
          <LineSwitch
            key={row.id}
            row={row}
            value={read.valueFor(row.id)}
            shown={shownIds.includes(row.id)}
            onPress={() => toggle(row.id)}
          />
        ))}
      </View>
    </Card>
  );
}
