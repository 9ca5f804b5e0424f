import { toLocalDateTime, type LocalDateTime } from './date-time';

export type CaptureTime = { takenAt: LocalDateTime; utcOffsetMinutes: number | null };

const EXIF_DATE_TIME = /^(\d{4})[:/-](\d{2})[:/-](\d{2})[ T](\d{2}:\d{2}:\d{2})/;
const EXIF_UTC_OFFSET = /^([+-])(0\d|1[0-4]):([0-5]\d)/;

/** Reads `DateTimeOriginal` and `OffsetTimeOriginal` only. Returns null for a missing or impossible date. */
export function parseExifCaptureTime(exif: Record<string, unknown> | null | undefined): CaptureTime | null {
  const match = matchTag(exif?.DateTimeOriginal, EXIF_DATE_TIME);
  if (match === null) return null;

  const [, year, month, day, time] = match;
  const takenAt = `${year}-${month}-${day}T${time}`;
  if (!isExistingDateTime(takenAt)) return null;
  return { takenAt, utcOffsetMinutes: parseUtcOffsetMinutes(exif?.OffsetTimeOriginal) };
}

/** Returns the capture time of a photo that the in-app camera takes at `instant`. */
export function getCaptureTime(instant: Date): CaptureTime {
  // Subtraction from 0 avoids -0 in UTC.
  return { takenAt: toLocalDateTime(instant), utcOffsetMinutes: 0 - instant.getTimezoneOffset() };
}

function matchTag(tagValue: unknown, pattern: RegExp): RegExpExecArray | null {
  return typeof tagValue === 'string' ? pattern.exec(tagValue.trim()) : null;
}

function isExistingDateTime(dateTime: LocalDateTime): boolean {
  const instant = new Date(`${dateTime}Z`);
  return !Number.isNaN(instant.getTime()) && instant.toISOString().startsWith(dateTime);
}

function parseUtcOffsetMinutes(tagValue: unknown): number | null {
  const match = matchTag(tagValue, EXIF_UTC_OFFSET);
  if (match === null) return null;
  const [, sign, hours, minutes] = match;
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - offsetMinutes : offsetMinutes;
}
