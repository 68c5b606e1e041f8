/** `25.644` or `1:20.366`. */
export function timeText(ms: number): string {
  const seconds = ((ms % 60_000) / 1000).toFixed(3);
  return ms < 60_000 ? seconds : `${Math.floor(ms / 60_000)}:${seconds.padStart(6, '0')}`;
}

/** Gaps never have minutes. */
export const gapText = (ms: number): string => `+${(ms / 1000).toFixed(3)}`;

/** A date and time to the second, with no zone. */
export const plainDate = (ms: number): string => new Date(ms).toISOString().slice(0, 19);

export const clockText = (ms: number): string => plainDate(ms).slice(11);

/** The feed's usual shape: an object keyed by car number. */
export const byNumber = <T extends { number: string }>(
  cars: readonly T[],
  valueOf: (car: T, index: number) => unknown,
): Record<string, unknown> => Object.fromEntries(cars.map((car, index) => [car.number, valueOf(car, index)]));

/** A lap as the best-lap fields give it; no lap blanks the field. */
export const bestLapField = (best?: { timeMs: number; lap: number }): object => ({
  Value: best ? timeText(best.timeMs) : '',
  Lap: best?.lap,
});
