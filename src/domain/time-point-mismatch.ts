import { countDaysBetween, getDatePart, type LocalDate, type LocalDateTime } from './date-time';
import type { Residence } from './residence';
import type { TimePoint } from './time-point';

/** A correctly filed photo, from a viewing or of late-found damage, can be weeks from the tenancy dates. */
const TOLERANCE_DAYS = 90;

export type TimePointMismatch = {
  type: 'longBeforeMoveIn' | 'longAfterMoveIn' | 'nearMoveIn' | 'longAfterMoveOut';
  /** The tenancy date that the photo's date was compared with. */
  tenancyDate: LocalDate;
};

/** Returns why a photo taken at `takenAt` does not fit `timePoint`, or null when it fits or a date is unknown. */
export function findTimePointMismatch(
  takenAt: LocalDateTime | null,
  timePoint: TimePoint,
  { moveInDate, moveOutDate }: Pick<Residence, 'moveInDate' | 'moveOutDate'>,
): TimePointMismatch | null {
  if (takenAt === null) return null;
  const takenOn = getDatePart(takenAt);
  const daysAfterMoveOut = moveOutDate === null ? null : countDaysBetween(moveOutDate, takenOn);

  if (moveInDate !== null) {
    const daysAfterMoveIn = countDaysBetween(moveInDate, takenOn);
    if (daysAfterMoveIn < -TOLERANCE_DAYS) return { type: 'longBeforeMoveIn', tenancyDate: moveInDate };
    if (timePoint === 'moveIn' && daysAfterMoveIn > TOLERANCE_DAYS) {
      return { type: 'longAfterMoveIn', tenancyDate: moveInDate };
    }
    // In a short tenancy, a photo can be near both dates.
    const isNearMoveOut = daysAfterMoveOut !== null && daysAfterMoveOut >= -TOLERANCE_DAYS;
    if (timePoint !== 'moveIn' && daysAfterMoveIn <= TOLERANCE_DAYS && !isNearMoveOut) {
      return { type: 'nearMoveIn', tenancyDate: moveInDate };
    }
  }
  if (
    timePoint !== 'postBilling' &&
    moveOutDate !== null &&
    countDaysBetween(moveOutDate, takenOn) > TOLERANCE_DAYS
  ) {
    return { type: 'longAfterMoveOut', tenancyDate: moveOutDate };
  }
  return null;
}
