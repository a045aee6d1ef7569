import { layOutPages } from './pageLayout';

it('puts two pages in a row, with a gap between rows', () => {
  expect(layOutPages(3, [])).toMatchObject([
    { type: 'header', documentNumber: 1 },
    { type: 'row', pageNumbers: [1, 2] },
    { type: 'gap', afterPage: 2, isSplit: false },
    { type: 'row', pageNumbers: [3] },
  ]);
});

it('starts a new document after a split within a row', () => {
  expect(layOutPages(3, [1])).toMatchObject([
    { type: 'header', documentNumber: 1 },
    { type: 'row', pageNumbers: [1] },
    { type: 'gap', afterPage: 1, isSplit: true },
    { type: 'header', documentNumber: 2 },
    { type: 'row', pageNumbers: [2, 3] },
  ]);
});
