import { create } from 'zustand';
import type { SessionState } from '../../timing/model/session';
import type { RelayFailureCode } from '../services/relayHttp';
import type { SessionSource, Speed } from '../types/player';

interface ReplayStore {
  source: SessionSource | null;
  /** The session at the playhead, up to twenty times in each of its seconds. Null until the first chunk is in. */
  state: SessionState | null;
  /** The same once a second and after a jump, which is enough for a pane that is out of sight. */
  slowState: SessionState | null;
  playing: boolean;
  speed: Speed;
  /** The playhead is held until a chunk arrives. */
  buffering: boolean;
  /** Where the playhead is, or is going once it has buffered; in whole seconds, for the scrubber. */
  positionMs: number;
  /** Counts the playhead's jumps. */
  seeks: number;
  /** Counts the chunks that arrive, for panes that read the timeline behind the playhead. */
  chunksLoaded: number;
  /** Why the session cannot open or go on. */
  failure: RelayFailureCode | null;
}

/** Read-only for panes: `player` writes it. */
export const useReplayStore = create<ReplayStore>(() => ({
  source: null,
  state: null,
  slowState: null,
  playing: false,
  speed: 1,
  buffering: false,
  positionMs: 0,
  seeks: 0,
  chunksLoaded: 0,
  failure: null,
}));
