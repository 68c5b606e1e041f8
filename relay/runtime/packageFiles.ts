import { fileURLToPath } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { version } from '../../package.json';

export const VERSION: string = version;

/** Changes with the server's code. The build fills it in. */
export const BUILD_ID: string = process.env.LIVE_F1_BUILD_ID ?? VERSION;

/** This file and the bundle in `dist/server` both lie two folders below the package's root. */
const inPackage = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const WEB_APP_DIR = inPackage('dist/web');

/** Starts one of `relay/workers`, from the bundle or from source, whichever is running. */
export function startWorker(name: 'prepare' | 'demo', options: WorkerOptions = {}): Worker {
  if (!import.meta.url.endsWith('.ts')) return new Worker(inPackage(`dist/server/${name}.mjs`), options);
  const modules = ['node_modules/tsx/dist/cjs/index.cjs', `relay/workers/${name}.ts`].map(inPackage);
  return new Worker(`${JSON.stringify(modules)}.forEach((path) => require(path))`, { ...options, eval: true });
}
