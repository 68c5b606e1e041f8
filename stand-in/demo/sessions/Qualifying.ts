import { fields } from '../../../timing/feed/values';
import { BLANK } from '../wire/Board';
import { bestLapField, byNumber } from '../wire/format';
import type { Car } from '../world/Car';
import { LEAD_IN_MS, type Setting } from './Simulation';
import { TimedSession } from './TimedSession';

const MINUTE_MS = 60_000;
const ENTRIES = [22, 16, 10];
const PART_MINUTES = { qualifying: [18, 15, 13], sprint: [12, 10, 8] };
/** After a part's flag, the next part is announced and then begins. */
const ANNOUNCED_AFTER_MS = 5 * MINUTE_MS;
const BREAK_MS = 7 * MINUTE_MS;
/** A shorter part leaves no time to come back for a second set of tyres. */
const TWO_RUN_MINUTES = 12;

const NO_GAPS = { TimeDiffToFastest: '', TimeDifftoPositionAhead: '' };

/** Three parts, with six cars out after each of the first two. */
export class Qualifying extends TimedSession {
  /** From 0. */
  private part = 0;

  constructor(
    setting: Setting,
    private readonly sprint: boolean,
  ) {
    const extras = { KnockedOut: false, BestLapTimes: [{}, {}, {}], Stats: [NO_GAPS, NO_GAPS, NO_GAPS] };
    super(setting, extras, 60 * MINUTE_MS);
    this.feed.update('TimingData', { NoEntries: ENTRIES, CutOffPercentage: '107' });
    this.announce(0, LEAD_IN_MS);
  }

  private get contenders(): Car[] {
    return this.ranking.slice(0, ENTRIES[this.part]);
  }

  protected showRanking(changed: Car): void {
    const { part } = this;
    const best = this.bestOf(changed);
    this.rank(ENTRIES[part]);
    const { contenders } = this;
    this.board.showOrder(this.ranking, (car, place) => {
      if (!contenders.includes(car)) return undefined;
      const gaps = { TimeDiffToFastest: this.gapTo(0, car), TimeDifftoPositionAhead: this.gapTo(place - 1, car) };
      const lap = car === changed && { BestLapTime: bestLapField(best), BestLapTimes: { [part]: bestLapField(best) } };
      return { ...lap, Stats: { [part]: gaps } };
    });
    this.timekeeper.showBestLap(changed, best);
    this.board.showTopThree(this.ranking, (line) => {
      const gaps = fields(fields(line.Stats)[part]);
      return [line.BestLapTime, gaps.TimeDifftoPositionAhead, gaps.TimeDiffToFastest];
    });
  }

  /** The cars that went out are marked only now, in the message that announces the next part. */
  private announce(part: number, startsInMs: number): void {
    const { feed, board, officials } = this;
    const lengthMs = (PART_MINUTES[this.sprint ? 'sprint' : 'qualifying'][part] ?? 0) * MINUTE_MS;
    const before = this.contenders;
    this.part = part;
    const { contenders } = this;
    const freshStart = { BestLapTime: bestLapField(), BestLapTimes: { [part]: { Value: '' } } };
    const Lines = byNumber(before, (car) => ({
      LastLapTime: BLANK,
      ...(contenders.includes(car) && freshStart),
      ...board.mark(car, contenders.includes(car) ? { tookFlag: false } : { KnockedOut: true }),
    }));
    feed.update('TimingData', { SessionPart: part + 1, Lines });
    feed.append('SessionData', ['Series'], { Utc: feed.utc, QualifyingPart: part + 1 });
    this.timekeeper.forgetBests();
    for (const car of before) {
      this.forgetLaps(car);
      this.timekeeper.reset(car);
    }
    if (part > 0) officials.setPhase('Inactive');
    officials.setClock(lengthMs, false);
    feed.after(startsInMs, () => this.begin(lengthMs));
  }

  private begin(lengthMs: number): void {
    const { feed, officials, random, part } = this;
    officials.setPhase('Started');
    officials.setClock(lengthMs, true);
    officials.greenLight();
    const compound = this.sprint && part < 2 ? 'MEDIUM' : 'SOFT';
    const lastChanceMs = lengthMs - 1.45 * this.circuit.idealLapMs - 20_000;
    for (const car of this.contenders) {
      const run = (): void => this.sendOut(car, compound, ['push']);
      if (lengthMs >= TWO_RUN_MINUTES * MINUTE_MS) feed.after(random.between(2000, lengthMs * 0.14), run);
      feed.after(lastChanceMs - random.between(0, 90_000), run);
    }
    feed.after(lengthMs, () => {
      officials.chequeredFlag();
      officials.setClock(0, false);
      feed.after(1.6 * this.circuit.idealLapMs, () => this.callOnTheRadio());
      if (part < ENTRIES.length - 1) {
        feed.after(ANNOUNCED_AFTER_MS, () => this.announce(part + 1, BREAK_MS - ANNOUNCED_AFTER_MS));
      } else this.finalise(2.5 * this.circuit.idealLapMs);
    });
  }

  /** The first driver to miss the cut has a word to say, and so has the one on pole. */
  private callOnTheRadio(): void {
    const car = this.ranking[ENTRIES[this.part + 1] ?? 0];
    if (car) this.officials.radio(car);
  }
}
