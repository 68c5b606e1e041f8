import type { Pose, SpriteHandle } from './spriteTypes';

/** The mounted sprites of one kind, by name. */
export class SpriteSet {
  private readonly handles = new Map<string, SpriteHandle | null>();
  private readonly refs = new Map<string, (handle: SpriteHandle | null) => void>();

  /** The same function every time, so that React leaves it attached. */
  refOf(name: string): (handle: SpriteHandle | null) => void {
    if (!this.refs.has(name)) this.refs.set(name, (handle) => void this.handles.set(name, handle));
    return this.refs.get(name)!;
  }

  pose(name: string, pose: Pose | null): void {
    this.handles.get(name)?.pose(pose);
  }
}
