import type { Log } from '../relay/runtime/log';

/** Names in a message come from the feed, and must not steer the terminal. */
const printable = (message: string): string => message.replace(/[^\P{Cc}\n]/gu, ' ');

export const LOG: Log = {
  info: (message) => console.log(printable(message)),
  warn: (message) => console.error(printable(message)),
};
