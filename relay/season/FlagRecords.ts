import { SPARE_TIMING_TOPIC } from '../../timing/feed/FeedDecoder';
import { isRacing, type SessionHeader } from '../../timing/model/calendar';
import { readFlagRecord } from '../../timing/results/classification';
import { flagRecordSchema, type FlagRecord } from '../../timing/results/model';
import { readJson } from '../archive/readJson';
import type { Source, Store, ViewerToken } from '../ports';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './dates';
import { Remembered, type Asker, type Recalled } from './Remembered';

/** Files are still being added and edited for this long after a session. */
const UNSETTLED_MS = 2 * DAY_MS;

async function fetchRecord(source: Source, session: SessionHeader, token: ViewerToken): Promise<FlagRecord | null> {
  const read = (topic: string): Promise<unknown> =>
    readJson(source.archive, `${session.archivePath}${topic}.json`, token);
  const racing = isRacing(session.type);
  const DriverList = await read('DriverList');
  const TimingData = (await read('TimingData')) ?? (await read(SPARE_TIMING_TOPIC));
  const TopThree = TimingData ? null : await read('TopThree');
  const ChampionshipPrediction = racing ? await read('ChampionshipPrediction') : null;
  // Only points added up by the rules depend on the scheduled distance.
  const LapCount = racing && TimingData && !ChampionshipPrediction ? await read('LapCount') : null;
  return readFlagRecord(session.type, { DriverList, TimingData, TopThree, ChampionshipPrediction, LapCount });
}

/** Sessions' results, from their keyframe files. None is kept for good, as the sport edits them. */
export class FlagRecords {
  private readonly records: Remembered<FlagRecord>;

  constructor(store: Store) {
    this.records = new Remembered(store, flagRecordSchema);
  }

  async of(source: Source, session: SessionHeader, asker: Asker): Promise<Recalled<FlagRecord>> {
    if (session.archivePath === null) return { value: null, pending: false, failure: null };
    const recent = Date.now() - Date.parse(session.end) < UNSETTLED_MS;
    // Reading the demo's again would simulate the same race.
    const settledAgeMs = source.id === 'demo' ? Infinity : DAY_MS;
    const question = {
      source,
      path: session.archivePath,
      maxAgeMs: (record: FlagRecord | null) => (recent ? 2 * MINUTE_MS : record?.wholeField ? settledAgeMs : HOUR_MS),
      load: () => fetchRecord(source, session, asker.token),
    };
    return this.records.recall(question, asker);
  }
}
