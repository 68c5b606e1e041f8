import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface RunningStandIn {
  url: string;
  /** Posts an order to `/control/faults`, `/control/live` or `/control/tokens`, or reads `/control/status`. */
  control(what: string, order?: object): Promise<unknown>;
  dispose(): Promise<void>;
}

/** Starts the `stand-in` command on a free port. */
export async function launchStandIn(args: string[]): Promise<RunningStandIn> {
  const child = spawn(process.execPath, ['bin/live-f1-timing.mjs', 'stand-in', ...args], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (!url) continue;
    return {
      url,
      async control(what, order) {
        const post = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(order) };
        const answer = await fetch(`${url}/control/${what}`, order && post);
        if (!answer.ok) throw new Error(await answer.text());
        return answer.json();
      },
      async dispose() {
        child.kill();
        await exited;
      },
    };
  }
  throw new Error('The stand-in did not start.');
}
