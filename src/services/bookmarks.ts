import type { SeasonId } from '../../timing/model/calendar';
import { setPreferences, usePreferencesStore, type Bookmark } from '../store/usePreferencesStore';

const MOST_BOOKMARKS = 40;

const isFor = (year: SeasonId, sessionKey: number) => (bookmark: Bookmark) =>
  bookmark.year === year && bookmark.sessionKey === sessionKey;

export const bookmarkedMs = (year: SeasonId, sessionKey: number): number | undefined =>
  usePreferencesStore.getState().bookmarks.find(isFor(year, sessionKey))?.offsetMs;

/** A replay that was watched to the end loses its bookmark, and so opens at the start next time. */
export function saveBookmark(bookmark: Bookmark, finished: boolean): void {
  const isSame = isFor(bookmark.year, bookmark.sessionKey);
  const others = usePreferencesStore.getState().bookmarks.filter((other) => !isSame(other));
  setPreferences({ bookmarks: finished ? others : [bookmark, ...others].slice(0, MOST_BOOKMARKS) });
}
