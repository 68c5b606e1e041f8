import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeChunk, encodeChunk } from '../replay/chunk';
import { Timeline } from '../replay/Timeline';
import { packed, scriptedStreams, timing, tyres, utcAt } from '../testing/feedScript';
import { inflate, timelineOf } from '../testing/sharedData';
import { FEED_TOPICS, FeedDecoder } from './FeedDecoder';
import { mergeDelta } from './merge';
import { formatOffset, parseOffset } from './streamLines';

const streams = scriptedStreams('Race', [
  timing(50, 2, { GapToLeader: '+1.000' }),
  [50, 'CarData.z', packed({ Entries: [{ Utc: utcAt(50), Cars: { 2: { Channels: { 0: 9000, 2: 200 } } } }] })],
  timing(70, 2, { GapToLeader: '+2.000' }),
]);
const rewritten = (change: (stream: string) => string) =>
  timelineOf(Object.fromEntries(Object.entries(streams).map(([topic, stream]) => [topic, change(stream)])));

describe('stream files', () => {
  it.each<[string, (stream: string) => string]>([
    ['a byte-order mark', (stream) => `\uFEFF${stream}`],
    ['LF line ends', (stream) => stream.replaceAll('\r\n', '\n')],
    ['CR line ends', (stream) => stream.replaceAll('\r\n', '\r')],
    ['blank lines', (stream) => `\n${stream.replaceAll('\r\n', ' \r\n\r\n')}`],
  ])('read the same with %s', (_, change) => {
    const [clean, saved] = [timelineOf(streams), rewritten(change)];
    expect(saved.manifest).toEqual(clean.manifest);
    expect(saved.timeline.at(70_000).lines).toEqual(clean.timeline.at(70_000).lines);
  });

  it('skip and count torn lines, broken batches and data nested too deep', () => {
    const deep = `00:00:56.000${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}\n`;
    const { manifest, timeline } = timelineOf({
      ...streams,
      TimingData: streams.TimingData!.replace('00:01:10', `00:00:55.000{"Lines":{"2\nnonsense\n${deep}00:01:10`),
      'CarData.z': `00:00:40.000"not deflate"\n${streams['CarData.z']}`,
    });
    expect(manifest.skippedLines).toBe(4);
    expect(timeline.at(70_000).lines[1]?.gapToLeader).toBe('+2.000');
    expect(timeline.carAt('2', 50_000)?.speed).toBe(200);
  });

  it('skip and count the lines that would make a list endless', () => {
    const sets = Array.from({ length: 300 }, (_, set) => tyres(20 + set, 1, { [set]: { TotalLaps: 1 } }));
    expect(timelineOf(scriptedStreams('Practice 1', sets)).manifest.skippedLines).toBe(50);
  });

  it('lose nothing after a line with a stray offset', () => {
    const { manifest, timeline } = timelineOf({
      ...streams,
      TimingData: streams.TimingData!.replace('00:00:50', '60:00:50'),
    });
    expect([manifest.durationMs, timeline.at(70_000).lines[1]?.gapToLeader]).toEqual([70_000, '+2.000']);
  });

  it('need a SessionInfo, and say so', () => {
    expect(() => timelineOf({ ...streams, SessionInfo: '00:00:00.000{"Key":1}' })).toThrow(
      /no readable Meeting, Name,/,
    );
  });

  it('write offsets as they read them', () => {
    const offsets = fc.nat(72 * 3_600_000);
    fc.assert(
      fc.property(offsets, (offsetMs) => parseOffset(formatOffset(offsetMs)) === offsetMs),
      { seed: 1 },
    );
    expect([parseOffset('00:50:00'), parseOffset('50:00'), parseOffset('00:61:00')]).toEqual([3_000_000, null, null]);
  });
});

describe('merging', () => {
  it('patches lists by index, deletes keys and replaces on a snapshot', () => {
    const state = mergeDelta(undefined, { list: [{ a: 1 }], gone: 1 });
    expect(mergeDelta(state, { list: { 0: { b: 2 }, 1: 'new' }, _deleted: ['gone'] })).toEqual({
      list: [{ a: 1, b: 2 }, 'new'],
    });
    expect(mergeDelta(state, { _kf: true, only: 1 })).toEqual({ only: 1 });
  });

  it('leaves prototypes and list lengths alone', () => {
    const state = mergeDelta({ list: [1] }, JSON.parse('{"__proto__":{"polluted":1},"list":{"length":9}}'));
    expect([state, 'polluted' in {}]).toEqual([{ list: [1] }, false]);
    expect(mergeDelta([1], { 4000000000: 2 })).toEqual({ 0: 1, 4000000000: 2 });
  });
});

describe('fuzzing', () => {
  const keys = fc.constantFrom(
    ...'Lines 1 2 0 Position Sectors Segments Status Value Stints TotalLaps InPit NumberOfLaps NumberOfPitStops'.split(
      ' ',
    ),
    ...'Messages Message Utc PitTimes NoEntries SessionPart Drivers LapPosition Remaining _deleted _kf constructor'.split(
      ' ',
    ),
  );
  const { feedLike } = fc.letrec((tie) => ({
    feedLike: fc.oneof(
      { maxDepth: 5, depthSize: 'xlarge' },
      fc.oneof(
        fc.constantFrom(true, false, null, '', '1', '2', 'Started', '1:20.000', utcAt(5)),
        fc.double(),
        fc.string(),
      ),
      { weight: 5, arbitrary: fc.dictionary(keys, tie('feedLike'), { maxKeys: 4 }) },
      fc.array(tie('feedLike'), { maxLength: 3 }),
    ),
  }));

  it('keeps places unique, whatever the feed sends', () => {
    const topic = fc.constantFrom(...FEED_TOPICS, 'TimingData', 'TimingData');
    const data = fc.oneof(feedLike, fc.record({ Lines: fc.dictionary(fc.constantFrom('1', '2', '3'), feedLike) }));
    const type = fc.constantFrom('race', 'qualifying', 'practice');
    const property = fc.property(
      type,
      fc.array(fc.tuple(topic, data), { maxLength: 30, size: 'max' }),
      (sessionType, messages) => {
        const decoder = new FeedDecoder({ type: sessionType, zeroUtcMs: 0, inflate });
        const timeline = new Timeline();
        messages.forEach(([name, payload], index) => timeline.append(decoder.read(name, payload, index * 9000)));
        const { lines, drivers } = { ...timeline.at(timeline.endMs) };
        expect(lines.map((line) => line.position)).toEqual(lines.map((_, index) => index + 1));
        expect(lines.filter((line) => !drivers[line.driverNumber])).toEqual([]);
      },
    );
    fc.assert(property, { seed: 2, numRuns: 300 });
  });

  it('keeps the other topics whole, whatever bytes land in a stream', () => {
    const damage = fc.record({ at: fc.nat(), cut: fc.nat(40), put: fc.string({ unit: 'binary' }) });
    const property = fc.property(fc.constantFrom('TimingData', 'CarData.z'), damage, (topic, { at, cut, put }) => {
      const whole = streams[topic]!;
      const damaged = whole.slice(0, at % whole.length) + put + whole.slice((at % whole.length) + cut);
      const { timeline } = timelineOf({ ...streams, [topic]: damaged });
      if (topic === 'TimingData') expect(timeline.carAt('2', 50_000)?.speed).toBe(200);
      else expect(timeline.at(70_000).lines[1]?.gapToLeader).toBe('+2.000');
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });

  it('gives an error or a readable chunk for damaged bytes, and always an error for cut ones', () => {
    const bytes = encodeChunk(timelineOf(streams).timeline.getChunk(0)!);
    const property = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (at, value) => {
      expect(() => decodeChunk(bytes.slice(0, at))).toThrow();
      const timeline = Timeline.from({ journal: [], durationMs: 59_000 });
      try {
        timeline.putChunk(decodeChunk(bytes.with(at, value)));
      } catch (error) {
        return void expect(error).toBeInstanceOf(Error);
      }
      expect(timeline.at(59_000).lines.length).toBeLessThanOrEqual(3);
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
