import {
  HttpClient,
  HttpResponse,
  HttpTransportType,
  HubConnectionBuilder,
  JsonHubProtocol,
  NullLogger,
  type HttpRequest,
  type HubConnection,
  type HubMessage,
  type IHttpConnectionOptions,
  type ILogger,
} from '@microsoft/signalr';
import { WebSocket, type ClientOptions } from 'ws';
import { USER_AGENT } from '../access/refusal';

const HUB_PATH = '/signalrcore';
const HEADERS = { 'User-Agent': USER_AGENT };
const END_OF_MESSAGE = '\x1e';
const CONNECT_TIMEOUT_MS = 15_000;
/** The snapshot at the end of a race is about 300 KB. */
const MAX_FRAME_BYTES = 8 * 1024 * 1024;

interface SocketEvents {
  /** The HTTP status with which the hub turned the connection down. SignalR's errors do not carry it. */
  onRefusal(status: number): void;
  onMalformed(): void;
}

/** SignalR hangs up on the first message that it cannot parse; this skips that message alone. */
class ForgivingProtocol extends JsonHubProtocol {
  constructor(private readonly events: SocketEvents) {
    super();
  }

  override parseMessages(frame: string, logger: ILogger): HubMessage[] {
    return String(frame)
      .split(END_OF_MESSAGE)
      .filter(Boolean)
      .flatMap((message) => {
        try {
          return super.parseMessages(message + END_OF_MESSAGE, logger);
        } catch {
          this.events.onMalformed();
          return [];
        }
      });
  }
}

const post = (url: string, headers: HttpRequest['headers']): Promise<Response> =>
  fetch(url, { method: 'POST', headers, redirect: 'manual', signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });

/** SignalR's own client would follow a redirect or a referral to any host. */
class NegotiationClient extends HttpClient {
  private cookies: string[] = [];

  constructor(
    private readonly origin: string,
    private readonly events: SocketEvents,
  ) {
    super();
  }

  override async send({ url = '', headers }: HttpRequest): Promise<HttpResponse> {
    if (new URL(url).origin !== new URL(this.origin).origin) throw new Error('The hub sent the relay to another host.');
    const response = await post(url, headers);
    this.cookies = response.headers.getSetCookie();
    if (response.status !== 200) this.events.onRefusal(response.status);
    return new HttpResponse(response.status, response.statusText, await response.text());
  }

  /** The load balancer's cookies lead the upgrade to the server that negotiated it. */
  override getCookieString(): string {
    return this.cookies.map((cookie) => cookie.split(';')[0]).join('; ');
  }
}

/** SignalR's own socket waits for ever on an upgrade, and takes frames of any size. */
const boundedSocket = (events: SocketEvents) =>
  class extends WebSocket {
    constructor(url: string, protocols: undefined, options: ClientOptions) {
      super(url, protocols, { ...options, handshakeTimeout: CONNECT_TIMEOUT_MS, maxPayload: MAX_FRAME_BYTES });
      this.on('error', () => {});
      this.on('unexpected-response', (_request, response) => {
        events.onRefusal(response.statusCode ?? 0);
        this.terminate();
      });
    }
  };

/** Whether the hub would take a connection from this address that has no token. */
export function admitsAnonymous(origin: string): Promise<boolean> {
  return post(`${origin}${HUB_PATH}/negotiate?negotiateVersion=1`, HEADERS)
    .then(({ ok }) => ok)
    .catch(() => false);
}

/** One connection to the hub, not yet started. The token travels as a header, on negotiation and on the upgrade. */
export function hubSocket(origin: string, token: string | null, events: SocketEvents): HubConnection {
  const options: IHttpConnectionOptions & { WebSocket: unknown } = {
    transport: HttpTransportType.WebSockets,
    httpClient: new NegotiationClient(origin, events),
    WebSocket: boundedSocket(events),
    headers: HEADERS,
    accessTokenFactory: token === null ? undefined : () => token,
  };
  return new HubConnectionBuilder()
    .withUrl(origin + HUB_PATH, options)
    .withHubProtocol(new ForgivingProtocol(events))
    .configureLogging(NullLogger.instance)
    .build();
}
