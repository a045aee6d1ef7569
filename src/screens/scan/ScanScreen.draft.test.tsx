import { screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';

import {
  createTestServices,
  type TestServices,
} from '../../../test/createTestServices';
import {
  ACCOUNT_ID,
  buildAccount,
  buildBusinessAccount,
} from '../../../test/factories/accounts';
import {
  acceptUploads,
  getUploadRequests,
} from '../../../test/factories/uploads';
import { fillFields, pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';

let services: TestServices;

async function startApp(options: RenderAppOptions = {}) {
  await services.files.deletePath('temporary');
  const server = createMockServer();
  server.respond('get', '/documents', { items: [], nextCursor: null });
  server.respond('post', '/auth/sign-out');
  acceptUploads(server);
  return renderApp({ services, server, ...options });
}

async function captureTwoPages() {
  const app = await startApp({ route: ['Scan'] });
  await pressButton('Capture page');
  await pressButton('Capture page');
  await screen.findByRole('heading', { name: 'Page 3' });
  return app;
}

async function restartWithDraft(options?: RenderAppOptions) {
  (await captureTwoPages()).unmount();
  return startApp(options);
}

beforeEach(() => {
  services = createTestServices();
});

it('sends a draft with its name and rotations after a restart', async () => {
  const { unmount } = await captureTwoPages();
  await pressButton('Review');
  await pressButton('Rotate page 2');
  await fillFields({ Name: 'Household policy' });
  unmount();
  const { server } = await startApp();

  await pressButton('Continue');
  await pressButton('Save');

  await waitFor(() => expect(services.files.listPaths('uploads')).toEqual([]));
  const [{ title, file }] = getUploadRequests(server);
  const pages = (await PDFDocument.load(file)).getPages();
  expect(title).toBe('Household policy');
  expect(pages.map(page => page.getRotation().angle)).toEqual([0, 90]);
});

it('offers the draft again after the session has expired', async () => {
  const { server, unmount } = await captureTwoPages();
  server.fail('get', '/accounts', 401, 'unauthenticated');
  await server.emitAccountEvent({
    type: 'account_changed',
    accountId: ACCOUNT_ID,
  });
  await screen.findByRole('button', { name: 'Sign in' });
  unmount();

  await startApp();

  expect(
    await screen.findByText('2 pages, only on this phone'),
  ).toBeOnTheScreen();
});

it('resumes the draft from Scan, also with the allowance used', async () => {
  await restartWithDraft({
    route: ['Scan'],
    account: { plan: 'starter', starterUploadsUsed: 25 },
  });

  expect(await screen.findByText('2 of 30')).toBeOnTheScreen();
});

it.each([
  ['another user', { profile: { id: 'user-2' } }],
  ['another account', { accounts: [buildBusinessAccount(), buildAccount()] }],
])('starts an empty scan for %s', async (_subject, options) => {
  await restartWithDraft({ ...options, route: ['Scan'] });

  expect(
    await screen.findByRole('heading', { name: 'Page 1' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByText('Unfinished scan', { includeHiddenElements: true }),
  ).toBeNull();
});

it('deletes the pages when the user discards the scan', async () => {
  await captureTwoPages();
  await pressButton('Close');

  await pressButton('Discard');

  await waitFor(() => expect(services.files.listPaths('uploads')).toEqual([]));
  expect(screen.queryByText('Unfinished scan')).not.toBeOnTheScreen();
});

it('deletes a draft without pages when the screen closes', async () => {
  await startApp({ route: ['Scan'] });
  await pressButton('Capture page');
  await pressButton('Review');
  await pressButton('Delete page 1');

  await pressButton('Back');
  await pressButton('Close');

  await waitFor(() => expect(services.files.listPaths('uploads')).toEqual([]));
});

it('deletes the draft on sign-out, after a warning', async () => {
  await restartWithDraft({ activeAccountId: null });
  await pressButton('Sign out');

  await pressButton('Delete and sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(services.files.listPaths('uploads')).toEqual([]);
});

it('lets a revoked employee share the draft', async () => {
  await restartWithDraft({ accounts: [] });

  await pressButton('Share');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/Scan .+\.pdf$/),
      'application/pdf',
    ),
  );
});
