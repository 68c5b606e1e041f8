import { create } from 'zustand';
import type { Access, HubState } from '../../timing/live/protocol';
import type { SessionHeader } from '../../timing/model/calendar';
import type { LinkState } from '../services/FeedSocket';

interface LiveState {
  /** From this device to the relay. */
  link: LinkState;
  /** From the relay to the sport. */
  hub: HubState;
  /** False before and after a session. */
  streaming: boolean;
  /** The age of the newest data. */
  quietMs: number;
  /** What this viewer's token has opened; null when none was sent. */
  access: Access | null;
  /** The playhead keeps up with the feed, less the TV delay. */
  following: boolean;
  /** What the hub is carrying, which may be a session that is over. */
  session: SessionHeader | null;
  /** Seconds until a TV that is further behind than the relay's history reaches its start. */
  waitS: number;
  /** Seconds until a delayed viewer reaches the first positions since signing in. */
  carsInS: number;
  /** The session is over, and the viewer's TV has got there too. */
  playedOut: boolean;
  delayPanelOpen: boolean;
}

export const useLiveStore = create<LiveState>(() => ({
  link: 'connecting',
  hub: 'connecting',
  streaming: false,
  quietMs: 0,
  access: null,
  following: true,
  session: null,
  waitS: 0,
  carsInS: 0,
  playedOut: false,
  delayPanelOpen: false,
}));
