import type { Car } from '../world/Car';
import { PIT_LANE } from '../world/Circuit';
import { Vehicle } from '../world/Vehicle';
import type { Race } from './Race';

const PACE = { delta: 0.7, catchingUp: 0.85, safetyCar: 0.57 };
const QUEUE_GAP = 24;
const SAFETY_CAR_BOX = PIT_LANE.exit - 20;
const VIRTUAL_PERIOD_MS = 110_000;

/** The Safety Car and the Virtual Safety Car. */
export class Neutralisation {
  private stage: 'none' | 'virtual' | 'waiting' | 'leading' | 'comingIn' = 'none';
  private onEnd = (): void => {};

  constructor(private readonly race: Race) {}

  get active(): boolean {
    return this.stage !== 'none';
  }

  begin(kind: 'safetyCar' | 'virtual', onEnd: () => void): void {
    const { officials, feed } = this.race;
    this.onEnd = onEnd;
    this.stage = kind === 'virtual' ? 'virtual' : 'waiting';
    officials.setTrack(kind === 'virtual' ? 'VSCDeployed' : 'SCDeployed');
    officials.safetyCar(kind === 'virtual' ? 'VIRTUAL SAFETY CAR' : 'SAFETY CAR', 'DEPLOYED');
    officials.allowDrs(false);
    if (kind !== 'virtual') return;
    feed.after(VIRTUAL_PERIOD_MS, () => {
      officials.setTrack('VSCEnding');
      officials.safetyCar('VIRTUAL SAFETY CAR', 'ENDING');
      feed.after(12_000, () => this.end());
    });
  }

  /** Called at every step. The Safety Car waits at the pit exit for the leader, and leads a few laps. */
  steerSafetyCar(): void {
    const { race } = this;
    const { safetyCar, circuit } = race;
    const leaderAt = circuit.withinLap(race.order[0]?.distance ?? 0);
    if (this.stage === 'waiting' && leaderAt < 100) {
      race.safetyCar = new Vehicle(circuit, SAFETY_CAR_BOX);
      race.safetyCar.placeInPit();
      race.safetyCar.pace = PACE.safetyCar;
      race.safetyCar.release();
      this.stage = 'leading';
    }
    if (!safetyCar) return;
    const laps = race.script.laps < 15 ? 1 : 3;
    if (this.stage === 'leading' && safetyCar.distance > (laps - 0.6) * circuit.length) {
      race.officials.safetyCar('SAFETY CAR', 'IN THIS LAP');
      safetyCar.callIn(SAFETY_CAR_BOX);
      this.stage = 'comingIn';
    }
    if (this.stage === 'comingIn' && safetyCar.inPit) this.end();
    if (safetyCar.halted) race.safetyCar = null;
  }

  /** Nobody passes: each car keeps its distance from whatever is next on the road. */
  steer(car: Car): void {
    const { safetyCar, circuit, cars } = this.race;
    car.drs = 'closed';
    car.pace = safetyCar ? PACE.catchingUp : PACE.delta;
    car.speedCap = Infinity;
    if (car.inPit) return;
    const follow = (other: Vehicle): void => {
      const room = circuit.withinLap(other.distance - car.distance) - QUEUE_GAP;
      car.speedCap = Math.min(car.speedCap, other.speed + room * 0.5);
    };
    if (safetyCar) follow(safetyCar);
    for (const other of cars) if (other !== car && !other.inPit && !other.brokenDown) follow(other);
  }

  private end(): void {
    this.stage = 'none';
    this.onEnd();
    this.race.officials.trackClear();
  }
}
