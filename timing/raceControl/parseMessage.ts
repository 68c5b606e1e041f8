import type { RaceControlMessage } from '../model/session';
import { ANNOUNCEMENTS } from './announcements';
import { DETAILS, PREFIXES } from './details';
import { OFFENCES, RULINGS } from './rulings';
import { phraseReader, type Phrase } from './slots';

const STATEMENTS = { ...ANNOUNCEMENTS, ...RULINGS, ...OFFENCES };

export type StatementForm = keyof typeof STATEMENTS;
export type DetailForm = keyof typeof DETAILS;

export interface Statement extends Phrase<StatementForm> {
  details: Phrase<DetailForm>[];
}

export interface ParsedMessage {
  prefixes: (keyof typeof PREFIXES)[];
  statements: Statement[];
  /** The words that fit no form. The statements say everything only when there are none. */
  unread: string[];
}

/** The longest real messages, which list every car, have about 400 characters. */
export const MAX_MESSAGE_LENGTH = 1000;

const readPrefix = phraseReader(PREFIXES);
const readStatement = phraseReader(STATEMENTS);
const readDetail = phraseReader(DETAILS);
const DIVIDERS = '-:,.';

const tidy = (text: string): string => text.toUpperCase().replace(/[–—]/g, '-').replace(/\s+/g, ' ').trim();

/** Only a ruling can be about an incident; beside anything else the word would be lost. */
const namesStrayIncident = ({ form, details }: Statement): boolean =>
  !(form in RULINGS) && details.some((detail) => ['incident', 'startIncident'].includes(detail.form));

/** Reads a message as a row of statements, each with the details that stand between the same dividers. */
export function parseMessage(original: string): ParsedMessage {
  if (original.length > MAX_MESSAGE_LENGTH) return { prefixes: [], statements: [], unread: [original] };
  const text = tidy(original);
  const parsed: ParsedMessage = { prefixes: [], statements: [], unread: [] };
  let current: Statement | null = null;
  let leading: { phrase: Phrase<DetailForm>; words: string }[] = [];
  let at = 0;

  while (at < text.length) {
    const character = text.charAt(at);
    if (character === ' ' || DIVIDERS.includes(character)) {
      if (character !== ' ') current = null;
      at += 1;
      continue;
    }
    const prefix = parsed.statements.length === 0 ? readPrefix(text, at) : null;
    const statement = readStatement(text, at);
    const detail = readDetail(text, at);
    if (prefix) {
      parsed.prefixes.push(prefix.phrase.form);
      at = prefix.end;
    } else if (statement && statement.end >= (detail?.end ?? 0)) {
      current = { ...statement.phrase, details: leading.map(({ phrase }) => phrase) };
      parsed.statements.push(current);
      leading = [];
      at = statement.end;
    } else if (detail) {
      if (current) current.details.push(detail.phrase);
      else leading.push({ phrase: detail.phrase, words: text.slice(at, detail.end) });
      at = detail.end;
    } else {
      const space = text.indexOf(' ', at);
      const end = space < 0 ? text.length : space;
      parsed.unread.push(text.slice(at, end));
      at = end;
    }
  }

  // Details after the last divider, as in "RESUMING - 15:10", belong to what came before it.
  const last = parsed.statements.at(-1);
  if (last) last.details.push(...leading.map(({ phrase }) => phrase));
  else parsed.unread.push(...leading.map(({ words }) => words));
  if (parsed.statements.some(namesStrayIncident)) parsed.unread.push('INCIDENT');
  return parsed;
}

const parsedMessages = new WeakMap<RaceControlMessage, ParsedMessage>();

/** `parseMessage`, done once for each message of a session. */
export function readMessage(message: RaceControlMessage): ParsedMessage {
  const parsed = parsedMessages.get(message) ?? parseMessage(message.text);
  parsedMessages.set(message, parsed);
  return parsed;
}

/** A value of a statement, or else of one of its details. */
export function valueOf<Slot extends keyof Statement['values']>(
  statement: Statement,
  slot: Slot,
): Statement['values'][Slot] {
  return [statement, ...statement.details].find(({ values }) => values[slot] !== undefined)?.values[slot];
}

export const carsOf = (statement: Statement): string[] => (valueOf(statement, 'cars') ?? []).map((car) => car.number);
