export function LeaderboardPage(): null {
  return null;
}
