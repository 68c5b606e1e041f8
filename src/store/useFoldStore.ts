import { create } from 'zustand';
import type { Fold } from '../types/fold';

export const useFoldStore = create<{ fold: Fold | null }>(() => ({ fold: null }));
