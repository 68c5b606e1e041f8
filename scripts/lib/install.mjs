import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run, say } from './shell.mjs';

const INSTALLED = join(ROOT, 'node_modules', '.package-lock.json');

const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function matchesLockfile() {
  if (!existsSync(INSTALLED)) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn(join(ROOT, 'package-lock.json'))).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
}

export async function installDependencies() {
  if (matchesLockfile()) return;
  say('Installing dependencies, which takes a minute or two the first time…');
  const command = existsSync(INSTALLED) ? 'install --no-save' : 'ci';
  await run(`npm ${command} --include=dev --no-audit --no-fund --loglevel=error`);
}
