import { readdirSync, truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { z } from 'zod';
import { SILENT } from '../runtime/log';
import { newFolder } from '../testing/smallArchive';
import { DiskCache } from './DiskCache';
import { JsonStore } from './JsonStore';

const fileOf = (folder: string, start: string) =>
  join(
    folder,
    readdirSync(folder).find((name) => name.startsWith(start))!,
  );

it('the cache evicts what was opened longest ago, and no file but its own', async () => {
  const folder = newFolder();
  writeFileSync(join(folder, 'notes.txt'), Buffer.alloc(5000));
  const cache = new DiskCache(folder, 250, SILENT);
  for (const [age, key] of ['first', 'second'].entries()) {
    await cache.write(key, Buffer.alloc(100));
    utimesSync(fileOf(folder, key), age, age);
  }
  await cache.read('first');
  await cache.write('third', Buffer.alloc(100));
  await cache.write('larger than the cap', Buffer.alloc(300));
  expect(readdirSync(folder).map((name) => name.split('.')[0])).toEqual(['first', 'notes', 'third']);
});

it('the cache serves no file that is cut short, and clears away what a killed relay left', async () => {
  const folder = newFolder();
  const cache = new DiskCache(folder, 1000, SILENT);
  await cache.write('session', Buffer.from('whole'));
  const file = fileOf(folder, 'session');
  writeFileSync(`${file}.1.partial`, 'who');
  utimesSync(`${file}.1.partial`, 0, 0);
  await cache.tidy();
  expect([readdirSync(folder).length, `${await cache.read('session')}`]).toEqual([1, 'whole']);
  truncateSync(file, 7);
  expect(await cache.read('session')).toBeNull();
});

it('a folder that cannot be written to costs a warning, and no more', async () => {
  const blocked = join(newFolder(), 'a-file');
  writeFileSync(blocked, '');
  const warn = vi.fn();
  await new DiskCache(join(blocked, 'sessions'), 1000, { ...SILENT, warn }).write('session', Buffer.alloc(1));
  expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('Could not save to the data directory'));
});

it('a JSON store gives back only values of its version and shape, whatever the key', async () => {
  const folder = newFolder();
  await new JsonStore(folder, 'kind', 1).write('../../key', 7);
  const read = (version: number, schema: z.ZodType) => new JsonStore(folder, 'kind', version).read('../../key', schema);
  expect([await read(1, z.number()), await read(2, z.number()), await read(1, z.string())]).toEqual([7, null, null]);
  expect(readdirSync(join(folder, 'kind'))).toHaveLength(1);
});
