/** Who, where and when. These come before or after any statement. */
export const DETAILS = {
  incident: /INCIDENTS?/,
  startIncident: /START INCIDENTS?/,
  involving: /INVOLVING {cars}/,
  involvingMany: /(INVOLVING|BETWEEN) (MULTIPLE|SEVERAL) CARS/,
  turn: /(AT |IN )?TURN {turn}/,
  twoTurns: /(AT |IN )?TURNS? {turn}( AND |\/|-){otherTurn}/,
  turnRange: /(AT |IN )?TURNS {turn} TO {otherTurn}/,
  betweenTurns: /(AT )?BETWEEN TURNS? {turn} AND (TURN )?{otherTurn}/,
  beforeTurn: /BEFORE TURN {turn}/,
  afterTurn: /AFTER TURN {turn}/,
  lap: /(ON )?LAP ?{lap}/,
  firstLap: /FIRST LAP/,
  part: /(IN |FROM )?\(?{part}\)?/,
  zone: /IN ZONE {number}/,
  mainStraight: /(ON (THE )?)?START(\/FINISH)? STRAIGHT/,
  pitLane: /((IN|AT) (THE )?)?PIT ?LANE/,
  pitEntry: /((IN|AT) (THE )?)?PIT (LANE )?ENTRY( ROAD)?/,
  pitExit: /((IN|AT) (THE )?)?PIT (LANE )?EXIT( ROAD)?/,
  safetyCarLine: /AT (THE )?SAFETY CAR LINE/,
  behindSafetyCar: /BEHIND (THE )?SAFETY CAR/,
  underSafetyCar: /UNDER (THE )?SAFETY CAR( CONDITIONS)?/,
  underVirtual: /UNDER (THE )?(VIRTUAL SAFETY CAR|VSC)( CONDITIONS)?/,
  underYellow: /(UNDER|FOR) YELLOW FLAGS?/,
  underDoubleYellow: /(UNDER|FOR) DOUBLE (WAVED )?YELLOW( FLAG)?S?/,
  underRed: /UNDER RED FLAGS?( CONDITIONS)?/,
  clock: /(TIMED AT |AT )?\(?{clock}\)?/,
  unconfirmed: /(TBC|TO BE CONFIRMED)/,
  onWetTyres: /ON WET[- ]WEATHER TYRES/,
  inLap: /\(PIT\)/,
  nextLap: /\(NEXT LAP\)/,
  nextInLap: /\(NEXT LAP PIT\)/,
  offenceCount: /\({number}(ST|ND|RD|TH) OFFENCE\)/,
};

/** What a message may open with. */
export const PREFIXES = {
  stewards: /(FIA )?STEWARDS ?:/,
  correction: /CORRECTION ?(:|-)/,
  update: /UPDATED? ?(:|-)/,
};

/** The names that race control gives to sessions. */
export const SESSIONS = {
  session: /(THIS )?SESSION/,
  race: /(RACE|GRAND PRIX)/,
  sprint: /SPRINT( RACE| SESSION)?/,
  qualifying: /QUALIFYING( SESSION)?/,
  sprintQualifying: /SPRINT (QUALIFYING|SHOOTOUT)( SESSION)?/,
  practice1: /(FIRST (FREE )?PRACTICE( SESSION)?|(FREE )?PRACTICE 1|F?P1)/,
  practice2: /(SECOND (FREE )?PRACTICE( SESSION)?|(FREE )?PRACTICE 2|F?P2)/,
  practice3: /(THIRD (FREE )?PRACTICE( SESSION)?|(FREE )?PRACTICE 3|F?P3)/,
  formula2: /F2 RACE/,
  formula3: /F3 RACE/,
  formula2Qualifying: /F2 QUALIFYING( SESSION)?/,
  formula3Qualifying: /F3 QUALIFYING( SESSION)?/,
};
