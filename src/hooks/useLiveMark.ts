import { STALE_AFTER_MS } from '../../timing/live/protocol';
import { useLiveStore } from '../store/useLiveStore';

/** Whether the feed on screen is running, interrupted or over. With a TV delay it ends only once the viewer gets there. */
export function useLiveMark(): 'live' | 'stale' | 'ended' {
  const streaming = useLiveStore((store) => store.streaming);
  const playedOut = useLiveStore((store) => store.playedOut);
  const sound = useLiveStore(({ link, hub }) => link === 'open' && hub === 'connected');
  const quiet = useLiveStore(({ quietMs }) => quietMs > STALE_AFTER_MS);
  if (sound && !streaming) return playedOut ? 'ended' : 'live';
  return sound && !quiet ? 'live' : 'stale';
}
