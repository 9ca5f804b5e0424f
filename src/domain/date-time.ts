/** A calendar date with no time zone: `2023-03-28`. */
export type LocalDate = string;

/** Wall-clock time with no time zone: `2023-03-28T10:42:00`. */
export type LocalDateTime = string;

/** A UTC instant from `Date.prototype.toISOString`: `2023-03-28T01:42:00.000Z`. */
export type Timestamp = string;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toLocalDateTime(instant: Date): LocalDateTime {
  const shiftedMs = instant.getTime() - instant.getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(shiftedMs).toISOString().slice(0, 19);
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return getDatePart(toLocalDateTime(instant));
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
