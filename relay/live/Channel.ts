import { FEED_TOPICS, SPARE_TIMING_TOPIC } from '../../timing/feed/FeedDecoder';
import { STALE_AFTER_MS, type HubState, type RelayMessage } from '../../timing/live/protocol';
import type { FeedBatch } from '../../timing/model/events';
import type { OnAir, ViewerToken } from '../ports';
import { Audience } from './Audience';
import { SUBSCRIBER_TOPICS, type GatedFeed } from './GatedFeed';
import { GatedFeeds } from './GatedFeeds';
import { HubLink } from './HubLink';
import type { LiveLimits } from './limits';
import { Recorder } from './Recorder';
import type { Recording } from './Recording';
import { changesNothing } from './Tape';
import { tell, type Viewer } from './Viewer';
import { Welcomes } from './Welcomes';

const PUBLIC_TOPICS = [
  'Heartbeat',
  'SessionInfo',
  SPARE_TIMING_TOPIC,
  ...FEED_TOPICS.filter((topic) => !SUBSCRIBER_TOPICS.includes(topic)),
];

/** A session stays on air through a cut, but not through an outage. */
const OFF_AIR_AFTER_MS = 300_000;

/** One hub, followed over one anonymous connection, and everyone who is watching it. */
export class Channel {
  private readonly viewers = new Map<Viewer, GatedFeed | undefined>();
  private readonly audience = new Audience();
  private readonly welcomes = new Welcomes();
  private readonly gated: GatedFeeds;
  private readonly link: HubLink;
  private readonly ticker: NodeJS.Timeout;
  private readonly recorder = new Recorder({
    onRecording: (recording) => this.welcomeAll(recording),
    onBatch: (batch) => this.send(batch),
    onDoubt: () => this.link.renew(),
  });
  private hub: HubState = 'connecting';
  /** Something has been sent since the last tick. */
  private flowing = false;
  private toldStreaming: boolean | undefined;
  private leftAt = -Infinity;
  private heardAt: number | null = null;

  constructor(
    origin: string,
    limits: LiveLimits,
    private readonly onHubState: (state: HubState) => void,
  ) {
    const { recorder } = this;
    const onMalformed = () => recorder.skip();
    this.gated = new GatedFeeds({
      origin,
      limits,
      onMalformed,
      onSent: (tape, batches) => this.welcomes.addGated(tape, batches),
    });
    this.link = new HubLink(
      { origin, limits, token: null, topics: PUBLIC_TOPICS, expectsData: () => recorder.recording?.streaming ?? false },
      {
        onSnapshot: (topics) => {
          this.heardAt = performance.now();
          recorder.snapshot(topics);
          this.setHub('connected');
        },
        onUpdate: (topic, data, utcMs) => {
          this.heardAt = performance.now();
          recorder.update(topic, data, utcMs);
        },
        onMalformed,
        onFault: (fault) => this.setHub(fault === 'tokenRefused' ? 'upstreamFailed' : fault),
      },
    );
    this.ticker = setInterval(() => this.tick(), limits.tickMs);
  }

  get onAir(): ReturnType<OnAir['current']> {
    const { recording } = this.recorder;
    return (
      recording && { session: recording.session, streaming: recording.streaming && this.heardIn(OFF_AIR_AFTER_MS) }
    );
  }

  watchedWithin(spanMs: number): boolean {
    return this.viewers.size > 0 || performance.now() - this.leftAt < spanMs;
  }

  join(viewer: Viewer, token: ViewerToken): void {
    this.audience.seat(viewer);
    const joined = token === null ? undefined : this.gated.join(viewer, token);
    const feed = typeof joined === 'object' ? joined : undefined;
    this.viewers.set(viewer, feed);
    if (joined) tell([viewer], { type: 'access', access: typeof joined === 'object' ? joined.access : joined });
    tell([viewer], this.status());
    const { recording } = this.recorder;
    if (recording) this.welcomes.greet(viewer, recording, feed?.tape);
  }

  leave(viewer: Viewer): void {
    this.viewers.get(viewer)?.leave(viewer);
    this.viewers.delete(viewer);
    this.audience.unseat(viewer);
    this.leftAt = performance.now();
  }

  chunk(recordingId: string, index: number, token: ViewerToken): Uint8Array | undefined {
    const { recording } = this.recorder;
    if (recording?.id !== recordingId) return undefined;
    return recording.chunkFor(token === null ? undefined : this.gated.find(token)?.tape, index);
  }

  close(): void {
    clearInterval(this.ticker);
    this.link.close();
    this.gated.follow(null);
  }

  private heardIn(spanMs: number): boolean {
    return this.heardAt !== null && performance.now() - this.heardAt < spanMs;
  }

  private status(): RelayMessage {
    return {
      type: 'status',
      hub: this.hub,
      streaming: this.onAir?.streaming ?? false,
      quietMs: this.heardAt === null ? null : Math.round(performance.now() - this.heardAt),
      skipped: this.recorder.skipped,
    };
  }

  private setHub(hub: HubState): void {
    if (this.hub === hub) return;
    this.hub = hub;
    this.onHubState(hub);
    this.tellStatus();
  }

  private tick(): void {
    const { flowing, toldStreaming } = this;
    this.flowing = false;
    this.welcomes.forget();
    this.gated.tick();
    // While updates flow they are the sign of life, and a round of statuses would only hold them up.
    if (flowing && toldStreaming === this.onAir?.streaming) return;
    if (this.hub === 'connected' && this.heardIn(STALE_AFTER_MS)) this.recorder.tick();
    this.tellStatus();
  }

  private tellStatus(): void {
    this.toldStreaming = this.onAir?.streaming;
    this.audience.flush();
    tell(this.viewers.keys(), this.status());
  }

  private welcomeAll(recording: Recording): void {
    this.welcomes.forget();
    this.gated.follow(recording);
    this.tellStatus();
    // Every token's tape is still empty.
    tell(this.viewers.keys(), recording.welcomeFor(undefined));
  }

  private send(batch: FeedBatch): void {
    this.flowing ||= !changesNothing(batch);
    this.welcomes.addPublic(batch);
    this.audience.send(batch);
  }
}
