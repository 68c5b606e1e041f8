import type { SeasonId } from '../../timing/model/calendar';
import { findLandmarks } from '../../timing/replay/landmarks';
import type { ReplayManifest } from '../../timing/replay/manifest';
import { Timeline } from '../../timing/replay/Timeline';
import { useConnectionStore } from '../store/useConnectionStore';
import { useReplayStore } from '../store/useReplayStore';
import type { SessionSource } from '../types/player';
import { closingMs, openingMs } from '../utils/jumps';
import { ArchivedSession } from './archiveService';
import { bookmarkedMs, saveBookmark } from './bookmarks';
import { player } from './player';
import { playhead } from './playhead';
import { failureCodeOf } from './relayHttp';

const BOOKMARK_EVERY_MS = 2_000;
/** Leaves the network and the processor to the first seconds of playback. */
const DOWNLOAD_AFTER_MS = 1_500;

/** Puts one archived session into the player, saves it on the device, and remembers where it was left. */
export class Replay {
  private readonly archive: ArchivedSession;
  private readonly abort = new AbortController();
  private readonly stopRetrying = useConnectionStore.subscribe(
    (now, before) => now.retries !== before.retries && void this.load(),
  );
  private readonly bookmarkTimer = setInterval(() => this.bookmark(), BOOKMARK_EVERY_MS);
  private downloadTimer: ReturnType<typeof setTimeout> | undefined;
  private manifest: ReplayManifest | null = null;
  private finishMs = Infinity;
  private startAtMs: number | undefined;
  private bookmarkedAtMs: number | null = null;
  private loading = false;

  constructor(
    private readonly season: SeasonId,
    private readonly sessionKey: number,
  ) {
    this.archive = new ArchivedSession(season, sessionKey);
  }

  /** Plays, or with `atMs` shows that moment paused. */
  show(atMs: number | undefined): void {
    this.startAtMs = atMs;
    if (!this.manifest) return void this.load();
    if (atMs === undefined) return player.play();
    player.pause();
    player.seek(atMs);
  }

  close(): void {
    this.bookmark();
    this.abort.abort();
    this.stopRetrying();
    clearInterval(this.bookmarkTimer);
    clearTimeout(this.downloadTimer);
    player.close();
  }

  /** Starts from the device's copy if there is one, without waiting to hear whether the relay has a newer. */
  private async load(): Promise<void> {
    if (this.loading) return;
    this.loading = true;
    const { signal } = this.abort;
    try {
      if (!this.manifest) useReplayStore.setState({ failure: null });
      const saved = this.manifest ?? (await this.archive.savedManifest());
      if (saved) this.use(saved);
      const manifest = await this.archive.fetchManifest(saved, signal);
      this.use(manifest);
      clearTimeout(this.downloadTimer);
      // A download that fails goes on at the next reconnection.
      const download = () => void this.archive.download(manifest, playhead.offsetMs, signal).catch(() => {});
      if (!signal.aborted) this.downloadTimer = setTimeout(download, DOWNLOAD_AFTER_MS);
    } catch (error) {
      if (!signal.aborted && !this.manifest) useReplayStore.setState({ failure: failureCodeOf(error) });
    } finally {
      this.loading = false;
    }
  }

  private use(manifest: ReplayManifest): void {
    if (this.abort.signal.aborted || manifest.revision === this.manifest?.revision) return;
    const source = this.sourceOf(manifest);
    const landmarks = findLandmarks(manifest.journal);
    const reopening = this.manifest !== null;
    this.manifest = manifest;
    this.finishMs = Math.min(closingMs(landmarks), manifest.durationMs);
    void this.archive.markOpened();
    if (reopening) return player.updateSource(source);

    const atMs = this.startAtMs ?? bookmarkedMs(this.season, this.sessionKey) ?? openingMs(landmarks);
    // Following a link to one moment does not move the bookmark until the viewer moves on from there.
    this.bookmarkedAtMs = atMs;
    player.open(source, { atMs, playing: this.startAtMs === undefined });
  }

  private sourceOf(manifest: ReplayManifest): SessionSource {
    return {
      season: this.season,
      header: manifest.session,
      live: false,
      topics: manifest.topics,
      timeline: Timeline.from(manifest),
      ceilingMs: () => manifest.durationMs,
      fetchChunk: (index, signal) =>
        this.archive.chunk(manifest, index, signal).catch((error: unknown) => {
          // The relay has prepared the session again, under another revision.
          if (failureCodeOf(error) === 'unknown') void this.load();
          throw error;
        }),
    };
  }

  private bookmark(): void {
    const offsetMs = useReplayStore.getState().state?.offsetMs;
    if (!this.manifest || offsetMs === undefined || offsetMs === this.bookmarkedAtMs) return;
    this.bookmarkedAtMs = offsetMs;
    const { meetingName, name: sessionName } = this.manifest.session;
    saveBookmark(
      { year: this.season, sessionKey: this.sessionKey, meetingName, sessionName, offsetMs },
      offsetMs >= this.finishMs,
    );
  }
}
