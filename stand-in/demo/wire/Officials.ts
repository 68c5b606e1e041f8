import { localToUtc } from '../../../timing/feed/sessionInfo';
import type { SessionPhase } from '../../../timing/model/session';
import type { SessionInfo } from '../../season';
import type { Car } from '../world/Car';
import type { Feed } from './Feed';
import { clockText, plainDate, timeText } from './format';

const TRACK_STATUS = { AllClear: '1', Yellow: '2', SCDeployed: '4', Red: '5', VSCDeployed: '6', VSCEnding: '7' };
type TrackStatus = keyof typeof TRACK_STATUS;

const RADIO_DELAY_MS = 18_000;

/** The session's status, clock and flags, and race control's messages in their fixed forms. */
export class Officials {
  /** Messages carry the leader's lap in races only. */
  lap: number | undefined;
  phase: SessionPhase = 'Inactive';
  track: TrackStatus = 'AllClear';
  drsEnabled = true;
  private readonly zoneMs: number;

  constructor(
    private readonly feed: Feed,
    private readonly info: SessionInfo,
  ) {
    this.zoneMs = Date.parse(`${info.StartDate}Z`) - Date.parse(localToUtc(info.StartDate, info.GmtOffset));
    this.setPhase('Inactive');
    this.setTrack('AllClear');
  }

  setPhase(phase: SessionPhase): void {
    const { feed, info } = this;
    this.phase = phase;
    feed.replace('SessionInfo', { ...info, SessionStatus: phase, ArchiveStatus: { Status: 'Generating' } });
    feed.replace('SessionStatus', { Status: phase });
    feed.append('SessionData', ['StatusSeries'], { Utc: feed.utc, SessionStatus: phase });
  }

  setTrack(status: TrackStatus): void {
    this.track = status;
    this.feed.replace('TrackStatus', { Status: TRACK_STATUS[status], Message: status });
    this.feed.append('SessionData', ['StatusSeries'], { Utc: this.feed.utc, TrackStatus: status });
  }

  setClock(remainingMs: number, Extrapolating: boolean): void {
    this.feed.update('ExtrapolatedClock', { Utc: this.feed.utc, Remaining: clockText(remainingMs), Extrapolating });
  }

  say(Message: string, kind: object = { Category: 'Other' }): void {
    const lap = this.lap === undefined ? {} : { Lap: this.lap };
    this.feed.append('RaceControlMessages', ['Messages'], {
      Utc: plainDate(this.feed.utcMs),
      ...lap,
      ...kind,
      Message,
    });
  }

  trackFlag(Flag: string, message: string): void {
    this.say(message, { Category: 'Flag', Flag, Scope: 'Track' });
  }

  greenLight(): void {
    this.trackFlag('GREEN', 'GREEN LIGHT - PIT EXIT OPEN');
  }

  chequeredFlag(): void {
    this.setPhase('Finished');
    this.trackFlag('CHEQUERED', 'CHEQUERED FLAG');
  }

  trackClear(): void {
    this.setTrack('AllClear');
    this.trackFlag('CLEAR', 'TRACK CLEAR');
  }

  sectorFlag(Flag: 'YELLOW' | 'DOUBLE YELLOW' | 'CLEAR', Sector: number): void {
    this.say(`${Flag} IN TRACK SECTOR ${Sector}`, { Category: 'Flag', Flag, Scope: 'Sector', Sector });
    if (Flag !== 'CLEAR' && this.track === 'AllClear') this.setTrack('Yellow');
    else if (Flag === 'CLEAR' && this.track === 'Yellow') this.setTrack('AllClear');
  }

  blueFlag(car: Car): void {
    const kind = { Category: 'Flag', Flag: 'BLUE', Scope: 'Driver', RacingNumber: car.number };
    this.say(`WAVED BLUE FLAG FOR CAR ${car.label} TIMED AT ${this.localTime(0)}`, kind);
  }

  safetyCar(Mode: 'SAFETY CAR' | 'VIRTUAL SAFETY CAR', Status: 'DEPLOYED' | 'IN THIS LAP' | 'ENDING'): void {
    this.say(`${Mode} ${Status}`, { Category: 'SafetyCar', Status, Mode });
  }

  allowDrs(enabled: boolean): void {
    if (enabled === this.drsEnabled) return;
    this.drsEnabled = enabled;
    const Status = enabled ? 'ENABLED' : 'DISABLED';
    this.say(`DRS ${Status}`, { Category: 'Drs', Status });
  }

  deleteLap(car: Car, { timeMs, lap }: { timeMs: number; lap: number }, turn: number): void {
    const where = `TRACK LIMITS AT TURN ${turn} LAP ${lap} ${this.localTime(timeMs / 2)}`;
    this.say(`CAR ${car.label} TIME ${timeText(timeMs)} DELETED - ${where}`);
  }

  /** A clip is published some time after it was spoken. */
  radio({ number, entrant }: Car): void {
    const { feed } = this;
    const spoken = plainDate(feed.utcMs + this.zoneMs).replace(/[-:]/g, '');
    const Path = `TeamRadio/${entrant.code}_${number}_${spoken.replace('T', '_')}.wav`;
    feed.after(RADIO_DELAY_MS, () =>
      feed.append('TeamRadio', ['Captures'], { Utc: feed.utc, RacingNumber: number, Path }),
    );
  }

  private localTime(agoMs: number): string {
    return clockText(this.feed.utcMs + this.zoneMs - agoMs);
  }
}
