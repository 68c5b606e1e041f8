import 'i18next';
import type common from './common/en.json';
import type failures from './failures/en.json';
import type grandPrix from './grandPrix/en.json';
import type leaderboard from './leaderboard/en.json';
import type live from './live/en.json';
import type messages from './messages/en.json';
import type names from './names/en.json';
import type raceControl from './raceControl/en.json';
import type season from './season/en.json';
import type session from './session/en.json';
import type settings from './settings/en.json';
import type standings from './standings/en.json';
import type strategy from './strategy/en.json';
import type telemetry from './telemetry/en.json';
import type track from './track/en.json';

/** English is the reference: a key that it lacks does not compile. */
declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      common: typeof common;
      failures: typeof failures;
      grandPrix: typeof grandPrix;
      leaderboard: typeof leaderboard;
      live: typeof live;
      messages: typeof messages;
      names: typeof names;
      raceControl: typeof raceControl;
      season: typeof season;
      session: typeof session;
      settings: typeof settings;
      standings: typeof standings;
      strategy: typeof strategy;
      telemetry: typeof telemetry;
      track: typeof track;
    };
  }
}
