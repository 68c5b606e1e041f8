import type { ReactNode, Ref } from 'react';

export const SLIDE_MS = 320;

export interface SlideHandle {
  /** Points below the view's place. */
  slideFrom(y: number): void;
}

export interface SlideProps {
  ref: Ref<SlideHandle>;
  children: ReactNode;
}
