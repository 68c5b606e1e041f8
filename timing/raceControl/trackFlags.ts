import type { RaceControlMessage } from '../model/session';
import { readMessage, type StatementForm } from './parseMessage';

export interface YellowSector {
  /** A marshal sector, from 1. */
  sector: number;
  double: boolean;
}

/** The marshal sectors under a yellow flag, in order round the lap. */
export function yellowSectors(messages: readonly RaceControlMessage[]): YellowSector[] {
  const waving = new Map<number, boolean>();
  for (const message of messages) {
    const [statement] = readMessage(message).statements;
    const sector = message.sector ?? Number(statement?.values.number);
    if (statement?.form === 'trackClear') waving.clear();
    else if (statement?.form === 'sectorClear') waving.delete(sector);
    else if (statement?.form === 'sectorYellow') waving.set(sector, false);
    else if (statement?.form === 'sectorDoubleYellow') waving.set(sector, true);
  }
  return Array.from(waving, ([sector, double]) => ({ sector, double })).sort((one, other) => one.sector - other.sector);
}

const COMING_IN: readonly StatementForm[] = ['safetyCarIn', 'safetyCarWillPit'];
const NOT_COMING_IN: readonly StatementForm[] = [
  'safetyCarDeployed',
  'safetyCarStaysOut',
  'virtualDeployed',
  'trackClear',
  'redFlag',
];

/** True from "Safety Car in this lap" until the track is clear, or the call is taken back. */
export function safetyCarComingIn(messages: readonly RaceControlMessage[]): boolean {
  for (let index = messages.length - 1; index >= 0; index -= 1) {
    const message = messages[index];
    const form = message && readMessage(message).statements[0]?.form;
    if (form && COMING_IN.includes(form)) return true;
    if (form && NOT_COMING_IN.includes(form)) return false;
  }
  return false;
}
