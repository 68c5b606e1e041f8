import type { RawData, WebSocket } from 'ws';
import { CLOSE_CODES, helloSchema, LIVE_VERSION, type Hello } from '../../timing/live/protocol';
import type { Channel } from './Channel';
import type { LiveLimits } from './limits';
import { Viewer } from './Viewer';

const GOING_AWAY = 1001;
/** How long a socket that is turned away has to read why. */
const FAREWELL_MS = 1000;

function readHello(data: RawData): Hello | null {
  try {
    return helloSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

function turnAway(socket: WebSocket, code: number, reason: string): void {
  socket.removeAllListeners('message').close(code, reason);
  setTimeout(() => socket.terminate(), FAREWELL_MS).unref();
}

/** Lets viewers' sockets in, within the limits, and lets go of those that have died without a word. */
export class Gate {
  private readonly sockets = new Set<WebSocket>();

  constructor(private readonly limits: LiveLimits) {}

  admit(socket: WebSocket, openChannel: () => Channel | undefined): void {
    const { limits, sockets } = this;
    if (sockets.size >= limits.viewers) {
      return turnAway(socket, CLOSE_CODES.relayFull, `The relay takes ${limits.viewers} live viewers at most.`);
    }
    const expected = () => turnAway(socket, CLOSE_CODES.badMessage, 'Send one JSON hello message, and nothing else.');
    const helloDeadline = setTimeout(expected, limits.helloMs);
    let answered = true;
    const pings = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
    }, limits.pingMs);

    sockets.add(socket);
    socket.on('pong', () => (answered = true));
    socket.on('close', () => {
      sockets.delete(socket);
      clearTimeout(helloDeadline);
      clearInterval(pings);
    });
    socket.once('message', (data) => {
      clearTimeout(helloDeadline);
      const hello = readHello(data);
      if (!hello) return expected();
      if (hello.version !== LIVE_VERSION) {
        return turnAway(socket, CLOSE_CODES.otherVersion, `This relay speaks version ${LIVE_VERSION}.`);
      }
      socket.on('message', expected);
      this.seat(socket, hello, openChannel());
    });
  }

  close(): void {
    for (const socket of this.sockets) turnAway(socket, GOING_AWAY, 'The relay is stopping.');
  }

  private seat(socket: WebSocket, { token }: Hello, channel: Channel | undefined): void {
    if (!channel) return turnAway(socket, CLOSE_CODES.noHub, 'This relay was started without a live feed.');
    const viewer = new Viewer(socket, this.limits.backlogBytes);
    socket.on('close', () => channel.leave(viewer));
    channel.join(viewer, token ?? null);
  }
}
