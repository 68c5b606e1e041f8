import type { Lap, PitStop, PositionSample } from '../model/session';
import type { Chunk } from '../replay/chunk';
import { Timeline } from '../replay/Timeline';

/** What a circuit is drawn from. */
export interface LapSource {
  laps: readonly Lap[];
  pitStops: readonly PitStop[];
  samples(driverNumber: string, fromMs: number, toMs: number): Promise<readonly PositionSample[]>;
}

/** A session's laps, for which only the minutes that are asked about get loaded. */
export function lapSourceOf(session: Timeline, loadChunk: (index: number) => Promise<Chunk>): LapSource {
  // A timeline of its own, since a player drops chunks from the session's as it goes.
  const loaded = Timeline.from({ journal: [], durationMs: session.endMs });
  const { laps, pitStops } = session.at(session.endMs);
  return {
    laps,
    pitStops,
    async samples(driverNumber, fromMs, toMs) {
      for (const index of loaded.missingChunks(fromMs, toMs)) {
        loaded.putChunk(session.getChunk(index) ?? (await loadChunk(index)));
      }
      return loaded.positionSamples(driverNumber, fromMs, toMs);
    },
  };
}
