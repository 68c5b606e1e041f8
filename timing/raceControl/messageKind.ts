import type { Flag, RaceControlMessage } from '../model/session';
import { readMessage, type StatementForm } from './parseMessage';
import { RULINGS } from './rulings';

export type MessageKind =
  | 'green'
  | 'clear'
  | 'yellow'
  | 'doubleYellow'
  | 'slippery'
  | 'red'
  | 'blue'
  | 'chequered'
  | 'safetyCar'
  | 'virtualSafetyCar'
  | 'penalty'
  | 'stewards'
  | 'notice';

const BY_FLAG: Record<Flag, MessageKind> = {
  GREEN: 'green',
  CLEAR: 'clear',
  YELLOW: 'yellow',
  DOUBLE_YELLOW: 'doubleYellow',
  RED: 'red',
  BLUE: 'blue',
  CHEQUERED: 'chequered',
};

/** For the messages that the feed sends without a flag. */
const BY_FORM: Partial<Record<StatementForm, MessageKind>> = {
  redFlag: 'red',
  yellow: 'yellow',
  sectorSlippery: 'slippery',
  trackClear: 'clear',
  virtualDeployed: 'virtualSafetyCar',
  virtualEnding: 'virtualSafetyCar',
  timePenalty: 'penalty',
  driveThrough: 'penalty',
  stopGo: 'penalty',
  timedStopGo: 'penalty',
  gridPenalty: 'penalty',
  disqualified: 'penalty',
  blackFlag: 'penalty',
};

/** What a message is about, which decides its colour. */
export function messageKind(message: RaceControlMessage): MessageKind {
  if (message.flag) return BY_FLAG[message.flag];
  const { statements, unread } = readMessage(message);
  const form = statements[0]?.form;
  if (form && form in RULINGS) return BY_FORM[form] ?? 'stewards';
  // A flag named among unknown words may not be a flag shown.
  const kind =
    form && unread.length === 0 ? (BY_FORM[form] ?? (form.startsWith('safetyCar') ? 'safetyCar' : null)) : null;
  return kind ?? (message.category === 'SafetyCar' ? 'safetyCar' : 'notice');
}
