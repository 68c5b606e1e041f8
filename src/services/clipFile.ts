import { File, Paths } from 'expo-file-system';

export interface ClipFile {
  uri: string;
  discard(): void;
}

/** Gives audio an address that the player can open. One name serves, since one clip plays at a time. */
export async function openClipFile(bytes: Uint8Array, format: 'mp3' | 'wav'): Promise<ClipFile> {
  const file = new File(Paths.cache, `radio-clip.${format}`);
  await file.write(bytes);
  return { uri: file.uri, discard() {} };
}
