import { formatLapTime } from '../../../utils/lapTime';
import { isOut, placesGained, rankingLap, type RowFacts } from './rowFacts';
import type { Table } from './tableContext';

export const partName = ({ t, type }: Pick<Table, 't' | 'type'>, part: number | null): string =>
  t(type === 'sprint_qualifying' ? 'sprintPart' : 'part', { part: part ?? 1 });

/** The row as a screen reader says it. */
export function rowSentence(facts: RowFacts, table: Table): string {
  const { t, wording, racing } = table;
  const { line, driver, gap, activity, dropZone, fastest, penalty, investigated } = facts;
  const [gained, bestLap] = [placesGained(line), rankingLap(line)];
  const lastLapRank =
    line.lastLapStatus === 'overallBest' || line.lastLapStatus === 'personalBest' ? line.lastLapStatus : null;
  const clauses = [
    wording.ordinal(line.position),
    driver.fullName,
    driver.teamName,
    activity && t(`spoken.activity.${activity}`, { part: partName(table, line.qualiPart) }),
    dropZone && t('spoken.dropZone'),
    !racing && bestLap !== null && t('spoken.bestLap', { time: formatLapTime(bestLap) }),
    gap !== '' && (gap.startsWith('LAP') ? t('spoken.leading') : t('spoken.gap', { gap: wording.gap(gap) })),
    line.position > 1 && line.interval !== '' && t('spoken.interval', { gap: wording.gap(line.interval) }),
    line.lastLap !== null && !isOut(facts) && t('spoken.lastLap', { time: formatLapTime(line.lastLap) }),
    lastLapRank && !isOut(facts) && t(`spoken.${lastLapRank}`),
    line.tyreAge !== null && t('spoken.tyre', { compound: wording.compound(line.compound), count: line.tyreAge }),
    racing && t('spoken.stops', { count: line.stops }),
    gained !== 0 && t(gained > 0 ? 'spoken.gained' : 'spoken.lost', { count: Math.abs(gained) }),
    racing && fastest && t('spoken.fastestLap'),
    typeof penalty === 'number' ? t('spoken.timePenalty', { count: penalty }) : penalty && t(`spoken.${penalty}`),
    investigated && t('spoken.investigated'),
  ];
  return `${clauses.filter(Boolean).join(', ')}.`;
}
