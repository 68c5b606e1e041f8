export function WeatherStrip(): null {
  return null;
}
