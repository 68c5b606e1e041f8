import { Directory, File, Paths } from 'expo-file-system';
import { cacheStorage } from './cacheStorage';
import { DeviceCache, SHARED_FOLDER } from './DeviceCache';

const NAME = 'replay/a1/chunks/0';
const filled = (value: number, length = 1000) => new Uint8Array(length).fill(value);
const folderOf = (name: string) => new Directory(Paths.cache, 'sessions-v1', name);
const folders = async () => (await cacheStorage.usage()).map(({ folder }) => folder).sort();

let cache: DeviceCache;
let clock = 0;
const firstByte = (folder: string) => cache.read(folder, NAME, (bytes) => bytes[0]);

async function open(folder: string) {
  await cache.markOpened(folder);
  await cache.write(folder, NAME, filled(7));
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.spyOn(Date, 'now').mockImplementation(() => ++clock);
  cache = new DeviceCache(cacheStorage, 4500);
  await cache.clear();
  await cache.write(SHARED_FOLDER, NAME, filled(7));
  for (const folder of ['a', 'b']) await open(folder);
});

test('evicts the least recently opened session, also after a relaunch, and never the calendar', async () => {
  await open('c');
  await cache.markOpened('a');
  cache = new DeviceCache(cacheStorage, 4500);
  await open('d');
  expect(await folders()).toEqual(['a', 'c', 'd', SHARED_FOLDER]);
  await Promise.all(['x', 'y'].map((name) => cache.write('d', name, filled(1))));
  expect(await folders()).toEqual(['d', SHARED_FOLDER]);
  expect((await cache.usage()).bytes).toBeLessThanOrEqual(4500);
});

test('a file that could never fit evicts nothing', async () => {
  expect(await cache.write('b', 'huge', filled(1, 4000))).toBe(false);
  expect(await folders()).toEqual(['a', 'b', SHARED_FOLDER]);
});

test('a disk that fills during a write keeps the old file and the other sessions', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(async function (bytes) {
    this.writeSync(bytes.slice(0, 10));
    throw new Error('No space left on device');
  });
  expect(await cache.write('b', NAME, filled(9))).toBe(false);
  expect([await firstByte('a'), await firstByte('b')]).toEqual([7, 7]);
  expect(folderOf('b').list()).toHaveLength(2);
});

test('an app killed during a write finds the old file at its next launch', async () => {
  await new Promise((killed) => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
      killed(this.writeSync(bytes.slice(0, 10)));
      return new Promise(() => {});
    });
    void cache.write('b', NAME, filled(9));
  });
  cache = new DeviceCache(cacheStorage, 4500);
  expect(await firstByte('b')).toBe(7);
});

test('damaged files read as missing, until they are written again', async () => {
  for (const file of folderOf('a').list()) file.writeSync(filled(0xff, file.size));
  expect([await firstByte('a'), await firstByte('b')]).toEqual([null, 7]);
  await cache.write('a', NAME, filled(9));
  expect([await firstByte('a'), await folders()]).toEqual([9, ['a', 'b', SHARED_FOLDER]]);
});

test('counts sessions, and clears', async () => {
  expect(await cache.usage()).toMatchObject({ sessions: 2 });
  await cache.clear();
  expect(await cache.usage()).toEqual({ bytes: 0, sessions: 0 });
});
