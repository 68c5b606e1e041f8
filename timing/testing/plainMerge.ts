/** A naive reading of the raw streams that shares no code with the decoder, to check it against. */

export function rawRecords(stream = ''): [number, any][] {
  const lines = stream.split('\n').map((line) => line.trim());
  return lines.filter(Boolean).map((line) => [millis(line.slice(0, 12))!, JSON.parse(line.slice(12))]);
}

export function millis(written?: string): number | null {
  return written ? Math.round(written.split(':').reduce((sum, part) => sum * 60 + Number(part), 0) * 1000) : null;
}

export function plainMerge(state: any, delta: any): any {
  if (typeof delta !== 'object' || delta === null) return delta;
  const merged = Array.isArray(delta) || typeof state !== 'object' || state === null ? {} : state;
  for (const [key, value] of Object.entries<any>(delta)) {
    if (key === '_deleted') for (const gone of value) delete merged[gone];
    else merged[key] = plainMerge(merged[key], value);
  }
  return merged;
}

/** Gives a topic's merged state for moments asked for in ascending order. */
export function mergedOverTime(stream?: string) {
  const records = rawRecords(stream);
  let [state, next] = [{} as any, 0];
  return (offsetMs: number) => {
    for (; next < records.length && records[next]![0] <= offsetMs; next++) state = plainMerge(state, records[next]![1]);
    return state;
  };
}
