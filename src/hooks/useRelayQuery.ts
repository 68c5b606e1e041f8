import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ZodType } from 'zod';
import { SHARED_FOLDER } from '../services/DeviceCache';
import { useRelayUrl } from '../services/relayAddress';
import { failureCodeOf, fetchBytes, parseJsonBytes, type RelayFailureCode } from '../services/relayHttp';
import { sessionCache } from '../services/sessionCache';
import { useConnectionStore } from '../store/useConnectionStore';

const SLOW_AFTER_MS = 1_000;

/** Counts a call as slow from a moment on, until the returned function is called. */
function watchSlowCall(): () => void {
  const count = (by: number): void => useConnectionStore.setState(({ slowCalls }) => ({ slowCalls: slowCalls + by }));
  let counted = false;
  const timer = setTimeout(() => {
    counted = true;
    count(1);
  }, SLOW_AFTER_MS);
  return () => (counted ? count(-1) : clearTimeout(timer));
}

interface Options<Data> {
  /** How long to wait before asking again, given the last answer; false to stop. */
  pollMs?: (data: Data | undefined) => number | false;
}

export interface RelayQuery<Data> {
  /** The relay's answer; until it comes, or if it fails, the one saved on the device. */
  data: Data | undefined;
  /** Why the last call failed. There may still be `data` to show. */
  failure: RelayFailureCode | null;
  /** A call is under way. */
  fetching: boolean;
  refresh: () => Promise<unknown>;
}

/** Reads a JSON path of the relay, checked against its schema. A null path asks for nothing. */
export function useRelayQuery<Data>(
  path: string | null,
  schema: ZodType<Data>,
  { pollMs }: Options<Data> = {},
): RelayQuery<Data> {
  const origin = useRelayUrl();
  const parse = (bytes: Uint8Array) => schema.parse(parseJsonBytes(bytes));

  const fresh = useQuery<Data>({
    queryKey: ['relay', origin, path],
    enabled: path !== null,
    refetchInterval: (query) => pollMs?.(query.state.data) ?? false,
    queryFn: async ({ signal }) => {
      const bytes = await fetchBytes(path!, signal);
      const data = parse(bytes);
      void sessionCache.write(SHARED_FOLDER, path!, bytes);
      return data;
    },
  });
  const saved = useQuery({
    queryKey: ['saved', path],
    enabled: path !== null && fresh.data === undefined,
    gcTime: 0,
    queryFn: () => sessionCache.read(SHARED_FOLDER, path!, parse),
  });
  const standingIn = fresh.isFetching && fresh.data === undefined && Boolean(saved.data);
  useEffect(() => (standingIn ? watchSlowCall() : undefined), [standingIn]);

  return {
    data: fresh.data ?? saved.data ?? undefined,
    failure: fresh.error && !saved.isLoading ? failureCodeOf(fresh.error) : null,
    fetching: fresh.isFetching || saved.isLoading,
    refresh: fresh.refetch,
  };
}
