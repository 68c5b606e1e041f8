import { SESSIONS } from './details';

export interface NamedCar {
  number: string;
  code: string | null;
}

export type SessionWord = keyof typeof SESSIONS;

/** The values in a phrase. Figures stay as written, so that a translation repeats them exactly. */
export interface PhraseValues {
  cars?: NamedCar[];
  /** A bare list of cars, in an order that matters. */
  order?: NamedCar[];
  session?: SessionWord | { part: string };
  minutes?: number;
  number?: string;
  lap?: string;
  turn?: string;
  otherTurn?: string;
  /** `Q1` to `SQ3`. */
  part?: string;
  lapTime?: string;
  /** Times of day, at the circuit. */
  clock?: string;
  closing?: string;
  formation?: string;
}
type Slot = keyof PhraseValues;

/** A pattern's source, with its brackets made non-capturing. */
const grouped = (pattern: RegExp): string => pattern.source.replace(/\\.|\(/g, (it) => (it === '(' ? '(?:' : it));

const CAR = grouped(/\d{1,3}( ?\([A-Z0-9]{2,4}\))?/);
const PART = 'S?Q[1-3]';
const TURN = '\\d{1,2}[A-Z]?';
const CLOCK = grouped(/\d{1,2}:\d\d(:\d\d)?/);
const ARTICLE = grouped(/(THE )?((F1|FORMULA 1) )?/);
const SESSION_NAMES = (Object.keys(SESSIONS) as SessionWord[]).map((word) => ({
  word,
  pattern: new RegExp(`^${ARTICLE}${grouped(SESSIONS[word])}$`),
}));

const readCars = (text: string): NamedCar[] =>
  Array.from(text.matchAll(/(\d+)(?: ?\((\w+)\))?/g), ([, number = '', code = null]) => ({ number, code }));

const readSession = (text: string): PhraseValues['session'] =>
  SESSION_NAMES.find(({ pattern }) => pattern.test(text))?.word ?? { part: text.slice(text.lastIndexOf(' ') + 1) };

const asWritten = (source: string) => ({ source, read: (text: string) => text });

const SLOTS: { [S in Slot]-?: { source: string; read: (text: string) => PhraseValues[S] } } = {
  cars: { source: `CARS? ${CAR}(?:(?: ?, ?|,? AND | & )(?:CAR )?${CAR})*`, read: readCars },
  order: { source: `${CAR}(?:(?: ?[,-] ?| AND )${CAR})*`, read: readCars },
  session: {
    // Last first, so that "SPRINT QUALIFYING" is tried before "SPRINT".
    source: `${ARTICLE}(?:${Object.values(SESSIONS).map(grouped).reverse().join('|')}|${PART})`,
    read: readSession,
  },
  minutes: { source: '\\d{1,3} MIN(?:UTE)?S?', read: (text) => parseInt(text, 10) },
  number: asWritten('\\d{1,3}(?:\\.\\d)?'),
  lap: asWritten('\\d{1,3}'),
  turn: asWritten(TURN),
  otherTurn: asWritten(TURN),
  part: asWritten(PART),
  lapTime: asWritten('(?:\\d{1,2}:)?\\d\\d\\.\\d{3}'),
  clock: asWritten(CLOCK),
  closing: asWritten(CLOCK),
  formation: asWritten(CLOCK),
};

export interface Phrase<Form extends string> {
  form: Form;
  values: PhraseValues;
}

type PhraseReader<Form extends string> = (text: string, from: number) => { phrase: Phrase<Form>; end: number } | null;

/** The longest run of letters that every match of a pattern holds. */
function keywordOf(pattern: RegExp): string {
  let rest = pattern.source.replace(/\\.|\[.*?\]/g, ' ');
  while (rest.includes('(')) rest = rest.replace(/\([^()]*\)/g, ' ');
  const runs = rest.includes('|') ? null : rest.replace(/.\?/g, ' ').match(/[A-Z]+/g);
  return runs?.sort((a, b) => b.length - a.length)[0] ?? '';
}

/** Makes a function that reads the longest of `forms` at a place in a text. */
export function phraseReader<Form extends string>(forms: Record<Form, RegExp>): PhraseReader<Form> {
  const compiled = (Object.keys(forms) as Form[]).map((form) => {
    const slots: Slot[] = [];
    const source = grouped(forms[form]).replace(/\{(\w+)\}/g, (_, slot: Slot) => {
      slots.push(slot);
      return `(${SLOTS[slot].source})`;
    });
    // A phrase never ends inside a word or a figure.
    return { form, slots, keyword: keywordOf(forms[form]), pattern: new RegExp(`${source}(?!\\w|[:.]\\d)`, 'y') };
  });

  return (text, from) => {
    let longest: { form: Form; slots: Slot[]; match: RegExpExecArray } | null = null;
    for (const { form, slots, keyword, pattern } of compiled) {
      // A pattern is compiled when it first runs, and a session needs few of them.
      if (!text.includes(keyword, from)) continue;
      pattern.lastIndex = from;
      const match = pattern.exec(text);
      if (match && match[0].length > (longest?.match[0].length ?? 0)) longest = { form, slots, match };
    }
    if (!longest) return null;
    const { form, slots, match } = longest;
    const values = Object.fromEntries(slots.map((slot, index) => [slot, SLOTS[slot].read(match[index + 1] ?? '')]));
    return { phrase: { form, values }, end: from + match[0].length };
  };
}
