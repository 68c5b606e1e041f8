/** The year under which the demo season is archived. Links and calls name it `demo`. */
export const DEMO_YEAR = 2026;

export const DEFAULT_SEED = 1;

export const MIN_RACE_LAPS = 5;
export const MAX_RACE_LAPS = 600;

/** The latest finished meeting: a sprint weekend whose race has a Safety Car, a retirement and rain. */
export const FEATURED = {
  meetingKey: 9004,
  circuitKey: 9004,
  practice: 90041,
  sprintQualifying: 90042,
  sprint: 90043,
  qualifying: 90044,
  race: 90045,
} as const;
