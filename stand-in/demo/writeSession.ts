import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DemoSeason, type DemoOptions } from './DemoSeason';
import { FEATURED } from './identity';

/** Writes a demo session's streams under `archive`, in the official layout, and returns the session's folder. */
export async function writeDemoSession(
  archive: string,
  { key = FEATURED.race, ...options }: DemoOptions & { key?: number } = {},
): Promise<string> {
  const season = new DemoSeason(options);
  const session = (await season.sessions()).find(({ Key }) => Key === key);
  if (!session?.Path) throw new RangeError(`The demo has no archived session ${key}`);
  const folder = join(archive, session.Path);
  await mkdir(folder, { recursive: true });
  for (const topic of await season.topics(session)) {
    const file = `${topic}.jsonStream`;
    await writeFile(join(folder, file), (await season.read(session.Path + file)) ?? '');
  }
  return folder;
}
