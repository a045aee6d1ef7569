import { buildDocument } from '../../test/factories/documents';
import { mergeIntoPages } from './documentCache';
import type { DocumentPage } from './documents';

const newest = buildDocument({
  id: 'newest',
  receivedAt: '2027-01-09T08:00:00Z',
});
const middle = buildDocument({
  id: 'middle',
  receivedAt: '2027-01-08T08:00:00Z',
});
const oldest = buildDocument({
  id: 'oldest',
  receivedAt: '2027-01-07T08:00:00Z',
});

function listIds(pages: DocumentPage[]) {
  return pages.map(page => page.items.map(item => item.id));
}

it('removes a document that has left the view', () => {
  const pages = [{ items: [newest, middle], nextCursor: null }];

  expect(
    listIds(
      mergeIntoPages(pages, 'postbox', [{ ...newest, status: 'archived' }]),
    ),
  ).toEqual([['middle']]);
});

it('inserts a returning document at its sort position', () => {
  const pages = [
    { items: [newest], nextCursor: 'next' },
    { items: [oldest], nextCursor: null },
  ];

  expect(listIds(mergeIntoPages(pages, 'postbox', [middle]))).toEqual([
    ['newest'],
    ['middle', 'oldest'],
  ]);
});

it('leaves out a document that belongs to a page that is not loaded', () => {
  const pages = [{ items: [newest], nextCursor: 'next' }];

  expect(listIds(mergeIntoPages(pages, 'postbox', [oldest]))).toEqual([
    ['newest'],
  ]);
});

it('sorts the archive by the time of archiving', () => {
  const archivedFirst = buildDocument({
    ...newest,
    status: 'archived',
    archivedAt: '2027-01-09T09:00:00Z',
  });
  const archivedLast = buildDocument({
    ...oldest,
    status: 'archived',
    archivedAt: '2027-01-09T10:00:00Z',
  });

  const pages = mergeIntoPages(
    [{ items: [archivedFirst], nextCursor: null }],
    'archive',
    [archivedLast],
  );

  expect(listIds(pages)).toEqual([['oldest', 'newest']]);
});
