import { buildDocument } from '../../test/factories/documents';
import { mergeIntoPages } from './documentPages';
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

it('sorts the archive by the date of the document, else by its arrival', () => {
  const undated = buildDocument({ ...oldest, status: 'archived' });
  const dated = buildDocument({
    ...newest,
    status: 'archived',
    documentDate: '2019-03-04',
  });

  const pages = mergeIntoPages(
    [{ items: [undated], nextCursor: null }],
    'archive',
    [dated],
  );

  expect(listIds(pages)).toEqual([['oldest', 'newest']]);
});

it('restores the last loaded document, which the next page does not contain', () => {
  const pages = [{ items: [newest, middle], nextCursor: 'next' }];
  const pagesAfterArchiving = mergeIntoPages(pages, 'postbox', [
    { ...middle, status: 'archived' },
  ]);

  expect(
    listIds(mergeIntoPages(pagesAfterArchiving, 'postbox', [middle])),
  ).toEqual([['newest', 'middle']]);
});

it('moves a document whose sort time has changed', () => {
  const pages = [{ items: [middle, oldest], nextCursor: null }];
  const movedDocument = { ...oldest, receivedAt: newest.receivedAt };

  expect(listIds(mergeIntoPages(pages, 'postbox', [movedDocument]))).toEqual([
    ['oldest', 'middle'],
  ]);
});

it.each([
  ['microseconds', { id: 'c', receivedAt: '2027-01-09T08:00:00.000100+00:00' }],
  ['id', { id: 'a', receivedAt: '2027-01-09T08:00:00.000200+00:00' }],
])(
  'leaves out a document that follows the loaded pages by its %s',
  (_, fields) => {
    const lastDocument = buildDocument({
      id: 'b',
      receivedAt: '2027-01-09T08:00:00.000200+00:00',
    });
    const pages = [{ items: [lastDocument], nextCursor: 'next' }];

    expect(
      listIds(mergeIntoPages(pages, 'postbox', [buildDocument(fields)])),
    ).toEqual([['b']]);
  },
);
