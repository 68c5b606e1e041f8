import { useState } from 'react';
import type { SessionState } from '../../timing/model/session';
import { useReplayStore } from '../store/useReplayStore';
import type { SessionSource } from '../types/player';
import { usePaneVisible } from './usePaneVisible';

/**
 * A part of the session at the playhead. The caller renders again only when that part changes, so the selector must
 * not build a new object. For panes only, which are mounted while a session is open.
 */
export function useSessionFrame<Part>(select: (state: SessionState) => Part): Part {
  // A closing session runs the selectors once more before its panes unmount.
  const [first] = useState(() => useReplayStore.getState().state!);
  const visible = usePaneVisible();
  return useReplayStore(({ state, slowState }) => select((visible ? state : slowState) ?? first));
}

/** The open session. For panes only. */
export function useSessionSource(): SessionSource {
  const [first] = useState(() => useReplayStore.getState().source!);
  return useReplayStore(({ source }) => source ?? first);
}
