import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Stage } from '../../../../timing/results/model';
import { Glyph, type GlyphName } from '../../../components/Glyph';
import { IconAction } from '../../../components/IconAction';
import { Picker } from '../../../components/Picker';
import { Segmented } from '../../../components/Segmented';
import { Words } from '../../../components/Words';
import { season as styles } from '../../../styles/season.styles';
import { table } from '../../../styles/standings.styles';
import { useStandingsWording } from './useStandingsWording';

const VIEWS = ['table', 'chart'] as const;
export type StandingsView = (typeof VIEWS)[number];

const BASIS_ICONS: Record<Stage['basis'] | 'incomplete', GlyphName> = {
  settled: 'checkmark-circle-outline',
  provisional: 'time-outline',
  summed: 'calculator-outline',
  incomplete: 'alert-circle-outline',
};

interface Props {
  stages: Stage[];
  index: number;
  onStage: (sessionKey: number) => void;
  view: StandingsView;
  onView: (view: StandingsView) => void;
}

/** Names the race that the tables follow, says how sure they are, and steps through the season. */
export function StageHeader({ stages, index, onStage, view, onView }: Props): ReactElement {
  const { t } = useTranslation(['standings', 'season']);
  const words = useStandingsWording();
  const stage = stages[index]!;
  const basis = stage.complete ? stage.basis : 'incomplete';
  const step = (by: -1 | 1): ReactElement => {
    const target = stages[index + by];
    return (
      <IconAction
        testID={by < 0 ? 'stage-earlier' : 'stage-later'}
        icon={by < 0 ? 'chevron-back' : 'chevron-forward'}
        label={by < 0 ? t('earlier') : t('later')}
        disabled={!target}
        onPress={() => target && onStage(target.sessionKey)}
      />
    );
  };

  return (
    <View style={styles.tightStack}>
      <View style={styles.cells}>
        {step(-1)}
        <View style={styles.grow}>
          <Picker
            testID="stage-picker"
            label={t('stage')}
            face={words.after(stage)}
            options={stages.map((option) => ({ value: option.sessionKey, label: words.short(option) }))}
            value={stage.sessionKey}
            onChange={onStage}
          />
        </View>
        {step(1)}
      </View>
      <View style={styles.row}>
        <View style={[table.facts, styles.grow]}>
          {stage.round !== null && (
            <Words size="caption" tone="ash" caps>
              {t('season:round', { round: stage.round })}
            </Words>
          )}
          <View style={table.tag}>
            <Glyph name={BASIS_ICONS[basis]} size={16} tone="mist" />
            <Words testID="standings-basis" size="caption" tone="mist" caps bold>
              {t(`basis.${basis}.label`)}
            </Words>
          </View>
        </View>
        <Segmented
          accent="lime"
          label={t('view.label')}
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`), testID: `standings-${value}` }))}
          value={view}
          onChange={onView}
        />
      </View>
    </View>
  );
}
