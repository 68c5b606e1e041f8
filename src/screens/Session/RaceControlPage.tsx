export function RaceControlPage(): null {
  return null;
}
