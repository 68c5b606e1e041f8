import type { WebSocket } from 'ws';
import type { RelayMessage } from '../../timing/live/protocol';

/** One app's socket. */
export class Viewer {
  constructor(
    private readonly socket: WebSocket,
    private readonly backlogBytes: number,
  ) {}

  /** A viewer that cannot keep up is dropped rather than buffered for; it gets a fresh welcome when it returns. */
  write(text: Buffer): void {
    if (this.socket.bufferedAmount > this.backlogBytes) this.socket.terminate();
    else this.socket.send(text, { binary: false });
  }
}

export const serialise = (message: RelayMessage): Buffer => Buffer.from(JSON.stringify(message));

/** Serialises once, however many viewers there are. */
export function tell(viewers: Iterable<Viewer>, message: RelayMessage): void {
  let text: Buffer | undefined;
  for (const viewer of viewers) viewer.write((text ??= serialise(message)));
}
