import { buildDocument, buildTag } from '../../../test/factories/documents';
import { applyChange, diffTags, findCommonTags } from './documentChanges';

const car = buildTag('Car');
const home = buildTag('Home');
const tax = buildTag('Tax');

it('finds the tags that all documents share', () => {
  const documents = [
    buildDocument({ tags: [home, tax] }),
    buildDocument({ tags: [tax, car] }),
  ];

  expect(findCommonTags(documents)).toEqual([tax]);
});

it('splits a selection into added and removed tags', () => {
  expect(diffTags([home, tax], [tax, car])).toEqual({
    addedTags: [car],
    removedTags: [home],
  });
});

it('does not repeat a tag that the document already has', () => {
  expect(
    applyChange(buildDocument({ tags: [home] }), { addedTags: [home, tax] })
      .tags,
  ).toEqual([home, tax]);
});

it('clears the archive time of a document that returns to the postbox', () => {
  const document = buildDocument({
    status: 'archived',
    archivedAt: '2027-01-09T09:00:00Z',
  });

  expect(applyChange(document, { status: 'new' }).archivedAt).toBeNull();
});
