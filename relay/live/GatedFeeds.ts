import { createHash } from 'node:crypto';
import type { Access } from '../../timing/live/protocol';
import { readToken } from '../../timing/live/token';
import { tokenMayGo } from '../access/tokenRoute';
import { GatedFeed, type GatedHub } from './GatedFeed';
import type { Recording } from './Recording';
import type { Viewer } from './Viewer';

const digestOf = (token: string): string => createHash('sha256').update(token).digest('hex');

/** One feed for each token, found by its digest so that an idle feed holds no token. */
export class GatedFeeds {
  private readonly feeds = new Map<string, GatedFeed>();
  private recording: Recording | null = null;
  /** Connections opened lately. An app stuck in a loop must not get the relay's address blocked. */
  private turnsTaken = 0;

  constructor(private readonly hub: GatedHub) {}

  /** The viewer's feed, or why there is none. */
  join(viewer: Viewer, sent: string): GatedFeed | Access {
    const { token } = readToken(sent, Date.now());
    if (!token) return 'refused';
    if (!tokenMayGo(sent, this.hub.origin)) return 'misplaced';
    const feed = this.find(sent) ?? this.open(digestOf(sent));
    feed?.join(viewer, token);
    return feed ?? 'tooManyAccounts';
  }

  find(sent: string): GatedFeed | undefined {
    return readToken(sent, Date.now()).token && this.feeds.get(digestOf(sent));
  }

  follow(recording: Recording | null): void {
    this.recording = recording;
    for (const [digest, feed] of this.feeds) {
      if (feed.idle) this.feeds.delete(digest);
      else feed.follow(recording);
    }
  }

  tick(): void {
    this.turnsTaken = Math.max(0, this.turnsTaken - 1);
    for (const feed of this.feeds.values()) feed.tick();
  }

  private readonly takeTurn = (): boolean => {
    if (this.turnsTaken >= this.hub.limits.tokenBurst) return false;
    this.turnsTaken++;
    return true;
  };

  private open(digest: string): GatedFeed | undefined {
    if (this.feeds.size >= this.hub.limits.tokens) {
      const idle = [...this.feeds].find(([, feed]) => feed.idle);
      if (!idle) return undefined;
      this.feeds.delete(idle[0]);
    }
    const feed = new GatedFeed(this.hub, this.takeTurn);
    feed.follow(this.recording);
    this.feeds.set(digest, feed);
    return feed;
  }
}
