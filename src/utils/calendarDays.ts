import type { TFunction } from 'i18next';
import { isTesting, type Meeting, type Session } from '../../timing/model/calendar';
import type { Wording } from '../i18n/wording';

const DAY_MS = 86_400_000;

export const SESSION_TIME: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
};

/** Midnight on the device, since a bare date has no zone. */
const startOfDay = (day: string): number => new Date(`${day}T00:00:00`).getTime();

/** `12–14 Mar`, or `Mar 12–14`. Hermes has no `formatRange`. */
export function meetingDays({ startDate, endDate }: Pick<Meeting, 'startDate' | 'endDate'>, wording: Wording): string {
  const written = (day: string): string =>
    wording.date(startOfDay(day), { day: 'numeric', month: 'short' }).replaceAll(' ', '\u00a0');
  if (startDate === endDate) return written(endDate);
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) return `${written(startDate)} – ${written(endDate)}`;
  return written(endDate).replace(/\d+/, (lastDay) => `${Number(startDate.slice(8))}–${lastDay}`);
}

export interface NextUp {
  meeting: Meeting;
  /** Null while only the weekend's dates are known. */
  session: Session | null;
  startMs: number;
}

export function nextUp(meetings: readonly Meeting[], nowMs: number): NextUp | null {
  for (const meeting of meetings) {
    const session = meeting.sessions.find(({ status, end }) => status === 'upcoming' && Date.parse(end) > nowMs);
    if (session) return { meeting, session, startMs: Date.parse(session.start) };
    const raceToCome = !isTesting(meeting.name) && !meeting.sessions.some(({ type }) => type === 'race');
    if (raceToCome && startOfDay(meeting.endDate) + DAY_MS > nowMs) {
      return { meeting, session: null, startMs: startOfDay(meeting.startDate) };
    }
  }
  return null;
}

/** The session and its time, or only the weekend's days. */
export function whenNext({ meeting, session }: NextUp, wording: Wording, t: TFunction<'season'>): string {
  return session
    ? `${wording.sessionName(session.name)} · ${wording.date(session.start, SESSION_TIME)}`
    : t('next.unconfirmed', { days: meetingDays(meeting, wording) });
}

/** `d:hh:mm:ss`. */
export function formatCountdown(leftMs: number): string {
  const wholeMs = Math.ceil(Math.max(0, leftMs) / 1000) * 1000;
  return `${Math.floor(wholeMs / DAY_MS)}:${new Date(wholeMs % DAY_MS).toISOString().slice(11, 19)}`;
}
