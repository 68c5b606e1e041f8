import { z } from 'zod';
import { Failure } from '../../timing/model/failure';
import { LIVE_FROM_MS, type DemoSeason } from '../demo/DemoSeason';
import type { Season } from '../season';
import type { Programme } from './Broadcast';
import { Playback } from './Playback';

export const liveOrderSchema = z.strictObject({
  key: z.int(),
  fromMs: z.number().nonnegative().optional(),
  speed: z.number().positive().optional(),
});
export type LiveOrder = z.infer<typeof liveOrderSchema>;

const archived = async (season: Season) => (await season.sessions()).filter((session) => session.Path);

/** An archived session, played once. Its final state then stays up. */
export async function replayOf(season: Season, { key, fromMs = 0, speed = 1 }: LiveOrder): Promise<Programme> {
  const sessions = await archived(season);
  const session = sessions.find(({ Key }) => Key === key);
  if (!session) {
    const keys = sessions.map(({ Key }) => Key).join(', ');
    throw new Failure('unknown', `There is no session ${key} to play. The sessions are: ${keys || 'none'}.`);
  }
  return { loops: false, open: async () => new Playback(await season.recording(session), fromMs, speed) };
}

/** What the real hub serves between sessions: the last one's final state. */
export const leftoverOf = (season: Season): Programme => ({
  loops: false,
  async open() {
    const last = (await archived(season)).at(-1);
    if (!last) throw new Failure('unknown', 'The archive has no session.');
    return new Playback(await season.recording(last), Infinity, 1);
  },
});

/** The demo's live race, joined just before lights out and run again when it is over. */
export const demoLoopOf = (season: DemoSeason): Programme => ({
  loops: true,
  open: async () => new Playback(await season.liveRecording(), LIVE_FROM_MS, 1),
});
