import { describe, expect, it } from 'vitest';
import type { PitStop } from '../model/session';
import { hasSharedData, REAL_SESSIONS } from '../testing/sharedData';
import { stewardMarks } from './stewardMarks';
import { recordedTexts, said } from './testing/messages';

/** Each car's marks, without those that are zero or false. */
const marks = (texts: string[], stops: PitStop[] = []) =>
  Object.fromEntries(
    Object.entries(stewardMarks(said(...texts), stops)).map(([car, mark]) => [
      car,
      Object.fromEntries(Object.entries(mark).filter(([, value]) => value)),
    ]),
  );
const stopAt = (offsetMs: number) => ({ driverNumber: '1', offsetMs }) as PitStop;

const clash = (ruling: string) => `TURN 4 INCIDENT INVOLVING CARS 1 (VER) AND 4 (NOR) ${ruling} - CAUSING A COLLISION`;
const seconds = (count: number, why = 'TRACK LIMITS') => `${count} SECOND TIME PENALTY FOR CAR 1 (VER) - ${why}`;
const both = (inquiry: string) => ({ 1: { inquiry }, 4: { inquiry } });

describe('incidents', () => {
  it('go from noted to investigated', () => {
    expect(marks([clash('NOTED')])).toEqual(both('noted'));
    expect(marks([clash('NOTED'), clash('UNDER INVESTIGATION')])).toEqual(both('investigating'));
    expect(marks([clash('NOTED'), clash('WILL BE INVESTIGATED AFTER THE RACE')])).toEqual(both('investigatingLater'));
  });

  it.each(['NO FURTHER ACTION', 'REVIEWED NO FURTHER INVESTIGATION', 'NOTED - NO INVESTIGATION NECESSARY'])(
    'end with "%s"',
    (verdict) => expect(marks([clash('NOTED'), clash('NOTED'), clash(verdict)])).toEqual({}),
  );

  it('end for both cars when one is blamed, even under another name', () => {
    const verdict = seconds(10, 'FORCING ANOTHER DRIVER OFF THE TRACK');
    expect(marks([clash('UNDER INVESTIGATION'), verdict])).toEqual({ 1: { penaltyS: 10 } });
  });

  it('outlast a penalty for track limits', () => {
    expect(marks([clash('UNDER INVESTIGATION'), seconds(5)])[1]).toEqual({ penaltyS: 5, inquiry: 'investigating' });
  });

  it('of one car stay apart', () => {
    const alone = (ruling: string) => `INCIDENT INVOLVING CAR 1 (VER) ${ruling} - FALSE START`;
    expect(marks([clash('NOTED'), alone('UNDER INVESTIGATION')])[1]).toEqual({ inquiry: 'investigating' });
    expect(marks([clash('NOTED'), alone('UNDER INVESTIGATION'), alone('NO FURTHER ACTION')])).toEqual(both('noted'));
  });

  it('stay open for the cars that a verdict leaves out', () => {
    const slow = (cars: string, ruling: string) => `Q1 INCIDENT INVOLVING CARS ${cars} ${ruling} - MAXIMUM DELTA TIME`;
    expect(marks([slow('1, 4, 16', 'NOTED'), slow('1 AND 4', 'NO FURTHER ACTION')])).toEqual({
      16: { inquiry: 'noted' },
    });
  });

  it('are followed when the offence is unknown', () => {
    const odd = (ruling: string) => `INCIDENT INVOLVING CAR 1 (VER) ${ruling} - WEARING JEWELLERY`;
    expect(marks([odd('NOTED')])).toEqual({ 1: { inquiry: 'noted' } });
    expect(marks([odd('NOTED'), odd('NO FURTHER ACTION')])).toEqual({});
  });
});

describe('penalties', () => {
  it('add up, and are served one at a time', () => {
    expect(marks([seconds(5), seconds(10), seconds(5)])).toEqual({ 1: { penaltyS: 20 } });
    expect(marks([seconds(5), seconds(10), `PENALTY SERVED - ${seconds(10)}`])).toEqual({
      1: { penaltyS: 5, servedS: 10 },
    });
  });

  it('can be corrected or withdrawn', () => {
    expect(marks([seconds(5), `CORRECTION: ${seconds(10)}`])).toEqual({ 1: { penaltyS: 10 } });
    expect(marks([seconds(5), `${seconds(5)} - WITHDRAWN`])).toEqual({});
  });

  it('tell a stop-and-go from ten seconds', () => {
    const stopGo = '10 SECOND STOP/GO PENALTY FOR CAR 1 (VER) - UNSAFE CONDITION';
    expect(marks([stopGo])).toEqual({ 1: { stopGo: true } });
    expect(marks([stopGo, `FIA STEWARDS: PENALTY SERVED - ${stopGo}`])).toEqual({});
  });

  it('are served once, at the next stop, announced or not', () => {
    expect(marks([seconds(5)], [stopAt(-1)])).toEqual({ 1: { penaltyS: 5 } });
    expect(marks([seconds(5)], [stopAt(500)])).toEqual({ 1: { servedS: 5 } });
    expect(marks([seconds(5), `PENALTY SERVED - ${seconds(5)}`], [stopAt(500)])).toEqual({ 1: { servedS: 5 } });
  });

  it('of time are not served by driving through', () => {
    expect(marks([seconds(5), 'DRIVE THROUGH PENALTY FOR CAR 1 (VER)'], [stopAt(5000)])).toEqual({
      1: { penaltyS: 5 },
    });
  });
});

describe.skipIf(!hasSharedData)('on recordings', () => {
  it('the China Sprint ends with one penalty served, one to add and two cars called', () => {
    expect(marks(recordedTexts(REAL_SESSIONS.chinaSprint))).toEqual({
      6: { inquiry: 'investigatingLater' },
      10: { inquiry: 'investigatingLater' },
      11: { penaltyS: 5 },
      12: { servedS: 10 },
    });
  });
});
