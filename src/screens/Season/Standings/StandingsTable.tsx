import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { History, Stage, StandingKind } from '../../../../timing/results/model';
import type { Standing } from '../../../../timing/results/standings';
import { ColumnCaptions } from '../../../components/ColumnCaptions';
import { EntrantLine } from '../../../components/EntrantLine';
import { Figure } from '../../../components/Figure';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import { useWording } from '../../../hooks/useWording';
import { season } from '../../../styles/season.styles';
import { table } from '../../../styles/standings.styles';
import { StandingDetail } from './StandingDetail';
import { useStandingsWording } from './useStandingsWording';

interface RowProps {
  row: Standing;
  everyRaceKnown: boolean;
  open: boolean;
  onPress: () => void;
}

function StandingRow({ row, everyRaceKnown, open, onPress }: RowProps): ReactElement {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const words = useStandingsWording();
  const counted = (what: 'wins' | 'podiums'): string[] =>
    row[what] > 0 ? [t(what, { count: row[what], value: `${row[what]}${everyRaceKnown ? '' : '+'}` })] : [];
  const details = [...(row.kind === 'driver' ? [row.teamName] : []), ...counted('wins'), ...counted('podiums')];
  const behind = row.gapToLeader > 0 ? t('spoken.behind', { gap: wording.number(row.gapToLeader) }) : '';

  return (
    <Touch aria-expanded={open} aria-label={words.sentence(row, [behind, ...details])} onPress={onPress}>
      <EntrantLine
        rank={row.ranked ? row.position : null}
        movement={row.movement}
        colour={row.teamColour}
        name={row.name}
        detail={details.filter(Boolean).join(' · ')}
        share={row.points / (row.points + row.gapToLeader || 1)}
      >
        <Figure testID="gained" size="caption" tone="sky" style={table.narrowCell}>
          {words.signed(row.gained)}
        </Figure>
        <View>
          <Figure testID="points" size="heading" bold style={table.cell}>
            {wording.number(row.points)}
          </Figure>
          {row.gapToLeader > 0 && (
            <Figure testID="behind" size="caption" tone="ash" style={table.cell}>
              {words.signed(-row.gapToLeader)}
            </Figure>
          )}
        </View>
      </EntrantLine>
    </Touch>
  );
}

interface Props {
  rows: Standing[];
  kind: StandingKind;
  /** Up to the one shown. */
  stages: Stage[];
  drivers: History['drivers'];
}

export function StandingsTable({ rows, kind, stages, drivers }: Props): ReactElement {
  const { t } = useTranslation('standings');
  const [openId, setOpenId] = useState<string | null>(null);
  const everyRaceKnown = stages.at(-1)?.everyRaceKnown ?? false;
  const firstOut = rows[0]?.title === 'contender' && rows.find(({ title }) => title === 'out');

  return (
    <View testID={`standings-${kind}`} style={table.rows}>
      <ColumnCaptions
        lead={t(`columns.${kind}`)}
        columns={[
          [t('columns.round'), table.narrowCell],
          [t('columns.points'), table.cell],
        ]}
      />
      {rows.map((row) => {
        const open = row.id === openId;
        return (
          <Fragment key={row.id}>
            {row === firstOut && (
              <View testID="title-cut" style={table.cutLine}>
                <View style={table.cutRule} />
                <Words size="caption" tone="ash" caps style={season.shrink}>
                  {t('title.out')}
                </Words>
                <View style={table.cutRule} />
              </View>
            )}
            <View testID={`standing-${row.id}`} style={[table.plate, open && table.opened]}>
              <StandingRow
                row={row}
                everyRaceKnown={everyRaceKnown}
                open={open}
                onPress={() => setOpenId(open ? null : row.id)}
              />
              {open && <StandingDetail row={row} stages={stages} drivers={drivers} />}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}
