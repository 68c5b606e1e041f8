import { create } from 'zustand';

interface ConnectionStore {
  /** The relay cannot be reached, whatever the device says of its network. */
  offline: boolean;
  /** Counts the moments at which failed calls are worth making again. */
  retries: number;
}

export const useConnectionStore = create<ConnectionStore>(() => ({ offline: false, retries: 0 }));
