import type { SessionHeader } from '../../timing/model/calendar';

export type Venue = Pick<SessionHeader, 'meetingName' | 'country' | 'circuitKey' | 'circuitName'>;

/** The last entry matches the race's title in the sport's calendar, which is in the host's language. */
const VENUES = {
  'Abu Dhabi': ['United Arab Emirates', 70, 'Yas Marina Circuit', /abu dhabi/i],
  Australian: ['Australia', 10, 'Melbourne', /australia/i],
  Austrian: ['Austria', 19, 'Spielberg', /austria|österreich/i],
  Azerbaijan: ['Azerbaijan', 144, 'Baku', /azerbaijan/i],
  Bahrain: ['Bahrain', 63, 'Sakhir', /bahrain/i],
  Barcelona: ['Spain', 15, 'Catalunya', /barcelona/i],
  Belgian: ['Belgium', 7, 'Spa-Francorchamps', /belgi/i],
  British: ['Great Britain', 2, 'Silverstone', /british/i],
  Canadian: ['Canada', 23, 'Montreal', /canad/i],
  Chinese: ['China', 49, 'Shanghai', /chinese/i],
  Dutch: ['Netherlands', 55, 'Zandvoort', /dutch/i],
  'Emilia Romagna': ['Italy', 6, 'Imola', /emilia/i],
  French: ['France', 28, 'Paul Ricard', /france|french/i],
  Hungarian: ['Hungary', 4, 'Hungaroring', /hungar|magyar/i],
  Italian: ['Italy', 39, 'Monza', /italia/i],
  Japanese: ['Japan', 46, 'Suzuka', /japan/i],
  'Las Vegas': ['United States', 152, 'Las Vegas', /las vegas/i],
  'Mexico City': ['Mexico', 65, 'Mexico City', /m[eé]xic/i],
  Miami: ['United States', 151, 'Miami', /miami/i],
  Monaco: ['Monaco', 22, 'Monte Carlo', /monaco/i],
  Portuguese: ['Portugal', 147, 'Algarve International Circuit', /portug/i],
  Qatar: ['Qatar', 150, 'Lusail', /qatar grand/i],
  'Saudi Arabian': ['Saudi Arabia', 149, 'Jeddah', /saudi/i],
  'São Paulo': ['Brazil', 14, 'Interlagos', /s[aã]o paulo|bra[sz]il/i],
  Singapore: ['Singapore', 61, 'Singapore', /singapore grand/i],
  Spanish: ['Spain', 15, 'Catalunya', /españa|spanish/i],
  Turkish: ['Turkey', 59, 'Istanbul', /t[uü]rk/i],
  'United States': ['United States', 9, 'Austin', /united states/i],
} satisfies Record<string, [country: string, circuitKey: number, circuitName: string, title: RegExp]>;

export const UNKNOWN_CIRCUIT = 0;

export type GrandPrix = keyof typeof VENUES;

export function venueOf(grandPrix: GrandPrix, year: number): Venue {
  const [country, circuitKey, circuitName] = VENUES[grandPrix];
  const moved = grandPrix === 'Spanish' && year >= 2026 ? { circuitKey: 153, circuitName: 'Madring' } : {};
  return { meetingName: `${grandPrix} Grand Prix`, country, circuitKey, circuitName, ...moved };
}

export function venueByTitle(title: string, year: number): Venue | null {
  const grandPrix = (Object.keys(VENUES) as GrandPrix[]).find((name) => VENUES[name][3].test(title));
  return grandPrix ? venueOf(grandPrix, year) : null;
}
