import { ApiError } from '../api/ApiError';
import { getRetryDelayMs } from './uploadBackoff';

it.each([null, 401, 408, 429, 500, 503])('retries after status %p', status => {
  expect(getRetryDelayMs(new ApiError('unexpected', status), 0)).toBe(2_000);
});

it.each([403, 404, 413, 415, 422])('does not retry after status %i', status => {
  expect(getRetryDelayMs(new ApiError('unexpected', status), 0)).toBeNull();
});

it('limits the delay to five minutes', () => {
  expect(getRetryDelayMs(new ApiError('timeout'), 5000)).toBe(300_000);
});
