import type { PlayableClip, SessionSource } from '../types/player';
import { ArchivedSession } from './archiveService';

export async function openRadioClip({ season, header }: SessionSource, audioPath: string): Promise<PlayableClip> {
  const bytes = await new ArchivedSession(season, header.key).radioClip(audioPath);
  const type = audioPath.endsWith('.wav') ? 'audio/wav' : 'audio/mpeg';
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
