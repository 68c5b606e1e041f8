import type { TFunction } from 'i18next';
import type { SessionType } from '../../../../timing/model/calendar';
import type { Wording } from '../../../i18n/wording';
import { formatLapTime } from '../../../utils/lapTime';
import { placesGained, rankingLap, type RowFacts } from './rowFacts';

export interface Speech {
  t: TFunction<'leaderboard'>;
  wording: Wording;
  type: SessionType;
  racing: boolean;
}

/** Makes a function that gives a row as a screen reader says it. */
export function rowSpeaker({ t, wording, type, racing }: Speech): (facts: RowFacts) => string {
  const named = (name: 'bestLap' | 'gap' | 'interval' | 'lastLap', figure: string) =>
    figure && `${t(`spoken.${name}`)} ${figure}`;

  const compose = ({ line, driver, gap, activity, out, dropZone, fastest, penalty, investigated }: RowFacts) => {
    const gained = out ? 0 : placesGained(line);
    const lastLapRank = (['overallBest', 'personalBest'] as const).find((rank) => rank === line.lastLapStatus);
    const clauses = [
      wording.ordinal(line.position),
      driver.fullName,
      driver.teamName,
      activity && t(`spoken.activity.${activity}`, { part: wording.part(type, line.qualiPart) }),
      dropZone && t('spoken.dropZone'),
      !racing && named('bestLap', formatLapTime(rankingLap(line))),
      gap.startsWith('LAP') ? t('spoken.leading') : named('gap', wording.gap(gap)),
      line.position > 1 && named('interval', wording.gap(line.interval)),
      !out && named('lastLap', formatLapTime(line.lastLap)),
      !out && lastLapRank && t(`spoken.${lastLapRank}`),
      line.tyreAge !== null && t('spoken.tyre', { compound: wording.compound(line.compound), count: line.tyreAge }),
      racing && t('spoken.stops', { count: line.stops }),
      gained !== 0 && t(gained > 0 ? 'spoken.gained' : 'spoken.lost', { count: Math.abs(gained) }),
      racing && fastest && t('spoken.fastestLap'),
      typeof penalty === 'number' ? t('spoken.timePenalty', { count: penalty }) : penalty && t(`spoken.${penalty}`),
      investigated && t('spoken.investigated'),
    ];
    return `${clauses.filter(Boolean).join(', ')}.`;
  };
  const composed = new WeakMap<RowFacts, string>();
  return (facts) => composed.get(facts) ?? composed.set(facts, compose(facts)).get(facts)!;
}
