import { expect, it, onTestFinished, vi } from 'vitest';
import { Playback } from './Playback';

it("a playback fills a saved session's quiet spells with heartbeats", async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const lines = [1000, 5000, 40_000].map((offsetMs) => ({ offsetMs, topic: 'WeatherData', data: {} }));
  const playback = new Playback({ key: 1, zeroUtcMs: 0, lines: lines.values() }, 0, 1);
  await playback.advance();
  vi.setSystemTime(Date.now() + 60_000);

  const sent = [];
  await playback.advance((topic, _data, utc) => sent.push(`${Date.parse(utc) / 1000} ${topic}`));
  expect(sent).toEqual(['1 WeatherData', '5 WeatherData', '20 Heartbeat', '35 Heartbeat', '40 WeatherData']);
});

it('a playback goes on past a line that nests too deep', async () => {
  const deep = JSON.parse('['.repeat(40) + ']'.repeat(40));
  const lines = [deep, { AirTemp: '20' }].map((data) => ({ offsetMs: 0, topic: 'WeatherData', data }));
  const playback = new Playback({ key: 1, zeroUtcMs: 0, lines: lines.values() }, 0, 1);
  await playback.advance();
  expect(playback.snapshot().WeatherData).toMatchObject({ AirTemp: '20' });
});
