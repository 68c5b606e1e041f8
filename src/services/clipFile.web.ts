import type { ClipFile } from './clipFile';

export async function openClipFile(bytes: Uint8Array, format: 'mp3' | 'wav'): Promise<ClipFile> {
  const uri = URL.createObjectURL(
    new Blob([bytes as BlobPart], { type: format === 'wav' ? 'audio/wav' : 'audio/mpeg' }),
  );
  return { uri, discard: () => URL.revokeObjectURL(uri) };
}
