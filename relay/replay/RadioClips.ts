import { extname } from 'node:path';
import type { SeasonId, SessionHeader } from '../../timing/model/calendar';
import { Failure } from '../../timing/model/failure';
import { SharedWork } from '../access/SharedWork';
import { segmentsOf } from '../archive/paths';
import type { Catalogue, OnAir, Sources, ViewerToken } from '../ports';
import type { DiskCache } from '../store/DiskCache';
import { notYetPublished } from './Preparer';
import type { ReplayLibrary } from './ReplayLibrary';

/** The sport's clips are MP3, and the demo's are WAV. */
const AUDIO_TYPES: Record<string, string> = { '.mp3': 'audio/mpeg', '.wav': 'audio/wav' };

interface Dependencies {
  sources: Sources;
  catalogue: Catalogue;
  onAir: OnAir;
  replays: ReplayLibrary;
  disk: DiskCache;
}

/** Team radio, fetched once and kept. */
export class RadioClips {
  private readonly fetching = new SharedWork<Buffer>();

  constructor(private readonly deps: Dependencies) {}

  async read(
    season: SeasonId,
    sessionKey: number,
    audioPath: string,
    token: ViewerToken,
  ): Promise<{ type: string; bytes: Buffer }> {
    segmentsOf(audioPath);
    const type = AUDIO_TYPES[extname(audioPath).toLowerCase()];
    if (!type) throw new Failure('badRequest', `"${audioPath}" is not an MP3 or WAV file.`);
    const { sources, disk } = this.deps;
    const { scope, archive } = sources.of(season);
    const id = `${scope} ${season} ${sessionKey} ${audioPath}`;

    const bytes = await this.fetching.run(id, token, async () => {
      const kept = await disk.read(id);
      if (kept) return kept;
      const header = await this.headerOf(season, sessionKey, token);
      if (header.archivePath === null) throw notYetPublished(header);
      const clip = await archive.read(header.archivePath + audioPath, token);
      if (!clip) throw new Failure('notPublished', `The clip ${audioPath} is not published.`);
      // A folder's clips are on disk already.
      if (!archive.stamp) await disk.write(id, clip);
      return clip;
    });
    return { type, bytes };
  }

  /** A session that is on air has clips before any index lists it. */
  private async headerOf(season: SeasonId, sessionKey: number, token: ViewerToken): Promise<SessionHeader> {
    const { sources, catalogue, onAir, replays } = this.deps;
    const live = onAir.current(sources.of(season))?.session;
    if (live?.key === sessionKey && live.archivePath !== null) return live;
    return (await replays.held(season, sessionKey))?.head.header ?? catalogue.findSession(season, sessionKey, token);
  }
}
