import { fields, type Fields } from '../../../timing/feed/values';
import type { FeedLine } from '../../season';

type Container = Record<string, unknown>;

const isContainer = (value: unknown): value is Container => typeof value === 'object' && value !== null;

type Path = readonly (string | number)[];

const partAt = (whole: unknown, path: Path): unknown => path.reduce((holder, key) => fields(holder)[key], whole);
const nestedAt = (part: object, path: Path): object => path.reduceRight((inner, key) => ({ [key]: inner }), part);

/** Writes `patch` into `state`, and returns the part of it that was news. `undefined` deletes a field. */
function applyNews(state: Container, patch: Container): Container | undefined {
  let news: Container | undefined;
  for (const key of Array.isArray(patch) ? patch.keys() : Object.keys(patch)) {
    const value = patch[key];
    const known = state[key];
    if (value === known) continue;
    if (value === undefined) {
      delete state[key];
      news ??= {};
      news._deleted = [...((news._deleted as string[] | undefined) ?? []), key];
    } else if (isContainer(value) && isContainer(known)) {
      const inner = applyNews(known, value);
      if (inner) (news ??= {})[key] = inner;
    } else {
      state[key] = isContainer(value) ? JSON.parse(JSON.stringify(value)) : value;
      (news ??= {})[key] = value;
    }
  }
  return news;
}

/** The feed of one session. Like the real one, it sends only what changed, and patches lists by index. */
export class Feed {
  nowMs = 0;
  /** False when only the final state is wanted. */
  heard = true;
  /** Each topic's merged state, which at the end is its keyframe. */
  readonly topics: Record<string, Container> = {};
  private readonly lines: FeedLine[] = [];
  private readonly timers: { dueMs: number; action: () => void }[] = [];

  constructor(readonly zeroUtcMs: number) {}

  get utcMs(): number {
    return this.zeroUtcMs + this.nowMs;
  }

  get utc(): string {
    return new Date(this.utcMs).toISOString();
  }

  read(topic: string): Fields {
    return fields(this.topics[topic]);
  }

  /** Patches a topic, or the part of it at `path`, which must exist. */
  update(topic: string, patch: object, path: Path = []): void {
    const news = applyNews(partAt((this.topics[topic] ??= {}), path) as Container, patch as Container);
    if (news && this.heard) this.send(topic, nestedAt(news, path));
  }

  /** Adds an entry to the list at `path`. A list starts as an array. */
  append(topic: string, path: Path, entry: object): void {
    const list = partAt(this.topics[topic], path);
    const addition: object = Array.isArray(list) ? { [list.length]: entry } : [entry];
    this.update(topic, nestedAt(addition, path));
  }

  /** For topics that repeat themselves in full. */
  replace(topic: string, whole: object): void {
    this.topics[topic] = { ...whole };
    this.send(topic, whole);
  }

  send(topic: string, data: unknown): void {
    this.lines.push({ offsetMs: this.nowMs, topic, data });
  }

  at(dueMs: number, action: () => void): void {
    this.timers.splice(this.timers.findLastIndex((timer) => timer.dueMs <= dueMs) + 1, 0, { dueMs, action });
  }

  after(delayMs: number, action: () => void): void {
    this.at(this.nowMs + Math.round(delayMs), action);
  }

  every(periodMs: number, action: () => void): void {
    action();
    this.after(periodMs, () => this.every(periodMs, action));
  }

  /** Moves time on, and does whatever falls due on the way. */
  advanceTo(offsetMs: number): void {
    for (let [timer] = this.timers; timer && timer.dueMs <= offsetMs; [timer] = this.timers) {
      this.timers.shift();
      this.nowMs = Math.max(this.nowMs, timer.dueMs);
      timer.action();
    }
    this.nowMs = offsetMs;
  }

  /** The lines sent since the last call. */
  take(): FeedLine[] {
    return this.lines.splice(0);
  }
}
