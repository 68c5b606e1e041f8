import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Stands in for `require.context`, which only Metro has.
const root = join(__dirname, '..');
export const catalogues = (readdirSync(root, { recursive: true }) as string[])
  .filter((path) => path.endsWith('.json'))
  .map((path) => [`./${path}`, require(join(root, path))]);
