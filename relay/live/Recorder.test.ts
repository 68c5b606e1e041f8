import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { FEED_TOPICS } from '../../timing/feed/FeedDecoder';
import { instant } from '../../timing/feed/values';
import { LiveCopy } from '../../timing/live/LiveCopy';
import { hasSharedData, SHARED_DATA } from '../../timing/testing/sharedData';
import { Recorder } from './Recorder';

const START = Date.UTC(2026, 5, 7, 13);
const utc = (seconds) => START + seconds * 1000;
const iso = (seconds) => new Date(utc(seconds)).toISOString();
const flag = (text) => ({ Utc: iso(0), Category: 'Flag', Message: text });

const info = (Key, day = '07') => ({
  Meeting: { Key: 1, Name: 'Test Grand Prix' },
  Key,
  Name: 'Race',
  StartDate: `2026-06-${day}T13:00:00`,
  EndDate: `2026-06-${day}T15:00:00`,
  GmtOffset: '00:00:00',
});
const snapshotAt = (seconds, topics = {}) => ({
  SessionInfo: info(1),
  SessionStatus: { Status: 'Started' },
  ExtrapolatedClock: { Utc: iso(seconds), Remaining: '02:00:00', Extrapolating: true },
  Heartbeat: { Utc: iso(seconds) },
  TimingData: { Lines: { 1: { Position: '1' }, 4: { Position: '2' } } },
  RaceControlMessages: { Messages: [flag('GREEN')] },
  ...topics,
});

/** A recorder, and what a viewer who was there from the start holds. */
function record() {
  let copy;
  const wire = (message) => JSON.parse(JSON.stringify(message));
  const onDoubt = vi.fn();
  const recorder = new Recorder({
    onRecording: (recording) => (copy = new LiveCopy(wire(recording.welcomeFor(undefined)), 0)),
    onBatch: (batch) => copy.append([wire(batch)], 0),
    onDoubt,
  });
  return { recorder, onDoubt, copy: () => copy, now: () => copy.timeline.at(copy.timeline.endMs) };
}
const texts = (state) => state.messages.map(({ text }) => text);
const order = (state) => state.lines.map(({ driverNumber }) => driverNumber);

describe('the recorder', () => {
  it('takes from a later snapshot what a cut lost, and doubles nothing (pitfall 16)', () => {
    const { recorder, now } = record();
    recorder.snapshot(snapshotAt(0));
    recorder.update('RaceControlMessages', { Messages: { 1: flag('YELLOW') } }, utc(5));
    recorder.snapshot(
      snapshotAt(7200, {
        RaceControlMessages: { Messages: ['GREEN', 'YELLOW', 'CLEAR'].map(flag) },
        TimingData: { Lines: { 1: { Position: '2' }, 4: { Position: '1' } } },
      }),
    );
    expect(texts(now())).toEqual(['GREEN', 'YELLOW', 'CLEAR']);
    expect(order(now())).toEqual(['4', '1']);
    expect(now().offsetMs).toBe(7_200_000);
  });

  it('keeps time by the feed alone, through stale, wild and missing timestamps (pitfall 15)', () => {
    const { recorder } = record();
    recorder.snapshot(snapshotAt(0));
    const offsets = [10, -1320, 9, 86_400_000, NaN, 3000, 11, 4000, 4001].map((seconds) => {
      recorder.update('Heartbeat', {}, utc(seconds));
      return recorder.recording.tape.timeline.endMs / 1000;
    });
    expect(offsets).toEqual([10, 10, 10, 10, 10, 10, 11, 11, 4001]);
  });

  it('clears everything and restarts the clock when the session changes on one connection (pitfall 13)', () => {
    const { recorder, copy, now, onDoubt } = record();
    recorder.snapshot(snapshotAt(0));
    recorder.update('SessionInfo', { ArchiveStatus: { Status: 'Generating' } }, utc(50));
    expect(texts(now())).toEqual(['GREEN']);

    recorder.update('SessionInfo', info(2, '21'), utc(14 * 86_400));
    recorder.update('ExtrapolatedClock', { Remaining: '01:00:00' }, utc(14 * 86_400 + 3));
    expect(copy().session.key).toBe(2);
    expect(now()).toMatchObject({ offsetMs: 3000, lines: [], messages: [], clock: { remaining: 3_600_000 } });
    expect(onDoubt).toHaveBeenCalledOnce();
  });

  it('stops the clock once the session is over (pitfall 13)', () => {
    const { recorder, now } = record();
    recorder.snapshot(snapshotAt(0));
    recorder.update('SessionStatus', { Status: 'Finalised' }, utc(60));
    for (let seconds = 75; seconds < 3600; seconds += 15) recorder.update('Heartbeat', {}, utc(seconds));
    recorder.tick();
    recorder.snapshot(
      snapshotAt(7200, { SessionStatus: { Status: 'Ends' }, ExtrapolatedClock: snapshotAt(0).ExtrapolatedClock }),
    );
    expect(recorder.recording.streaming).toBe(false);
    expect(now()).toMatchObject({ offsetMs: 60_000, clock: { remaining: 7_140_000 } });
  });

  it('does not take a long-overdue session for live, whatever its status, until it moves', () => {
    const { recorder } = record();
    recorder.snapshot(snapshotAt(86_400));
    recorder.update('Heartbeat', {}, utc(86_415));
    expect(recorder.recording.streaming).toBe(false);
    recorder.update('WeatherData', { AirTemp: '20' }, utc(86_420));
    expect(recorder.recording.streaming).toBe(true);
  });

  it('does not take a session for live on the eve of its start', () => {
    const { recorder } = record();
    recorder.snapshot(snapshotAt(-36_000, { SessionStatus: { Status: 'Inactive' } }));
    expect(recorder.recording.streaming).toBe(false);
  });

  it('records anew a session that is put off to the next day', () => {
    const { recorder, now } = record();
    recorder.snapshot(snapshotAt(0));
    recorder.snapshot(snapshotAt(72_000));
    recorder.update('WeatherData', { AirTemp: '20' }, utc(72_005));
    expect(now()).toMatchObject({ offsetMs: 5000, weather: { airTemp: 20 } });
  });

  it('sets a stale snapshot aside, keeps the history and asks for another', () => {
    const { recorder, now, onDoubt } = record();
    recorder.snapshot(snapshotAt(0));
    recorder.update('TimingData', { Lines: { 1: { Position: '2' }, 4: { Position: '1' } } }, utc(50));
    recorder.snapshot(snapshotAt(1, { SessionInfo: info(99) }));
    recorder.update('RaceControlMessages', { Messages: { 1: flag('YELLOW') } }, utc(55));
    expect([order(now()), texts(now())]).toEqual([
      ['4', '1'],
      ['GREEN', 'YELLOW'],
    ]);
    expect(onDoubt).toHaveBeenCalledOnce();
  });

  it('starts a new recording when the hub has really gone back', () => {
    const { recorder, copy, onDoubt } = record();
    recorder.snapshot(snapshotAt(600));
    const first = copy().recording;
    for (let step = 0; step < 20; step++) recorder.update('Heartbeat', {}, utc(step));
    expect(onDoubt).toHaveBeenCalledOnce();
    recorder.snapshot(snapshotAt(25));
    recorder.update('Heartbeat', {}, utc(26));
    expect(copy().recording).not.toBe(first);
  });

  it('keeps its history through a snapshot with a wild date', () => {
    const { recorder, copy } = record();
    recorder.snapshot(snapshotAt(0));
    const { recording } = copy();
    recorder.snapshot(snapshotAt(86_400_000));
    recorder.update('Heartbeat', {}, utc(15));
    expect(copy().recording).toBe(recording);
  });

  it('can still welcome a viewer, whatever the hub has sent', () => {
    const topic = fc.constantFrom('SessionInfo', 'Heartbeat', ...FEED_TOPICS);
    const stamp = fc.oneof(fc.integer({ min: -100, max: 100 }).map(utc), fc.constantFrom(NaN, 0, 8e15));
    const messages = fc.array(fc.tuple(fc.boolean(), topic, fc.jsonValue({ maxDepth: 3 }), stamp));
    const survives = (sent) => {
      const { recorder, copy } = record();
      recorder.snapshot(snapshotAt(0));
      for (const [whole, name, data, utcMs] of sent) {
        if (whole) recorder.snapshot(snapshotAt(50, { [name]: data }));
        else recorder.update(name, data, utcMs);
        recorder.tick();
      }
      expect(new LiveCopy(recorder.recording.welcomeFor(undefined), 0).recording).toBe(copy().recording);
    };
    fc.assert(fc.property(messages, survives), { seed: 5, numRuns: 300 });
  });

  it('counts what it cannot read, and goes on', () => {
    const { recorder, now } = record();
    recorder.snapshot({ SessionInfo: 'nonsense' });
    recorder.snapshot(snapshotAt(0));
    recorder.update('TimingData', 7, utc(1));
    recorder.update('SessionInfo', { StartDate: 'soon' }, utc(2));
    expect(recorder.skipped).toBe(3);
    expect(order(now())).toEqual(['1', '4']);
  });
});

describe.skipIf(!hasSharedData)('captures of the real feed', () => {
  const read = (name) => readFileSync(join(SHARED_DATA, 'live', name), 'utf8');
  function playFrames(name) {
    const recorded = record();
    for (const line of read(name).split('\n').filter(Boolean)) {
      const { R, M = [] } = JSON.parse(line);
      if (R) recorded.recorder.snapshot(R);
      for (const { A } of M) recorded.recorder.update(A[0], A[1], instant(A[2]));
    }
    return recorded;
  }
  function expectWholeField({ recorder, now, onDoubt }, cars) {
    expect(now().lines.map(({ position }) => position)).toEqual(Array.from({ length: cars }, (_, at) => at + 1));
    expect(order(now()).every((car) => /^[A-Z]{3}$/.test(now().drivers[car].code))).toBe(true);
    expect(recorder.skipped).toBe(0);
    expect(onDoubt).not.toHaveBeenCalled();
  }

  it('a race joined late is running, with its earlier messages and moving cars', () => {
    const race = playFrames('2025-miami-race-joined-late.txt');
    expectWholeField(race, 20);
    expect(race.recorder.recording.streaming).toBe(true);
    expect(race.now().phase).toBe('Started');
    expect(order(race.now())[0]).toBe('81');
    expect(texts(race.now())).toContain('VIRTUAL SAFETY CAR DEPLOYED');
    expect(race.copy().timeline.positionAt('81', race.now().offsetMs - 2500).presence).toBe(1);
  });

  it('the state left over between sessions is not live', () => {
    const idle = playFrames('2025-miami-idle-between-sessions.txt');
    expectWholeField(idle, 20);
    expect(idle.recorder.recording.streaming).toBe(false);
    expect(order(idle.now())[0]).toBe('12');
  });

  it('the snapshot after a race has its result, and is not live', () => {
    const race = record();
    race.recorder.snapshot(JSON.parse(read('2024-imola-race-snapshot.json')));
    expectWholeField(race, 20);
    expect(race.recorder.recording.streaming).toBe(false);
    expect(order(race.now()).slice(0, 3)).toEqual(['1', '4', '16']);
    expect(race.now().clock).toMatchObject({ lap: 63, totalLaps: 63 });
  });

  it('a qualifying that lost updates still ends in its third part', () => {
    const qualifying = record();
    const [first, ...rest] = JSON.parse(read('2026-suzuka-qualifying.json'));
    qualifying.recorder.snapshot(first.updates);
    for (const { timestamp, updates } of rest) {
      for (const [topic, data] of Object.entries(updates)) qualifying.recorder.update(topic, data, instant(timestamp));
    }
    expectWholeField(qualifying, 22);
    expect(qualifying.now().qualifying.part).toBe(3);
    expect(qualifying.now().lines.filter(({ knockedOut }) => knockedOut)).toHaveLength(12);
  });
});
