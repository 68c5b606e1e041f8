import { expect, it } from 'vitest';
import { parseRelayOrigin } from './relayOrigin';

it.each([
  [' 192.168.1.20\n', 'http://192.168.1.20:8080'],
  ['Garage.local:9000', 'http://garage.local:9000'],
  ['garage.local:80', 'http://garage.local'],
  ['[fd00::2]', 'http://[fd00::2]:8080'],
  ['HTTP://192.168.1.20:8080/season/2025?x', 'http://192.168.1.20:8080'],
  ['https://relay.example', 'https://relay.example'],
])('reads %j', (typed, origin) => expect(parseRelayOrigin(typed)).toBe(origin));

it.each(['', 'my relay', 'ftp://garage', 'me:secret@garage', 'garage:99999'])('refuses %j', (typed) =>
  expect(parseRelayOrigin(typed)).toBeNull(),
);
