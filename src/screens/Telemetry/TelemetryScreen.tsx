export function TelemetryScreen(): null {
  return null;
}
