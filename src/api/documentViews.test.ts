import { buildDocument } from '../../test/factories/documents';
import { mergeIntoPages } from './documentPages';
import type { DocumentSummary } from './documents';
import type { DocumentView } from './documentViews';

function buildRemindedDocument(id: string, dueDate: string) {
  const reminder = {
    dueDate,
    note: null,
    repeatsYearly: false,
    lastDueDate: null,
  };
  return { ...buildDocument({ id }), reminder };
}

function mergeDocument(
  view: DocumentView,
  cached: DocumentSummary,
  changed: DocumentSummary,
) {
  const [page] = mergeIntoPages([{ items: [cached], nextCursor: null }], view, [
    changed,
  ]);
  return page.items.map(item => item.id);
}

it('inserts a reminder after those that are due sooner', () => {
  const soon = buildRemindedDocument('soon', '2099-01-01');
  const later = buildRemindedDocument('later', '2099-06-01');

  expect(mergeDocument('reminders', soon, later)).toEqual(['soon', 'later']);
});

it('removes a sent reminder when its document is archived', () => {
  const document = buildRemindedDocument('sent', '2027-01-20');
  const reminder = { ...document.reminder, lastDueDate: '2027-01-20' };

  expect(
    mergeDocument('reminders', document, {
      ...document,
      reminder,
      status: 'archived',
    }),
  ).toEqual([]);
});

it('inserts a returned document at the top of the postbox', () => {
  const recent = buildDocument({
    id: 'recent',
    receivedAt: '2027-01-09T08:00:00Z',
  });
  const returned = buildDocument({
    id: 'returned',
    receivedAt: '2025-01-09T08:00:00Z',
    returnedAt: '2027-01-20T00:00:00Z',
  });

  expect(mergeDocument('postbox', recent, returned)).toEqual([
    'returned',
    'recent',
  ]);
});
