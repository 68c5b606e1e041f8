export function TrackPage(): null {
  return null;
}
