import type { TFunction } from 'i18next';
import type { ParsedMessage, Statement } from '../../timing/raceControl/parseMessage';
import type { NamedCar, PhraseValues } from '../../timing/raceControl/slots';

type Translate = TFunction<'messages'>;
/** Which values a text takes is known only with its form; the i18n tests check each pair. */
type Untyped = (key: string, values: object) => string;

const nameCar = ({ number, code }: NamedCar): string => (code ? `${number}\u00a0(${code})` : number);

function nameCars(cars: NamedCar[], t: Translate): string {
  const others = cars.map(nameCar);
  const last = others.pop() ?? '';
  const list = others.length > 0 ? t('lastOfList', { others: others.join(', '), last }) : last;
  return t('cars', { count: cars.length, list });
}

function wordValues({ cars, order, session, minutes, ...asWritten }: PhraseValues, t: Translate): object {
  return {
    ...asWritten,
    cars: cars && nameCars(cars, t),
    order: order?.map(nameCar).join(', '),
    session: typeof session === 'string' ? t(`session.${session}`) : session && t('part', session),
    minutes: minutes === undefined ? undefined : t('minutes', { count: minutes }),
  };
}

function wordStatement({ form, values, details }: Statement, t: Translate): string {
  const say = t as Untyped;
  const isWho = (detail: Statement['details'][number]): boolean => detail.form.startsWith('involving');
  // The rulings' texts already speak of an incident.
  const circumstances = [...details.filter(isWho), ...details.filter((it) => !isWho(it) && it.form !== 'incident')]
    .map((detail) => say(`detail.${detail.form}`, wordValues(detail.values, t)))
    .join(', ');
  return `${say(`statement.${form}`, wordValues(values, t))} ${circumstances}`.trimEnd();
}

/** A race-control message as a sentence in the language of `t`, or null unless every word of it was understood. */
export function wordMessage({ prefixes, statements, unread }: ParsedMessage, t: Translate): string | null {
  if (unread.length > 0 || statements.length === 0) return null;
  const body = statements.map((statement) => wordStatement(statement, t)).join('\u00a0– ');
  const sentence = prefixes.reduceRight((text, prefix) => t(`prefix.${prefix}`, { text }), body);
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}
