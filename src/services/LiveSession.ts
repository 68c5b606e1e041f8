import { LiveCopy } from '../../timing/live/LiveCopy';
import { LONGEST_DELAY_S } from '../../timing/live/LiveEdge';
import { GATED_TOPICS, livePath, type RelayMessage } from '../../timing/live/protocol';
import type { Realm } from '../../timing/live/realm';
import { SESSION_TOPICS, type SessionTopic } from '../../timing/model/events';
import { chunkIndexAt, decodeChunk } from '../../timing/replay/chunk';
import { useLiveStore } from '../store/useLiveStore';
import { usePreferencesStore } from '../store/usePreferencesStore';
import { useReplayStore } from '../store/useReplayStore';
import { useSubscriptionStore } from '../store/useSubscriptionStore';
import type { SessionSource } from '../types/player';
import { FeedSocket } from './FeedSocket';
import { player } from './player';
import { playhead } from './playhead';
import { fetchBytes } from './relayHttp';
import { reportRefusal, tokenFor } from './subscription';

const UPKEEP_MS = 500;
/** A playhead this close to the ceiling is live. */
const AT_EDGE_MS = 1500;
/** A following playhead that has slipped further than this jumps to catch up. */
const SLIP_MS = 700;
const NO_TOPICS: readonly SessionTopic[] = [];

const delayMs = (): number => usePreferencesStore.getState().tvDelayS * 1000;
const wholeSeconds = (ms: number): number => Math.max(0, Math.ceil(ms / 1000));
/** Below 0 while the viewer's TV has yet to reach the start of the recording. */
const delayedEdge = (copy: LiveCopy): number => copy.edge.at(performance.now()) - delayMs();

/** Feeds the player from the relay's live socket. The TV delay is only the player's ceiling, so it holds back everything. */
export class LiveSession {
  /** The session being followed, for its controls. */
  static current: LiveSession | null = null;

  private readonly socket: FeedSocket;
  private readonly upkeep = setInterval(() => this.keepUp(), UPKEEP_MS);
  private readonly unsubscribes: (() => void)[];
  /** These differ while a delayed viewer plays out a recording that the relay has replaced. */
  private shown: LiveCopy | null = null;
  private incoming: LiveCopy | null = null;
  /** When the sport last sent anything, by this device's clock. */
  private heardAt = Date.now();

  constructor(
    private readonly realm: Realm,
    origin: string,
  ) {
    LiveSession.current = this;
    this.socket = new FeedSocket(origin.replace(/^http/, 'ws') + livePath(realm), {
      token: () => tokenFor(realm, origin),
      onLink: (link) => useLiveStore.setState({ link }),
      onMessage: (message, token) => this.receive(message, token),
    });
    this.unsubscribes = [
      useReplayStore.subscribe((now, before) => this.noteFollowing(now.playing, now.positionMs, before.positionMs)),
      usePreferencesStore.subscribe((now, before) => now.tvDelayS !== before.tvDelayS && this.backToLive()),
      useSubscriptionStore.subscribe((now, before) => {
        const trustChanged = now.unprovenRelay !== before.unprovenRelay && now.unprovenRelay === null;
        if (now.tokens[realm] === before.tokens[realm] && !trustChanged) return;
        useLiveStore.setState({ access: null });
        this.updateLocks();
        this.socket.connect();
      }),
    ];
    this.socket.connect();
  }

  /** The recording as far as the feed has got, with no TV delay. */
  get undelayed(): { copy: LiveCopy; edgeMs: number } | null {
    return this.shown && { copy: this.shown, edgeMs: this.shown.edge.at(performance.now()) };
  }

  wake(): void {
    this.socket.wake();
  }

  /** For when other calls have found the relay out of reach: a dead socket takes seconds to say so. */
  reconnect(): void {
    this.socket.connect();
  }

  backToLive(): void {
    player.seek(Infinity);
    player.setSpeed(1);
    player.play();
    useLiveStore.setState({ following: true });
    this.keepUp();
  }

  /** Opens a session that is over, at its end, for as long as the hub still carries it. */
  showFinished(): void {
    if (this.incoming) this.show(this.incoming);
  }

  close(): void {
    if (LiveSession.current === this) LiveSession.current = null;
    clearInterval(this.upkeep);
    for (const unsubscribe of this.unsubscribes) unsubscribe();
    this.socket.close();
    if (useReplayStore.getState().source?.live) player.close();
    useLiveStore.setState(useLiveStore.getInitialState());
  }

  private receive(message: RelayMessage, token: string | null): void {
    switch (message.type) {
      case 'batches':
        // No status comes while timing flows.
        if (message.batches.some(({ lines, journal }) => lines.length + journal.length > 0)) this.heardAt = Date.now();
        return this.incoming?.append(message.batches, performance.now());
      case 'status': {
        const { hub, streaming, quietMs } = message;
        if (quietMs !== null) this.heardAt = Date.now() - quietMs;
        return useLiveStore.setState({ hub, streaming });
      }
      case 'access':
        useLiveStore.setState({ access: message.access });
        this.updateLocks();
        if (message.access === 'refused' && token) reportRefusal(token);
        return;
      case 'welcome':
        if (token === null) useLiveStore.setState({ access: null });
        useLiveStore.setState({ session: message.session });
        this.incoming = new LiveCopy(message, performance.now());
        // The same recording after a reconnection: what was missed is in it, and the playhead stays where it is.
        if (this.incoming.recording === this.shown?.recording)
          player.updateSource(this.sourceOf((this.shown = this.incoming)));
        return this.keepUp();
    }
  }

  private keepUp(): void {
    const { incoming, shown } = this;
    if (!incoming) return;
    const { streaming, following } = useLiveStore.getState();
    const { source, state, buffering, playing, failure } = useReplayStore.getState();
    const edgeMs = delayedEdge(incoming);
    const playedOut = !streaming && incoming.closingMs <= Math.max(0, edgeMs);
    const delayed = streaming && delayMs() > 0;
    const waitS = delayed ? wholeSeconds(-edgeMs) : 0;
    const exhausted = !shown || playhead.offsetMs >= shown.timeline.endMs || failure !== null;
    useLiveStore.setState({
      playedOut,
      waitS: shown === incoming || exhausted ? waitS : 0,
      carsInS: delayed && following && shown ? wholeSeconds(shown.waitForCarsMs(playhead.offsetMs)) : 0,
      quietMs: Date.now() - this.heardAt,
    });

    // Another recording of the session on screen means that the relay has restarted, perhaps after the finish.
    const resumes = shown?.session.key === incoming.session.key;
    const due = playedOut ? resumes && exhausted : waitS === 0 && (following || exhausted);
    if (shown !== incoming && due) {
      // A viewer who was behind is not thrown forward.
      return resumes && !following ? this.show(incoming, { atMs: 0, playing }) : this.show(incoming);
    }
    if (!source || !following || buffering) return;
    // Playing on would keep the screen awake until the next session.
    if (exhausted && state?.phase === 'Ends') player.pause();
    else if (source.ceilingMs() - playhead.offsetMs > SLIP_MS) player.seek(Infinity);
  }

  private show(copy: LiveCopy, start = { atMs: Infinity, playing: true }): void {
    this.shown = copy;
    player.open(this.sourceOf(copy), start);
  }

  private noteFollowing(playing: boolean, positionMs: number, previousMs: number): void {
    const { source } = useReplayStore.getState();
    if (!source) return;
    // `positionMs` is rounded down to the second.
    const atEdge = this.shown === this.incoming && source.ceilingMs() - positionMs < AT_EDGE_MS + 1000;
    const was = useLiveStore.getState().following;
    const following = playing && (atEdge || (was && positionMs >= previousMs));
    if (following !== was) useLiveStore.setState({ following });
  }

  private updateLocks(): void {
    if (this.shown) player.updateSource({ lockedTopics: lockedTopics() });
  }

  private sourceOf(copy: LiveCopy): SessionSource {
    const { timeline } = copy;
    const chunks = `${livePath(this.realm)}/recordings/${encodeURIComponent(copy.recording)}/chunks`;
    return {
      season: this.realm === 'demo' ? 'demo' : new Date(copy.session.start).getUTCFullYear(),
      header: copy.session,
      live: true,
      topics: SESSION_TOPICS,
      lockedTopics: lockedTopics(),
      timeline,
      ceilingMs: () => Math.max(0, Math.min(delayedEdge(copy), timeline.endMs)),
      fetchChunk: async (index, signal) => decodeChunk(await fetchBytes(`${chunks}/${index}`, signal)),
      // A delayed viewer can then play on through an outage of the relay.
      keepsChunk: (index) => index >= chunkIndexAt(timeline.endMs - LONGEST_DELAY_S * 1000) - 1,
    };
  }
}

const lockedTopics = (): readonly SessionTopic[] =>
  useLiveStore.getState().access === 'granted' ? NO_TOPICS : GATED_TOPICS;
