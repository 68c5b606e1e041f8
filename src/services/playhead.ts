type FrameListener = (offsetMs: number) => void;

const listeners = new Set<FrameListener>();
let offsetMs = 0;

/** The moment on screen, outside React: for what moves at every frame. */
export const playhead = {
  get offsetMs(): number {
    return offsetMs;
  },

  /** Calls the listener at every frame while playing, after a seek, and when a chunk arrives. */
  onFrame(listener: FrameListener): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

/** For the player only. */
export function movePlayhead(toMs: number): void {
  offsetMs = toMs;
  for (const listener of listeners) {
    try {
      listener(toMs);
    } catch (error) {
      // One pane's fault must not stop the clock, nor repeat at every frame.
      listeners.delete(listener);
      setTimeout(() => {
        if (__DEV__) throw error;
      });
    }
  }
}
