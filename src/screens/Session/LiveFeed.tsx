import { useEffect } from 'react';
import { AppState } from 'react-native';
import { LiveSession } from '../../services/LiveSession';
import { useRelayUrl } from '../../services/relayAddress';
import { useConnectionStore } from '../../store/useConnectionStore';

/** Mounted for as long as a live link is open. `season` is `demo` on the demo's link. */
export function LiveFeed({ season }: { season: 'demo' | undefined }): null {
  const origin = useRelayUrl();

  useEffect(() => {
    if (!origin) return;
    const session = new LiveSession(season ?? 'real', origin);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && session.wake());
    const stopRetries = useConnectionStore.subscribe((now, before) => {
      if (now.retries !== before.retries) session.wake();
      else if (now.offline && !before.offline) session.reconnect();
    });
    return () => {
      foreground.remove();
      stopRetries();
      session.close();
    };
  }, [season, origin]);

  return null;
}
