import { useTranslation } from 'react-i18next';
import type { Stage } from '../../../../timing/results/model';
import type { Standing } from '../../../../timing/results/standings';
import { useWording } from '../../../hooks/useWording';

type Named = Pick<Stage, 'meetingName' | 'type'>;
type Spoken = Pick<Standing, 'name' | 'position' | 'ranked' | 'points' | 'movement' | 'gained'>;

export interface StandingsWording {
  /** `Miami Grand Prix`, or its Sprint. */
  event(stage: Named): string;
  after(stage: Named): string;
  /** `R6 · Miami · Sprint`. */
  short(stage: Stage): string;
  /** `12`, `−3`. */
  figure(points: number): string;
  /** `+12`, `−3`; empty for none. */
  signed(points: number | null): string;
  /** `3`, or `3+` when some races could not be read. */
  counted(count: number, stage: Stage): string;
  /** The figures give only a number for a driver who is in none of the races read. */
  name(row: Standing): string;
  /** A row as a screen reader says it. */
  sentence(row: Spoken, more?: string[]): string;
}

export function useStandingsWording(): StandingsWording {
  const { t } = useTranslation('standings');
  const wording = useWording();
  const points = (count: number): string => t('points', { count, value: wording.number(count) });
  const figure = (value: number): string => `${value < 0 ? '−' : ''}${wording.number(Math.abs(value))}`;
  return {
    figure,
    event({ meetingName, type }) {
      const meeting = wording.meetingName(meetingName);
      return type === 'sprint' ? t('sprintOf', { meeting }) : meeting;
    },
    after: ({ meetingName, type }) =>
      t(type === 'sprint' ? 'afterSprint' : 'afterRace', { meeting: wording.meetingName(meetingName) }),
    short: ({ round, circuitName, type }) =>
      [
        round && t('roundShort', { round }),
        wording.circuit(circuitName),
        type === 'sprint' && wording.sessionName('Sprint'),
      ]
        .filter(Boolean)
        .join(' · '),
    signed: (value) => (value ? `${value > 0 ? '+' : ''}${figure(value)}` : ''),
    counted: (count, { everyRaceKnown }) => `${count}${everyRaceKnown ? '' : '+'}`,
    name: ({ name, driverNumber }) => (name === driverNumber ? t('car', { number: name }) : name),
    sentence: ({ name, position, ranked, movement, gained, ...row }, more = []) =>
      [
        ranked ? wording.ordinal(position) : t('spoken.unranked'),
        name,
        points(row.points),
        movement && t(movement > 0 ? 'spoken.up' : 'spoken.down', { count: Math.abs(movement) }),
        gained && t('spoken.gained', { points: points(gained) }),
        ...more,
      ]
        .filter(Boolean)
        .join(', '),
  };
}
