import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Stage, StandingKind } from '../../../../timing/results/model';
import type { Standing } from '../../../../timing/results/standings';
import { Card } from '../../../components/Card';
import { Glyph } from '../../../components/Glyph';
import { Words } from '../../../components/Words';
import { season as styles } from '../../../styles/season.styles';

interface Props {
  rows: Standing[];
  stage: Stage;
  kind: StandingKind;
}

/** Who has the title, or how many can still win it. Nothing when the remaining rounds are unknown. */
export function TitleFight({ rows, stage: { toCome }, kind }: Props): ReactElement | null {
  const { t } = useTranslation('standings');
  const [leader] = rows;
  if (!toCome || !leader?.title) return null;
  const won = leader.title === 'champion';
  const count = rows.filter(({ title }) => title === 'contender').length;
  return (
    <Card testID="title-fight" style={styles.row}>
      <Glyph name={won ? 'trophy' : 'trophy-outline'} size={24} tone="lime" />
      <View style={styles.grow}>
        <Words bold>{won ? t('title.won', { name: leader.name }) : t(`title.open.${kind}`, { count })}</Words>
        <Words size="caption" tone="mist">
          {toCome[kind] > 0 ? t('title.left', { count: toCome.races, points: toCome[kind] }) : t('title.over')}
        </Words>
      </View>
    </Card>
  );
}
