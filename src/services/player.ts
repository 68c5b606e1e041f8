import { useReplayStore } from '../store/useReplayStore';
import type { SessionSource, Speed } from '../types/player';
import { ChunkWindow } from './ChunkWindow';
import { movePlayhead, playhead } from './playhead';
import { failureCodeOf } from './relayHttp';

/** Of session time, so that an update brings as few changes at 4x as at 1x, and no frame has a backlog to draw. */
const PUBLISH_EVERY_MS = 50;
const SLOW_PUBLISH_EVERY_MS = 1_000;
/** A longer wait between frames means that the app was in the background, where a replay stands still. */
const LONGEST_FRAME_MS = 2_000;

const { getState, setState } = useReplayStore;

let chunks: ChunkWindow | null = null;
/** Where the playhead goes once its chunks are in. Until then the panes keep showing the last whole moment. */
let waiting: { toMs: number; jump: boolean } | null = null;
let frameRequest: number | null = null;
let lastFrameAt = 0;
let publishedAt = 0;
let slowPublishedAt = 0;

const wholeSeconds = (ms: number) => Math.floor(ms / 1000) * 1000;
const targetMs = () => waiting?.toMs ?? playhead.offsetMs;

function goTo(wantedMs: number, { jump = false, publish = true } = {}): void {
  const { source, playing, buffering, seeks, slowState } = getState();
  if (!source || !chunks) return;
  const toMs = Math.max(0, Math.min(wantedMs, source.ceilingMs()));
  const positionMs = wholeSeconds(toMs);
  const jumped = jump || waiting?.jump === true;

  if (!chunks.reach(toMs)) {
    waiting = { toMs, jump: jumped };
    if (!buffering || jump) setState({ buffering: true, positionMs });
    return;
  }
  waiting = null;
  movePlayhead(toMs);
  if (!publish && !buffering) return;
  const state = source.timeline.at(toMs);
  const slowIsDue = jumped || !playing || lastFrameAt - slowPublishedAt >= SLOW_PUBLISH_EVERY_MS;
  if (slowIsDue) slowPublishedAt = lastFrameAt;
  setState({
    state,
    slowState: slowIsDue ? state : slowState,
    positionMs,
    buffering: false,
    failure: null,
    seeks: jumped ? seeks + 1 : seeks,
  });
  chunks.surround(jumped);
}

function onAnimationFrame(): void {
  frameRequest = null;
  const { source, playing, speed } = getState();
  if (!source || !playing) return;
  frameRequest = requestAnimationFrame(onAnimationFrame);

  const now = performance.now();
  const elapsedMs = now - lastFrameAt;
  lastFrameAt = now;
  if (!source.live && (waiting || elapsedMs > LONGEST_FRAME_MS)) return;

  // Live time runs on while it buffers, so that the viewer stays in step with the broadcast.
  const toMs = targetMs() + elapsedMs * speed;
  const atCeiling = toMs >= source.ceilingMs();
  const ended = atCeiling && !source.live;
  const publish = ended || (now - publishedAt) * speed >= PUBLISH_EVERY_MS;
  if (publish) publishedAt = now;
  goTo(toMs, { publish, jump: elapsedMs > LONGEST_FRAME_MS });
  if (ended) player.pause();
  else if (atCeiling && speed !== 1) setState({ speed: 1 });
}

function startClock(): void {
  lastFrameAt = performance.now();
  setState({ playing: true });
  frameRequest ??= requestAnimationFrame(onAnimationFrame);
}

/** The one clock behind every pane, in replay and live. */
export const player = {
  open(source: SessionSource, { atMs, playing }: { atMs: number; playing: boolean }): void {
    player.close();
    setState({ source });
    chunks = new ChunkWindow(() => getState().source!, {
      onLoad() {
        goTo(targetMs());
        setState(({ chunksLoaded }) => ({ chunksLoaded: chunksLoaded + 1 }));
      },
      onFailure: (error) => waiting && setState({ failure: failureCodeOf(error) }),
    });
    goTo(atMs, { jump: true });
    if (playing) startClock();
  },

  close(): void {
    chunks?.close();
    chunks = null;
    waiting = null;
    setState({ source: null, state: null, slowState: null, playing: false, speed: 1, buffering: false, failure: null });
  },

  /** For a live source whose topics, locks or timeline change. The playhead stays where it is. */
  updateSource(change: Partial<SessionSource>): void {
    const { source } = getState();
    if (!source) return;
    setState({ source: { ...source, ...change } });
    goTo(targetMs());
  },

  play(): void {
    const { source, playing } = getState();
    if (source && !playing) startClock();
  },

  pause(): void {
    setState({ playing: false });
    goTo(targetMs());
  },

  toggle: (): void => (getState().playing ? player.pause() : player.play()),
  setSpeed: (speed: Speed): void => setState({ speed }),
  /** Clamped to the source's ceiling, so `Infinity` goes to the live edge. */
  seek: (toMs: number): void => goTo(toMs, { jump: true }),
  skip: (byMs: number): void => player.seek(targetMs() + byMs),
};
