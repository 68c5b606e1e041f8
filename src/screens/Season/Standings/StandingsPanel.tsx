import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StandingKind, StandingsReport } from '../../../../timing/results/model';
import { standingsAfter } from '../../../../timing/results/standings';
import { FailureNotice } from '../../../components/FailureNotice';
import { NoticePanel } from '../../../components/NoticePanel';
import { Remark } from '../../../components/Remark';
import { ResultCover } from '../../../components/ResultCover';
import { Words } from '../../../components/Words';
import { useCover } from '../../../hooks/useCover';
import type { StandingsQuery } from '../../../hooks/useSeason';
import { season as styles } from '../../../styles/season.styles';
import { LeaderCard } from './LeaderCard';
import { PointsByRound } from './PointsByRound';
import { StageHeader, type StandingsView } from './StageHeader';
import { StandingsRemarks } from './StandingsRemarks';
import { StandingsTable } from './StandingsTable';

const Championship = memo(function Championship({
  report,
  kind,
}: {
  report: StandingsReport;
  kind: StandingKind;
}): ReactElement {
  const { t } = useTranslation(['standings', 'common']);
  const { history } = report;
  const [chosenKey, setChosenKey] = useState<number | null>(null);
  const [view, setView] = useState<StandingsView>('table');
  const chosenIndex = history.stages.findIndex(({ sessionKey }) => sessionKey === chosenKey);
  const index = chosenIndex < 0 ? history.stages.length - 1 : chosenIndex;
  const stages = useMemo(() => history.stages.slice(0, index + 1), [history, index]);
  const rows = useMemo(() => standingsAfter(history, index, kind), [history, index, kind]);
  const stage = stages[index]!;
  // Whoever has seen one table knows the races before it, but not those after.
  const { covered, reveal } = useCover(index, (seen) => index <= seen);

  return (
    <>
      <StageHeader stages={history.stages} index={index} onStage={setChosenKey} view={view} onView={setView} />
      {covered ? (
        <ResultCover label={t('show')} onReveal={reveal} />
      ) : rows.length === 0 ? (
        <NoticePanel compact icon="eye-off-outline" title={t('common:notPublished')} />
      ) : (
        <>
          {!stage.complete && <Remark icon="alert-circle-outline" text={t('basis.incomplete.remark')} />}
          {stage.complete && view === 'table' && <LeaderCard rows={rows} stage={stage} />}
          {view === 'table' ? (
            <StandingsTable rows={rows} kind={kind} stages={stages} drivers={history.drivers} />
          ) : (
            <PointsByRound key={kind} rows={rows} kind={kind} stages={stages} />
          )}
        </>
      )}
      <StandingsRemarks report={report} stage={stage} />
    </>
  );
});

interface Props {
  query: StandingsQuery;
  kind: StandingKind;
}

export function StandingsPanel({ query: { data, failure, refresh, lastYear }, kind }: Props): ReactElement {
  const { t } = useTranslation('standings');

  function content(): ReactElement {
    if (data?.history.stages.length) return <Championship report={data} kind={kind} />;
    const code = failure ?? data?.failure?.code;
    if (code) return <FailureNotice compact code={code} accent="lime" onRetry={refresh} />;
    if (!data) return <NoticePanel busy compact title={t('loading')} />;
    return (
      <NoticePanel testID="no-standings" icon="trophy-outline" title={t('none.title')} message={t('none.advice')} />
    );
  }

  return (
    <View testID="standings" style={styles.stack}>
      {lastYear !== null && (
        <Words testID="last-season" size="caption" tone="lime" caps bold>
          {t('lastSeason', { year: lastYear })}
        </Words>
      )}
      {content()}
    </View>
  );
}
