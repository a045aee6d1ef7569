import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';

import type { RepeatInterval } from '../../../api/repeats';
import { getToday, toIsoDate } from '../../../utils/dates';

const MONTH_COUNTS: Record<RepeatInterval, number> = {
  monthly: 1,
  quarterly: 3,
  yearly: 12,
};

export function getDayOfMonth(isoDate: string): number {
  return parseISO(isoDate).getDate();
}

/** Returns `dayOfMonth` of the month `monthCount` months later, or a shorter month's last day. */
function moveDate(isoDate: string, monthCount: number, dayOfMonth: number) {
  const date = addMonths(parseISO(isoDate), monthCount);
  return toIsoDate(setDate(date, Math.min(dayOfMonth, getDaysInMonth(date))));
}

/** Returns the first date of the series that follows `startDate` and is not past. */
export function suggestNextDueDate(
  startDate: string,
  interval: RepeatInterval,
): string {
  const dayOfMonth = getDayOfMonth(startDate);
  let date = startDate;
  do {
    date = moveDate(date, MONTH_COUNTS[interval], dayOfMonth);
  } while (date < getToday());
  return date;
}

/** Returns the next three due dates after `nextDueDate`, as the server computes them. */
export function listLaterDueDates(
  nextDueDate: string,
  interval: RepeatInterval,
  previousDay: number,
): string[] {
  const keepsDay = moveDate(nextDueDate, 0, previousDay) === nextDueDate;
  const dayOfMonth = keepsDay ? previousDay : getDayOfMonth(nextDueDate);
  return [1, 2, 3].map(periodCount =>
    moveDate(nextDueDate, periodCount * MONTH_COUNTS[interval], dayOfMonth),
  );
}
