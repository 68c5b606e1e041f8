import { fields } from '../../timing/feed/values';
import type { Access } from '../../timing/live/protocol';
import type { SubscriptionToken } from '../../timing/live/token';
import type { FeedBatch } from '../../timing/model/events';
import { snapshotUtc } from './FeedClock';
import { HubLink } from './HubLink';
import type { LiveLimits } from './limits';
import type { Recording } from './Recording';
import { changesNothing, Tape } from './Tape';
import { tell, type Viewer } from './Viewer';

export const SUBSCRIBER_TOPICS = ['Position.z', 'CarData.z', 'ChampionshipPrediction'];
/** The heartbeat keeps the link alive for a free account, which gets little else. */
const TOPICS = [...SUBSCRIBER_TOPICS, 'TeamRadio', 'SessionInfo', 'Heartbeat'];

export interface GatedHub {
  origin: string;
  limits: LiveLimits;
  onMalformed(): void;
  onSent(tape: Tape, batches: FeedBatch[]): void;
}

/** What one token opens, for the viewers who sent that token and nobody else. */
export class GatedFeed {
  readonly viewers = new Set<Viewer>();
  access: Access = 'pending';
  /** Outlives the link, so that the same viewer can come back and rewind. */
  tape: Tape | undefined;
  /** Held only while someone who sent it is watching. */
  private token: SubscriptionToken | null = null;
  private link: HubLink | null = null;
  private recording: Recording | null = null;

  constructor(
    private readonly hub: GatedHub,
    /** Takes a turn at opening a connection, if one is left. */
    private readonly takeTurn: () => boolean,
  ) {}

  /** Nobody is watching with a token that still stands. */
  get idle(): boolean {
    return this.token === null;
  }

  join(viewer: Viewer, token: SubscriptionToken): void {
    if (this.access === 'refused') this.access = 'pending';
    this.viewers.add(viewer);
    this.token = token;
    this.connect();
  }

  leave(viewer: Viewer): void {
    this.viewers.delete(viewer);
    if (this.viewers.size > 0) return;
    this.token = null;
    this.disconnect();
  }

  /** Starts a tape on this recording's clock. Connecting afresh brings the snapshot of its session. */
  follow(recording: Recording | null): void {
    this.disconnect();
    this.recording = recording;
    this.tape = recording ? new Tape(recording.session, recording.tape.clock.zeroUtcMs) : undefined;
    this.connect();
  }

  tick(): void {
    if (this.token && this.token.expiresAt <= Date.now()) this.refuse();
    else this.connect();
  }

  private refuse(): void {
    this.token = null;
    this.follow(this.recording);
    this.announce('refused');
  }

  private announce(access: Access): void {
    if (this.access === access) return;
    this.access = access;
    tell(this.viewers, { type: 'access', access });
  }

  private disconnect(): void {
    this.link?.close();
    this.link = null;
  }

  private connect(): void {
    const { token, recording, tape } = this;
    const { origin, limits, onMalformed } = this.hub;
    if (this.link || !token || !recording || !tape || !this.takeTurn()) return;
    // The two connections do not change session at the same instant.
    let sessionKey: unknown;
    const inStep = () => sessionKey === recording.session.key;

    this.link = new HubLink(
      { origin, limits, token: token.value, topics: TOPICS, expectsData: () => recording.streaming },
      {
        onSnapshot: (topics) => {
          sessionKey = fields(topics.SessionInfo).Key;
          if (inStep()) this.send(tape, tape.readSnapshot(topics, tape.clock.moveTo(snapshotUtc(topics))));
          // Without the rights, a topic is not refused: it just never comes.
          this.announce(SUBSCRIBER_TOPICS.some((topic) => topics[topic]) ? 'granted' : 'withheld');
        },
        onUpdate: (topic, data, utcMs) => {
          if (topic === 'SessionInfo') sessionKey = fields(data).Key ?? sessionKey;
          if (topic === 'Heartbeat' || !inStep()) return;
          this.send(tape, [tape.read(topic, data, tape.clock.stamp(utcMs))]);
          if (SUBSCRIBER_TOPICS.includes(topic)) this.announce('granted');
        },
        onMalformed,
        onFault: (fault) => fault === 'tokenRefused' && this.refuse(),
      },
    );
  }

  /** Samples and journal entries carry their own times. Only the public feed moves a viewer's timeline on. */
  private send(tape: Tape, read: FeedBatch[]): void {
    const batches = read.filter((batch) => !changesNothing(batch)).map((batch) => ({ ...batch, offsetMs: 0 }));
    if (batches.length === 0) return;
    tell(this.viewers, { type: 'batches', batches });
    this.hub.onSent(tape, batches);
  }
}
