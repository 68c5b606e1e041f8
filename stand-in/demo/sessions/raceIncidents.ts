import type { Car } from '../world/Car';
import type { Race } from './Race';

const stillRacing = (race: Race, from: number, to: number): Car =>
  race.random.pick(race.order.slice(from, to).filter((car) => !car.brokenDown && !car.pitting));

/** Two neighbours touch. The one to blame gets a penalty if there is a stop left at which to serve it. */
function collision(race: Race): void {
  const { officials, feed, random } = race;
  const place = random.whole(6, 15);
  const [victim, culprit] = race.order.slice(place);
  if (!victim || !culprit) return;
  const turn = race.circuit.turnAt(culprit.distance);
  const incident = `TURN ${turn} INCIDENT INVOLVING CARS ${victim.label} AND ${culprit.label}`;
  officials.radio(victim);
  feed.after(40_000, () => officials.say(`${incident} NOTED - CAUSING A COLLISION`));
  feed.after(110_000, () => officials.say(`FIA STEWARDS: ${incident} UNDER INVESTIGATION - CAUSING A COLLISION`));
  feed.after(230_000, () => {
    const wall = race.pitWallOf(culprit);
    if (!wall.willStop) return officials.say(`FIA STEWARDS: ${incident} NO FURTHER ACTION - CAUSING A COLLISION`);
    wall.penalty = { seconds: 5, text: `5 SECOND TIME PENALTY FOR CAR ${culprit.label} - CAUSING A COLLISION` };
    officials.say(`FIA STEWARDS: ${wall.penalty.text}`);
    officials.radio(culprit);
  });
}

function cutChicane(race: Race): void {
  const { officials, feed } = race;
  const car = stillRacing(race, 2, 14);
  const incident = `TURN ${race.circuit.turnAt(car.distance)} INCIDENT INVOLVING CAR ${car.label}`;
  const offence = 'LEAVING THE TRACK AND GAINING AN ADVANTAGE';
  feed.after(30_000, () => officials.say(`${incident} NOTED - ${offence}`));
  feed.after(140_000, () => officials.say(`FIA STEWARDS: ${incident} REVIEWED NO FURTHER INVESTIGATION - ${offence}`));
}

function briefYellow(race: Race): void {
  const sector = race.circuit.marshalSectorAt(stillRacing(race, 12, 22).distance);
  race.officials.sectorFlag('YELLOW', sector);
  race.feed.after(16_000, () => race.officials.sectorFlag('CLEAR', sector));
}

function breakdown(race: Race, response: 'safetyCar' | 'virtual'): void {
  const { officials, feed, circuit } = race;
  const car = stillRacing(race, 4, 20);
  car.breakDown();
  const sector = circuit.marshalSectorAt(car.stopAt);
  officials.radio(car);
  feed.after(5000, () => officials.sectorFlag('YELLOW', sector));
  feed.after(16_000, () => officials.sectorFlag('DOUBLE YELLOW', sector));
  feed.after(30_000, () => race.neutralisation.begin(response, () => officials.sectorFlag('CLEAR', sector)));
  feed.after(95_000, () => officials.say(`RECOVERY VEHICLE ON TRACK AT TURN ${circuit.turnAt(car.stopAt)}`));
}

function retirement(race: Race): void {
  const car = stillRacing(race, 8, 21);
  race.pitWallOf(car).retiring = true;
  race.officials.radio(car);
}

/** Sets off what the script has for a lap, a little way into it. */
export function stageIncidents(race: Race, lap: number): void {
  const { script, feed, random, officials } = race;
  const onShare = (share: number | undefined, incident: () => void): void => {
    if (share === undefined || lap !== Math.max(1, Math.round(share * script.laps))) return;
    feed.after(random.between(20_000, 45_000), incident);
  };
  onShare(0, () => collision(race));
  onShare(0.12, () => briefYellow(race));
  onShare(script.safetyCarAt, () => breakdown(race, 'safetyCar'));
  onShare(script.virtualSafetyCarAt, () => breakdown(race, 'virtual'));
  onShare(script.retirementAt, () => retirement(race));
  onShare(0.6, () => cutChicane(race));
  if (random.chance(0.35)) feed.after(random.between(0, 60_000), () => officials.radio(stillRacing(race, 0, 22)));
}
