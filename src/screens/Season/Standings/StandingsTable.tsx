import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import type { History, Stage, StandingKind } from '../../../../timing/results/model';
import type { Standing } from '../../../../timing/results/standings';
import { ColumnCaptions } from '../../../components/ColumnCaptions';
import { EntrantLine } from '../../../components/EntrantLine';
import { Figure } from '../../../components/Figure';
import { Glyph } from '../../../components/Glyph';
import { Touch } from '../../../components/Touch';
import { Words } from '../../../components/Words';
import { useWording } from '../../../hooks/useWording';
import { season } from '../../../styles/season.styles';
import { table } from '../../../styles/standings.styles';
import { StandingDetail } from './StandingDetail';
import { useStandingsWording } from './useStandingsWording';

const HONOURS = ['wins', 'podiums'] as const;
const HONOUR_ICONS = { wins: 'trophy', podiums: 'podium' } as const;

function Honour({ what, text }: { what: (typeof HONOURS)[number]; text: string }): ReactElement {
  return (
    <View style={table.tag}>
      <Glyph name={HONOUR_ICONS[what]} size={12} tone="ash" />
      <Words testID={what} size="caption" tone="mist">
        {text}
      </Words>
    </View>
  );
}

interface RowProps {
  row: Standing;
  stage: Stage;
  pointsCell: TextStyle;
  open: boolean;
  onPress: () => void;
}

function StandingRow({ row, stage, pointsCell, open, onPress }: RowProps): ReactElement {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const words = useStandingsWording();
  const name = words.name(row);
  const team = row.kind === 'driver' ? row.teamName : '';
  const honours = HONOURS.filter((what) => row[what] > 0);
  const spokenHonours = honours.map((what) => t(what, { count: row[what], value: words.counted(row[what], stage) }));
  const behind = row.gapToLeader > 0 ? t('spoken.behind', { gap: wording.number(row.gapToLeader) }) : '';

  return (
    <Touch aria-expanded={open} onPress={onPress}>
      <View role="img" aria-label={words.sentence({ ...row, name }, [behind, team, ...spokenHonours])}>
        <EntrantLine
          rank={row.ranked ? row.position : null}
          movement={row.movement}
          colour={row.teamColour}
          name={name}
          kind={row.kind}
          detail={team}
          marks={honours.map((what) => (
            <Honour key={what} what={what} text={words.counted(row[what], stage)} />
          ))}
          share={row.points / (row.points + row.gapToLeader || 1)}
        >
          <Figure testID="gained" size="caption" tone="sky" style={table.narrowCell}>
            {words.signed(row.gained)}
          </Figure>
          <View>
            <Figure testID="points" size="heading" bold style={pointsCell}>
              {wording.number(row.points)}
            </Figure>
            {row.gapToLeader > 0 && (
              <Figure testID="behind" size="caption" tone="ash" style={table.cell}>
                {words.signed(-row.gapToLeader)}
              </Figure>
            )}
          </View>
        </EntrantLine>
      </View>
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
  const pointsCell = rows.every(({ points }) => Number.isInteger(points)) ? table.cell : table.halfPoints;
  const firstOut = rows[0]?.title === 'contender' && rows.find(({ title }) => title === 'out');

  return (
    <View testID={`standings-${kind}`} style={table.rows}>
      <ColumnCaptions
        lead={t(`columns.${kind}`)}
        columns={[
          [t('columns.round'), table.narrowCell],
          [t('columns.points'), pointsCell],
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
                stage={stages.at(-1)!}
                pointsCell={pointsCell}
                open={open}
                onPress={() => setOpenId(open ? null : row.id)}
              />
              {open && <StandingDetail row={row} stages={stages} drivers={drivers} totalCell={pointsCell} />}
            </View>
          </Fragment>
        );
      })}
      <View aria-hidden style={table.legend}>
        {HONOURS.map((what) => (
          <Honour key={what} what={what} text={t(`columns.${what}`)} />
        ))}
      </View>
    </View>
  );
}
