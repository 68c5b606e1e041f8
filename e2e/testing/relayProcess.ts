import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface RunningRelay {
  url: string;
  /** Ends the process, and keeps its port and data for `start`. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  start(): Promise<void>;
  /** Ends the process and deletes its data. */
  dispose(): Promise<void>;
}

/** Starts the real relay on a free port. Pass `--demo`, `--archive` or a loopback `--upstream`. */
export async function launchRelay(args: string[], env: Record<string, string> = {}): Promise<RunningRelay> {
  const dataDir = await mkdtemp(join(tmpdir(), 'live-timing-'));
  let end = async (_signal: NodeJS.Signals) => {};

  const relay: RunningRelay = {
    url: 'http://127.0.0.1:0',
    async start() {
      const command = ['bin/live-f1-timing.mjs', 'serve', '--port', new URL(relay.url).port, '--data-dir', dataDir];
      const child = spawn(process.execPath, [...command, ...args], { env: { ...process.env, F1_TOKEN: '', ...env } });
      const exited = once(child, 'exit');
      end = async (signal) => {
        child.kill(signal);
        await exited;
      };
      let output = '';
      relay.url = await new Promise((resolve, reject) => {
        child.stderr.on('data', (text) => (output += text));
        child.stdout.on('data', (text) => {
          const address = /http:\/\/127\.0\.0\.1:\d+/.exec((output += text));
          if (address) resolve(address[0]);
        });
        void exited.then(() => reject(new Error(`The relay did not start:\n${output}`)));
      });
    },
    stop: (signal = 'SIGTERM') => end(signal),
    async dispose() {
      await relay.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  await relay.start();
  return relay;
}
