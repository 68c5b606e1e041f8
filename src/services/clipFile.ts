import { File, Paths } from 'expo-file-system';
import type { PlayableClip } from '../types/player';

let opened = 0;

/** The audio player can neither send a token nor read the cache, so it gets a copy of its own. */
export async function openClipFile(bytes: Uint8Array, format: 'mp3' | 'wav'): Promise<PlayableClip> {
  // iOS tells the format by the extension.
  const file = new File(Paths.cache, `radio-${opened++}.${format}`);
  await file.write(bytes);
  return { uri: file.uri, release: () => file.exists && file.delete() };
}
