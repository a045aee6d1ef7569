import { shareRowsById } from './structuralSharing';

function buildPages(...pages: { id: string; title?: string }[][]) {
  return { pages: pages.map(items => ({ items })) };
}

function sharePages(previous: unknown, next: ReturnType<typeof buildPages>) {
  return shareRowsById(previous, next) as typeof next;
}

it('returns the previous data when nothing changed', () => {
  const previous = buildPages([{ id: 'a' }]);

  expect(sharePages(previous, buildPages([{ id: 'a' }]))).toBe(previous);
});

it('keeps the identity of a row below an inserted row', () => {
  const row = { id: 'a' };

  const { pages } = sharePages(
    buildPages([row]),
    buildPages([{ id: 'new' }, { id: 'a' }]),
  );

  expect(pages[0].items[1]).toBe(row);
});

it('keeps the identity of a row that moved to the next page', () => {
  const row = { id: 'a' };

  const { pages } = sharePages(
    buildPages([row]),
    buildPages([{ id: 'new' }], [{ id: 'a' }]),
  );

  expect(pages[1].items[0]).toBe(row);
});

it('takes the new values of a changed row', () => {
  const { pages } = sharePages(
    buildPages([{ id: 'a', title: 'Old' }]),
    buildPages([{ id: 'a', title: 'New' }]),
  );

  expect(pages[0].items).toEqual([{ id: 'a', title: 'New' }]);
});
