import { create } from 'zustand';

interface ConnectionStore {
  /** The relay cannot be reached, whatever the device says of its network. */
  offline: boolean;
  /** Counts the moments at which failed calls are worth making again. */
  retries: number;
  /** How many saved answers are on screen in place of one that is slow to come. */
  slowCalls: number;
}

export const useConnectionStore = create<ConnectionStore>(() => ({ offline: false, retries: 0, slowCalls: 0 }));
