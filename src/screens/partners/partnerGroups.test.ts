import { buildPartner } from '../../../test/factories/documents';
import { groupAlphabetically } from './partnerGroups';

it('groups umlauts and lower case with their base letter, and digits under #', () => {
  const partners = ['Zumbühl', 'Ärztehaus', '3a Vorsorge', 'alvetta'].map(
    name => buildPartner({ name }),
  );

  expect(
    groupAlphabetically(partners).map(({ heading, partner }) => [
      heading,
      partner.name,
    ]),
  ).toEqual([
    ['#', '3a Vorsorge'],
    ['A', 'alvetta'],
    [null, 'Ärztehaus'],
    ['Z', 'Zumbühl'],
  ]);
});
