import type { Random } from '../Random';
import type { Feed } from './Feed';

/** Reports once a minute. Rain cools the air and the track, and raises the humidity. */
export function reportWeather(feed: Feed, random: Random, isRaining: () => boolean): void {
  const air = random.between(19, 28);
  const sunOnTrack = random.between(9, 16);
  const humidity = random.between(42, 62);
  const pressure = random.between(1002, 1019);
  const wind = random.between(1, 3.5);
  const direction = random.between(30, 330);
  let soaked = 0;
  feed.every(60_000, () => {
    const raining = isRaining();
    if (raining) soaked += (1 - soaked) * 0.15;
    feed.replace('WeatherData', {
      AirTemp: (air - 3 * soaked + random.jitter(0.2)).toFixed(1),
      Humidity: (humidity + (92 - humidity) * soaked + random.jitter(1)).toFixed(1),
      Pressure: (pressure - 2 * soaked + random.jitter(0.2)).toFixed(1),
      Rainfall: raining ? '1' : '0',
      TrackTemp: (air + sunOnTrack * (1 - soaked) + random.jitter(0.4)).toFixed(1),
      WindDirection: (direction + random.jitter(25)).toFixed(0),
      WindSpeed: (wind + 2 * soaked + random.jitter(0.9)).toFixed(1),
    });
  });
}
