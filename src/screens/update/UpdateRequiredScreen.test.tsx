import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from '../../../test/createTestServices';
import {
  acceptUploads,
  getUploadRequests,
  storeQueuedScan,
} from '../../../test/factories/uploads';
import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderApp } from '../../../test/renderApp';

const TITLE = 'Please update Couvert';

/** Starts the app with a queued scan, which the server refuses for the app's version. */
async function startOutdatedApp() {
  const services = createTestServices();
  await storeQueuedScan(services, {
    errorCode: 'unexpected',
    nextAttemptAt: null,
  });
  const server = createMockServer();
  server.fail('post', '/documents', 503, 'app_update_required');
  const app = await renderApp({ services, server });
  await pressButton('Retry');
  await screen.findByRole('heading', { name: TITLE });
  return app;
}

it('opens the store of the platform', async () => {
  const { services } = await startOutdatedApp();

  await pressButton(
    Platform.OS === 'ios' ? 'Open the App Store' : 'Open Google Play',
  );

  expect(services.links.openInBrowser).toHaveBeenCalledWith(
    expect.stringContaining(`/web/store/${Platform.OS}`),
  );
});

it('sends the queued scan after the update', async () => {
  const { services, unmount } = await startOutdatedApp();
  await unmount();
  const server = createMockServer();
  acceptUploads(server);

  await renderApp({ services, server });

  await waitFor(() =>
    expect(getUploadRequests(server)).toMatchObject([{ clientId: 'client-1' }]),
  );
});

it('returns to the app if the server accepts the version again', async () => {
  const { server } = await startOutdatedApp();
  acceptUploads(server);

  await pressButton('Try again');

  await waitFor(() => expect(getUploadRequests(server)).toHaveLength(2));
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('asks for the update before sign-in too', async () => {
  const server = createMockServer();
  server.fail('post', '/auth/sign-in', 503, 'app_update_required');
  const { user } = await renderApp({ server, signedIn: false });
  await pressButton('Sign in');
  await user.paste(await screen.findByLabelText('E-mail'), 'anna@example.ch');
  await user.paste(screen.getByLabelText('Password'), 'a long password');

  await pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: TITLE })).toBeOnTheScreen();
});
