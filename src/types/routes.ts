import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SeasonId } from '../../timing/model/calendar';

export type SeasonStackParams = {
  Season: { year?: SeasonId } | undefined;
  GrandPrix: { year: SeasonId; meetingKey: number };
};
export type SeasonStackProps<Name extends keyof SeasonStackParams> = NativeStackScreenProps<SeasonStackParams, Name>;

export interface ReplayTarget {
  mode: 'replay';
  year: SeasonId;
  sessionKey: number;
  /** Opens paused at this offset. */
  atMs?: number;
}
export type WatchTarget = ReplayTarget | { mode: 'live'; year?: 'demo' };

export type TabParams = {
  season: NavigatorScreenParams<SeasonStackParams> | undefined;
  session: WatchTarget | undefined;
  strategy: undefined;
  telemetry: undefined;
};
export type TabName = keyof TabParams;

export type RootParams = {
  Main: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  BadLink: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
