import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(__dirname, '..');

const flatten = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value] as [string, string]] : flatten(value, `${prefix}${key}.`),
  );

/** Every catalogue's texts by dotted key. */
export const TEXTS = readdirSync(ROOT, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.json'))
  .map((path) => {
    const [namespace, language] = path.replace('.json', '').split(/[\\/]/) as [string, string];
    return { namespace, language, texts: new Map(flatten(JSON.parse(readFileSync(join(ROOT, path), 'utf8')))) };
  });

export const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

/** A key as the code writes it. */
export const baseKey = (key: string) => key.replace(PLURAL_SUFFIX, '');
