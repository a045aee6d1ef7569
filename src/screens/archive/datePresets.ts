import type { TFunction } from 'i18next';

import { addCalendarDays, getYear } from '../../utils/dates';

const QUARTER_RANGES = [
  ['01-01', '03-31'],
  ['04-01', '06-30'],
  ['07-01', '09-30'],
  ['10-01', '12-31'],
];

export interface DatePreset {
  label: string;
  start: string;
  end: string;
}

export function listPeriodPresets(t: TFunction, today: string): DatePreset[] {
  const currentYear = getYear(today);

  return [
    {
      label: t('archive.filter.last30Days'),
      start: addCalendarDays(today, -29),
      end: today,
    },
    ...[currentYear, currentYear - 1, currentYear - 2].map(year => ({
      label: String(year),
      start: `${year}-01-01`,
      end: `${year}-12-31`,
    })),
  ];
}

/** Returns the quarters of `year` or, without one, the last four that have begun. */
export function listQuarterPresets(
  t: TFunction,
  today: string,
  year: number | null,
): DatePreset[] {
  const years = year ? [year] : [getYear(today) - 1, getYear(today)];

  return years
    .flatMap(quarterYear =>
      QUARTER_RANGES.map(([start, end], index) => ({
        label: t('details.quarter', { quarter: index + 1, year: quarterYear }),
        start: `${quarterYear}-${start}`,
        end: `${quarterYear}-${end}`,
      })),
    )
    .filter(quarter => year !== null || quarter.start <= today)
    .slice(-QUARTER_RANGES.length);
}
