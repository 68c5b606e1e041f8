import { isRacing, type SessionType } from '../../../timing/model/calendar';
import type { SessionState } from '../../../timing/model/session';
import type { MapCar } from '../../types/map';

/** The Safety Car's id in the position feed. */
export const SAFETY_CAR = '241';

/** The share of the pit lane that garages line. */
const GARAGES = { from: 0.3, span: 0.4 };

/** The cars of the timing, by number, so that the list changes only when one of them looks different. */
export function mapCarsOf(
  lines: SessionState['lines'],
  drivers: SessionState['drivers'],
  type: SessionType,
): readonly MapCar[] {
  const entered = lines
    .flatMap((line) => {
      const driver = drivers[line.driverNumber];
      return driver ? { line, driver } : [];
    })
    .sort((a, b) => Number(a.driver.number) - Number(b.driver.number));
  const byTeam = [...entered].sort(
    (a, b) => Number(a.driver.teamName > b.driver.teamName) - Number(a.driver.teamName < b.driver.teamName),
  );
  return entered.map((entry) => {
    const { line, driver } = entry;
    const order = byTeam.indexOf(entry);
    const out = line.retired || line.stopped || line.knockedOut;
    return {
      id: driver.number,
      code: driver.code,
      name: driver.fullName,
      colour: driver.teamColour,
      hollow: driver.teamName !== '' && byTeam[order - 1]?.driver.teamName === driver.teamName,
      out,
      garage: line.inPit ? GARAGES.from + (GARAGES.span * order) / entered.length : null,
      gridPosition: line.laps === 0 && !line.inPit && !out ? line.gridPosition : null,
      tagged: !line.inPit || (isRacing(type) && !out && line.pitEntryMs !== null),
    };
  });
}
