import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, toIsoDate } from '../../../utils/dates';

export interface ReminderChoice {
  kind: 'beforeDeadline' | 'onDeadline' | 'tomorrow' | 'inAWeek' | 'inAMonth';
  date: string;
}

/** Returns the dates to offer, each after `today` and each once. Those of `deadline` come first. */
export function listReminderChoices(
  deadline: string | null,
  today: string,
): ReminderChoice[] {
  const tomorrow = addCalendarDays(today, 1);
  const choices: ReminderChoice[] = isDeadlineAhead(deadline, today)
    ? [
        { kind: 'beforeDeadline', date: addCalendarDays(deadline, -7) },
        { kind: 'onDeadline', date: deadline },
        { kind: 'tomorrow', date: tomorrow },
      ]
    : [
        { kind: 'tomorrow', date: tomorrow },
        { kind: 'inAWeek', date: addCalendarDays(today, 7) },
        { kind: 'inAMonth', date: toIsoDate(addMonths(parseISO(today), 1)) },
      ];
  return choices.filter(
    (choice, index) =>
      choice.date > today &&
      choices.findIndex(({ date }) => date === choice.date) === index,
  );
}

export function isDeadlineAhead(
  deadline: string | null,
  today: string,
): deadline is string {
  return deadline !== null && deadline > today;
}
