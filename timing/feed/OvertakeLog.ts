import type { Overtake, TimingLine } from '../model/session';
import type { DecoderContext } from './DecoderContext';
import { text } from './values';

/** A swap counts once it has lasted this long, and the passed car has gone on to set a time. */
const HOLD_MS = 15_000;
/** A car that loses this many places at once may be damaged, or missed by the timing: it must first end its lap. */
const FALLING_PLACES = 3;
const FALLING_HOLD_MS = 60_000;
/** The track status under a Safety Car, a red flag and a virtual Safety Car. */
const NO_PASSING = ['4', '5', '6', '7'];

interface Swap {
  overtake: Overtake;
  /** The passed car at the time. */
  passed: TimingLine;
  falling: boolean;
}

const isRacingOn = (line: TimingLine | undefined): line is TimingLine =>
  line !== undefined && !(line.inPit || line.pitOut || line.stopped || line.retired || line.finished);

/** A crashed car is often flagged as stopped only after the whole field has gone by. */
const hasDrivenOn = ({ passed, falling }: Swap, { laps, sectors, finished }: TimingLine): boolean =>
  finished ||
  laps > passed.laps ||
  (!falling && sectors.some(({ timeMs }, index) => timeMs !== null && timeMs !== passed.sectors[index]?.timeMs));

/** Derives passes from changes of order, as the feed's own list does not name the passed car. */
export class OvertakeLog {
  private readonly pending = new Map<string, Swap>();

  constructor(private readonly context: DecoderContext) {}

  /** Call once the lines are in their new order. */
  observe(orderBefore: readonly string[], order: readonly string[]): void {
    const { context } = this;
    // Cars go on racing for a lap after the winner has finished.
    if (!context.racing || !['Started', 'Finished'].includes(context.phase) || context.snapshot) return;
    if (NO_PASSING.includes(text(context.topic('TrackStatus').Status))) return;
    order.forEach((byDriver, index) => {
      const wereAhead = orderBefore.slice(0, Math.max(0, orderBefore.indexOf(byDriver)));
      for (const onDriver of wereAhead) if (order.indexOf(onDriver) > index) this.swap(byDriver, onDriver);
    });
  }

  private swap(byDriver: string, onDriver: string): void {
    if (this.pending.delete(`${onDriver} ${byDriver}`)) return;
    const [passer, passed] = [this.context.lines.get(byDriver), this.context.lines.get(onDriver)];
    if (!isRacingOn(passer) || !isRacingOn(passed)) return;
    // Some feeds report places only at the line, so those lost in a stop show as the out-lap ends.
    if (passed.outLap && passer.laps > passed.laps) return;
    const overtake = {
      lap: Math.min(passer.laps, passed.laps) + 1,
      byDriver,
      onDriver,
      newPosition: passer.position,
      offsetMs: this.context.now,
    };
    this.pending.set(`${byDriver} ${onDriver}`, { overtake, passed, falling: false });
    const losses = [...this.pending.values()].filter((swap) => swap.overtake.onDriver === onDriver);
    if (losses.length >= FALLING_PLACES) for (const loss of losses) loss.falling = true;
  }

  settle(nowMs: number): void {
    const { context } = this;
    for (const [pair, swap] of this.pending) {
      const { overtake, falling } = swap;
      const passed = context.lines.get(overtake.onDriver);
      const stands = passed !== undefined && (passed.finished || isRacingOn(passed));
      const held = nowMs >= overtake.offsetMs + (falling ? FALLING_HOLD_MS : HOLD_MS);
      if (stands && !(held && hasDrivenOn(swap, passed))) continue;
      this.pending.delete(pair);
      if (stands) context.record('overtake', overtake);
    }
  }
}
