import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import {
  ACCOUNT_ID,
  buildAccount,
  buildBusinessAccount,
} from '../../../test/factories/accounts';
import {
  acceptUploads,
  storeQueuedScan,
} from '../../../test/factories/uploads';
import { pressButton } from '../../../test/formActions';
import { createMockServer, type MockServer } from '../../../test/mockServer';
import { renderApp } from '../../../test/renderApp';
import type { QueuedUpload } from '../../store/uploadQueueSlice';

let server: MockServer;

async function renderQueuedScan(overrides?: Partial<QueuedUpload>) {
  const services = createTestServices();
  await storeQueuedScan(services, overrides);
  return renderApp({
    server,
    services,
    account: { plan: 'starter', starterUploadsUsed: 25 },
  });
}

async function renderRefusedScan() {
  server.fail('post', '/documents', 403, 'starter_allowance_used');
  const app = await renderQueuedScan();
  await screen.findByText('Starter allowance used — upgrade in the web app');
  acceptUploads(server);
  return app;
}

beforeEach(() => {
  server = createMockServer();
  server.respond('get', '/documents', { items: [], nextCursor: null });
});

it('shows the progress of the transfer', async () => {
  server.respond('post', '/documents', (_request, { onUploadProgress }) => {
    onUploadProgress?.({
      progress: 0.64,
      loaded: 64,
      bytes: 64,
      lengthComputable: true,
    });
    return new Promise(() => {});
  });

  await renderQueuedScan();

  expect(await screen.findByText('Uploading 64%')).toBeOnTheScreen();
});

it('shows a failed scan as queued while offline', async () => {
  server.fail('post', '/documents', 503, 'unavailable');
  const { services } = await renderQueuedScan();
  await screen.findByText('Failed');

  act(() => services.connectivity.setConnected(false));

  expect(
    await screen.findByText('Uploads when you are back online'),
  ).toBeOnTheScreen();
});

it('sends a refused scan on Retry', async () => {
  const { services } = await renderRefusedScan();

  await pressButton('Retry');

  await waitFor(() => expect(services.files.listPaths('uploads')).toEqual([]));
});

it('sends a refused scan automatically after an upgrade', async () => {
  const { services } = await renderRefusedScan();
  server.respond('get', '/accounts', {
    items: [buildAccount({ plan: 'standard' })],
  });

  await server.emitAccountEvent({
    type: 'account_changed',
    accountId: ACCOUNT_ID,
  });

  await waitFor(() => expect(services.files.listPaths('uploads')).toEqual([]));
});

it('shares a refused scan as a PDF', async () => {
  const { services } = await renderRefusedScan();

  await pressButton('Share');

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/^temporary\/.+\/Household policy\.pdf$/),
    'application/pdf',
  );
});

it('removes a scan and its files after a confirmation', async () => {
  const { services } = await renderRefusedScan();
  await pressButton('Remove');
  await screen.findByText(/exists only on this phone/);

  await pressButton('Remove');

  expect(services.files.listPaths('uploads')).toEqual([]);
});

it('still shows a scan for an account that the user has lost access to', async () => {
  server.fail('post', '/documents', 404, 'account_not_found');
  await renderQueuedScan({ accountId: 'revoked-account' });

  expect(
    await screen.findByText(/You no longer have access to the account/),
  ).toBeOnTheScreen();
});

it('lets an employee who has no account left share a queued scan', async () => {
  const services = createTestServices();
  await storeQueuedScan(services);
  server.fail('post', '/documents', 404, 'account_not_found');
  await renderApp({ server, services, accounts: [] });
  await waitFor(() =>
    expect(server.getRequests('post', '/documents')).toHaveLength(1),
  );

  await pressButton('Share');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

it('does not promise to withhold a scan whose response was lost', async () => {
  server.timeOut('post', '/documents');
  await renderQueuedScan({ failureCount: 8 });

  await pressButton('Remove');

  expect(
    await screen.findByText(/may already have reached your postbox/),
  ).toBeOnTheScreen();
});

it('shows a failure when a proxy keeps refusing the upload', async () => {
  server.respondAsProxy('post', '/documents', 413);

  await renderQueuedScan({ failureCount: 8 });

  expect(
    await screen.findByText(/The upload keeps being interrupted/),
  ).toBeOnTheScreen();
});

it('shows the load error, not a saved version, below a scan in a Postbox that never loaded', async () => {
  server.timeOut('get', '/documents');

  await renderRefusedScan();

  expect(await screen.findByText('This is taking too long')).toBeOnTheScreen();
  expect(screen.getByText('Household policy')).toBeOnTheScreen();
  expect(screen.queryByText(/You see the saved version/)).not.toBeOnTheScreen();
});

it('shows an upload that another account refused in the account switcher', async () => {
  const services = createTestServices();
  await storeQueuedScan(services);
  server.fail('post', '/documents', 415, 'unsupported_type');
  await renderApp({
    server,
    services,
    accounts: [buildBusinessAccount(), buildAccount()],
  });

  await pressButton(/in another account: 1 upload failed/);

  expect(
    await screen.findByRole('radio', { name: /Private.*1 upload failed/s }),
  ).toBeOnTheScreen();
});
