import type { FeedBatch } from '../../timing/model/events';
import { tell, type Viewer } from './Viewer';

/** About a millisecond of writing. */
const ROW_SIZE = 64;

interface Row {
  viewers: Set<Viewer>;
  unsent: FeedBatch[];
}

/**
 * Sends the public batches, to one row of viewers at a time. The hub is heard between rows, and what it says meanwhile
 * leaves in the same write, so a burst reaches everyone within one round instead of queueing for several.
 */
export class Audience {
  private readonly rows: Row[] = [];
  /** The rows that have something unsent, longest waiting first. */
  private readonly waiting = new Set<Row>();
  private turn: NodeJS.Immediate | null = null;

  /** The viewer gets the batches from now on, and none from before. */
  seat(viewer: Viewer): void {
    let row = this.rows.find(({ viewers }) => viewers.size < ROW_SIZE);
    if (!row) this.rows.push((row = { viewers: new Set(), unsent: [] }));
    this.serve(row);
    row.viewers.add(viewer);
  }

  unseat(viewer: Viewer): void {
    for (const { viewers } of this.rows) viewers.delete(viewer);
  }

  send(batch: FeedBatch): void {
    for (const row of this.rows) {
      row.unsent.push(batch);
      this.waiting.add(row);
    }
    this.turn ??= setImmediate(this.serveNext);
  }

  flush(): void {
    for (const row of this.waiting) this.serve(row);
  }

  private readonly serveNext = (): void => {
    const [row] = this.waiting;
    if (row) this.serve(row);
    this.turn = this.waiting.size > 0 ? setImmediate(this.serveNext) : null;
  };

  private serve(row: Row): void {
    if (this.waiting.delete(row)) tell(row.viewers, { type: 'batches', batches: row.unsent.splice(0) });
  }
}
