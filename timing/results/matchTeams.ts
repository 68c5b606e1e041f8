import type { ChampionshipEntry } from '../model/session';

const COMMON_WORDS = ['racing', 'team', 'f1', 'scuderia'];
const MAX_WORDS = 8;

const wordsOf = (name: string): string[] =>
  name
    .toLowerCase()
    .split(/[\s-]+/)
    .filter((word) => !COMMON_WORDS.includes(word));

/**
 * The driver list's name for each team in the championship figures, by the entry's id. The figures may give only the
 * entrant's name, which ends with its engine's (`Haas Ferrari`), so a team goes to the entry that mentions it soonest.
 */
export function matchTeams(
  entries: readonly Pick<ChampionshipEntry, 'id' | 'teamName'>[],
  teamNames: readonly string[],
): Map<string, string> {
  const matched = new Map(entries.map(({ id, teamName }) => [id, teamName ?? id]));
  const free = new Set(teamNames);
  let unmatched = [...matched].filter(([, written]) => !free.delete(written));
  for (let place = 0; place < MAX_WORDS; place++) {
    unmatched = unmatched.filter(([id, written]) => {
      const word = wordsOf(written)[place];
      const team = word && [...free].find((name) => wordsOf(name).includes(word));
      if (!team) return true;
      matched.set(id, team);
      free.delete(team);
      return false;
    });
  }
  return matched;
}
