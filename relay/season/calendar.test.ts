import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { readCalendar } from './icalendar';
import { openCalendar } from './ownersCalendar';
import { archiveOf, icalendar, saved, seasonRelay, setToday } from './testing/seasonRelay';

const RACE =
  'DTSTART:20270314T150000Z|SUMMARY:🏁 FORMULA 1 GULF AIR BAHRAIN GRAND PRIX 2027 | - Ra| ce|LOCATION:Bahrain';
const read = (...events: string[]) =>
  readCalendar(icalendar(...events)).map(
    ({ meetingName, name, start }) => `${meetingName}, ${name}, ${start.slice(5, 16)}`,
  );
const logged = () => ({ info: vi.fn(), warn: vi.fn() }) as any;

describe('reading a calendar', () => {
  it.each([
    ['🏎 FORMULA 1 QATAR AIRWAYS BRITISH GRAND PRIX 2027 - Practice 1', 'British Grand Prix, Practice 1'],
    ['FORMULA 1 GRANDE PRÊMIO DE SÃO PAULO 2027 – Sprint Qualification', 'São Paulo Grand Prix, Sprint Qualifying'],
    ['FORMULA 1 GRAN PREMIO DE LA CIUDAD DE MÉXICO 2027 - Sprint Race', 'Mexico City Grand Prix, Sprint'],
    ['FORMULA 1 PRE-SEASON TESTING BAHRAIN 2027 - Day 2', 'Pre-Season Testing, Day 2'],
    ['F1: FP3 (Australian Grand Prix)', 'Australian Grand Prix, Practice 3'],
    ['F1 : Essais libres 2 (Grand Prix de Monaco)', 'Monaco Grand Prix, Practice 2'],
    ['Formule 1 Grand Prix du Canada - Qualifications sprint ⏱', 'Canadian Grand Prix, Sprint Qualifying'],
    ['F1: Grand Prix (Thai Grand Prix)', 'Thai Grand Prix, Race'],
  ])('understands "%s"', (summary, expected) => {
    expect(read(`DTSTART:20270702T113000Z|SUMMARY:${summary}`)).toEqual([`${expected}, 07-02T11:30`]);
  });

  it('turns zones into UTC, whether or not the file defines them', () => {
    const race = (zone: string, day: string) =>
      `DTSTART;TZID=${zone}:2027${day}T150000|SUMMARY:F1 Monaco Grand Prix - Race`;
    expect(read(race('Europe/Paris', '0327'), race('Europe/Paris', '0328')).join()).toMatch(/03-27T14:00.*03-28T13:00/);
    const zone =
      'BEGIN:VTIMEZONE|TZID:Arab Standard Time|BEGIN:STANDARD|DTSTART:16010101T000000|TZOFFSETFROM:+0300|TZOFFSETTO:+0300|END:STANDARD|END:VTIMEZONE|';
    const text = icalendar(race('Arab Standard Time', '0314')).replace(
      'BEGIN:VEVENT',
      `${zone.replaceAll('|', '\r\n')}$&`,
    );
    expect(readCalendar(text)[0].start).toBe('2027-03-14T12:00:00.000Z');
    expect(() => read(race('Mars/Olympus', '0314'))).toThrow(/Mars\/Olympus/);
  });

  it('passes over all-day, unconfirmed, cancelled and unrelated events', () => {
    const timed = [
      'Dentist - Race',
      'Formula 2 Bahrain Grand Prix - Race',
      'F1 Miami Grand Prix (TBC) - Race',
      'F1 quiz',
      'F1 Miami Grand Prix - Qualifying highlights',
    ];
    expect(
      read(
        'DTSTART;VALUE=DATE:20270321|SUMMARY:FORMULA 1 SAUDI ARABIAN GRAND PRIX 2027 - Race',
        `${RACE}|STATUS:CANCELLED`,
        'UID:bare',
        ...timed.map((summary) => `DTSTART:20270313T100000Z|SUMMARY:${summary}`),
        RACE,
      ),
    ).toEqual(['Bahrain Grand Prix, Race, 03-14T15:00']);
  });

  it.each([
    ['a byte-order mark', (text: string) => `\uFEFF${text}`],
    ['line feeds', (text: string) => text.replaceAll('\r', '')],
    ['carriage returns', (text: string) => text.replaceAll('\n', '')],
    ['blank lines and trailing spaces', (text: string) => `\n${text.replace(/\r\n(?! )/g, ' \t\r\n\r\n')}`],
    ['spaces before each fold', (text: string) => text.replaceAll('\r\n', '  \r\n')],
    ['lower case', (text: string) => text.replace(/^[A-Z]+:(V[A-Z]+)?/gm, (name) => name.toLowerCase())],
  ])('reads a file saved with %s', async (_, resave) => {
    const sessions = await openCalendar(saved(resave(icalendar(RACE))), logged());
    expect(sessions()).toMatchObject([{ name: 'Race', start: '2027-03-14T15:00:00.000Z' }]);
  });

  it('gives sound sessions or a cause, wherever a file is torn', () => {
    const text = icalendar(RACE, RACE.replace('0314', '0321'));
    const torn = fc.property(fc.nat(text.length), fc.nat(12), (at, length) => {
      try {
        const starts = readCalendar(text.slice(0, at) + text.slice(at + length)).map(({ start }) => start);
        return starts.every((start) => /^\d{4}-\d\d-\d\dT/.test(start));
      } catch (error) {
        return /^it (is damaged|does not begin)/.test((error as Error).message);
      }
    });
    fc.assert(torn, { seed: 3, numRuns: 300 });
  });
});

describe('--calendar', () => {
  it('gives an announced weekend its times', async () => {
    setToday('2027-01-07');
    const { meetings } = await (await seasonRelay(archiveOf({}), { calendar: saved(icalendar(RACE, RACE)) }))(2027);
    expect(meetings).toHaveLength(24);
    expect(meetings[0].sessions).toMatchObject([
      { type: 'race', start: '2027-03-14T15:00:00.000Z', status: 'upcoming' },
    ]);
  });

  it('names a weekend by its announced date when its title is unknown', async () => {
    setToday('2027-01-07');
    const calendar = saved(icalendar('DTSTART:20270418T070000Z|SUMMARY:F1 : Course (Grand Prix de Chine)'));
    const { meetings } = await (await seasonRelay(archiveOf({}), { calendar }))(2027);
    expect(meetings).toHaveLength(24);
    expect(meetings[4]).toMatchObject({ name: 'Chinese Grand Prix', sessions: [{ type: 'race', circuitKey: 49 }] });
  });

  it.each([
    [
      () => saved(readFileSync('package.json', 'utf8')),
      /calendar.ics cannot be read: it does not begin with BEGIN:VCALENDAR/,
    ],
    [() => saved(icalendar(RACE).slice(0, 90)), /it is damaged/],
    [() => saved(' '.repeat(5_000_001)), /over the limit of 5 MB/],
    [() => 'no-such.ics', /no-such.ics cannot be read: .*no such file/],
    [() => 'https://', /address must be whole/],
    [() => 'http://fan:secret@127.0.0.1:1/personal-key.ics', /^The calendar's address .* no user name or password\.$/],
  ])('refuses what is no calendar, with the cause (%#)', async (file, cause) => {
    await expect(openCalendar(file(), logged())).rejects.toThrow(cause);
  });

  it('fetches webcal:// over HTTPS, tries again after an outage, and never logs the personal address', async () => {
    setToday('2027-01-07T10:00Z');
    const fetch = vi.fn().mockResolvedValueOnce(new Response('', { status: 503 }));
    fetch.mockResolvedValue(new Response(icalendar(RACE)));
    vi.stubGlobal('fetch', fetch);
    onTestFinished(() => void vi.unstubAllGlobals());
    const log = logged();
    const sessions = await openCalendar('webcal://calendar.invalid/personal-key.ics', log);
    expect(fetch.mock.calls[0][0]).toBe('https://calendar.invalid/personal-key.ics');
    expect(log.warn.mock.calls).toEqual([['The calendar at calendar.invalid cannot be read: it answered 503.']]);
    expect(sessions()).toEqual([]);
    setToday('2027-01-07T10:06Z');
    await vi.waitFor(() => expect(sessions()).toHaveLength(1));
  });
});
