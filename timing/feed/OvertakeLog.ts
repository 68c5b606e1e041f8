import type { Overtake, TimingLine } from '../model/session';
import type { DecoderContext } from './DecoderContext';

/** A swap counts once it has lasted this long with the passed car still racing. */
const HOLD_MS = 15_000;

const isRacingOn = (line: TimingLine | undefined): boolean =>
  line !== undefined && !(line.inPit || line.stopped || line.retired || line.finished);

/** Derives passes from changes of order, as the feed's own list does not name the passed car. */
export class OvertakeLog {
  private readonly pending = new Map<string, Overtake>();

  constructor(private readonly context: DecoderContext) {}

  /** Call once the lines are in their new order. */
  observe(orderBefore: readonly string[], order: readonly string[]): void {
    const { context } = this;
    if (!context.racing || context.phase !== 'Started' || context.snapshot) return;
    order.forEach((byDriver, index) => {
      const wereAhead = orderBefore.slice(0, Math.max(0, orderBefore.indexOf(byDriver)));
      for (const onDriver of wereAhead) if (order.indexOf(onDriver) > index) this.swap(byDriver, onDriver);
    });
  }

  private swap(byDriver: string, onDriver: string): void {
    if (this.pending.delete(`${onDriver} ${byDriver}`)) return;
    const [passer, passed] = [this.context.lines.get(byDriver), this.context.lines.get(onDriver)];
    if (!passer || !isRacingOn(passer) || !isRacingOn(passed) || passer.pitOut || passed?.pitOut) return;
    const overtake = {
      lap: passer.laps + 1,
      byDriver,
      onDriver,
      newPosition: passer.position,
      offsetMs: this.context.now,
    };
    this.pending.set(`${byDriver} ${onDriver}`, overtake);
  }

  settle(nowMs: number): void {
    const { context } = this;
    for (const [pair, overtake] of this.pending) {
      const passed = context.lines.get(overtake.onDriver);
      const stands = isRacingOn(passed) || passed?.finished === true;
      if (stands && nowMs < overtake.offsetMs + HOLD_MS) continue;
      this.pending.delete(pair);
      if (stands) context.record('overtake', overtake);
    }
  }
}
