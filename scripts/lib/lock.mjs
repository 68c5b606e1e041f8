import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { ROOT, say } from './shell.mjs';

const LOCK = join(ROOT, '.cache', 'build.lock');

function holderIsGone() {
  try {
    const pid = Number(readFileSync(LOCK, 'utf8'));
    return pid === process.pid || !process.kill(pid, 0);
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

function take() {
  if (holderIsGone()) rmSync(LOCK, { force: true });
  try {
    writeFileSync(LOCK, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
}

/** A relay and a stand-in are often started together, and must not install or build over each other. */
export async function exclusively(work) {
  mkdirSync(dirname(LOCK), { recursive: true });
  for (let tries = 1; !take(); tries++) {
    if (tries === 20) say(`Waiting for another command to finish its build (${LOCK})…`);
    await setTimeout(100);
  }
  try {
    await work();
  } finally {
    rmSync(LOCK, { force: true });
  }
}
