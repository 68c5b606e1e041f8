import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { keyOf, seasonOf, tokenOf } from '../http/request';
import type { Catalogue, OnAir, Sources } from '../ports';
import type { Log } from '../runtime/log';
import { JsonStore } from '../store/JsonStore';
import { FlagRecords } from './FlagRecords';
import { openCalendar } from './ownersCalendar';
import type { Asker } from './Remembered';
import { SeasonCatalogue } from './SeasonCatalogue';
import { SeasonReports } from './SeasonReports';

const STORE_VERSION = 1;
/** Long enough to read what is on disk. */
const PARTIAL_PATIENCE_MS = 150;

export interface SeasonsOptions {
  sources: Sources;
  onAir: OnAir;
  dataDir: string;
  /** An iCalendar file or address. */
  calendar?: string;
  log: Log;
}

/** With `?partial`, the answer holds what is ready and says whether more is coming. */
function askerOf(request: FastifyRequest): Asker {
  const partial = 'partial' in (request.query as object);
  return { token: tokenOf(request), deadlineMs: partial ? performance.now() + PARTIAL_PATIENCE_MS : Infinity };
}

/** Calendars, results and standings. */
export async function openSeasons(
  options: SeasonsOptions,
): Promise<{ catalogue: Catalogue; routes: FastifyPluginAsync }> {
  const { sources, onAir, dataDir, log } = options;
  const store = new JsonStore(dataDir, 'seasons', STORE_VERSION, log);
  const calendar = options.calendar ? await openCalendar(options.calendar, log) : undefined;
  const catalogue = new SeasonCatalogue({ sources, store, onAir, calendar, log });
  const reports = new SeasonReports(catalogue, new FlagRecords(store));

  const routes: FastifyPluginAsync = async (app) => {
    app.get('/api/seasons/:year', (request) => reports.season(seasonOf(request), askerOf(request)));
    app.get('/api/seasons/:year/standings', (request) => reports.standings(seasonOf(request), tokenOf(request)));
    app.get('/api/seasons/:year/archive', async (request) => ({
      sessions: await catalogue.archivedSessions(seasonOf(request), tokenOf(request)),
    }));
    app.get('/api/seasons/:year/meetings/:meetingKey', (request) =>
      reports.meeting(seasonOf(request), keyOf(request, 'meetingKey'), tokenOf(request)),
    );
    app.get('/api/seasons/:year/sessions/:key/result', (request) =>
      reports.result(seasonOf(request), keyOf(request, 'key'), tokenOf(request)),
    );
  };
  return { catalogue, routes };
}
