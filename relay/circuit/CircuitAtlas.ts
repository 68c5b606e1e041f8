import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { buildCircuit } from '../../timing/circuit/buildCircuit';
import { lapSourceOf } from '../../timing/circuit/lapSource';
import { circuitLayoutSchema, type CircuitLayout } from '../../timing/circuit/layout';
import { FIRST_YEAR, type SeasonId, type SessionHeader, type SessionType } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import { Timeline } from '../../timing/replay/Timeline';
import { SharedWork } from '../access/SharedWork';
import type { Catalogue, Replays, Sources, Store, ViewerToken } from '../ports';

/** Raise it when the stored shape, the builder or the table of figures changes. */
export const CIRCUIT_STORE_VERSION = 1;

/** Looking at a session means downloading it, so one request looks at only so many. */
const MOST_SESSIONS = 6;
/** Qualifying has the cleanest laps and many runs through the pits. */
const PREFERENCE: readonly SessionType[] = ['qualifying', 'sprint_qualifying', 'practice', 'sprint', 'race'];

const entrySchema = z.object({ layout: circuitLayoutSchema, surveyed: z.array(z.number()) });
type Entry = z.infer<typeof entrySchema>;

export interface CircuitPorts {
  sources: Sources;
  catalogue: Catalogue;
  replays: Replays;
  store: Store;
}

export interface CircuitRequest {
  season: SeasonId;
  circuitKey: number;
  /** The session that the viewer is opening, which is being prepared anyway. */
  sessionKey?: number;
  token: ViewerToken;
}

/** One request's search, which goes on past a session or a year that cannot be read. */
interface Search extends CircuitRequest {
  sessionsLeft: number;
  obstacle?: Failure;
}

const pitLaneQuality = ({ pitLane, pitLaneMeasured }: CircuitLayout): number =>
  Number(pitLane.length > 0) + Number(pitLaneMeasured);

/** Draws each circuit once for each year, from whichever session there has positions. */
export class CircuitAtlas {
  private readonly work = new SharedWork<CircuitLayout>();
  /** Sessions that gave no line. They are tried again later, since the archive fills in late. */
  private readonly barren = new LRUCache<string, true>({ max: 1000, ttl: 10 * 60_000 });

  constructor(private readonly ports: CircuitPorts) {}

  layout(request: CircuitRequest): Promise<CircuitLayout> {
    const { season, circuitKey, sessionKey, token } = request;
    return this.work.run(`${season}/${circuitKey}/${sessionKey}`, token, async () => {
      const search: Search = { ...request, sessionsLeft: MOST_SESSIONS };
      for (const year of seasonsToSearch(season)) {
        const layout = await this.layoutIn(year, search);
        if (layout) return { ...layout, borrowed: year !== season };
      }
      throw (
        search.obstacle ??
        new Failure('notPublished', `No session at circuit ${circuitKey} has positions to draw it from.`)
      );
    });
  }

  private async layoutIn(season: SeasonId, search: Search): Promise<CircuitLayout | null> {
    const { sources, catalogue, store } = this.ports;
    const { circuitKey, token } = search;
    const key = `${sources.of(season).scope}/${season}/${circuitKey}`;
    const stored = await store.read(key, entrySchema);
    const opening = season === search.season ? search.sessionKey : undefined;

    // A stored line is drawn again only for the sake of a pit lane, and only from a session that costs nothing more.
    const isSettled = ({ layout, surveyed }: Entry) =>
      layout.pitLaneMeasured || opening === undefined || surveyed.includes(opening);
    if (stored && isSettled(stored)) return stored.layout;
    const keep = async (sessionKey: number, drawn: CircuitLayout) => {
      const layout = stored && pitLaneQuality(stored.layout) >= pitLaneQuality(drawn) ? stored.layout : drawn;
      await store.write(key, { layout, surveyed: [...(stored?.surveyed ?? []), sessionKey] } satisfies Entry);
      return layout;
    };

    const own = opening === undefined ? null : await this.survey(season, opening, search);
    if (own) return keep(opening!, own);
    if (stored) return stored.layout;

    const sessions =
      search.sessionsLeft > 0 ? await attempt(search, () => catalogue.archivedSessions(season, token)) : null;
    for (const session of bestFirst(sessions ?? [], circuitKey)) {
      const drawn = session.key === opening ? null : await this.survey(season, session.key, search);
      if (drawn) return keep(session.key, drawn);
    }
    return null;
  }

  private async survey(season: SeasonId, sessionKey: number, search: Search): Promise<CircuitLayout | null> {
    const { replays } = this.ports;
    const { circuitKey, token } = search;
    const name = `${season}/${sessionKey}/${circuitKey}`;
    if (this.barren.has(name) || search.sessionsLeft === 0) return null;
    return attempt(search, async () => {
      const manifest = await replays.manifest(season, sessionKey, token);
      search.sessionsLeft--;
      const usable = manifest.session.circuitKey === circuitKey && manifest.topics.includes('positions');
      const source = lapSourceOf(Timeline.from(manifest), (index) => replays.chunk(season, sessionKey, index, token));
      const layout = usable ? await buildCircuit(circuitKey, source) : null;
      if (!layout) this.barren.set(name, true);
      return layout;
    });
  }
}

/** Null where the step finds nothing. Once the sport refuses or fails, the search goes on among stored circuits only. */
async function attempt<T>(search: Search, step: () => Promise<T>): Promise<T | null> {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    if (error.code !== 'unknown' && error.code !== 'notPublished')
      Object.assign(search, { obstacle: error, sessionsLeft: 0 });
    return null;
  }
}

/** The season itself, then the others from the nearest. The demo never borrows. */
function seasonsToSearch(season: SeasonId): SeasonId[] {
  if (season === 'demo') return [season];
  const years = Array.from({ length: new Date().getUTCFullYear() - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
  return [
    season,
    ...years.filter((year) => year !== season).sort((a, b) => Math.abs(a - season) - Math.abs(b - season)),
  ];
}

const bestFirst = (sessions: readonly SessionHeader[], circuitKey: number): SessionHeader[] =>
  sessions
    .filter((session) => session.circuitKey === circuitKey)
    .sort((a, b) => PREFERENCE.indexOf(a.type) - PREFERENCE.indexOf(b.type));
