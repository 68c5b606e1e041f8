/** How many of the ascending `times` are at or before `offsetMs`. */
export function countUpTo(times: readonly number[], offsetMs: number): number {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((times[middle] as number) <= offsetMs) low = middle + 1;
    else high = middle;
  }
  return low;
}
