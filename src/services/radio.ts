import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { create } from 'zustand';
import { useReplayStore } from '../store/useReplayStore';
import { ArchivedSession } from './archiveService';
import { openClipFile } from './clipFile';

export type ClipState = { status: 'loading' | 'unavailable' } | { status: 'playing'; progress: number };

const PROGRESS_EVERY_MS = 200;
/** Some players say nothing about audio that they cannot decode. */
const START_WITHIN_MS = 10_000;

/** By audio path; a clip that is at rest has no entry. */
export const useRadioStore = create<Record<string, ClipState | undefined>>(() => ({}));

let onAir: { audioPath: string; cleanUps: (() => void)[] } | null = null;

function stop(outcome?: ClipState): void {
  if (!onAir) return;
  const { audioPath, cleanUps } = onAir;
  onAir = null;
  for (const cleanUp of cleanUps.reverse()) cleanUp();
  useRadioStore.setState({ [audioPath]: outcome });
}

async function start(audioPath: string): Promise<void> {
  const { source } = useReplayStore.getState();
  if (!source) return;
  const clip: typeof onAir = { audioPath, cleanUps: [] };
  onAir = clip;
  useRadioStore.setState({ [audioPath]: { status: 'loading' } });
  const fail = () => onAir === clip && stop({ status: 'unavailable' });

  try {
    const bytes = await new ArchivedSession(source.season, source.header.key).radioClip(audioPath);
    // The viewer asked for sound, and may have the broadcast playing on the same device.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    if (onAir !== clip) return;
    const file = await openClipFile(bytes, /\.wav$/i.test(audioPath) ? 'wav' : 'mp3');
    if (onAir !== clip) return file.release();

    const player = createAudioPlayer({ uri: file.uri }, { updateInterval: PROGRESS_EVERY_MS });
    const deadline = setTimeout(fail, START_WITHIN_MS);
    let heard = false;
    const updates = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return void fail();
      // A call, or unplugged headphones, pauses the player.
      if (status.didJustFinish || (heard && !status.playing && !status.isBuffering)) return stop();
      // A browser says that it plays as soon as it is asked to, and then that it does not while it loads.
      if (!status.playing || status.currentTime === 0) return;
      heard = true;
      clearTimeout(deadline);
      const progress = status.duration > 0 ? status.currentTime / status.duration : 0;
      useRadioStore.setState({ [audioPath]: { status: 'playing', progress } });
    });
    clip.cleanUps.push(file.release, () => {
      clearTimeout(deadline);
      updates.remove();
      player.pause();
      player.release();
    });
    player.play();
  } catch {
    fail();
  }
}

/** Plays a clip in place of any other, or stops it if it is the one playing. */
export function toggleClip(audioPath: string): void {
  const playing = onAir?.audioPath === audioPath;
  stop();
  if (!playing) void start(audioPath);
}

useReplayStore.subscribe((now, before) => {
  if (now.source?.header.key !== before.source?.header.key) {
    stop();
    useRadioStore.setState({}, true);
  } else if (onAir && now.seeks !== before.seeks) {
    // A rewind can take the clip's row, and with it the only way to stop it.
    if (!now.state?.radio.some(({ audioPath }) => audioPath === onAir?.audioPath)) stop();
  }
});
