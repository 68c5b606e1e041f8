import { carsOf, valueOf, type ParsedMessage, type Statement, type StatementForm } from './parseMessage';
import { OFFENCES } from './rulings';

/** `investigatingLater` is an investigation after the session. */
export type InquiryStage = 'noted' | 'investigating' | 'investigatingLater';

/** What tells one incident from another; the stewards give them no number. */
interface Circumstances {
  cars: string[];
  place: string;
  offence: string;
}

export interface Incident extends Circumstances {
  stage: InquiryStage;
}

const STAGES: readonly StatementForm[] = ['noted', 'investigating', 'investigatingLater'];
const DISMISSALS: readonly StatementForm[] = ['reviewed', 'noFurtherAction', 'noInvestigation'];
const SANCTIONS: readonly StatementForm[] = [
  'timePenalty',
  'driveThrough',
  'stopGo',
  'timedStopGo',
  'gridPenalty',
  'reprimand',
  'warning',
  'disqualified',
  'blackAndWhiteFlag',
];

function circumstancesOf(ruling: Statement, { statements, unread }: ParsedMessage): Circumstances {
  const offences = statements.map(({ form }) => form).filter((form) => form in OFFENCES);
  return {
    cars: carsOf(ruling),
    place: valueOf(ruling, 'turn') ?? valueOf(ruling, 'part') ?? '',
    offence: [...offences, ...unread].join(' '),
  };
}

const agree = (one: string, other: string): boolean => one === other || one === '' || other === '';
const sameCars = (one: Circumstances, other: Circumstances): boolean =>
  one.cars.length === other.cars.length && one.cars.every((car) => other.cars.includes(car));

/** The open incident most like `told`, the oldest among equals. `mayBeReworded` admits another offence's name. */
function closest(
  open: readonly Incident[],
  told: Circumstances,
  mayBeReworded: (incident: Incident) => boolean,
): Incident | undefined {
  const likeness = (incident: Incident): number =>
    (incident.offence === told.offence ? 8 : 0) +
    (sameCars(incident, told) ? 4 : 0) +
    (incident.place === told.place ? 2 : 0) +
    (incident.stage === 'investigating' ? 1 : 0);
  return open
    .filter((incident) => incident.cars.some((car) => told.cars.includes(car)) && agree(incident.place, told.place))
    .filter((incident) => agree(incident.offence, told.offence) || mayBeReworded(incident))
    .sort((one, other) => likeness(other) - likeness(one))[0];
}

/** The incidents still open after one more message. */
export function followIncidents(open: readonly Incident[], message: ParsedMessage): readonly Incident[] {
  const says = (forms: readonly StatementForm[]) => message.statements.find(({ form }) => forms.includes(form));
  const ruling = says([...STAGES, ...DISMISSALS, ...SANCTIONS]);
  if (!ruling || says(['served', 'withdrawn'])) return open;
  const told = circumstancesOf(ruling, message);
  if (told.cars.length === 0) return open;

  if (SANCTIONS.includes(ruling.form)) {
    // Track limits are punished, and flags shown, without an investigation.
    const followsInquiry = ruling.form !== 'blackAndWhiteFlag' && !/trackLimits/i.test(told.offence);
    const candidates = followsInquiry ? open : open.filter(({ offence }) => offence === told.offence);
    const judged = closest(candidates, told, ({ stage }) => stage === 'investigating');
    // Blaming one of two cars clears the other; in a longer list each car answers for itself.
    return release(open, judged, judged && judged.cars.length <= 2 ? judged.cars : told.cars);
  }

  const amended = message.prefixes.some((prefix) => prefix !== 'stewards');
  if (ruling.form === 'noted' && !amended) {
    const others = open.filter((it) => !(sameCars(it, told) && it.place === told.place && it.offence === told.offence));
    return says(DISMISSALS) ? others : [...others, { ...told, stage: 'noted' }];
  }

  const known = closest(open, told, (incident) => sameCars(incident, told));
  if (says(DISMISSALS)) return release(open, known, told.cars);
  const rest = release(open, known, known && known.cars.length <= 2 ? known.cars : told.cars);
  return [...rest, { ...told, stage: ruling.form as InquiryStage }];
}

function release(open: readonly Incident[], incident: Incident | undefined, cars: string[]): Incident[] {
  return open
    .map((it) => (it === incident ? { ...it, cars: it.cars.filter((car) => !cars.includes(car)) } : it))
    .filter((it) => it.cars.length > 0);
}
