import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import type { Outing, Stage } from '../../../../timing/results/model';
import { sum } from '../../../../timing/results/points';
import { outingsOf, type Standing } from '../../../../timing/results/standings';
import { Figure } from '../../../components/Figure';
import { Words } from '../../../components/Words';
import { useWording } from '../../../hooks/useWording';
import { season } from '../../../styles/season.styles';
import { table } from '../../../styles/standings.styles';
import { palette, type Tone } from '../../../styles/tokens';
import { useStandingsWording } from './useStandingsWording';

/** A place, or why there is none. */
function finishOf({ position, points, retired }: Outing): number | 'retired' | 'noPoints' | 'unknown' {
  if (retired && !points) return 'retired';
  return position ?? (points === 0 ? 'noPoints' : 'unknown');
}

/** The better the finish, the brighter its plate. */
function Finish({ outing, named }: { outing: Outing; named: boolean }): ReactElement {
  const { t } = useTranslation('standings');
  const finish = finishOf(outing);
  const placed = typeof finish === 'number';
  const onPodium = placed && finish <= 3;
  const fill: Tone = finish === 1 ? 'lime' : onPodium ? 'mist' : 'night';
  const written = placed ? finish : t(`detail.short.${finish}`);
  return (
    <View style={[table.finish, named && table.teamFinish, { backgroundColor: palette[fill] }]}>
      <Figure size="caption" bold={!!outing.points} tone={onPodium ? 'night' : outing.points ? 'chalk' : 'ash'}>
        {named ? `${outing.driverId} ${written}` : written}
      </Figure>
    </View>
  );
}

interface Props {
  row: Standing;
  stage: Stage;
  totalCell: TextStyle;
}

/** One race or sprint of a driver or a team: where they finished, what they scored, and their total after it. */
export function StageResult({ row, stage, totalCell }: Props): ReactElement {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const words = useStandingsWording();
  const named = row.kind === 'constructor';
  const outings = outingsOf(stage, row.kind, row.id);
  const absent = stage.outings.length > 0 ? t('detail.absent') : t('detail.unknown');
  const gained = words.signed(sum(outings.map(({ points }) => points ?? 0)));
  const total = stage.after[row.kind].find(({ id }) => id === row.id)?.points ?? 0;

  // A sprint shares its number with the race above it.
  const place =
    stage.type === 'sprint' && stage.round ? wording.sessionName('Sprint') : words.short({ ...stage, round: null });

  const finishes = outings.map((outing) => {
    const finish = finishOf(outing);
    const said = typeof finish === 'number' ? wording.ordinal(finish) : t(`detail.${finish}`);
    return named ? `${outing.driverId} ${said}` : said;
  });
  const spoken = [
    words.event(stage),
    finishes.join(', ') || absent,
    gained,
    t('points', { count: total, value: wording.number(total) }),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join(', ')}
      testID={`outing-${stage.sessionKey}`}
      style={table.outing}
    >
      {stage.round !== null && (
        <Figure size="caption" tone="ash" style={table.round}>
          {stage.round}
        </Figure>
      )}
      <View style={season.grow}>
        <Words size="caption" tone={stage.type === 'race' ? 'chalk' : 'ash'}>
          {place}
        </Words>
        {outings.length === 0 && (
          <Words size="caption" tone="ash">
            {absent}
          </Words>
        )}
      </View>
      <View style={table.finishes}>
        {outings.map((outing) => (
          <Finish key={outing.driverId} outing={outing} named={named} />
        ))}
      </View>
      <Figure size="caption" tone="sky" style={table.narrowCell}>
        {gained}
      </Figure>
      <Figure bold style={totalCell}>
        {wording.number(total)}
      </Figure>
    </View>
  );
}
