import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { deletedLaps } from './deletedLaps';
import { messageKind } from './messageKind';
import { MAX_MESSAGE_LENGTH, parseMessage } from './parseMessage';
import { stewardMarks } from './stewardMarks';
import { said } from './testing/messages';
import { safetyCarComingIn, yellowSectors } from './trackFlags';

const forms = (text: string) => parseMessage(text).statements.map(({ form }) => form);

describe('parseMessage', () => {
  it('reads a deleted lap into typed values', () => {
    expect(parseMessage('CAR 3 (VER) TIME 1:39.582 DELETED - TRACK LIMITS AT TURN 2 LAP 5 15:10:57')).toEqual({
      prefixes: [],
      unread: [],
      statements: [
        { form: 'timeDeleted', values: { cars: [{ number: '3', code: 'VER' }], lapTime: '1:39.582' }, details: [] },
        {
          form: 'trackLimits',
          values: {},
          details: [
            { form: 'turn', values: { turn: '2' } },
            { form: 'lap', values: { lap: '5' } },
            { form: 'clock', values: { clock: '15:10:57' } },
          ],
        },
      ],
    });
  });

  it('takes the longest form, so that an offence is not a flag', () => {
    expect(forms('INCIDENT INVOLVING CAR 4 (NOR) NOTED - RED FLAG INFRINGEMENT')).toEqual(['noted', 'redFlagOffence']);
    expect(forms('VIRTUAL SAFETY CAR ENDING')).toEqual(['virtualEnding']);
  });

  it('is not put off by case, spacing or the kind of dash', () => {
    expect(parseMessage(' fia stewards:  warning for car 5 (bor) –impeding \r\n')).toEqual(
      parseMessage('FIA STEWARDS: WARNING FOR CAR 5 (BOR) - IMPEDING'),
    );
  });

  it('never reads part of a word or a figure', () => {
    expect(forms('RED FLAGSTAFF')).toEqual([]);
    expect(forms('YELLOW IN TRACK SECTOR 12345')).not.toContain('sectorYellow');
    expect(forms('WARNING FOR CAR 4444')).toEqual([]);
  });

  it('keeps what it understood beside the words that it did not', () => {
    const { statements, unread } = parseMessage('5 SECOND TIME PENALTY FOR CAR 4 (NOR) - WEARING JEWELLERY');
    expect(statements.map(({ form }) => form)).toEqual(['timePenalty']);
    expect(unread).toEqual(['WEARING', 'JEWELLERY']);
  });

  it('leaves an oversized message unread', () => {
    const flood = `INCIDENT INVOLVING CARS ${'1 (VER), '.repeat(MAX_MESSAGE_LENGTH)}NOTED`;
    expect(parseMessage(flood)).toEqual({ prefixes: [], statements: [], unread: [flood] });
  });

  // A pattern that backtracked on these would never finish.
  it.each(['1, ', '1 (VER) AND ', 'CAR 1 & ', '1 - ', '1', 'THE F1 ', '(', 'TURN 1 AND '])(
    'reads a longest message made of "%s"',
    (filler) => {
      for (const opening of ['INCIDENT INVOLVING CARS ', 'LAPPED CARS ']) {
        const ending = ' ? TO OVERTAKE SAFETY CAR DELETED STOPPED REINSTATED';
        const text = opening.padEnd(MAX_MESSAGE_LENGTH - ending.length, filler) + ending;
        expect(parseMessage(text).unread).toContain('?');
      }
    },
  );

  it('gives sound marks for any jumble of its own words', () => {
    const word = fc.oneof(
      fc.constantFrom(
        ...'CAR 1 (VER)|CARS 1, 2|AND|-|:|(|7|1:20.000|15:00|TIME|DELETED|REINSTATED|NOTED|INCIDENT INVOLVING'.split(
          '|',
        ),
        ...'PENALTY SERVED|5 SECOND TIME PENALTY FOR|YELLOW IN TRACK SECTOR|CORRECTION:|__proto__|Q1|LAP'.split('|'),
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const texts = fc.array(fc.array(word, { maxLength: 12 }).map((words) => words.join(' ')));
    fc.assert(
      fc.property(texts, (list) => {
        const messages = said(...list);
        for (const [car, mark] of Object.entries(stewardMarks(messages))) {
          expect(car).toMatch(/^\d{1,3}$/);
          expect(mark.penaltyS).toBeGreaterThanOrEqual(0);
        }
        for (const { timeMs } of deletedLaps(messages)) expect(timeMs).not.toBeNaN();
        for (const { sector } of yellowSectors(messages)) expect(sector).not.toBeNaN();
      }),
      { seed: 7, numRuns: 400 },
    );
  });
});

describe('deletedLaps', () => {
  const deletions = [
    'CAR 4 (NOR) TIME 1:57.940 DELETED - TRACK LIMITS AT TURN 16 (NEXT LAP)',
    'CAR 4 (NOR) LAP DELETED - TRACK LIMITS AT TURN 6 LAP 13 11:24:28 (PIT)',
  ];

  it('lists car, time and lap', () => {
    expect(deletedLaps(said(...deletions))).toEqual([
      { driverNumber: '4', timeMs: 117_940, lap: null, offsetMs: 0 },
      { driverNumber: '4', timeMs: null, lap: 13, offsetMs: 1000 },
    ]);
  });

  it('gives back only the lap that is reinstated', () => {
    const after = (text: string) => deletedLaps(said(...deletions, text)).map(({ offsetMs }) => offsetMs);
    expect(after('CAR 4 (NOR) TIME 1:57.940 WILL BE REINSTATED')).toEqual([1000]);
    expect(after('CAR 4 (NOR) LAP 13 REINSTATED')).toEqual([0]);
    expect(after('CAR 44 (HAM) TIME 1:57.940 WILL BE REINSTATED')).toEqual([0, 1000]);
  });
});

describe('flags', () => {
  it('follows each sector until it, or the whole track, is clear', () => {
    const texts = [
      'DOUBLE YELLOW IN TRACK SECTOR 12',
      'YELLOW IN TRACK SECTOR 3',
      'DOUBLE YELLOW IN TRACK SECTOR 4',
      'YELLOW IN TRACK SECTOR 4',
      'CLEAR IN TRACK SECTOR 3',
    ];
    expect(yellowSectors(said(...texts))).toEqual([
      { sector: 4, double: false },
      { sector: 12, double: true },
    ]);
    expect(yellowSectors(said(...texts, 'TRACK CLEAR'))).toEqual([]);
  });

  it('knows when the Safety Car is coming in', () => {
    const called = ['SAFETY CAR DEPLOYED', 'SAFETY CAR IN THIS LAP', 'CLEAR IN TRACK SECTOR 1'];
    expect(safetyCarComingIn(said(called[0]!))).toBe(false);
    expect(safetyCarComingIn(said(...called))).toBe(true);
    expect(safetyCarComingIn(said(...called, 'TRACK CLEAR'))).toBe(false);
    expect(safetyCarComingIn(said(...called, 'THE SAFETY CAR WILL STAY OUT'))).toBe(false);
  });

  it.each([
    ['RED FLAG - RACE SUSPENDED', 'red'],
    ['VSC DEPLOYED', 'virtualSafetyCar'],
    ['SAFETY CAR THROUGH THE PIT LANE', 'safetyCar'],
    ['INCIDENT INVOLVING CAR 11 (PER) NOTED - SAFETY CAR INFRINGEMENT', 'stewards'],
    ['CAR 14 (ALO) TIME 1:58.103 DELETED - DOUBLE YELLOW AT TURN 3', 'notice'],
    ['FIA STEWARDS: DRIVE THROUGH PENALTY FOR CAR 1 (VER) - RED FLAG INFRINGEMENT', 'penalty'],
    ['RED FLAG CONDITIONS NO LONGER APPLY', 'notice'],
  ])('colours "%s" as %s', (text, kind) => {
    expect(messageKind(said(text)[0]!)).toBe(kind);
  });
});
