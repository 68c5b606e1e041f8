import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { asItStands } from '../../../timing/results/asItStands';
import type { StandingKind } from '../../../timing/results/model';
import { ColumnCaptions } from '../../components/ColumnCaptions';
import { UnderlineTabs } from '../../components/common/UnderlineTabs';
import { EntrantLine } from '../../components/EntrantLine';
import { Figure } from '../../components/Figure';
import { NoticePanel } from '../../components/NoticePanel';
import { Remark } from '../../components/Remark';
import { TopicGate } from '../../components/TopicGate';
import { useSeasonsDrivers } from '../../hooks/useSeason';
import { useSessionFrame } from '../../hooks/useSessionFrame';
import { useWording } from '../../hooks/useWording';
import { useReplayStore } from '../../store/useReplayStore';
import { table } from '../../styles/standings.styles';
import { useStandingsWording } from '../Season/Standings/useStandingsWording';

const KINDS = ['driver', 'constructor'] as const;

function Tables(): ReactElement {
  const { t } = useTranslation(['standings', 'season']);
  const wording = useWording();
  const words = useStandingsWording();
  const championship = useSessionFrame((state) => state.championship);
  const drivers = useSessionFrame((state) => state.drivers);
  const [kind, setKind] = useState<StandingKind>('driver');
  // Of a driver who is not in this race the feed gives only the number, so the name comes from the season's others.
  const someoneAbsent = championship?.drivers.some(({ id }) => !drivers[id]);
  const season = useReplayStore(({ source }) => source?.season ?? null);
  const everyone = useSeasonsDrivers(someoneAbsent ? season : null);
  if (!championship) return <NoticePanel icon="trophy-outline" title={t('now.notYet')} />;

  const rows = asItStands(championship, drivers, kind);
  return (
    <>
      <UnderlineTabs
        label={t('season:sections.label')}
        options={KINDS.map((value) => ({ value, label: t(`season:sections.${value}`), testID: `now-${value}` }))}
        value={kind}
        onChange={setKind}
      />
      <ScrollView testID="championship-now" tabIndex={0} contentContainerStyle={table.pane}>
        <Remark icon="flag-outline" text={t('now.remark')} />
        <View style={table.rows}>
          <ColumnCaptions
            lead={t(`columns.${kind}`)}
            columns={[
              [t('now.today'), table.narrowCell],
              [t('columns.points'), table.cell],
            ]}
          />
          {rows.map((row) => {
            const absent = row.name === null ? everyone.find(({ number }) => number === row.id) : null;
            const name = row.name ?? absent?.fullName ?? t('car', { number: row.id });
            return (
              <View
                key={row.id}
                accessible
                role="group"
                aria-label={words.sentence({ ...row, name })}
                testID={`now-row-${row.id}`}
                style={table.plate}
              >
                <EntrantLine
                  rank={row.ranked ? row.position : null}
                  movement={row.movement}
                  colour={absent?.teamColour ?? row.teamColour}
                  name={name}
                  kind={kind}
                  detail={row.name === null ? t('now.absent') : undefined}
                  share={row.points / (rows[0]?.points || 1)}
                >
                  <Figure testID="gained" size="caption" tone="sky" style={table.narrowCell}>
                    {words.signed(row.gained)}
                  </Figure>
                  <Figure testID="points" size="heading" bold style={table.cell}>
                    {wording.number(row.points)}
                  </Figure>
                </EntrantLine>
              </View>
            );
          })}
        </View>
      </ScrollView>
    </>
  );
}

/** The championship if the race or sprint ended at the playhead. */
export function ChampionshipNow(): ReactElement {
  return (
    <TopicGate topic="championship">
      <Tables />
    </TopicGate>
  );
}
