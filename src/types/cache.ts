export interface FolderUsage {
  folder: string;
  bytes: number;
  openedAt: number;
}

/** Named files in named folders. Any call may fail, as a disk may; a write is whole or absent. */
export interface CacheStorage {
  read(folder: string, name: string): Promise<Uint8Array | null>;
  has(folder: string, name: string): Promise<boolean>;
  write(folder: string, name: string, bytes: Uint8Array): Promise<void>;
  markOpened(folder: string, openedAt: number): Promise<void>;
  remove(folder: string): Promise<void>;
  usage(): Promise<FolderUsage[]>;
}
