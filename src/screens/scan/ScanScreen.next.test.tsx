import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/formActions';
import type { AppOptions } from '../../../test/prepareApp';
import { renderApp } from '../../../test/renderApp';

const SAVE_AND_SCAN_NEXT = 'Save and scan next';

/** Opens the camera offline, so that saved scans stay in the queue. */
async function openCamera(options: AppOptions = {}) {
  const app = await renderApp({ ...options, route: ['Scan'] });
  await screen.findByRole('button', { name: 'Capture page' });
  act(() => app.services.connectivity.setConnected(false));
  return app;
}

async function reviewPages(pageCount: number) {
  for (let index = 0; index < pageCount; index++) {
    await pressButton('Capture page');
  }
  await pressButton('Review');
}

it('returns to the camera with a new first page', async () => {
  await openCamera();
  await reviewPages(2);

  await pressButton(SAVE_AND_SCAN_NEXT);

  expect(
    await screen.findByRole('heading', { name: 'Page 1' }),
  ).toBeOnTheScreen();
});

it('queues each scan as its own document', async () => {
  await openCamera();
  await reviewPages(2);
  await pressButton(SAVE_AND_SCAN_NEXT);
  await reviewPages(1);

  await pressButton('Save');

  expect(await screen.findAllByText(/^Scan \d/)).toHaveLength(2);
});

it('asks before it discards a page of the next scan', async () => {
  await openCamera();
  await reviewPages(1);
  await pressButton(SAVE_AND_SCAN_NEXT);
  await pressButton('Capture page');
  await screen.findByRole('heading', { name: 'Page 2' });

  await pressButton('Close');

  expect(await screen.findByText('Discard this scan?')).toBeOnTheScreen();
});

it('keeps the pages when saving fails', async () => {
  const { services } = await openCamera();
  await reviewPages(2);
  jest
    .spyOn(services.files, 'writeBytes')
    .mockRejectedValueOnce(new Error('No space left on device'));

  await pressButton(SAVE_AND_SCAN_NEXT);

  await screen.findByText(/Saving failed/);
  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
});

it('offers no next scan beyond the starter allowance', async () => {
  await openCamera({ account: { plan: 'starter', starterUploadsUsed: 23 } });
  await reviewPages(1);
  await pressButton(SAVE_AND_SCAN_NEXT);

  await reviewPages(1);

  expect(await screen.findByText(/the last document of/)).toBeOnTheScreen();
  expect(screen.queryByText(SAVE_AND_SCAN_NEXT)).not.toBeOnTheScreen();
});
