/** The fields that a session has both in a season's index and in its `SessionInfo`. Dates are local. */
export interface SessionEntry {
  Key: number;
  Type: string;
  Number?: number;
  Name: string;
  StartDate: string;
  EndDate: string;
  GmtOffset: string;
  Path?: string;
}

export interface MeetingEntry {
  Key: number;
  Name: string;
  /** Absent in early seasons. */
  OfficialName?: string;
  Location: string;
  Number?: number;
  Country: { Key: number; Code: string; Name: string };
  Circuit: { Key: number; ShortName: string };
}

export interface SessionInfo extends SessionEntry {
  Meeting: MeetingEntry;
}

export interface FeedLine {
  offsetMs: number;
  topic: string;
  data: unknown;
}

/** A session for the hub to play. */
export interface Recording {
  key: number;
  zeroUtcMs: number;
  /** In order of offset. */
  lines: Iterator<FeedLine, void>;
}

/** What the stand-in publishes: a folder of real sessions, or the demo season. */
export interface Season {
  /** Oldest first. A session with no `Path` has not been run yet. */
  sessions(): Promise<SessionInfo[]>;
  /** The file at a path under `static/`, or null. */
  read(path: string): Promise<Buffer | null>;
  /** The topics that a session has streams for. */
  topics(session: SessionInfo): Promise<string[]>;
  recording(session: SessionInfo): Promise<Recording>;
}
