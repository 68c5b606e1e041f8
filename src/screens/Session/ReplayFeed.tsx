import { useEffect, useRef } from 'react';
import { useRelayedCircuit } from '../../hooks/useCircuit';
import { usePaneVisible } from '../../hooks/usePaneVisible';
import { player } from '../../services/player';
import { Replay } from '../../services/Replay';
import { useReplayStore } from '../../store/useReplayStore';
import type { ReplayTarget } from '../../types/routes';

/** Mounted for as long as one replay's link is open. */
export function ReplayFeed({ target }: { target: ReplayTarget }): null {
  const { year, sessionKey } = target;
  const replay = useRef<Replay>(null);
  const held = useRef(false);
  const visible = usePaneVisible();
  const playing = useReplayStore((store) => store.playing);
  // Asked for beside the first chunk, so that the map opens with the leaderboard.
  useRelayedCircuit(useReplayStore((store) => store.source));

  useEffect(() => {
    const opened = (replay.current = new Replay(year, sessionKey));
    return () => opened.close();
  }, [year, sessionKey]);

  useEffect(() => replay.current?.show(target.atMs), [target]);

  // The race waits while the viewer is on a screen that does not show it.
  useEffect(() => {
    if (!visible && playing) {
      held.current = true;
      player.pause();
    } else if (visible && held.current) {
      held.current = false;
      player.play();
    }
  }, [visible, playing]);

  return null;
}
