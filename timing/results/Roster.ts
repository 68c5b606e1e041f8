import type { ChampionshipEntry, Driver } from '../model/session';
import { driverFrom } from '../feed/plainTopics';

const wordsOf = (name: string): string[] => name.toLowerCase().split(/[\s-]+/);

/**
 * The driver list's name for a team in the championship figures, which may give only the entrant's
 * (`Haas Ferrari`): of the teams that it mentions, the first.
 */
export function teamNamed(entry: Pick<ChampionshipEntry, 'id' | 'teamName'>, teamNames: readonly string[]): string {
  const written = entry.teamName ?? entry.id;
  if (teamNames.includes(written)) return written;
  const mentioned = wordsOf(written).flatMap((word) => teamNames.filter((name) => wordsOf(name)[0] === word));
  return mentioned[0] ?? written;
}

/** Who drove in a season. A driver is known by their code, since a substitute can race under two numbers. */
export class Roster {
  readonly drivers = new Map<string, Driver>();
  readonly teamColours = new Map<string, string>();

  /** One entry list for each scoring session, oldest first. */
  constructor(private readonly entryLists: readonly (readonly Driver[])[]) {
    entryLists.forEach((entryList, session) => {
      for (const { number } of entryList) this.driverAt(session, number);
    });
  }

  /** The championship figures also name people who are not in this race: the nearest list that has them counts. */
  driverAt(session: number, number: string): Driver {
    const { entryLists } = this;
    const nearestFirst = [...entryLists.slice(0, session + 1).reverse(), ...entryLists.slice(session + 1)];
    const entries = nearestFirst.flatMap((entryList) => entryList.find((entry) => entry.number === number) ?? []);
    const driver = entries.find(({ code }) => code !== number) ?? entries[0] ?? driverFrom(number, {});
    this.drivers.set(driver.code, driver);
    if (driver.teamName) this.teamColours.set(driver.teamName, driver.teamColour);
    return driver;
  }

  teamOf(entry: ChampionshipEntry): string {
    return teamNamed(entry, [...this.teamColours.keys()]);
  }
}
