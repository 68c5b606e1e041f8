import axios, { type AxiosError } from 'axios';
import { failureSchema, type FailureCode } from '../../timing/model/failure';
import { CALL_TIMEOUT_MS } from '../constants/limits';
import { useConnectionStore } from '../store/useConnectionStore';
import { relayUrl } from './relayAddress';
import { reportRefusal, tokenFor } from './subscription';

const BEARER = 'Bearer ';
/** The demo has a token of its own. */
const DEMO_CALL = /[/=]demo\b/;

/** The relay's own reasons, and those that the app sees for itself. */
export type RelayFailureCode = FailureCode | 'noRelay' | 'noConnection' | 'badAnswer';

export class RelayError extends Error {
  constructor(readonly code: RelayFailureCode) {
    super(code);
  }
}

/** Whatever is not a failed call is an answer that could not be read. */
export const failureCodeOf = (error: unknown): RelayFailureCode =>
  error instanceof RelayError ? error.code : 'badAnswer';

export const parseJsonBytes = (bytes: Uint8Array | ArrayBuffer): unknown => JSON.parse(new TextDecoder().decode(bytes));

function codeInBody(body: unknown): RelayFailureCode {
  try {
    return failureSchema.parse(body instanceof ArrayBuffer ? parseJsonBytes(body) : body).code;
  } catch {
    return 'badAnswer';
  }
}

/** Rejects with a `RelayError`, unless the call was cancelled. */
const relayHttp = axios.create({ timeout: CALL_TIMEOUT_MS });

relayHttp.interceptors.request.use(async (request) => {
  const origin = relayUrl();
  if (!origin) throw new RelayError('noRelay');
  request.baseURL = origin;
  const realm = DEMO_CALL.test(request.url ?? '') ? 'demo' : 'real';
  const token = request.url?.startsWith('/api/') ? await tokenFor(realm, origin) : null;
  if (token) request.headers.setAuthorization(BEARER + token);
  return request;
});

relayHttp.interceptors.response.use(undefined, (error: unknown) => {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
  const { response } = error as AxiosError;
  if (!response) {
    useConnectionStore.setState({ offline: true });
    throw new RelayError('noConnection');
  }
  const code = codeInBody(response.data);
  if (code === 'tokenRefused') reportRefusal(String(response.config.headers.Authorization).slice(BEARER.length));
  throw new RelayError(code);
});

export async function fetchBytes(path: string, signal?: AbortSignal): Promise<Uint8Array> {
  const { data } = await relayHttp.get<ArrayBuffer>(path, { responseType: 'arraybuffer', signal });
  return new Uint8Array(data);
}
