import { listReminderChoices } from './reminderChoices';

const TODAY = '2027-01-09';

it('starts with a week before the deadline', () => {
  expect(listReminderChoices('2027-01-27', TODAY)).toEqual([
    { kind: 'beforeDeadline', date: '2027-01-20' },
    { kind: 'onDeadline', date: '2027-01-27' },
    { kind: 'tomorrow', date: '2027-01-10' },
  ]);
});

it('offers a deadline that is tomorrow once', () => {
  expect(listReminderChoices('2027-01-10', TODAY)).toEqual([
    { kind: 'onDeadline', date: '2027-01-10' },
  ]);
});

it('ignores a deadline that has passed', () => {
  expect(listReminderChoices('2026-12-31', TODAY)).toEqual([
    { kind: 'tomorrow', date: '2027-01-10' },
    { kind: 'inAWeek', date: '2027-01-16' },
    { kind: 'inAMonth', date: '2027-02-09' },
  ]);
});
