import { listLaterDueDates, suggestNextDueDate } from './repeatDates';

it('uses a short month’s last day and returns to the 31st', () => {
  expect(listLaterDueDates('2099-12-31', 'monthly', 31)).toEqual([
    '2100-01-31',
    '2100-02-28',
    '2100-03-31',
  ]);
});

it('keeps the 31st when the next due date is a short month’s last day', () => {
  expect(listLaterDueDates('2099-02-28', 'quarterly', 31)[0]).toBe(
    '2099-05-31',
  );
});

it('takes the day of a next due date that the user moved', () => {
  expect(listLaterDueDates('2099-02-15', 'yearly', 31)[0]).toBe('2100-02-15');
});

it('suggests no past date for an old invoice', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') });
  const date = suggestNextDueDate('2026-01-31', 'monthly');
  jest.useRealTimers();

  expect(date).toBe('2027-01-31');
});
