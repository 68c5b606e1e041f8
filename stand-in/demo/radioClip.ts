import { Random } from './Random';

const SAMPLE_RATE = 8000;
/** The first two formants of a few vowels, in hertz. */
const VOWELS = [
  [730, 1090],
  [530, 1840],
  [390, 1990],
  [570, 840],
  [440, 1020],
] as const;

const sound = (seconds: number, levelAt: (time: number) => number): number[] =>
  Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => levelAt(index / SAMPLE_RATE));

const wave = (hertz: number, time: number): number => Math.sin(2 * Math.PI * hertz * time);

const beep = (hertz: number): number[] => sound(0.09, (time) => 0.22 * wave(hertz, time) * wave(1 / 0.18, time));

/** Each pulse of the voice rings at a vowel's formants, which sounds like speech and says nothing. */
function syllable(random: Random, pitch: number): number[] {
  const [low, high] = random.pick(VOWELS);
  const seconds = random.between(0.11, 0.24);
  const period = 1 / (pitch * random.between(0.88, 1.15));
  const voiced = sound(seconds, (time) => {
    const sincePulse = time % period;
    const ring = Math.exp(-330 * sincePulse) * (wave(low, sincePulse) + 0.6 * wave(high, sincePulse));
    return 0.4 * ring * wave(0.5 / seconds, time);
  });
  return [...voiced, ...sound(random.chance(0.25) ? 0.2 : 0.02, () => 0)];
}

/** 16-bit mono PCM, which every browser and phone plays. */
function waveFile(levels: number[]): Buffer {
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + levels.length * 2, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(levels.length * 2, 40);
  return Buffer.concat([header, Buffer.from(Int16Array.from(levels, (level) => level * 32_767).buffer)]);
}

/** A few seconds of team radio: the call tone, then a wordless voice over static and an engine. */
export function radioClip(name: string): Buffer {
  const random = new Random(name);
  const pitch = random.between(105, 190);
  const speech = Array.from({ length: random.whole(10, 22) }, () => syllable(random, pitch)).flat();
  const onAir = speech.map((level, index) => level + random.jitter(0.03) + 0.02 * wave(290, index / SAMPLE_RATE));
  return waveFile([...beep(1320), ...beep(1760), ...sound(0.15, () => 0), ...onAir, ...beep(990)]);
}
