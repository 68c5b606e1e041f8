import { setTimeout } from 'node:timers/promises';
import { Failure } from '../../timing/model/failure';
import { tokenMayGo } from '../access/tokenRoute';
import { LIMITS, type Limits } from '../limits';
import type { Archive, ViewerToken } from '../ports';
import { download, type Answer } from './download';
import { segmentsOf } from './paths';

const FIRST_RETRY_MS = 200;

export interface HttpArchiveOptions {
  /** For viewers who have no token of their own. */
  ownerToken?: string;
  limits?: Limits;
  /** Ends every download, at shutdown. */
  stop?: AbortSignal;
}

/** The sport's static archive, or a host that imitates it. */
export class HttpArchive implements Archive {
  constructor(
    private readonly origin: string,
    private readonly options: HttpArchiveOptions = {},
  ) {}

  async read(path: string, token: ViewerToken): Promise<Buffer | null> {
    const url = new URL(`/static/${segmentsOf(path).map(encodeURIComponent).join('/')}`, this.origin);
    const anonymous = await this.ask(url, null);
    const { status, body } = anonymous.status === 401 ? await this.askSignedIn(url, token) : anonymous;
    if (status === 200) return body;
    // The sport's storage answers 403 for a file that does not exist, and its firewall does too, in other words.
    if (status === 404 || (status === 403 && body.includes('<Code>AccessDenied</Code>'))) return null;
    if (status === 403) {
      const advice = 'It blocks most cloud and VPN addresses: run the relay on a home connection.';
      throw new Failure('addressBlocked', `${url.host} refuses this relay's address. ${advice}`);
    }
    throw new Failure('upstreamFailed', `${url.host} answered ${status} for ${path}.`);
  }

  private async askSignedIn(url: URL, viewerToken: ViewerToken): Promise<Answer> {
    const token = [viewerToken, this.options.ownerToken].find((one) => one && tokenMayGo(one, this.origin));
    if (!token) throw new Failure('signInNeeded', 'The archive asks for a sign-in. A free account should be enough.');
    const answer = await this.ask(url, token);
    if (answer.status !== 401) return answer;
    if (token === viewerToken) throw new Failure('tokenRefused', 'The archive refused your token. Sign in again.');
    throw new Failure('signInNeeded', "The archive asks for a sign-in, and refused the relay's own F1_TOKEN.");
  }

  /** A time-out is not tried again: the viewer has waited long enough to be told. */
  private async ask(url: URL, token: string | null): Promise<Answer> {
    const { limits = LIMITS, stop } = this.options;
    for (let attempt = 1; ; attempt++) {
      const last = attempt >= limits.upstreamAttempts;
      try {
        const answer = await download(url, token, limits, stop);
        if (last || (answer.status < 500 && answer.status !== 429)) return answer;
      } catch (error) {
        if (last || stop?.aborted || (error as Failure).code !== 'upstreamFailed') throw error;
      }
      await setTimeout(FIRST_RETRY_MS * 2 ** (attempt - 1));
    }
  }
}
