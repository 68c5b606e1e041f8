import { useEffect, useMemo, useState } from 'react';
import { buildCircuit } from '../../timing/circuit/buildCircuit';
import { lapSourceOf } from '../../timing/circuit/lapSource';
import { circuitLayoutSchema, type CircuitLayout } from '../../timing/circuit/layout';
import { Loop } from '../../timing/circuit/Loop';
import type { Circuit } from '../types/map';
import type { SessionSource } from '../types/player';
import { spreadPitLane } from '../utils/map/pitSpread';
import { useRelayQuery, type RelayQuery } from './useRelayQuery';
import { useSessionSource } from './useSessionFrame';

const RETRY_MS = 5000;
/** Once there is a line, it is drawn again now and then until it has a pit lane. */
const REFINE_MS = 120_000;

/** The relay's layout of a session's circuit. With no session, it asks for nothing. */
export function useRelayedCircuit(source: SessionSource | null): RelayQuery<CircuitLayout> {
  const session = source?.live === false ? `&session=${source.header.key}` : '';
  const path = source && `/api/circuits/${source.header.circuitKey}?year=${source.season}${session}`;
  return useRelayQuery(path, circuitLayoutSchema);
}

/** The open session's circuit. */
export function useCircuit(): Omit<RelayQuery<unknown>, 'data'> & { circuit: Circuit | null } {
  const source = useSessionSource();
  const { data: relayed, ...query } = useRelayedCircuit(source);
  const surveyed = useOwnSurvey(
    source,
    source.live && source.topics.includes('positions') && !query.fetching && (relayed?.borrowed ?? true),
  );
  const layout = surveyed ?? relayed;
  const circuit = useMemo(() => {
    if (!layout) return null;
    const loop = new Loop(layout.points, layout.length);
    return { ...layout, loop, pits: spreadPitLane(loop, layout.pitLane) };
  }, [layout]);
  return { ...query, circuit };
}

/** Live positions are the viewer's alone, so the relay cannot draw a circuit that is new this weekend: the app does. */
function useOwnSurvey(
  { timeline, fetchChunk, header: { circuitKey } }: SessionSource,
  wanted: boolean,
): CircuitLayout | null {
  const [layout, setLayout] = useState<CircuitLayout | null>(null);
  useEffect(() => {
    if (!wanted) return;
    const abort = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    let triedUntilMs = 0;
    const survey = async () => {
      const source = lapSourceOf(timeline, (index) => fetchChunk(index, abort.signal));
      const laps = source.laps.filter(({ offsetMs }) => offsetMs >= triedUntilMs);
      const built = await buildCircuit(circuitKey, { ...source, laps }).catch(() => null);
      if (abort.signal.aborted) return;
      if (built) setLayout(built);
      else triedUntilMs = timeline.endMs - RETRY_MS;
      if (!built?.pitLane.length) timer = setTimeout(survey, built ? REFINE_MS : RETRY_MS);
    };
    void survey();
    return () => {
      abort.abort();
      clearTimeout(timer);
    };
  }, [wanted, timeline, fetchChunk, circuitKey]);
  return layout?.circuitKey === circuitKey ? layout : null;
}
