import { describe, expect, it } from 'vitest';
import type { CarSample } from '../../timing/model/session';
import { CHANNELS, isDrsOpen, tracePaths } from './traces';

const sample = (seconds: number, values: Partial<CarSample>) => ({ offsetMs: seconds * 1000, ...values }) as CarSample;
const outline = (name: string, samples: CarSample[]) =>
  tracePaths({ ...CHANNELS.find((it) => it.name === name)!, height: 102 }, samples, (ms) => ms / 1000).outline;

describe('traces', () => {
  it('break where the pedal gave no reading', () => {
    const samples = [100, 50, null, 0, 0].map((throttle, second) => sample(second, { throttle }));
    expect(outline('throttle', samples)).toBe('M0,1L1,51M3,101L4,101');
  });

  it('break where the car fell silent', () => {
    const samples = [0, 1, 30, 31].map((second) => sample(second, { speed: 0 }));
    expect(outline('speed', samples)).toBe('M0,101L1,101M30,101L31,101');
  });

  it('leave out the frozen speed that comes with no pedal readings', () => {
    const samples = [0, 0, null, 0, 0].map((throttle, second) => sample(second, { speed: 0, throttle, brake: null }));
    expect(outline('speed', samples)).toBe('M0,101L1,101M3,101L4,101');
  });

  it('hold a gear until the next', () => {
    expect(outline('gear', [sample(0, { gear: 4 }), sample(1, { gear: 8 })])).toBe('M0,51L1,51L1,1');
  });

  it('keep both ends of a level stretch', () => {
    const samples = [0, 100, 100, 100, 100, 0].map((throttle, second) => sample(second, { throttle }));
    expect(outline('throttle', samples)).toBe('M0,101L1,1L4,1L5,101');
  });

  it('count DRS as open, not merely allowed', () => {
    expect([0, 1, 8, 10, 12, 14].filter(isDrsOpen)).toEqual([10, 12, 14]);
  });
});
