import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';
import { FolderArchive } from '../../relay/archive/FolderArchive';
import { seasonRelay } from '../../relay/season/testing/seasonRelay';
import { hasSharedData, SHARED_ARCHIVE } from '../../timing/testing/sharedData';
import { formatCountdown, meetingDays } from '../utils/calendarDays';
import { chooseLocale } from './chooseLocale';
import en from './names/en.json';
import fr from './names/fr.json';
import { createWording } from './wording';

const i18n = createInstance();
await i18n.init({ resources: { en: { names: en }, fr: { names: fr } } });
const wordingIn = (locale: string) => createWording(i18n.getFixedT(locale, 'names'), locale);
const [english, french] = [wordingIn('en-GB'), wordingIn('fr-FR')];
const spaced = (text: string) => text.replace(/\s/g, ' ');

it.each([
  [['fr-CA'], null, 'fr-CA'],
  [['fr_BE', 'en-US'], null, 'fr-BE'],
  [['de-DE', 'fr-Latn-CH', 'en'], null, 'fr-CH'],
  [['de-DE', 'fy-NL'], null, 'en'],
  [[], null, 'en'],
  [['fr-FR', 'en-GB'], 'en', 'en-GB'],
  [['en-US'], 'fr', 'fr'],
  [['fr-FR'], 'gone', 'fr-FR'],
])('speaks to a device set to %j, with %s chosen, in %s', (device, chosen, locale) => {
  expect(chooseLocale(device, chosen, ['en', 'fr'])).toBe(locale);
});

describe('wording', () => {
  it('writes gaps, places and half points in each language, and leaves times alone', () => {
    const gaps = ['+1 LAP', '+2 LAPS', 'LAP 12', '+1.234', ''];
    expect(gaps.map(french.gap).map(spaced)).toEqual(['+1 TOUR', '+2 TOURS', 'TOUR 12', '+1.234', '']);
    expect(gaps.map(english.gap).map(spaced)).toEqual(gaps);
    expect([1, 2, 3, 11, 21, 22].map(english.ordinal)).toEqual(['1st', '2nd', '3rd', '11th', '21st', '22nd']);
    expect([1, 2, 21].map(french.ordinal)).toEqual(['1er', '2e', '21e']);
    expect([english.number(395.5), french.number(395.5)]).toEqual(['395.5', '395,5']);
  });

  it('translates the sport’s names, and keeps one that it does not know', () => {
    expect(french.meetingName('São Paulo Grand Prix')).toBe('Grand Prix de São Paulo');
    expect(spaced(french.sessionName('Practice 2'))).toBe('Essais libres 2');
    expect([french.country('United States'), french.circuit('Baku')]).toEqual(['États-Unis', 'Bakou']);
    for (const name of ['Thai Grand Prix', 'constructor', '$t(practice)']) expect(french.meetingName(name)).toBe(name);
  });

  it('writes a weekend’s days in the local order', () => {
    const days = (locale: string, startDate: string, endDate: string) =>
      spaced(meetingDays({ startDate, endDate }, wordingIn(locale)));
    expect(days('en-US', '2027-03-12', '2027-03-14')).toBe('Mar 12–14');
    expect(days('fr-FR', '2027-03-12', '2027-03-14')).toBe('12–14 mars');
    expect(days('fr-FR', '2027-04-30', '2027-05-02')).toBe('30 avr. – 2 mai');
    expect(days('en-GB', '2027-05-02', '2027-05-02')).toBe('2 May');
  });

  it('counts down as d:hh:mm:ss', () => {
    expect([-5, 1, 86_399_001, 5_500_000_000].map(formatCountdown)).toEqual([
      '0:00:00:00',
      '0:00:00:01',
      '1:00:00:00',
      '63:15:46:40',
    ]);
  });

  it.skipIf(!hasSharedData)('has French for every Grand Prix, country and session that the relay lists', async () => {
    const get = await seasonRelay(new FolderArchive(SHARED_ARCHIVE));
    const seasons = await Promise.all([2019, 2020, 2021, 2022, 2023, 2024, 2027].map(get));
    const left = seasons
      .flatMap(({ meetings }) => meetings)
      .flatMap(({ name, country, sessions }) => [
        french.meetingName(name) === name && name,
        french.country(country) === country && country,
        ...sessions.map((session) => french.sessionName(session.name) === session.name && session.name),
      ]);
    expect([...new Set(left.filter(Boolean))].sort()).toEqual([
      'Canada',
      'France',
      'Monaco',
      'Portugal',
      'Qatar',
      'Sprint',
    ]);
  });
});
