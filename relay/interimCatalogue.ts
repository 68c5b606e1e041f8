import { DEMO_YEAR } from '../stand-in/demo/identity';
import { readSessionInfo } from '../timing/feed/sessionInfo';
import { Failure } from '../timing/model/failure';
import { readJson } from './archive/readJson';
import type { Catalogue, Sources } from './ports';

/** Finds sessions by their own `SessionInfo`. The season's catalogue replaces it. */
export function interimCatalogue(sources: Sources): Catalogue {
  const archivedSessions: Catalogue['archivedSessions'] = async (season, token) => {
    const { archive } = sources.of(season);
    const year = season === 'demo' ? DEMO_YEAR : season;
    const listed = async (): Promise<string[]> => {
      const index = (await readJson(archive, `${year}/Index.json`, token)) as {
        Meetings: { Sessions: { Path?: string }[] }[];
      } | null;
      return index?.Meetings.flatMap((meeting) => meeting.Sessions.flatMap((session) => session.Path ?? [])) ?? [];
    };
    const paths = (await archive.sessionPaths?.(year)) ?? (await listed());
    const files = await Promise.all(paths.map((path) => archive.read(`${path}SessionInfo.json`, token)));
    return files.flatMap((file, at) =>
      file ? { ...readSessionInfo(JSON.parse(new TextDecoder().decode(file))), archivePath: paths[at]! } : [],
    );
  };
  return {
    archivedSessions,
    async findSession(season, sessionKey, token) {
      const header = (await archivedSessions(season, token)).find(({ key }) => key === sessionKey);
      if (!header) throw new Failure('unknown', `Season ${season} has no session ${sessionKey}.`);
      return header;
    },
  };
}
