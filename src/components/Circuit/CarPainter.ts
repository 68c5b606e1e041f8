import { clamp, gapBetween } from '../../../timing/circuit/geometry';
import type { FlatPoint } from '../../../timing/circuit/layout';
import { useReplayStore } from '../../store/useReplayStore';
import { TOUCH_TARGET } from '../../styles/tokens';
import type { Circuit, Lens, MapTraffic, Size } from '../../types/map';
import { contains, isWithin, thinned } from '../../utils/map/boxes';
import { TAG, TagPlacer, type TagAnchor } from '../../utils/map/TagPlacer';
import { SpriteSet } from './SpriteSet';
import { tetherPose } from './Tether';

const PLACE_EVERY_MS = 150;
const GLIDE_MS = 70;

export const dotSize = ({ width, height }: Size, selected: boolean): number =>
  (Math.min(width, height) < 420 ? 12 : 15) + (selected ? 7 : 0);

/** Moves the cars' dots and codes over either view, outside React. */
export class CarPainter {
  readonly cars = new SpriteSet();
  /** These four are posed from their car's centre. */
  readonly dots = new SpriteSet();
  readonly greys = new SpriteSet();
  readonly tags = new SpriteSet();
  readonly tethers = new SpriteSet();
  private readonly placer = new TagPlacer();
  private slots: ReadonlyMap<string, FlatPoint> = new Map();
  private readonly offsets = new Map<string, FlatPoint>();
  private shown: TagAnchor[] = [];
  private lens: Lens | null = null;
  private seeks = -1;
  private placedAt = 0;
  private drawnAt = 0;

  constructor(private readonly reducedMotion: boolean) {}

  draw(circuit: Circuit, lens: Lens, { cars, selected, fixOf }: MapTraffic, offsetMs: number): void {
    this.shown = [];
    for (const car of cars) {
      const { id } = car;
      const fix = fixOf(car, offsetMs);
      const at = fix && lens.project(fix.point);
      if (!fix || !at || !isWithin(lens.size, at, -TAG.height)) {
        this.cars.pose(id, null);
        this.offsets.delete(id);
        continue;
      }
      const { x, y, scale } = at;
      const dot = { x: 0, y: 0, opacity: 1, scaleX: scale, scaleY: scale };
      this.cars.pose(id, { x, y, opacity: fix.presence });
      this.dots.pose(id, dot);
      this.greys.pose(id, fix.offTrack || car.out ? dot : null);
      const radius = (dotSize(lens.size, id === selected) / 2) * scale;
      this.shown.push({ id, x, y, radius, tagged: car.tagged || id === selected });
    }
    this.drawTags(circuit, lens);
  }

  /** The car whose code was tapped, or else the nearest within a finger's reach. */
  carAt(tap: FlatPoint): string | null {
    const onTag = this.shown.find(({ id, x, y }) => {
      const offset = this.offsets.get(id);
      return offset && contains({ ...TAG, x: x + offset.x, y: y + offset.y }, tap);
    });
    const [nearest] = [...this.shown].sort((a, b) => gapBetween(a, tap) - gapBetween(b, tap));
    return onTag?.id ?? (nearest && gapBetween(nearest, tap) <= TOUCH_TARGET / 2 ? nearest.id : null);
  }

  private drawTags(circuit: Circuit, lens: Lens): void {
    const { playing, seeks } = useReplayStore.getState();
    const now = performance.now();
    const jumped = seeks !== this.seeks;
    if (jumped) this.placer.forget();
    if (jumped || !playing || now - this.placedAt > PLACE_EVERY_MS) {
      if (lens !== this.lens) {
        const road = thinned(circuit.points, 300).flatMap((point) => lens.project(point) ?? []);
        this.placer.setScene(lens, road, lens.badges);
      }
      this.slots = this.placer.place(this.shown);
      [this.lens, this.seeks, this.placedAt] = [lens, seeks, now];
    }
    const glide = playing && !jumped && !this.reducedMotion ? 1 - Math.exp((this.drawnAt - now) / GLIDE_MS) : 1;
    this.drawnAt = now;
    for (const car of this.shown) this.drawTag(car.id, glide);
  }

  private drawTag(id: string, glide: number): void {
    const slot = this.slots.get(id);
    if (!slot) {
      this.tags.pose(id, null);
      this.tethers.pose(id, null);
      this.offsets.delete(id);
      return;
    }
    const from = this.offsets.get(id) ?? slot;
    const share = gapBetween(from, slot) < 1 ? 1 : glide;
    const offset = { x: from.x + (slot.x - from.x) * share, y: from.y + (slot.y - from.y) * share, opacity: 1 };
    this.offsets.set(id, offset);
    this.tags.pose(id, offset);

    // To the nearest point of the tag.
    const dx = offset.x - clamp(offset.x, 2 - TAG.width / 2, TAG.width / 2 - 2);
    const dy = offset.y - clamp(offset.y, 2 - TAG.height / 2, TAG.height / 2 - 2);
    this.tethers.pose(id, tetherPose({ x: 0, y: 0 }, dx, dy, 1));
  }
}
