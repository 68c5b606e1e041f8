import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Stage } from '../../../../timing/results/model';
import type { Standing } from '../../../../timing/results/standings';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { FigureCell } from '../../../components/FigureCell';
import { Glyph } from '../../../components/Glyph';
import { Words } from '../../../components/Words';
import { useWording } from '../../../hooks/useWording';
import { season } from '../../../styles/season.styles';
import { leaderCard as styles } from '../../../styles/standings.styles';
import { useStandingsWording } from './useStandingsWording';

interface Props {
  rows: Standing[];
  stage: Stage;
}

function Livery({ colour }: { colour: string }): ReactElement {
  return (
    <View aria-hidden style={styles.livery}>
      <Svg width="100%" height="100%" viewBox="0 0 48 10" preserveAspectRatio="none">
        <Path d="M0 0h28l-18 10h-10z" fill={colour} />
        <Path d="M32 0h8l-18 10h-8z" fill={colour} opacity={0.6} />
        <Path d="M44 0h4l-18 10h-4z" fill={colour} opacity={0.35} />
      </Svg>
    </View>
  );
}

/** Who has the title, or who can still win it. Nothing when the remaining rounds are unknown. */
function TitleFight({ rows, stage: { toCome } }: Props): ReactElement | null {
  const { t } = useTranslation('standings');
  const [leader] = rows;
  if (!toCome || !leader?.title) return null;
  const { kind, name } = leader;
  const won = leader.title === 'champion';
  const count = rows.filter(({ title }) => title === 'contender').length;
  return (
    <View testID="title-fight" style={styles.title}>
      <Glyph name={won ? 'trophy' : 'trophy-outline'} tone="lime" />
      <View style={season.grow}>
        <Words bold>{won ? t('title.won', { name }) : t(`title.open.${kind}`, { count })}</Words>
        <Words size="caption" tone="mist">
          {toCome[kind] > 0 ? t('title.left', { count: toCome.races, points: toCome[kind] }) : t('title.over')}
        </Words>
      </View>
    </View>
  );
}

export function LeaderCard({ rows, stage }: Props): ReactElement | null {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const words = useStandingsWording();
  const [leader, second] = rows;
  if (!leader) return null;
  return (
    <Card testID="leader" style={season.flushCard}>
      <View accessible style={styles.top}>
        <Livery colour={leader.teamColour} />
        <View style={season.grow}>
          <Words size="caption" tone="lime" caps bold>
            {leader.title === 'champion' ? t('leader.champion') : t('leader.leading')}
          </Words>
          <Words size="title" bold>
            {words.name(leader)}
          </Words>
        </View>
        <View style={styles.points}>
          <Figure size="display" bold>
            {wording.number(leader.points)}
          </Figure>
          <Words size="caption" tone="ash" caps>
            {t('columns.points')}
          </Words>
        </View>
      </View>
      <View style={styles.cells}>
        <FigureCell caption={t('leader.lead')} value={words.signed(second?.gapToLeader ?? 0) || wording.number(0)} />
        <FigureCell ruled caption={t('columns.wins')} value={words.counted(leader.wins, stage)} />
        <FigureCell ruled caption={t('columns.podiums')} value={words.counted(leader.podiums, stage)} />
      </View>
      <TitleFight rows={rows} stage={stage} />
    </Card>
  );
}
