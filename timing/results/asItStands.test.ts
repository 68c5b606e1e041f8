import { describe, expect, it } from 'vitest';
import { hasSharedData, loadTimeline, REAL_SESSIONS } from '../testing/sharedData';
import { asItStands } from './asItStands';
import { matchTeams } from './matchTeams';

it('matches entrants to teams, never to the maker of their engine', () => {
  const expected = {
    'Sauber Ferrari': 'Kick Sauber',
    'MoneyGram Haas Ferrari': 'Haas F1 Team',
    'Newcomer Ferrari': 'Newcomer Ferrari',
    'Scuderia Ferrari': 'Ferrari',
    'Racing Bulls Red Bull Ford': 'Racing Bulls',
    'Red Bull Racing Red Bull Ford': 'Red Bull Racing',
    'Atlassian Williams Mercedes': 'Williams',
    Mercedes: 'Mercedes',
  };
  const entries = Object.keys(expected).map((id) => ({ id, teamName: null }));
  const teams = Object.values(expected).filter((name) => name !== 'Newcomer Ferrari');
  expect(Object.fromEntries(matchTeams(entries, teams))).toEqual(expected);
});

describe.skipIf(!hasSharedData)('the Miami Sprint', () => {
  it('shows the championship as it stood at each moment', () => {
    const { timeline } = loadTimeline(REAL_SESSIONS.miamiSprint);
    const leader = (offsetMs: number, kind: 'driver' | 'constructor') => {
      const { championship, drivers } = timeline.at(offsetMs);
      return asItStands(championship!, drivers, kind)[0];
    };
    expect(leader(60_000, 'driver')).toMatchObject({ name: 'Oscar Piastri', points: 99, gained: 0, movement: 0 });
    expect(leader(timeline.endMs, 'driver')).toMatchObject({ name: 'Oscar Piastri', points: 106, gained: 7 });
    expect(leader(timeline.endMs, 'constructor')).toMatchObject({
      name: 'McLaren',
      teamColour: '#FF8000',
      points: 203,
    });
  });
});
