import { runWithStallTimeout } from './stallTimeout';

/** Starts a transfer that takes a minute and makes progress every `intervalMs`. */
function startTransfer(
  intervalMs: number,
  cancelSignal = new AbortController().signal,
) {
  return runWithStallTimeout(
    cancelSignal,
    ({ signal, restartTimeout }) =>
      new Promise((resolve, reject) => {
        setInterval(restartTimeout, intervalMs);
        setTimeout(() => resolve('completed'), 60_000);
        signal.addEventListener('abort', reject);
      }),
  ).catch(error => error.code);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lets a slow transfer finish while it makes progress', async () => {
  const outcome = startTransfer(14_000);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBe('completed');
});

it('times out after 15 s without progress', async () => {
  const outcome = startTransfer(16_000);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('timeout');
});

it('distinguishes a cancellation from a timeout', async () => {
  const controller = new AbortController();
  const outcome = startTransfer(1_000, controller.signal);

  controller.abort();

  expect(await outcome).toBe('aborted');
});
