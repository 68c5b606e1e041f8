import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Stage, StandingKind } from '../../../../timing/results/model';
import type { Standing } from '../../../../timing/results/standings';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { TeamStripe } from '../../../components/TeamStripe';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import { useWording } from '../../../hooks/useWording';
import { table } from '../../../styles/standings.styles';
import { PointsChart } from './PointsChart';

const LINES_AT_FIRST = 5;

interface Props {
  rows: Standing[];
  kind: StandingKind;
  stages: Stage[];
}

/** The chart, and under it a switch for each line. */
export function PointsByRound({ rows, kind, stages }: Props): ReactElement {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const [picked, setPicked] = useState<string[] | null>(null);
  const shownIds = picked ?? rows.slice(0, LINES_AT_FIRST).map(({ id }) => id);
  const Label = kind === 'driver' ? Figure : Words;

  return (
    <Card caption={t('chart.caption')}>
      <PointsChart rows={rows.filter(({ id }) => shownIds.includes(id))} kind={kind} stages={stages} />
      <View style={table.chips}>
        {rows.map(({ id, name, teamColour, points }) => {
          const shown = shownIds.includes(id);
          return (
            <Touch
              key={id}
              role="checkbox"
              aria-checked={shown}
              aria-label={name}
              testID={`chart-toggle-${id}`}
              onPress={() => setPicked(shown ? shownIds.filter((other) => other !== id) : [...shownIds, id])}
              style={table.chip}
            >
              <View style={[table.chipFace, shown && table.chipOn]}>
                <TeamStripe colour={teamColour} />
                <Label size="caption" bold={shown} tone={shown ? 'chalk' : 'ash'}>
                  {id}
                </Label>
                <Figure size="caption" tone="ash">
                  {wording.number(points)}
                </Figure>
              </View>
            </Touch>
          );
        })}
      </View>
    </Card>
  );
}
