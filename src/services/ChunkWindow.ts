import { chunkIndexAt } from '../../timing/replay/chunk';
import type { SessionSource } from '../types/player';

/** The longest telemetry trace. */
const BEHIND_MS = 120_000;
const AHEAD_MS = 60_000;
const RETRY_MS = 2_000;
/** Lets a new moment be drawn first, and a drag of the scrubber pass by without fetching around every point. */
const SETTLE_MS = 400;

interface Events {
  onLoad(): void;
  onFailure(error: unknown): void;
}

/** Keeps the chunks around the playhead decoded in the timeline, and no others. */
export class ChunkWindow {
  private readonly loading = new Set<number>();
  private readonly abort = new AbortController();
  private wantedMs = 0;
  private sweptAt = -1;
  private settling: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly source: () => SessionSource,
    private readonly events: Events,
  ) {}

  /** Whether that moment can be shown. If not, what it lacks is fetched, ahead of everything else. */
  reach(offsetMs: number): boolean {
    this.wantedMs = offsetMs;
    return this.load(offsetMs, offsetMs);
  }

  /** Fetches what will be needed around the moment last reached for, and lets go of the rest. */
  surround(jumped: boolean): void {
    if (jumped) {
      clearTimeout(this.settling);
      this.settling = setTimeout(() => {
        this.settling = undefined;
        this.surround(false);
      }, SETTLE_MS);
    }
    if (this.settling) return;
    const offsetMs = this.wantedMs;
    this.load(offsetMs - BEHIND_MS, offsetMs + AHEAD_MS);
    if (this.sweptAt === chunkIndexAt(offsetMs)) return;
    this.sweptAt = chunkIndexAt(offsetMs);

    const source = this.source();
    const first = chunkIndexAt(offsetMs - BEHIND_MS) - 1;
    const last = chunkIndexAt(offsetMs + AHEAD_MS) + 1;
    const newest = chunkIndexAt(source.timeline.endMs);
    // A live timeline is still writing its newest chunks.
    for (let index = 0; index <= (source.live ? newest - 2 : newest); index++) {
      if ((index < first || index > last) && !source.keepsChunk?.(index)) source.timeline.dropChunk(index);
    }
  }

  close(): void {
    clearTimeout(this.settling);
    this.abort.abort();
  }

  private load(fromMs: number, toMs: number): boolean {
    const missing = this.source().timeline.missingChunks(fromMs, toMs);
    for (const index of missing) if (!this.loading.has(index)) void this.fetch(index);
    return missing.length === 0;
  }

  private async fetch(index: number): Promise<void> {
    const { signal } = this.abort;
    const source = this.source();
    this.loading.add(index);
    try {
      const chunk = await source.fetchChunk(index, signal);
      if (signal.aborted) return;
      // If the timeline was replaced meanwhile, the new one asks for its own chunk.
      source.timeline.putChunk(chunk);
      this.sweptAt = -1;
    } catch (error) {
      if (signal.aborted) return;
      this.events.onFailure(error);
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
    this.loading.delete(index);
    if (!signal.aborted) this.events.onLoad();
  }
}
