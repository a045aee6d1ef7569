import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';

import { ACCOUNT_ID, buildAccount } from '../../../test/factories/accounts';
import { getUploadRequests } from '../../../test/factories/uploads';
import { pressButton } from '../../../test/formActions';
import type { AppOptions } from '../../../test/prepareApp';
import { renderApp } from '../../../test/renderApp';

async function capturePages(pageCount: number, options: AppOptions = {}) {
  const app = await renderApp({ ...options, route: ['Scan'] });
  app.server.hold('post', '/documents');
  for (let index = 0; index < pageCount; index++) {
    await pressButton('Capture page');
  }

  async function saveScan() {
    await pressButton('Save');
    await waitFor(() => expect(getUploadRequests(app.server)).toHaveLength(1));
    const [{ title, file }] = getUploadRequests(app.server);
    const pdf = await PDFDocument.load(file);
    return {
      title,
      rotations: pdf.getPages().map(page => page.getRotation().angle),
    };
  }

  return { ...app, saveScan };
}

async function reviewPages(pageCount: number, options?: AppOptions) {
  const scan = await capturePages(pageCount, options);
  await pressButton('Review');
  return scan;
}

it('is ready for the next page after a capture', async () => {
  await capturePages(2);

  expect(screen.getByRole('heading', { name: 'Page 3' })).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  await capturePages(0);

  await pressButton('Turn the torch on');

  expect(
    screen.getByTestId('camera-view', { includeHiddenElements: true }),
  ).toHaveProp('isTorchOn', true);
});

it('shows an error when a capture fails', async () => {
  const { services } = await capturePages(0);
  services.imageCompressor.compressImage.mockRejectedValueOnce(
    new Error('Out of memory'),
  );

  await pressButton('Capture page');

  expect(
    await screen.findByText(/The page could not be captured/),
  ).toBeOnTheScreen();
});

it('offers no further page after the 30th', async () => {
  await capturePages(30);

  expect(await screen.findByText('30 of 30')).toBeOnTheScreen();
  expect(screen.queryByText('Add page')).not.toBeOnTheScreen();
});

it('saves all pages as one PDF under the typed name', async () => {
  const { user, saveScan } = await reviewPages(2);

  await user.paste(screen.getByLabelText('Name'), ' Household policy ');

  expect(await saveScan()).toEqual({
    title: 'Household policy',
    rotations: [0, 0],
  });
});

it('leaves the title to the server when no name is typed', async () => {
  const { saveScan } = await reviewPages(1);

  expect((await saveScan()).title).toBeUndefined();
});

it('saves a rotated page at the index that it was moved to', async () => {
  const { saveScan } = await reviewPages(3);
  await pressButton('Rotate page 1');

  fireEvent(
    screen.getByRole('button', { name: 'Enlarge page 1' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'moveLater' },
    },
  );

  expect((await saveScan()).rotations).toEqual([0, 90, 0]);
});

it('omits a deleted page', async () => {
  const { saveScan } = await reviewPages(2);
  await pressButton('Rotate page 2');

  await pressButton('Delete page 1');

  expect((await saveScan()).rotations).toEqual([90]);
});

it('restores a deleted page on Undo', async () => {
  const { saveScan } = await reviewPages(2);
  await pressButton('Rotate page 1');
  await pressButton('Delete page 1');

  await pressButton('Undo');

  expect((await saveScan()).rotations).toEqual([90, 0]);
});

it('disables Save when the last page is deleted', async () => {
  await reviewPages(1);

  await pressButton('Delete page 1');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('asks before leaving with unsaved pages', async () => {
  await capturePages(2);

  await pressButton('Close');

  expect(
    await screen.findByText('Your 2 pages have not been saved yet.'),
  ).toBeOnTheScreen();
});

it('keeps the pages when saving fails', async () => {
  const { saveScan, services } = await reviewPages(2);
  jest
    .spyOn(services.files, 'writeBytes')
    .mockRejectedValueOnce(new Error('No space left on device'));

  await pressButton('Save');

  expect(await screen.findByText(/Saving failed/)).toBeOnTheScreen();
  expect((await saveScan()).rotations).toEqual([0, 0]);
});

it('keeps the pages when the allowance runs out during the scan', async () => {
  const { server, saveScan } = await reviewPages(1, {
    account: { plan: 'starter', starterUploadsUsed: 24 },
  });
  server.respond('get', '/accounts', {
    items: [buildAccount({ plan: 'starter', starterUploadsUsed: 25 })],
  });

  await server.emitAccountEvent({
    type: 'account_changed',
    accountId: ACCOUNT_ID,
  });
  await waitFor(() =>
    expect(server.getRequests('get', '/accounts').length).toBeGreaterThan(1),
  );

  expect((await saveScan()).rotations).toEqual([0]);
});

it('shows the allowance message in place of the camera at 25 uploads', async () => {
  await capturePages(0, {
    account: { plan: 'starter', starterUploadsUsed: 25 },
  });

  expect(
    screen.getByText('Starter allowance used — upgrade in the web app'),
  ).toBeOnTheScreen();
});
