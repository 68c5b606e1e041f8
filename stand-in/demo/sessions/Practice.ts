import { bestLapField } from '../wire/format';
import type { Car, Compound } from '../world/Car';
import { LEAD_IN_MS, type Setting } from './Simulation';
import { TimedSession, type LapKind } from './TimedSession';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const RED_FLAG = { fromMs: 17 * MINUTE_MS, lengthMs: 5 * MINUTE_MS };
const TWO_ATTEMPTS: LapKind[] = ['push', 'cool', 'push'];

/** An hour of practice: a run to find the balance, a qualifying run on softs, and a long run. */
export class Practice extends TimedSession {
  constructor(setting: Setting, withRedFlag: boolean) {
    super(setting, { TimeDiffToFastest: '', TimeDiffToPositionAhead: '' }, HOUR_MS);
    const { feed, officials, random } = this;
    officials.setClock(HOUR_MS, false);
    feed.at(LEAD_IN_MS, () => {
      officials.setPhase('Started');
      officials.setClock(HOUR_MS, true);
      officials.greenLight();
    });
    for (const car of this.cars) {
      const run = (fromMinute: number, toMinute: number, compound: Compound, laps: LapKind[]): void =>
        feed.at(LEAD_IN_MS + random.whole(fromMinute * MINUTE_MS, toMinute * MINUTE_MS), () =>
          this.sendOut(car, compound, laps),
        );
      const workingTyre = random.pick<Compound>(['MEDIUM', 'HARD']);
      run(0.1, 4, workingTyre, [...TWO_ATTEMPTS, 'cool', ...TWO_ATTEMPTS]);
      run(24, 32, 'SOFT', TWO_ATTEMPTS);
      run(44, 49, workingTyre, Array<LapKind>(12).fill('steady'));
    }
    if (withRedFlag) feed.at(LEAD_IN_MS + RED_FLAG.fromMs, () => this.suspend());
    feed.at(LEAD_IN_MS + HOUR_MS, () => {
      officials.chequeredFlag();
      officials.setClock(0, false);
      this.finalise(3 * this.circuit.idealLapMs);
    });
  }

  protected showRanking(changed: Car): void {
    const best = this.bestOf(changed);
    this.rank();
    this.board.showOrder(this.ranking, (car, place) => ({
      ...(car === changed && { BestLapTime: bestLapField(best) }),
      TimeDiffToFastest: this.gapTo(0, car),
      TimeDiffToPositionAhead: this.gapTo(place - 1, car),
    }));
    this.timekeeper.showBestLap(changed, best);
    this.board.showTopThree(this.ranking, (line) => [
      line.BestLapTime,
      line.TimeDiffToPositionAhead,
      line.TimeDiffToFastest,
    ]);
  }

  /** A car stops on the circuit. The clock runs on under the red flag, as it does in practice. */
  private suspend(): void {
    const { feed, officials } = this;
    const car = this.ranking.findLast(({ pitting }) => !pitting);
    if (!car) return;
    car.breakDown();
    const sector = this.circuit.marshalSectorAt(car.stopAt);
    officials.radio(car);
    feed.after(8000, () => officials.sectorFlag('DOUBLE YELLOW', sector));
    feed.after(25_000, () => {
      officials.setPhase('Aborted');
      officials.setTrack('Red');
      officials.trackFlag('RED', 'RED FLAG');
      this.callEveryoneIn();
    });
    feed.after(RED_FLAG.lengthMs - 30_000, () => officials.sectorFlag('CLEAR', sector));
    feed.after(RED_FLAG.lengthMs, () => {
      officials.trackClear();
      officials.setPhase('Started');
      officials.greenLight();
    });
  }
}
