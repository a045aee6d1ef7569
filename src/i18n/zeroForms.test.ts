import i18next from 'i18next';

import { initializeI18n } from './initializeI18n';
import { addZeroForms } from './zeroForms';

it('keeps an explicit text for zero', () => {
  const texts = { left_zero: 'Aucun', left_one: '{{count}} restant' };

  expect(addZeroForms(texts)).toEqual(texts);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeAll(() => {
    Object.assign(Intl, { PluralRules: undefined });
    initializeI18n('fr');
  });

  it.each([
    ['fr', 0, '0 page'],
    ['fr', 1, '1 page'],
    ['fr', 2, '2 pages'],
    ['en', 0, '0 pages'],
  ])('in %s counts %d as "%s"', (lng, count, expected) => {
    expect(i18next.t('postbox.pageCount', { lng, count })).toBe(expected);
  });
});
