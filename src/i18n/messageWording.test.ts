import fc from 'fast-check';
import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';
import { ANNOUNCEMENTS } from '../../timing/raceControl/announcements';
import { DETAILS, PREFIXES, SESSIONS } from '../../timing/raceControl/details';
import { parseMessage } from '../../timing/raceControl/parseMessage';
import { OFFENCES, RULINGS } from '../../timing/raceControl/rulings';
import { everyRecordedText } from '../../timing/raceControl/testing/messages';
import { hasSharedData } from '../../timing/testing/sharedData';
import en from './messages/en.json';
import fr from './messages/fr.json';
import { wordMessage } from './messageWording';

const i18n = createInstance();
await i18n.init({ lng: 'fr', resources: { fr: { messages: fr } }, interpolation: { escapeValue: false } });
const french = (text: string) =>
  wordMessage(parseMessage(text), i18n.getFixedT('fr', 'messages'))?.replaceAll('\u00a0', ' ') ?? null;

describe('race control in French', () => {
  it.each([
    ['SAFETY CAR IN THIS LAP', 'La voiture de sécurité rentre à la fin de ce tour'],
    [
      'FIA STEWARDS: TURN 2 INCIDENT INVOLVING CARS 31 (OCO) AND 43 (COL) UNDER INVESTIGATION - CAUSING A COLLISION',
      'Commissaires FIA : enquête en cours sur l’incident impliquant les voitures 31 (OCO) et 43 (COL), au virage 2 – accrochage provoqué',
    ],
    [
      'FIA STEWARDS: PENALTY SERVED - 5 SECOND TIME PENALTY FOR CAR 44 (HAM) - SPEEDING IN THE PIT LANE (15:39:17)',
      'Commissaires FIA : pénalité purgée – pénalité de 5 secondes pour la voiture 44 (HAM) – excès de vitesse dans la voie des stands, à 15:39:17',
    ],
    [
      'CAR 3 (VER) TIME 1:39.582 DELETED - TRACK LIMITS AT TURN 2 LAP 5 15:10:57',
      'Chrono de 1:39.582 annulé pour la voiture 3 (VER) – limites de piste au virage 2, au tour 5, à 15:10:57',
    ],
    ['CORRECTION: SQ2 WILL START AT 12:28', 'Rectificatif : la SQ2 débutera à 12:28'],
    ['RISK OF RAIN FOR F1 SPRINT QUALIFYING IS 40 %', 'Risque de pluie pour la séance de qualifications sprint : 40 %'],
    ['RACE WILL RESUME AT 16:05 - STANDING START PROCEDURE', 'La course reprendra à 16:05 – départ arrêté'],
    ['SESSION WILL BE EXTENDED BY 1 MINUTE', 'La séance durera 1 minute de plus'],
    [
      'LAPPED CARS 4 (NOR) - 14 - 31 TO OVERTAKE SAFETY CAR',
      'Retardataires appelés à dépasser la voiture de sécurité : 4 (NOR), 14, 31',
    ],
    ['STRAIGHT MODE - LOW GRIP', 'Mode ligne droite – faible adhérence'],
  ])('%s', (original, translation) => expect(french(original)).toBe(translation));

  it.each([
    '',
    'TURN 4',
    'DRS WILL NOT BE ENABLED',
    'NO SAFETY CAR DEPLOYED',
    '5 SECOND TIME PENALTY FOR CAR 4 (NOR) - WEARING JEWELLERY',
    'RED FLAG $t(cars) {{text}} <b>',
    'INCIDENT AT TURN 4 - DEBRIS ON TRACK',
    'CAR 4 (NOR) STOPPED - INCIDENT INVOLVING CAR 1 (VER)',
  ])('translates no part of "%s"', (text) => expect(french(text)).toBeNull());

  it('has a text for every form, which uses every value of that form', () => {
    const { incident, ...worded } = DETAILS;
    const groups = {
      statement: { ...ANNOUNCEMENTS, ...RULINGS, ...OFFENCES },
      detail: worded,
      session: SESSIONS,
    };
    const slots = (text: string) => [...text.matchAll(/\{(\w+)\}/g)].map(([, name]) => name).sort();
    const slotsByKey = (texts: object) =>
      Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, slots(String(text))]));
    for (const [group, patterns] of Object.entries(groups)) {
      expect(slotsByKey(en[group as keyof typeof groups])).toEqual(slotsByKey(patterns));
    }
    expect(Object.keys(en.prefix)).toEqual(Object.keys(PREFIXES));
    expect(slots(incident.source)).toEqual([]);
  });

  const SAMPLES = {
    cars: 'CARS 44 \\(HAM\\) AND 81 \\(PIA\\)',
    order: '63 - 27',
    session: 'THE RACE',
    minutes: '35 MINUTES',
    number: '17',
    lap: '52',
    turn: '13',
    otherTurn: '14',
    part: 'Q2',
    lapTime: '1:23\\.456',
    clock: '15:04:05',
    closing: '15:20',
    formation: '15:50',
  };
  const spelling = (pattern: RegExp) =>
    fc.stringMatching(new RegExp(`^${pattern.source.replace(/\{(\w+)\}/g, (_, slot) => SAMPLES[slot])}$`));
  const values = (text: string) => (text.match(/HAM|PIA|\d\d+([:.]\d+)*/g) ?? []).filter((it) => it !== '10').sort();
  const statements = Object.values({ ...ANNOUNCEMENTS, ...RULINGS, ...OFFENCES }).map(spelling);

  it('translates every spelling of every form', () => {
    const texts = statements.flatMap((statement) => fc.sample(statement, { seed: 11, numRuns: 8 }));
    expect(texts.filter((text) => french(text) === null)).toEqual([]);
  });

  it('translates any jumble of forms with every value intact, or not at all', () => {
    const piece = fc.oneof(
      { weight: 4, arbitrary: fc.oneof(...statements) },
      { weight: 3, arbitrary: fc.oneof(...Object.values(DETAILS).map(spelling)) },
      {
        weight: 1,
        arbitrary: fc.constantFrom('-', ':', 'FIA STEWARDS:', 'NOT', '99', '$t(cars)', '{{lap}}', '\u0000'),
      },
    );
    const jumbles = fc.sample(fc.array(piece, { minLength: 1, maxLength: 6 }), { seed: 12, numRuns: 2000 });
    const translated = jumbles.map((pieces) => [pieces.join(' '), french(pieces.join(' '))]).filter(([, it]) => it);
    expect(translated.length).toBeGreaterThan(1000);
    for (const [text, translation] of translated as string[][]) {
      expect(values(translation), text).toEqual(values(text));
      expect(translation, text).not.toMatch(/undefined|\{\{|\$t|statement\.|detail\./);
    }
  });

  it.skipIf(!hasSharedData)('covers the recordings, with every figure and driver code intact', () => {
    const texts = everyRecordedText();
    const translated = texts.filter((text) => french(text) !== null);
    expect(texts.length).toBeGreaterThan(700);
    expect(translated.length / texts.length).toBeGreaterThanOrEqual(0.95);

    const figures = (text: string) => text.match(/\([A-Z]{3}\)|\d+([:.]\d+)*/g) ?? [];
    for (const text of translated) {
      const kept = figures(french(text)!);
      // These are put in words, or only name the series.
      const wanted = figures(text.replace(/\bF1\b|\b1 HOUR|\(PIT\)/g, ''));
      expect(kept, text).toEqual(expect.arrayContaining(wanted));
      expect(kept.length, text).toBeGreaterThanOrEqual(wanted.length);
    }
  });
});
