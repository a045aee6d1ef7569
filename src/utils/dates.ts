import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const ISO_DATE_LENGTH = 'yyyy-MM-dd'.length;
const SEPARATED_DATE_PATTERN =
  /^(\d{1,2})[.,/\s-]+(\d{1,2})[.,/\s-]+(\d{4}|\d{2})$/;
const COMPACT_DATE_PATTERN = /^(\d{2})(\d{2})(\d{4}|\d{2})$/;
const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
/** A two-digit year resolves to at most this many years in the future. */
const TWO_DIGIT_YEAR_LOOKAHEAD = 10;

// The locale is fixed because the field order is parsed below. Separators vary by operating system.
const zurichFormat = new Intl.DateTimeFormat('de-CH', {
  timeZone: 'Europe/Zurich',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function getZurichFields(instant: Date) {
  const [day, month, year, hour, minute] = zurichFormat
    .format(instant)
    .split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns the current ISO date in Europe/Zurich. */
export function getToday(): string {
  return getZurichFields(new Date()).date;
}

/** Returns the ISO date of a timestamp in Europe/Zurich. An ISO date is returned unchanged. */
export function toZurichDate(dateOrTimestamp: string): string {
  return dateOrTimestamp.length === ISO_DATE_LENGTH
    ? dateOrTimestamp
    : getZurichFields(parseISO(dateOrTimestamp)).date;
}

/** Returns the ISO date of `localDate` in the device's time zone, as date pickers report it. */
export function toIsoDate(localDate: Date): string {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(isoDate: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** Returns the number of calendar days from today, which is negative for a past date. */
export function countDaysUntil(dateOrTimestamp: string): number {
  return differenceInCalendarDays(
    toLocalMidnight(dateOrTimestamp),
    parseISO(getToday()),
  );
}

export function formatDate(dateOrTimestamp: string): string {
  return lightFormat(toLocalMidnight(dateOrTimestamp), 'dd.MM.yyyy');
}

function formatDayAndMonth(dateOrTimestamp: string): string {
  return lightFormat(toLocalMidnight(dateOrTimestamp), 'dd.MM.');
}

function formatTime(timestamp: string): string {
  return getZurichFields(parseISO(timestamp)).time;
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns "09:12" for today, "08.01." for the current year and "19.12.2026" otherwise. */
export function formatShortTimestamp(timestamp: string): string {
  const { date, time } = getZurichFields(parseISO(timestamp));
  return date === getToday() ? time : formatShortDate(date);
}

/** Returns "08.01." for the current year and "19.12.2026" otherwise. */
export function formatShortDate(isoDate: string): string {
  return getYear(isoDate) === getYear(getToday())
    ? formatDayAndMonth(isoDate)
    : formatDate(isoDate);
}

/** Returns the year and month of `isoDate`, such as "2027-01". */
export function getMonthKey(isoDate: string): string {
  return isoDate.slice(0, 'yyyy-MM'.length);
}

export function getYear(isoDate: string): number {
  return parseISO(isoDate).getFullYear();
}

export function formatMonth(dateOrTimestamp: string, language: string): string {
  return formatCapitalized(dateOrTimestamp, language, {
    month: 'long',
    year: 'numeric',
  });
}

export function formatWeekdayAndDate(
  dateOrTimestamp: string,
  language: string,
): string {
  const weekday = formatCapitalized(dateOrTimestamp, language, {
    weekday: 'long',
  });
  return `${weekday}, ${formatDate(dateOrTimestamp)}`;
}

/** Parses "09.01.2027", "9.1.27", "9/1/2027", "09012027" or an ISO date. Returns null if invalid. */
export function parseTypedDate(text: string): string | null {
  const dayFirstText = text.trim().replace(ISO_DATE_PATTERN, '$3.$2.$1');
  const match =
    SEPARATED_DATE_PATTERN.exec(dayFirstText) ??
    COMPACT_DATE_PATTERN.exec(dayFirstText);
  if (!match) {
    return null;
  }
  const day = Number(match[1]);
  const monthIndex = Number(match[2]) - 1;
  const year = expandYear(Number(match[3]));
  return isExists(year, monthIndex, day)
    ? toIsoDate(new Date(year, monthIndex, day))
    : null;
}

function expandYear(year: number): number {
  if (year >= 100) {
    return year;
  }
  const latestYear = new Date().getFullYear() + TWO_DIGIT_YEAR_LOOKAHEAD;
  return 2000 + year <= latestYear ? 2000 + year : 1900 + year;
}

function toLocalMidnight(dateOrTimestamp: string): Date {
  return parseISO(toZurichDate(dateOrTimestamp));
}

function formatCapitalized(
  dateOrTimestamp: string,
  language: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const text = toLocalMidnight(dateOrTimestamp).toLocaleDateString(
    language,
    options,
  );
  return text.charAt(0).toUpperCase() + text.slice(1);
}
