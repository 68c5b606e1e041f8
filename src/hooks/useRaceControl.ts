import { useMemo } from 'react';
import type { RaceControlMessage, TeamRadioClip } from '../../timing/model/session';
import { useSessionFrame } from './useSessionFrame';

export const FEEDS = ['all', 'messages', 'radio'] as const;
export type Feed = (typeof FEEDS)[number];

export interface FeedEntry {
  key: string;
  item: RaceControlMessage | TeamRadioClip;
}

/** The messages and clips published by the playhead, newest first. */
export function useRaceControl(feed: Feed): FeedEntry[] {
  const messages = useSessionFrame((state) => state.messages);
  const radio = useSessionFrame((state) => state.radio);
  return useMemo(() => {
    const keyed = (kind: Feed, items: readonly FeedEntry['item'][]): FeedEntry[] =>
      feed === 'all' || feed === kind ? items.map((item, index) => ({ key: `${kind}-${index}`, item })) : [];
    // Those that arrive together, as on joining a live session, keep the order in which they were issued.
    return [...keyed('messages', messages), ...keyed('radio', radio)]
      .sort(
        ({ item: one }, { item: other }) => one.offsetMs - other.offsetMs || Date.parse(one.at) - Date.parse(other.at),
      )
      .reverse();
  }, [feed, messages, radio]);
}
