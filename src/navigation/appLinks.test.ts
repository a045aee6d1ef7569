import { parseAppLink } from './appLinks';

const PREFIX = 'couvert://';

it('parses an invitation link', () => {
  expect(parseAppLink('couvert://invitation/aB3-_x', PREFIX)).toEqual({
    name: 'InvitationJoin',
    params: { token: 'aB3-_x' },
  });
});

it('parses a granted bank consent', () => {
  expect(
    parseAppLink('couvert://bank-consent?state=s1&code=YQ%3D%3D', PREFIX),
  ).toEqual({
    name: 'BankConsent',
    params: { state: 's1', code: 'YQ==' },
  });
});

it('parses a denied bank consent', () => {
  expect(
    parseAppLink('couvert://bank-consent?state=s1&error=access_denied', PREFIX)
      ?.params,
  ).toEqual({ state: 's1', error: 'access_denied' });
});

it.each([
  'couvert://',
  'couvert://settings',
  'couvert://invitation/',
  'couvert://invitation/%E0%A4%A',
  'couvert://bank-consent?code=c1',
  'other://invitation/abc',
])('ignores %s', url => {
  expect(parseAppLink(url, PREFIX)).toBeNull();
});
