import { initializeI18n } from '../i18n/initializeI18n';
import { ApiError, convertErrorResponse } from './ApiError';
import { translateError, translateFieldError } from './errorMessages';

beforeAll(() => initializeI18n('en'));

it('gives the starter 403 the allowance message', () => {
  expect(translateError(new ApiError('starter_allowance_used', 403))).toBe(
    'Starter allowance used — upgrade in the web app',
  );
});

it('gives the role 403 the role message', () => {
  expect(translateError(new ApiError('role_forbidden', 403))).toBe(
    'Your role does not allow this. Ask an owner or admin.',
  );
});

it('gives an unknown server code the generic message', () => {
  const error = convertErrorResponse(409, { code: 'added_in_a_later_release' });

  expect(translateError(error)).toBe('Something went wrong. Please try again.');
});

it('never shows the message of a JavaScript error', () => {
  expect(translateError(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});

it('gives an unknown field code the generic field message', () => {
  expect(translateFieldError('added_in_a_later_release')).toBe(
    'Check this entry',
  );
});
