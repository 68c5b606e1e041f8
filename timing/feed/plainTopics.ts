/** The topics that map straight onto the model, with no memory of their own. */
import { FLAGS, type ChampionshipEntry, type Driver, type TrackStatus } from '../model/session';
import type { DecoderContext } from './DecoderContext';
import { duration, fields, instant, isCarNumber, isoTime, numeric, positive, text, truthy } from './values';
import type { Fields } from './values';

export const NO_TEAM_COLOUR = '#9CA3AF';

const TRACK_LABELS = new Map<string, TrackStatus['label']>([
  ['1', 'AllClear'],
  ['2', 'Yellow'],
  ['4', 'SCDeployed'],
  ['5', 'Red'],
  ['6', 'VSCDeployed'],
  ['7', 'VSCEnding'],
]);

export function readTrackStatus(context: DecoderContext): void {
  const code = text(context.topic('TrackStatus').Status);
  const label = TRACK_LABELS.get(code);
  if (label) context.record('trackStatus', { code, label });
}

export function readWeather(context: DecoderContext): void {
  const weather = context.topic('WeatherData');
  context.record('weather', {
    at: context.timeAt(context.now),
    airTemp: numeric(weather.AirTemp),
    trackTemp: numeric(weather.TrackTemp),
    humidity: numeric(weather.Humidity),
    pressure: numeric(weather.Pressure),
    windSpeed: numeric(weather.WindSpeed),
    windDirection: numeric(weather.WindDirection),
    rainfall: truthy(weather.Rainfall),
  });
}

export function driverFrom(number: string, entry: Fields): Driver {
  const names = [text(entry.FirstName), text(entry.LastName)];
  const colour = /^#?([0-9a-f]{6})$/i.exec(text(entry.TeamColour))?.[1];
  return {
    number,
    code: text(entry.Tla) || number,
    fullName: names.every(Boolean) ? names.join(' ') : text(entry.FullName) || text(entry.BroadcastName) || number,
    teamName: text(entry.TeamName),
    teamColour: colour ? `#${colour.toUpperCase()}` : NO_TEAM_COLOUR,
  };
}

/** The timing decides who is in the session, as other series' cars can leak into the driver list. */
export function readDrivers(context: DecoderContext): void {
  const list = context.topic('DriverList');
  const numbers = context.lines.size > 0 ? [...context.lines.keys()] : Object.keys(list).filter(isCarNumber);
  context.record('drivers', Object.fromEntries(numbers.map((car) => [car, driverFrom(car, fields(list[car]))])));
}

/** The whole of each list entry that `delta` touches, with its index. */
function touchedEntries(context: DecoderContext, topic: string, list: string, delta: Fields): [string, Fields][] {
  const merged = fields(context.topic(topic)[list]);
  return Object.keys(fields(delta[list])).map((index) => [index, fields(merged[index])]);
}

function stamp(context: DecoderContext, entry: Fields): { at: string; offsetMs: number } {
  return { at: isoTime(instant(entry.Utc) ?? context.zeroUtcMs + context.now), offsetMs: context.now };
}

export function readMessages(context: DecoderContext, delta: Fields): void {
  for (const [index, entry] of touchedEntries(context, 'RaceControlMessages', 'Messages', delta)) {
    const wording = text(entry.Message);
    if (wording === '') continue;
    const flag = text(entry.Flag).replace(' ', '_');
    const message = {
      ...stamp(context, entry),
      category: text(entry.Category),
      flag: FLAGS.find((known) => known === flag) ?? null,
      scope: text(entry.Scope) || null,
      sector: positive(entry.Sector),
      lap: positive(entry.Lap),
      text: wording,
    };
    context.recordOnce('message', message, `${index} ${wording}`);
  }
}

export function readRadio(context: DecoderContext, delta: Fields): void {
  for (const [, entry] of touchedEntries(context, 'TeamRadio', 'Captures', delta)) {
    const audioPath = text(entry.Path);
    if (audioPath === '') continue;
    const clip = { ...stamp(context, entry), driverNumber: text(entry.RacingNumber), audioPath };
    context.recordOnce('radio', clip, audioPath);
  }
}

function championshipEntries(table: unknown): ChampionshipEntry[] {
  const entries = Object.entries(fields(table)).map(([id, value]) => {
    const entry = fields(value);
    const currentPoints = numeric(entry.CurrentPoints) ?? 0;
    return {
      id,
      teamName: text(entry.TeamName) || null,
      currentPosition: positive(entry.CurrentPosition),
      currentPoints,
      predictedPosition: positive(entry.PredictedPosition),
      predictedPoints: numeric(entry.PredictedPoints) ?? currentPoints,
    };
  });
  const place = (entry: ChampionshipEntry): number => entry.predictedPosition ?? entries.length + 1;
  return entries.sort((a, b) => b.predictedPoints - a.predictedPoints || place(a) - place(b));
}

export function readChampionship(context: DecoderContext): void {
  const prediction = context.topic('ChampionshipPrediction');
  const drivers = championshipEntries(prediction.Drivers);
  if (drivers.length > 0) context.record('championship', { drivers, teams: championshipEntries(prediction.Teams) });
}

export function readLapSeries(context: DecoderContext, delta: Fields): void {
  if (!context.racing) return;
  for (const driverNumber of Object.keys(delta).filter(isCarNumber)) {
    for (const [index, place] of Object.entries(fields(fields(delta[driverNumber]).LapPosition))) {
      const [lap, position] = [numeric(index), positive(place)];
      if (lap === null || position === null) continue;
      context.record('lapPosition', { driverNumber, lap, position }, `${driverNumber} ${lap}`);
    }
  }
}

export function readBestSectors(context: DecoderContext, delta: Fields): void {
  const merged = fields(context.topic('TimingStats').Lines);
  for (const [driverNumber, change] of Object.entries(fields(delta.Lines))) {
    if (!fields(change).BestSectors || !isCarNumber(driverNumber)) continue;
    const best = fields(fields(merged[driverNumber]).BestSectors);
    const time = (sector: number): number | null => duration(fields(best[sector]).Value);
    context.record('bestSectors', { driverNumber, sectors: [time(0), time(1), time(2)] }, driverNumber);
  }
}
