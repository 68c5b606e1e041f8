import type { SeasonId, SessionHeader } from '../../timing/model/calendar';
import type { SessionTopic } from '../../timing/model/events';
import type { Chunk } from '../../timing/replay/chunk';
import type { Timeline } from '../../timing/replay/Timeline';

export const SPEEDS = [1, 2, 4] as const;
export type Speed = (typeof SPEEDS)[number];

/** What the player plays: an archived session, or a live one whose timeline keeps growing. */
export interface SessionSource {
  season: SeasonId;
  header: SessionHeader;
  live: boolean;
  topics: readonly SessionTopic[];
  /** Topics that the viewer would get by signing in. */
  lockedTopics?: readonly SessionTopic[];
  timeline: Timeline;
  /** The furthest that the playhead may go just now. Read at every frame. */
  ceilingMs: () => number;
  fetchChunk(index: number, signal: AbortSignal): Promise<Chunk>;
  /** True for a chunk that must stay in memory, since it could not be fetched again. */
  keepsChunk?(index: number): boolean;
}

export interface PlayableClip {
  uri: string;
  /** Frees the copy behind `uri`. */
  release: () => void;
}
