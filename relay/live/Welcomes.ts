import type { FeedBatch } from '../../timing/model/events';
import type { Recording } from './Recording';
import type { Tape } from './Tape';
import { serialise, tell, type Viewer } from './Viewer';

/** A welcome is dear to make, so those who join together with the same rights share one, and the batches since. */
export class Welcomes {
  /** By the token's tape that went into each, if one did. */
  private readonly recent = new Map<Tape | undefined, { welcome: Buffer; since: FeedBatch[] }>();

  greet(viewer: Viewer, recording: Recording, tape: Tape | undefined): void {
    const own = tape?.blank ? undefined : tape;
    const shared = this.recent.get(own) ?? { welcome: serialise(recording.welcomeFor(own)), since: [] };
    this.recent.set(own, shared);
    viewer.write(shared.welcome);
    if (shared.since.length > 0) tell([viewer], { type: 'batches', batches: shared.since });
  }

  addPublic(batch: FeedBatch): void {
    for (const { since } of this.recent.values()) since.push(batch);
  }

  addGated(tape: Tape, batches: FeedBatch[]): void {
    this.recent.get(tape)?.since.push(...batches);
  }

  forget(): void {
    this.recent.clear();
  }
}
