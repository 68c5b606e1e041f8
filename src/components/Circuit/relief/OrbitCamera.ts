import { PerspectiveCamera, Plane, Raycaster, Vector2, Vector3 } from 'three';
import { boundsOf, clamp, toRadians, wrapSigned } from '../../../../timing/circuit/geometry';
import type { FlatPoint } from '../../../../timing/circuit/layout';
import type { ScreenPoint, Size } from '../../../types/map';
import { MAP_MARGIN } from '../../../utils/map/fitCircuit';

/** Degrees above the ground. */
const TILT = { least: 10, home: 42, most: 85 };
const ZOOM = { least: 0.7, following: 3, most: 8 };
const DEGREES_PER_POINT = 0.4;
/** The controls along the pane's top and bottom edges. */
const COVERED = { top: 44, bottom: 20 };

const scratch = new Vector3();

/** A camera that circles a point of the circuit, within limits. Angles are in degrees. */
export class OrbitCamera {
  readonly camera = new PerspectiveCamera(30, 1, 0.05, 60);
  /** Goes up whenever the view changes. */
  version = 0;
  zoom = 1;
  private size: Size = { width: 1, height: 1 };
  private home = { yaw: 0, distance: 4, shift: { x: 0, y: 0 } };
  /** From the home view. */
  private yaw = 0;
  private tilt = TILT.home;
  /** How far the viewer has turned from behind the followed car. */
  private chaseYaw = 0;
  private readonly target = new Vector3();

  /** How far the camera is from what it looks at. */
  get distance(): number {
    return this.home.distance / this.zoom;
  }

  /** Finds the home view, in which the whole outline fills the pane. What the viewer has done to it is kept. */
  frame(outline: readonly Vector3[], rotation: number, size: Size): void {
    this.size = size;
    this.home = { yaw: -rotation, distance: 4, shift: { x: 0, y: 0 } };
    const width = Math.max(1, size.width - 2 * MAP_MARGIN);
    const height = Math.max(1, size.height - 2 * MAP_MARGIN - COVERED.top - COVERED.bottom);
    // Perspective makes size and place depend on each other, so the fit is repeated until it settles.
    for (let pass = 0; pass < 12; pass++) {
      this.aim(0, TILT.home, 1, new Vector3());
      const { x, y } = boundsOf(outline.flatMap((point) => this.project(point) ?? []));
      this.home.distance = clamp(this.home.distance * Math.max(x.size / width, y.size / height) ** 0.7, 1.6, 30);
      this.home.shift.x += x.middle - size.width / 2;
      this.home.shift.y += y.middle - (size.height + COVERED.top - COVERED.bottom) / 2;
    }
    this.update();
  }

  reset(): void {
    [this.yaw, this.chaseYaw, this.tilt, this.zoom] = [0, 0, TILT.home, 1];
    this.target.set(0, 0, 0);
    this.update();
  }

  /** By a drag, in points. */
  turn(dx: number, dy: number): void {
    this.yaw -= dx * DEGREES_PER_POINT;
    this.chaseYaw -= dx * DEGREES_PER_POINT;
    this.tilt = clamp(this.tilt + (dy * DEGREES_PER_POINT) / 2, TILT.least, TILT.most);
    this.update();
  }

  /** Moves in towards what is at `focus`, and out towards the middle of the circuit. */
  zoomBy(factor: number, focus: FlatPoint | null): void {
    const zoom = clamp(this.zoom * factor, ZOOM.least, ZOOM.most);
    if (focus) {
      const ray = new Raycaster();
      const { width, height } = this.size;
      ray.setFromCamera(new Vector2((2 * focus.x) / width - 1, 1 - (2 * focus.y) / height), this.camera);
      const ground = ray.ray.intersectPlane(new Plane(new Vector3(0, 1, 0), -this.target.y), scratch);
      if (ground) this.target.lerp(ground, 1 - this.zoom / zoom);
      this.target.clampLength(0, Math.max(0, 1.1 - 1.1 / zoom));
    }
    this.zoom = zoom;
    this.update();
  }

  startFollowing(): void {
    [this.chaseYaw, this.zoom] = [0, Math.max(this.zoom, ZOOM.following)];
    this.update();
  }

  /** Closes a share of the gap to a car, and swings round behind it where it has a `heading`. */
  follow(car: Vector3, heading: number | null, share: number): void {
    const swing = heading === null ? 0 : wrapSigned(heading - 90 + this.chaseYaw - this.home.yaw - this.yaw, 360);
    if (Math.abs(swing) < 0.01 && this.target.distanceTo(car) < 1e-5) return;
    this.target.lerp(car, share);
    this.yaw += swing * (share === 1 ? 1 : share / 4);
    this.update();
  }

  project(point: Vector3): ScreenPoint | null {
    const depth = -scratch.copy(point).applyMatrix4(this.camera.matrixWorldInverse).z;
    if (depth < this.camera.near) return null;
    const { x, y } = scratch.applyMatrix4(this.camera.projectionMatrix);
    const { width, height } = this.size;
    return { x: ((x + 1) * width) / 2, y: ((1 - y) * height) / 2, scale: clamp(this.distance / depth, 0.7, 1.3) };
  }

  private update(): void {
    this.aim(this.yaw, this.tilt, this.zoom, this.target);
    this.version++;
  }

  private aim(yaw: number, tilt: number, zoom: number, target: Vector3): void {
    const { camera, home, size } = this;
    camera.position
      .setFromSphericalCoords(home.distance / zoom, toRadians(90 - tilt), toRadians(home.yaw + yaw))
      .add(target);
    camera.lookAt(target);
    camera.aspect = size.width / size.height;
    const away = Math.max(1, zoom);
    camera.setViewOffset(size.width, size.height, home.shift.x / away, home.shift.y / away, size.width, size.height);
    camera.updateMatrixWorld();
  }
}
