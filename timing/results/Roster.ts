import { driverFrom } from '../feed/plainTopics';
import type { ChampionshipEntry, Driver } from '../model/session';
import { matchTeams } from './matchTeams';

type EntryList = readonly Driver[];

/** Any field of an entry can be missing. */
const fullness = ({ number, code, teamName }: Driver): number => (code === number ? 0 : 2) + (teamName ? 1 : 0);

/** Each former name of a team, with its last. A team is renamed when its drivers stay and only the name goes. */
function renamings(entryLists: readonly EntryList[]): Map<string, string> {
  const lastNames = new Map<string, string>();
  const latestFirst = entryLists
    .map((list) => list.filter(({ teamName }) => teamName))
    .filter((list) => list.length > 0)
    .reverse();
  const has = (list: EntryList, name: string): boolean => list.some(({ teamName }) => teamName === name);
  latestFirst.forEach((later, at) => {
    const earlier = latestFirst[at + 1] ?? [];
    for (const { number, teamName: was } of earlier) {
      const now = later.find((driver) => driver.number === number)?.teamName;
      if (now && !has(later, was) && !has(earlier, now)) lastNames.set(was, lastNames.get(now) ?? now);
    }
  });
  return lastNames;
}

/** Who drove in a season. A driver is known by their code, since a substitute can race under two numbers. */
export class Roster {
  readonly drivers = new Map<string, Driver>();
  readonly teamColours = new Map<string, string>();
  private readonly lastNames: Map<string, string>;
  /** For each session, everyone who has raced so far, by number. */
  private readonly knownBy: Map<string, Driver>[];

  /** One entry list for each scoring session, oldest first. */
  constructor(entryLists: readonly EntryList[]) {
    this.lastNames = renamings(entryLists);
    const known = new Map<string, Driver>();
    this.knownBy = entryLists.map((entryList) => {
      for (const entry of entryList) {
        const driver = { ...entry, teamName: this.lastName(entry.teamName) };
        if (fullness(driver) < fullness(known.get(driver.number) ?? driver)) continue;
        known.set(driver.number, driver);
        this.drivers.set(driver.code, driver);
        if (driver.teamName) this.teamColours.set(driver.teamName, driver.teamColour);
      }
      return new Map(known);
    });
  }

  /** The championship figures also name people who are not in this race: the nearest list that has them counts. */
  driverAt(session: number, number: string): Driver {
    let best: Driver | undefined;
    for (const known of this.knownBy.slice(session)) {
      const entry = known.get(number);
      if (entry && (!best || fullness(entry) > fullness(best))) best = entry;
    }
    best ??= driverFrom(number, {});
    if (!this.drivers.has(best.code)) this.drivers.set(best.code, best);
    return best;
  }

  /** The team that each of the championship's entries stands for, by the entry's id. */
  teamsOf(entries: readonly ChampionshipEntry[]): Map<string, string> {
    const matched = matchTeams(entries, [...this.teamColours.keys(), ...this.lastNames.keys()]);
    return new Map([...matched].map(([id, name]) => [id, this.lastName(name)]));
  }

  private lastName(teamName: string): string {
    return this.lastNames.get(teamName) ?? teamName;
  }
}
