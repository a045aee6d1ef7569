import i18next from 'i18next';

import { buildDocument } from '../../../test/factories/documents';
import { initializeI18n } from '../../i18n/initializeI18n';
import { groupByDate } from './dateGroups';

const SATURDAY = '2027-01-09';

function listHeaders(...timestamps: string[]) {
  const documents = timestamps.map(receivedAt => buildDocument({ receivedAt }));
  return groupByDate(documents, {
    today: SATURDAY,
    t: i18next.t,
    language: 'en',
  }).flatMap(entry => (entry.type === 'header' ? [entry.title] : []));
}

beforeAll(() => initializeI18n('en'));

it.each([
  ['2027-01-08T23:30:00Z', 'Today'],
  ['2027-01-08T22:30:00Z', 'Yesterday'],
  ['2027-01-04T08:00:00Z', 'Earlier this week'],
  ['2027-01-03T08:00:00Z', 'Earlier this month'],
  ['2026-12-31T08:00:00Z', 'December 2026'],
])('groups %s under %s', (receivedAt, expected) => {
  expect(listHeaders(receivedAt)).toEqual([expected]);
});

it('gives the documents of one month a single header', () => {
  expect(listHeaders('2026-12-20T08:00:00Z', '2026-12-02T08:00:00Z')).toEqual([
    'December 2026',
  ]);
});
