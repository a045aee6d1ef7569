import type { ScanPage } from '../../store/uploadQueueSlice';
import { reducePages } from './scanPages';

function buildPage(name: string | number, rotation = 0): ScanPage {
  return { path: `temporary/${name}`, sizeBytes: 1, rotation };
}

it.each([
  ['a', 2, ['b', 'c', 'a']],
  ['c', 0, ['c', 'a', 'b']],
  ['a', -1, ['a', 'b', 'c']],
  ['c', 3, ['a', 'b', 'c']],
])('moves page %s to index %i', (name, index, expectedNames) => {
  const pages = [buildPage('a'), buildPage('b'), buildPage('c')];

  expect(
    reducePages(pages, { type: 'move', path: `temporary/${name}`, index }),
  ).toEqual(expectedNames.map(expectedName => buildPage(expectedName)));
});

it('turns a page upright with the fourth rotation', () => {
  expect(
    reducePages([buildPage('a', 270)], { type: 'rotate', path: 'temporary/a' }),
  ).toEqual([buildPage('a', 0)]);
});

it('does not restore a deleted page into a scan of 30 pages', () => {
  const pages = Array.from({ length: 30 }, (_, index) => buildPage(index));

  expect(
    reducePages(pages, {
      type: 'restore',
      page: buildPage('deleted'),
      index: 0,
    }),
  ).toHaveLength(30);
});
