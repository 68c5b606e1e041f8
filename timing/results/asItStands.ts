import { NO_TEAM_COLOUR } from '../feed/plainTopics';
import type { Championship, Driver } from '../model/session';
import { matchTeams } from './matchTeams';
import type { StandingKind } from './model';
import type { Standing } from './standings';

export interface PredictedStanding extends Pick<
  Standing,
  'position' | 'ranked' | 'points' | 'movement' | 'gained' | 'teamColour'
> {
  /** A car number, or a team's entrant name. */
  id: string;
  /** Null for a driver who is not in this session, of whom the feed gives only the number. */
  name: string | null;
}

/** One table as it would be if the session ended now. */
export function asItStands(
  championship: Championship,
  drivers: Readonly<Record<string, Driver>>,
  kind: StandingKind,
): PredictedStanding[] {
  const teamColours = new Map(Object.values(drivers).map(({ teamName, teamColour }) => [teamName, teamColour]));
  const entries = kind === 'driver' ? championship.drivers : championship.teams;
  const teams = matchTeams(championship.teams, [...teamColours.keys()]);
  const hadOrder = entries.some(({ currentPoints }) => currentPoints > 0);
  return entries.map((entry, place) => {
    const { id, currentPosition, predictedPosition, currentPoints, predictedPoints } = entry;
    const driver = kind === 'driver' ? drivers[id] : undefined;
    const team = kind === 'driver' ? null : (teams.get(id) ?? id);
    return {
      id,
      name: driver?.fullName ?? team,
      teamColour: (team === null ? driver?.teamColour : teamColours.get(team)) ?? NO_TEAM_COLOUR,
      position: place + 1,
      ranked: predictedPosition !== null,
      points: predictedPoints,
      gained: predictedPoints - currentPoints,
      movement: hadOrder && currentPosition !== null && predictedPosition !== null ? currentPosition - place - 1 : null,
    };
  });
}
