import { Failure } from '../../timing/model/failure';
import { USER_AGENT } from '../access/refusal';
import type { Limits } from '../limits';
import { codeOf, messageOf } from '../runtime/log';
import { checkSize } from './paths';

export interface Answer {
  status: number;
  body: Buffer;
}

/** One request, within the limits on time and size. Redirects are not followed: they could lead anywhere. */
export async function download(url: URL, token: string | null, limits: Limits, stop?: AbortSignal): Promise<Answer> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const silence = setTimeout(abort, limits.upstreamSilenceMs);
  const deadline = setTimeout(abort, limits.downloadMs);
  stop?.addEventListener('abort', abort);
  try {
    stop?.throwIfAborted();
    const response = await fetch(url, {
      headers: { 'user-agent': USER_AGENT, ...(token && { authorization: `Bearer ${token}` }) },
      redirect: 'manual',
      signal: request.signal,
    });
    checkSize(url.pathname, Number(response.headers.get('content-length')), limits);
    const parts: Uint8Array[] = [];
    let bytes = 0;
    for await (const part of response.body ?? []) {
      silence.refresh();
      checkSize(url.pathname, (bytes += part.length), limits);
      parts.push(part);
    }
    return { status: response.status, body: Buffer.concat(parts) };
  } catch (error) {
    if (error instanceof Failure) throw error;
    if (request.signal.aborted) throw new Failure('upstreamTimeout', `${url.host} took too long to answer.`);
    const { cause } = error as Error;
    throw new Failure('upstreamFailed', `${url.host} cannot be reached (${codeOf(cause) ?? messageOf(cause)}).`);
  } finally {
    clearTimeout(silence);
    clearTimeout(deadline);
    stop?.removeEventListener('abort', abort);
    abort();
  }
}
