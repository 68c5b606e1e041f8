/** The deepest real topic nests 8 levels. */
export const MAX_NESTING = 32;

type Container = Record<string, unknown>;

const isContainer = (value: unknown): value is Container => typeof value === 'object' && value !== null;

/** A payload that holds a topic's whole state rather than a change to it. */
export const isSnapshot = (delta: unknown): boolean => isContainer(delta) && delta._kf === true;

/**
 * Applies one of the feed's updates, changing `state` where it can, and returns the result.
 * The result shares nothing with `delta`. Throws when it nests too deep, or a list outgrows `mostEntries`.
 */
export function mergeDelta(state: unknown, delta: unknown, mostEntries = Infinity): unknown {
  return mergeAtDepth(isSnapshot(delta) ? undefined : state, delta, 0, mostEntries);
}

/** `mergeDelta`, for readers that keep no count: an update that nests too deep is skipped, like a torn line. */
export function mergeOrSkip(state: unknown, delta: unknown): unknown {
  try {
    return mergeDelta(state, delta);
  } catch {
    return state;
  }
}

function checkLength(entries: number, most: number): void {
  if (entries > most) throw new RangeError(`A list in the feed's data has over ${most} entries`);
}

function mergeAtDepth(state: unknown, delta: unknown, depth: number, most: number): unknown {
  if (!isContainer(delta)) return delta;
  if (depth >= MAX_NESTING) throw new RangeError(`The feed's data nests deeper than ${MAX_NESTING} levels`);
  if (Array.isArray(delta)) {
    checkLength(delta.length, most);
    return delta.map((item) => mergeAtDepth(undefined, item, depth + 1, most));
  }

  let target: Container = isContainer(state) ? state : {};
  let list: unknown[] | null = Array.isArray(target) ? target : null;
  for (const key in delta) {
    const value = delta[key];
    if (key === '_deleted') {
      if (Array.isArray(value)) for (const gone of value) if (gone !== 'length') delete target[String(gone)];
    } else if (list ? Number(key) >= 0 : key !== '_kf' && key !== '__proto__') {
      // After lost updates a list goes on as an object keyed by index, in which holes cost nothing.
      if (list && Number(key) > list.length) [target, list] = [{ ...target }, null];
      if (most < Infinity && target[key] === undefined) checkLength((list ?? Object.keys(target)).length + 1, most);
      target[key] = isContainer(value) ? mergeAtDepth(target[key], value, depth + 1, most) : value;
    }
  }
  return target;
}
