import type { SeasonId } from '../../../timing/model/calendar';

/** Mounted for as long as a live link is open. `season` is `demo` on the demo's link. */
export function LiveFeed(_props: { season: Extract<SeasonId, 'demo'> | undefined }): null {
  return null;
}
