import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Vector3 } from 'three';
import type { CarFix } from '../../../../timing/circuit/CarFinder';
import { gapBetween } from '../../../../timing/circuit/geometry';
import { METRE, type FlatPoint } from '../../../../timing/circuit/layout';
import { useReplayStore } from '../../../store/useReplayStore';
import type { Circuit, Lens, RoadFlags, Stage } from '../../../types/map';
import { contains, thinned } from '../../../utils/map/boxes';
import { BADGE_RADIUS, placeCornerBadges } from '../../../utils/map/cornerBadges';
import { fitCircuit } from '../../../utils/map/fitCircuit';
import { SpriteSet } from '../SpriteSet';
import { tetherPose } from '../Tether';
import { OrbitCamera } from './OrbitCamera';
import { ReliefFrame } from './ReliefFrame';
import { buildRelief, HALF_ROAD } from './reliefParts';
import { ReliefRenderer } from './ReliefRenderer';
import type { Drawn } from './Strokes';

const FOLLOW_MS = 150;
const CHASE_REACH = 150 * METRE;

/** Keeps the scene, the camera and the corner numbers in step, outside React. */
export class ReliefDirector {
  readonly orbit = new OrbitCamera();
  readonly badgeSprites = new SpriteSet();
  readonly badgeTethers = new SpriteSet();
  private readonly frame: ReliefFrame;
  private renderer: ReliefRenderer | null = null;
  private shown: { stage: Stage; flags: string } | null = null;
  private parts: readonly Drawn[] = [];
  private badges: { name: string; apex: Vector3; at: Vector3 }[] = [];
  private view: { version: number; lens: Lens } | null = null;
  private followed = { at: 0, seeks: -1 };

  constructor(private readonly circuit: Circuit) {
    this.frame = new ReliefFrame(circuit);
  }

  /** Called again with a new context after one is lost. */
  attach(gl: ExpoWebGLRenderingContext): void {
    this.detach();
    this.renderer = new ReliefRenderer(gl);
  }

  detach(): void {
    this.renderer?.dispose();
    this.renderer = null;
  }

  invalidate(): void {
    this.renderer?.invalidate();
  }

  follow({ point, distance }: CarFix, swing: boolean): void {
    const { playing, seeks } = useReplayStore.getState();
    const now = performance.now();
    const share = playing && seeks === this.followed.seeks ? 1 - Math.exp((this.followed.at - now) / FOLLOW_MS) : 1;
    this.followed = { at: now, seeks };
    this.orbit.follow(
      this.frame.place(point),
      swing ? this.circuit.loop.headingAt(distance, CHASE_REACH) : null,
      share,
    );
  }

  /** Brings the picture up to date, and returns the view for the cars to be drawn in. */
  draw(stage: Stage, flags: RoadFlags): Lens {
    const { circuit, frame, orbit } = this;
    const showing = { stage, flags: JSON.stringify(flags) };
    if (stage !== this.shown?.stage) this.fit(stage);
    if (showing.flags !== this.shown?.flags) this.parts = buildRelief(circuit, frame, flags);
    this.shown = showing;
    this.renderer?.draw(this.parts, orbit, stage.size);

    if (this.view?.version !== orbit.version) {
      const scratch = new Vector3();
      const project: Lens['project'] = (point) => orbit.project(frame.place(point, scratch));
      this.view = { version: orbit.version, lens: { ...stage, project, badges: this.poseBadges(stage) } };
    }
    return this.view.lens;
  }

  private fit(stage: Stage): void {
    const { circuit, frame } = this;
    const { rotation, scale: flatScale } = fitCircuit(circuit, stage);
    this.orbit.frame(
      thinned(circuit.points, 150).map((point) => frame.place(point)),
      rotation,
      stage.size,
    );
    // Laid out on a plan smaller than the flat map, which leaves them room when the view foreshortens it.
    const scale = flatScale * 0.75;
    const plan = ({ x, y }: FlatPoint) => ({ x: x * scale, y: y * scale });
    this.badges = placeCornerBadges(circuit, plan, 2 * HALF_ROAD * frame.radius * scale, null).map(
      ({ name, x, y, distance }) => {
        const apex = circuit.loop.pointAt(distance);
        return { name, apex: frame.place(apex), at: frame.place({ x: x / scale, y: y / scale, z: apex.z }) };
      },
    );
  }

  /** Numbers draw in towards the road as the view closes in. Where two meet, the nearer one is shown. */
  private poseBadges({ covered }: Stage): FlatPoint[] {
    const { orbit } = this;
    const shown: FlatPoint[] = [];
    const projected = this.badges.map(({ name, apex, at }) => ({
      name,
      from: orbit.project(apex),
      to: orbit.project(apex.clone().lerp(at, orbit.zoom ** -0.5)),
    }));
    for (const { name, from, to } of projected.sort((a, b) => (b.to?.scale ?? 0) - (a.to?.scale ?? 0))) {
      const isFree =
        from &&
        to &&
        shown.every((other) => gapBetween(other, to) > 1.9 * BADGE_RADIUS) &&
        !covered.some((box) => contains(box, to));
      this.badgeSprites.pose(name, isFree ? { x: to.x, y: to.y, opacity: 1 } : null);
      this.badgeTethers.pose(name, isFree ? tetherPose(from, to.x - from.x, to.y - from.y, 0.55) : null);
      if (isFree) shown.push(to);
    }
    return shown;
  }
}
