import { screen, waitFor, within } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import {
  ACCOUNT_ID,
  buildAccount,
  buildBusinessAccount,
  BUSINESS_ACCOUNT_ID,
} from '../../../test/factories/accounts';
import {
  acceptUploads,
  getUploadRequests,
} from '../../../test/factories/uploads';
import { pressButton } from '../../../test/formActions';
import { mockHardwareBack } from '../../../test/hardwareBack';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import { shareFiles } from '../../../test/shareFiles';
import { navigationRef } from '../../navigation/navigationRef';

/** Starts the app by a share of `fileNames`. */
async function renderShare(fileNames: string[], options?: RenderAppOptions) {
  const services = createTestServices();
  await shareFiles(services, ...fileNames);
  const context = await renderApp({ ...options, services });
  acceptUploads(context.server);
  return context;
}

function getUploadAccountIds({
  server,
}: Awaited<ReturnType<typeof renderShare>>) {
  return server
    .getRequests('post', '/documents')
    .map(request => request.accountId);
}

it('uploads the files of a cold start, and opens no picker', async () => {
  const { server, services } = await renderShare(['Rent.pdf', 'Dentist.jpg']);

  await pressButton('Save 2 files');

  await waitFor(() =>
    expect(getUploadRequests(server)).toMatchObject([
      { fileName: 'Rent.pdf' },
      { fileName: 'Dentist.jpg' },
    ]),
  );
  expect(services.pickers.pickFiles).not.toHaveBeenCalled();
});

it('offers no file again after Save', async () => {
  const { services } = await renderShare(['Rent.pdf', 'Receipts.zip']);

  await pressButton('Save 1 file');

  await screen.findByText('Document saved');
  expect(services.files.listPaths('shared')).toEqual([]);
});

it('offers no file again after Discard', async () => {
  const { services } = await renderShare(['Rent.pdf']);
  await screen.findByText('Rent.pdf');

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(services.files.listPaths('shared')).toEqual([]));
});

it('offers no removed file again', async () => {
  const { services } = await renderShare(['Rent.pdf']);

  await pressButton('Remove Rent.pdf');

  await waitFor(() => expect(services.files.listPaths('shared')).toEqual([]));
});

it.each([
  ['Receipts.zip', 'This file type is not supported'],
  ['Cloud.pdf', 'Could not be read. Download it to this phone first.'],
])('refuses %s by name', async (fileName, expectedReason) => {
  await renderShare([fileName]);

  expect(
    within(await screen.findByLabelText(fileName)).getByText(expectedReason),
  ).toBeOnTheScreen();
});

it('adds a second share to the open selection', async () => {
  const { services } = await renderShare(['Rent.pdf']);
  await screen.findByText('Rent.pdf');

  await shareFiles(services, 'Dentist.jpg');

  expect(await screen.findByText('Save 2 files')).toBeOnTheScreen();
});

it('uploads to the account that the user chooses', async () => {
  const business = buildBusinessAccount();
  const context = await renderShare(['Rent.pdf'], {
    accounts: [buildAccount(), business],
  });

  await pressButton(/^Save to/);
  await context.user.press(
    await screen.findByRole('radio', { name: new RegExp(business.name) }),
  );
  await pressButton('Save 1 file');

  await waitFor(() =>
    expect(getUploadAccountIds(context)).toEqual([BUSINESS_ACCOUNT_ID]),
  );
});

it('preselects another account if the active one is read-only', async () => {
  const context = await renderShare(['Rent.pdf'], {
    accounts: [buildBusinessAccount({ permissions: [] }), buildAccount()],
  });

  await pressButton('Save 1 file');

  await waitFor(() =>
    expect(getUploadAccountIds(context)).toEqual([ACCOUNT_ID]),
  );
});

it('cannot save if every account is read-only', async () => {
  await renderShare(['Rent.pdf'], { account: { permissions: [] } });

  expect(
    await screen.findByRole('button', { name: 'Save 1 file' }),
  ).toBeDisabled();
  expect(screen.getByText(/read-only access/)).toBeOnTheScreen();
});

it('cannot save to an account whose starter allowance is used', async () => {
  await renderShare(['Rent.pdf'], {
    account: {
      plan: 'starter',
      starterUploadsUsed: 25,
      starterUploadLimit: 25,
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Save 1 file' }),
  ).toBeDisabled();
  expect(screen.getByText(/Starter allowance used/)).toBeOnTheScreen();
});

it('returns to the screen that the share interrupted', async () => {
  const { services, server } = await renderApp({
    route: ['CreateBusinessAccount'],
  });
  acceptUploads(server);
  await shareFiles(services, 'Rent.pdf');

  await pressButton('Save 1 file');

  await screen.findByText('Document saved');
  expect(navigationRef.getCurrentRoute()?.name).toBe('CreateBusinessAccount');
});

it('closes a sheet that would cover the shared files', async () => {
  const { services } = await renderApp();
  await pressButton('Add');
  await screen.findByText(/Paper letters/);

  await shareFiles(services, 'Rent.pdf');

  expect(
    await screen.findByRole('button', { name: 'Save 1 file' }),
  ).toBeOnTheScreen();
});

it('turns the camera off while the shared files cover it', async () => {
  const { services } = await renderApp({ route: ['Scan'] });
  await screen.findByTestId('camera-view', { includeHiddenElements: true });

  await shareFiles(services, 'Rent.pdf');

  await screen.findByText('Rent.pdf');
  expect(
    screen.queryByTestId('camera-view', { includeHiddenElements: true }),
  ).toBeNull();
});

it('gets the Android back button from a scan review that it covers', async () => {
  const pressBack = mockHardwareBack();
  const { services } = await renderApp({ route: ['Scan'] });
  await pressButton('Capture page');
  await pressButton('Review');
  await shareFiles(services, 'Rent.pdf');
  await screen.findByText('Rent.pdf');

  await pressBack();

  expect(
    await screen.findByRole('button', { name: 'Discard' }),
  ).toBeOnTheScreen();
});

it('keeps the files of a signed-out start until the sign-in', async () => {
  const { services, unmount } = await renderShare(['Rent.pdf'], {
    signedIn: false,
  });
  await screen.findByText('Sign in to add the shared file.');
  unmount();

  await renderApp({ services });

  expect(await screen.findByText('Rent.pdf')).toBeOnTheScreen();
});

it('keeps the files when the session turns out to be expired', async () => {
  const { services, server } = await renderShare(['Rent.pdf']);
  await screen.findByText('Rent.pdf');
  server.fail('get', '/accounts', 401, 'unauthenticated');

  await server.emitAccountEvent({
    type: 'account_changed',
    accountId: ACCOUNT_ID,
  });

  await screen.findByText('Sign in to add the shared file.');
  expect(services.files.listPaths('shared')).toHaveLength(2);
});
