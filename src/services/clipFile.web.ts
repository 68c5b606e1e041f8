import type { PlayableClip } from '../types/player';

export async function openClipFile(bytes: Uint8Array, format: 'mp3' | 'wav'): Promise<PlayableClip> {
  const type = format === 'wav' ? 'audio/wav' : 'audio/mpeg';
  const uri = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
