import NetInfo from '@react-native-community/netinfo';
import { QueryClient } from '@tanstack/react-query';
import axios from 'axios';
import { z } from 'zod';
import { HEALTH_TIMEOUT_MS } from '../constants/limits';
import { useConnectionStore } from '../store/useConnectionStore';

const RECHECK_OFFLINE_MS = 3_000;
/** A saved session makes no calls, so nothing else would notice the relay going away. */
const RECHECK_ONLINE_MS = 15_000;

export const healthSchema = z.object({ status: z.literal('ok'), version: z.string(), demo: z.boolean() });

// A relay on this machine or the home network works with no internet, so queries never wait for it.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: 30_000 } },
});

/** Makes every call on screen again: after a reconnection, a sign-in or a sign-out. */
export function retryCalls(): void {
  void queryClient.invalidateQueries();
  useConnectionStore.setState(({ retries }) => ({ retries: retries + 1 }));
}

export type RelayCheck = 'ok' | 'unreachable' | 'notARelay';

/** Uses a bare client, since the address may be one that is only being tried and must get no token. */
export async function checkRelay(origin: string): Promise<RelayCheck> {
  try {
    const { data } = await axios.get(`${origin}/healthz`, { timeout: HEALTH_TIMEOUT_MS, validateStatus: null });
    return healthSchema.safeParse(data).success ? 'ok' : 'notARelay';
  } catch {
    return 'unreachable';
  }
}

/** Keeps `offline` true to whether this relay answers, until the returned function is called. */
export function watchConnection(origin: string): () => void {
  let watching = true;
  let asked = 0;
  let answered = 0;
  const check = async (): Promise<void> => {
    const turn = ++asked;
    // Away from home, a hotel's portal or a stranger's machine may answer at the relay's address.
    const offline = (await checkRelay(origin)) !== 'ok';
    // A check from before the network came back can time out after a later one has passed.
    if (!watching || turn < answered) return;
    answered = turn;
    if (offline === useConnectionStore.getState().offline) return;
    useConnectionStore.setState({ offline });
    if (!offline) retryCalls();
  };

  // Left alone, NetInfo would test the connection against a host of Google's, so nothing else may listen to it.
  NetInfo.configure({
    reachabilityUrl: `${origin}/healthz`,
    reachabilityTest: async (response) => response.ok,
    reachabilityLongTimeout: RECHECK_ONLINE_MS,
    useNativeReachability: false,
  });
  const stopListening = NetInfo.addEventListener(() => void check());
  const timer = setInterval(() => useConnectionStore.getState().offline && void check(), RECHECK_OFFLINE_MS);

  return () => {
    watching = false;
    stopListening();
    clearInterval(timer);
  };
}
