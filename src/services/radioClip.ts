import { File, Paths } from 'expo-file-system';
import type { PlayableClip, SessionSource } from '../types/player';
import { ArchivedSession } from './archiveService';

let opened = 0;

/** The audio player cannot send a token or read the cache, so it gets a copy of its own. */
export async function openRadioClip({ season, header }: SessionSource, audioPath: string): Promise<PlayableClip> {
  const bytes = await new ArchivedSession(season, header.key).radioClip(audioPath);
  const file = new File(Paths.cache, `radio-${opened++}${Paths.extname(audioPath)}`);
  await file.write(bytes);
  return { uri: file.uri, release: () => file.exists && file.delete() };
}
