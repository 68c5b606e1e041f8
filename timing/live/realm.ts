import type { SeasonId } from '../model/calendar';

/** The demo has its own hub and its own sign-in, so that trying it never touches a real one. */
export const REALMS = ['real', 'demo'] as const;
export type Realm = (typeof REALMS)[number];

export const realmOf = (season: SeasonId | Realm): Realm => (season === 'demo' ? 'demo' : 'real');
