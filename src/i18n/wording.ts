import type { TFunction } from 'i18next';
import type { SessionType } from '../../timing/model/calendar';
import type { Compound } from '../../timing/model/session';
import { remembered } from '../utils/remembered';

export interface Wording {
  /** A BCP 47 tag, such as `fr-CA`. */
  locale: string;
  /** In the device's time zone, unless the options name one. */
  date(when: string | number | Date, options: Intl.DateTimeFormatOptions): string;
  number(value: number, options?: Intl.NumberFormatOptions): string;
  /** `1st`, `1er`. */
  ordinal(place: number): string;
  /** Translates `+1 LAP` and `LAP 12`; times keep their timing-screen form. */
  gap(text: string): string;
  compound(compound: Compound): string;
  /** `Q2`, or `SQ2` in sprint qualifying. Before any has begun, the first. */
  part(type: SessionType, part: number | null): string;
  /** These four take the feed's English name, and keep one that they do not know. */
  sessionName(name: string): string;
  meetingName(name: string): string;
  country(name: string): string;
  /** As fans call it: `Spa`, `Bakou`. */
  circuit(name: string): string;
}

type NameGroup = 'session' | 'meeting' | 'country' | 'circuit';

const slug = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_');

export function createWording(t: TFunction<'names'>, locale: string): Wording {
  // Building an `Intl` formatter costs far more than using one.
  const dates = remembered((options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options));
  const numbers = remembered((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options));
  const namesOf = remembered((group: NameGroup) => new Map(Object.entries(t(group, { returnObjects: true }))));
  const named = (group: NameGroup, name: string): string => namesOf(group).get(slug(name)) ?? name;

  return {
    locale,
    date: (when, options) => dates(options).format(new Date(when)),
    number: (value, options = {}) => numbers(options).format(value),
    ordinal: remembered((place: number) => t('place', { count: place, ordinal: true })),
    gap(text) {
      const behind = /^\+(\d+) LAPS?$/.exec(text);
      if (behind) return t('lapsBehind', { count: Number(behind[1]) });
      return text.startsWith('LAP ') ? t('leaderLap', { lap: text.slice('LAP '.length) }) : text;
    },
    compound: remembered((compound: Compound) => t(`compound.${compound}`)),
    part: remembered((type: SessionType, part: number | null) =>
      t(type === 'sprint_qualifying' ? 'sprintPart' : 'part', { part: part ?? 1 }),
    ),
    sessionName(name) {
      const [, kind, number] = /^(Practice|Day) (\d+)$/.exec(name) ?? [];
      return number ? t(kind === 'Day' ? 'day' : 'practice', { number }) : named('session', name);
    },
    meetingName: (name) => named('meeting', name),
    country: (name) => named('country', name),
    circuit: (name) => named('circuit', name),
  };
}
