import type { MeetingEntry, Season, SessionEntry, SessionInfo } from '../season';

export const BYTE_ORDER_MARK = '\uFEFF';

export const jsonFile = (value: unknown): Buffer => Buffer.from(BYTE_ORDER_MARK + JSON.stringify(value));

function seasonIndex(year: number, sessions: SessionInfo[]): object {
  const meetings = new Map<number, MeetingEntry & { Code: string; Sessions: SessionEntry[] }>();
  for (const { Meeting, Key, Type, Number, Name, StartDate, EndDate, GmtOffset, Path } of sessions) {
    const Code = `F1${year}${String(Meeting.Number ?? meetings.size + 1).padStart(2, '0')}`;
    const meeting = meetings.get(Meeting.Key) ?? { Sessions: [], ...Meeting, Code };
    meeting.Sessions.push({ Key, Type, Number, Name, StartDate, EndDate, GmtOffset, Path });
    meetings.set(Meeting.Key, meeting);
  }
  return { Year: year, Meetings: [...meetings.values()] };
}

const sessionIndex = (topics: string[]): object => ({
  Feeds: Object.fromEntries(
    topics.map((topic) => [topic, { KeyFramePath: `${topic}.json`, StreamPath: `${topic}.jsonStream` }]),
  ),
});

/** The files that the real host keeps about its sessions, worked out from those that are there. */
export async function indexFile(season: Season, path: string): Promise<object | null> {
  if (!/(Index|ArchiveStatus|^SessionInfo)\.json$/.test(path)) return null;
  const sessions = await season.sessions();
  const last = sessions.findLast((session) => session.Path);
  // A session that has not been run belongs to the season under way.
  const yearOf = (session: SessionInfo): number => Number((session.Path ?? last?.Path)?.slice(0, 4));

  if (last && path === 'SessionInfo.json') return { ...last, ArchiveStatus: { Status: 'Complete' } };
  if (last && path === 'Index.json') return { Years: [{ Year: yearOf(last), Path: `${yearOf(last)}/` }] };
  const ofYear = sessions.filter((session) => path === `${yearOf(session)}/Index.json`);
  if (ofYear[0]) return seasonIndex(yearOf(ofYear[0]), ofYear);
  for (const session of sessions) {
    if (path === `${session.Path}Index.json`) return sessionIndex(await season.topics(session));
    if (path === `${session.Path}ArchiveStatus.json`) return { Status: 'Complete' };
  }
  return null;
}
