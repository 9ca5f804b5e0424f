import type { LocalDate, LocalDateTime } from '@/domain/date-time';
import type { Language } from '@/domain/language';

export const LOCALES: Record<Language, string> = { ja: 'ja-JP', en: 'en-GB' };

/** Shown instead of a total when no amount is noted. */
export const NO_VALUE = '–';

const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const DATE_OPTIONS = {
  short: {
    ja: { year: 'numeric', month: 'numeric', day: 'numeric' },
    en: { year: 'numeric', month: 'short', day: 'numeric' },
  },
  long: {
    ja: { year: 'numeric', month: 'long', day: 'numeric' },
    en: { year: 'numeric', month: 'long', day: 'numeric' },
  },
} as const;

const BYTES_PER_MEGABYTE = 1_000_000;

// Constructing a formatter is slow on Hermes, so each is constructed once.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatYen(amountYen: number | null): string {
  return amountYen === null ? NO_VALUE : `¥${formatNumber(amountYen)}`;
}

export function formatFileSize(sizeBytes: number): string {
  const megabytes = Math.max(0.1, sizeBytes / BYTES_PER_MEGABYTE);
  if (megabytes >= 1000) return `${formatNumber(megabytes / 1000)} GB`;
  return `${formatNumber(megabytes >= 100 ? Math.round(megabytes) : megabytes)} MB`;
}

/** `short`: 2023/3/28 and 28 Mar 2023. `long`: 2023年3月28日 and 28 March 2023. */
export function formatDate(
  date: LocalDate,
  language: Language,
  style: keyof typeof DATE_OPTIONS = 'short',
): string {
  return formatWallClock(`${date}T00:00:00`, language, style, DATE_OPTIONS[style][language]);
}

/** 2023/3/28 10:42 and 28 Mar 2023, 10:42. */
export function formatDateTime(dateTime: LocalDateTime, language: Language): string {
  return formatWallClock(dateTime, language, 'dateTime', {
    ...DATE_OPTIONS.short[language],
    ...TIME_OPTIONS,
  });
}

/** Parses and formats in UTC, so that the device's time zone never shifts a stored wall-clock time. */
function formatWallClock(
  dateTime: LocalDateTime,
  language: Language,
  formatName: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = `${language}:${formatName}`;
  const format =
    dateTimeFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' });
  dateTimeFormats.set(cacheKey, format);
  return format.format(new Date(`${dateTime}Z`));
}
