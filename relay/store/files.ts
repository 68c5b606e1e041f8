import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export const PARTIAL_SUFFIX = '.partial';

export function digestOf(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex').slice(0, 16);
}

/** Safe whatever the key holds, and still recognisable in a listing. */
export const fileNameOf = (key: string): string => `${key.replace(/\W+/g, '-').slice(-60)}.${digestOf(key)}`;

/** After a crash, the file is either what it was or all of `content`. */
export async function writeAtomically(file: string, content: string | Uint8Array): Promise<void> {
  const partial = `${file}.${randomUUID()}${PARTIAL_SUFFIX}`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await writeFile(partial, content, { flush: true });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
