import { describe, expect, it } from 'vitest';
import { Random } from '../../stand-in/demo/Random';
import { issueToken } from '../../stand-in/tokens';
import { hasSharedData, readStreams, REAL_SESSIONS, SHARED_ARCHIVE, timelineOf } from '../../timing/testing/sharedData';
import { startRig, until } from './testing/liveRig';

const CHINA_SPRINT = { archive: SHARED_ARCHIVE, live: { key: 11240 } };
const CUTS = 20;

/** A recording counts time from when the relay joined, and a replay from the archive's first line. */
const timeless = (value) =>
  JSON.parse(JSON.stringify(value, (key, field) => (key === 'offsetMs' || key === 'pitEntryMs' ? undefined : field)));
const startOf = ({ journal }) => journal.find(([, kind, phase]) => kind === 'phase' && phase === 'Started')[0];
const carsAt = (timeline, atMs) =>
  timeless(
    timeline
      .at(atMs)
      .lines.flatMap(({ driverNumber: car }) => [timeline.positionAt(car, atMs), timeline.carAt(car, atMs)]),
  ).filter(Boolean);

describe.skipIf(!hasSharedData)('the China Sprint, streamed through the hub', () => {
  // Stationary times are published only in the archive.
  const replay = hasSharedData && timelineOf({ ...readStreams(REAL_SESSIONS.chinaSprint), PitStopSeries: '' }).timeline;

  it('ends as its replay does, and a late joiner can rewind to any moment of it', async () => {
    const { pass, watch } = await startRig({}, CHINA_SPRINT);
    const token = issueToken({ plan: 'paid' });
    const subscriber = await watch(token);
    await until(() => subscriber.access !== 'pending');
    pass(Math.ceil(replay.endMs / 1000));
    await until(() => subscriber.now.phase === 'Ends' && !subscriber.status.streaming);

    const latecomer = await watch(token);
    for (const viewer of [subscriber, latecomer])
      expect(timeless(viewer.now)).toEqual(timeless(replay.at(replay.endMs)));
    expect(subscriber.status.skipped).toBe(0);

    const { timeline } = latecomer.copy;
    for (const raceMs of [20_000, 200_000, 1_300_000]) {
      const [liveMs, replayMs] = [startOf(timeline) + raceMs, startOf(replay) + raceMs];
      expect(timeless(await latecomer.rewindTo(liveMs))).toEqual(timeless(replay.at(replayMs)));
      expect(carsAt(timeline, liveMs).length).toBeGreaterThan(30);
      expect(carsAt(timeline, liveMs)).toEqual(carsAt(replay, replayMs));
    }
  });

  it(`ends with the same leaderboard and messages after ${CUTS} cuts on each side of the relay`, async () => {
    const fromMs = startOf(replay) - 60_000;
    const { hub, pass, play, fan, watch } = await startRig({}, { ...CHINA_SPRINT, live: { key: 11240, fromMs } });
    const random = new Random('cuts');
    let viewer = await watch();
    for (let cut = 0; cut < CUTS; cut++) {
      await play(random.whole(5, 60));
      await hub.setFaults({ hub: '500' });
      await hub.setFaults({ hub: 'cut' });
      await until(() => fan.status.hub !== 'connected');
      pass(random.whole(1, 60));
      await hub.setFaults({ hub: 'none' });
      await until(() => fan.status.hub === 'connected');

      viewer.socket.terminate();
      await play(random.whole(5, 60));
      viewer = await watch();
    }
    pass(Math.ceil(replay.endMs / 1000));
    await until(() => [fan, viewer].every(({ now }) => now.phase === 'Ends'));

    const { lines, messages, stints, pitStops } = replay.at(replay.endMs);
    const named = (stops) => stops.map(({ driverNumber, lap, durationS }) => `${driverNumber} ${lap} ${durationS}`);
    for (const { now } of [fan, viewer]) {
      expect(timeless(now.lines)).toEqual(timeless(lines));
      expect(timeless(now.messages)).toEqual(timeless(messages));
      expect(now.stints).toEqual(stints);
      // A stop that a cut hid is counted, but cannot be timed and listed.
      const listed = named(now.pitStops).sort();
      expect(listed).toEqual(
        named(pitStops)
          .filter((stop) => listed.includes(stop))
          .sort(),
      );
      expect(listed.length).toBeGreaterThan(0);
    }
  });
});
