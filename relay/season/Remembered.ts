import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { z, type ZodType } from 'zod';
import { Failure } from '../../timing/model/failure';
import { SharedWork } from '../access/SharedWork';
import type { Source, Store, ViewerToken } from '../ports';

const MAX_ENTRIES = 5000;
/** An old value is good enough that a slow refresh is not waited for. */
const REFRESH_PATIENCE_MS = 1000;
const RETRY_AFTER_MS = 10_000;
const REQUESTS_AT_ONCE = 4;
/** A folder's owner can change it at any time. */
const FOLDER_MAX_AGE_MS = 20_000;

/** Who asks, and how long they will wait for what the relay does not hold. */
export interface Asker {
  token: ViewerToken;
  /** By `performance.now()`; `Infinity` waits for everything. */
  deadlineMs: number;
  /** Set once the archive has refused, so that a hundred more requests do not follow. */
  heldOnly?: boolean;
}

export const patient = (token: ViewerToken): Asker => ({ token, deadlineMs: Infinity });

export interface Progress {
  pending: boolean;
  failure: Failure | null;
}

export const combinedProgress = (parts: Progress[]): Progress => ({
  pending: parts.some((part) => part.pending),
  failure: parts.find((part) => part.failure)?.failure ?? null,
});

export interface Recalled<T> extends Progress {
  /** Null when it is not published, undefined when that is not known yet. */
  value: T | null | undefined;
}

export interface Question<T> {
  source: Source;
  /** The file or session that it is about. */
  path: string;
  /** The answer would mislead after a restart. */
  fleeting?: boolean;
  maxAgeMs(value: T | null): number;
  load(): Promise<T | null>;
}

interface Entry<T> {
  value: T | null;
  atMs: number;
}

const keyOf = ({ source, path }: Question<unknown>): string => `${source.scope} ${path}`;
const isFolder = (source: Source): boolean => source.archive.sessionPaths !== undefined;
/** A folder can be read again at any time, so nothing of it is written to disk. */
const isDurable = ({ source, fleeting }: Question<unknown>): boolean => !fleeting && !isFolder(source);

/** What the archive said, kept in memory and on disk, so that it still shows when the archive is slow or shut. */
export class Remembered<T> {
  private readonly entries = new LRUCache<string, Entry<T>>({ max: MAX_ENTRIES });
  private readonly failures = new LRUCache<string, Failure>({ max: MAX_ENTRIES, ttl: RETRY_AFTER_MS });
  private readonly loads = new SharedWork<Entry<T>>();
  private readonly inTurn = pLimit(REQUESTS_AT_ONCE);
  private readonly entrySchema: ZodType<Entry<T>>;

  constructor(
    private readonly store: Store,
    schema: ZodType<T>,
  ) {
    this.entrySchema = z.object({ value: schema.nullable(), atMs: z.number() });
  }

  /** Rejects only when the asker's own token is refused. */
  async recall(question: Question<T>, { token, deadlineMs, heldOnly }: Asker): Promise<Recalled<T>> {
    const held = await this.held(question);
    const asHeld = { value: held?.value, pending: false, failure: null };
    const maxAgeMs = isFolder(question.source) ? FOLDER_MAX_AGE_MS : question.maxAgeMs(held?.value ?? null);
    if (heldOnly || (held && Date.now() - held.atMs < maxAgeMs)) return asHeld;

    const attempt = `${keyOf(question)} ${token === null}`;
    const recentFailure = this.failures.get(attempt);
    if (recentFailure) return { ...asHeld, failure: recentFailure };

    const loaded = this.loads
      .run(keyOf(question), token, () => this.refresh(question, held))
      .then(
        ({ value }): Recalled<T> => ({ ...asHeld, value }),
        (error: unknown): Recalled<T> => {
          if (!(error instanceof Failure) || error.code === 'tokenRefused') throw error;
          this.failures.set(attempt, error);
          return { ...asHeld, failure: error };
        },
      );
    const waitMs = Math.min(deadlineMs - performance.now(), held?.value ? REFRESH_PATIENCE_MS : Infinity);
    if (waitMs === Infinity) return loaded;
    return Promise.race([loaded, sleep(Math.max(0, waitMs), { ...asHeld, pending: true }, { ref: false })]);
  }

  private async held(question: Question<T>): Promise<Entry<T> | undefined> {
    const key = keyOf(question);
    if (isDurable(question) && !this.entries.has(key)) {
      const stored = await this.store.read(key, this.entrySchema);
      if (stored && !this.entries.has(key)) this.entries.set(key, stored);
    }
    return this.entries.get(key);
  }

  /** Once the archive has gone silent, the questions in the queue do not each wait for it in turn. */
  private async load({ source, load }: Question<T>): Promise<T | null> {
    const silence = this.failures.get(source.scope);
    if (silence) throw silence;
    return load().catch((error: unknown) => {
      if (error instanceof Failure && error.code === 'upstreamTimeout') this.failures.set(source.scope, error);
      throw error;
    });
  }

  private async refresh(question: Question<T>, held: Entry<T> | undefined): Promise<Entry<T>> {
    const [key, durable] = [keyOf(question), isDurable(question)];
    const value = await this.inTurn(() => this.load(question));
    // The sport has withdrawn files before; what was read from them stays.
    const entry = { value: value ?? (durable ? held?.value : null) ?? null, atMs: Date.now() };
    this.entries.set(key, entry);
    if (durable && entry.value !== null) await this.store.write(key, entry);
    return entry;
  }
}
