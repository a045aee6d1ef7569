import {
  addCalendarDays,
  countDaysUntil,
  formatDate,
  formatDateTime,
  formatMonth,
  formatShortTimestamp,
  formatWeekdayAndDate,
  getToday,
  parseTypedDate,
} from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('getToday', () => {
  it('changes at midnight in Zurich, before midnight in UTC', () => {
    jest.setSystemTime(new Date('2027-01-09T23:30:00Z'));

    expect(getToday()).toBe('2027-01-10');
  });
});

describe('formatting', () => {
  it('formats an ISO date with the day first', () => {
    expect(formatDate('2027-01-09')).toBe('09.01.2027');
  });

  it.each([
    ['winter time', '2027-01-09T07:05:00+00:00', '09.01.2027, 08:05'],
    ['summer time', '2027-07-09T16:05:00.123456+00:00', '09.07.2027, 18:05'],
    ['the first hour of a day', '2026-12-31T23:10:00Z', '01.01.2027, 00:10'],
  ])('formats a timestamp in %s', (_, timestamp, expected) => {
    expect(formatDateTime(timestamp)).toBe(expected);
  });

  it.each([
    ['2027-01-09T08:12:00Z', '09:12'],
    ['2027-01-08T08:12:00Z', '08.01.'],
    ['2026-12-19T08:12:00Z', '19.12.2026'],
  ])('shortens %s to %s', (timestamp, expected) => {
    expect(formatShortTimestamp(timestamp)).toBe(expected);
  });

  it('capitalises a French month', () => {
    expect(formatMonth('2026-12-19', 'fr')).toBe('Décembre 2026');
  });

  it('names the weekday in the given language', () => {
    expect(formatWeekdayAndDate('2027-01-15', 'de')).toBe(
      'Freitag, 15.01.2027',
    );
  });
});

describe('calendar arithmetic', () => {
  it('adds days across the change to summer time', () => {
    expect(addCalendarDays('2027-03-27', 5)).toBe('2027-04-01');
  });

  it('counts the days until a past date as negative', () => {
    expect(countDaysUntil('2027-01-05')).toBe(-4);
  });
});

describe('parseTypedDate', () => {
  it.each([
    '09.01.2027',
    ' 9.1.27 ',
    '9. 1. 2027',
    '9/1/2027',
    '9,1,27',
    '09012027',
    '2027-01-09',
  ])('parses "%s"', text => {
    expect(parseTypedDate(text)).toBe('2027-01-09');
  });

  it('resolves a distant two-digit year to the previous century', () => {
    expect(parseTypedDate('14.3.88')).toBe('1988-03-14');
  });

  it.each(['', '31.02.2027', '9.13.2027', '9.1.202', 'tomorrow'])(
    'rejects "%s"',
    text => {
      expect(parseTypedDate(text)).toBeNull();
    },
  );
});
