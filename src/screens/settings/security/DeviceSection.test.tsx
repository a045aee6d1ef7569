import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import type { DeviceSession } from '../../../api/sessions';
import type { MockServer } from '../../../../test/mockServer';

const THIS_PHONE: DeviceSession = {
  id: 'session-1',
  kind: 'app',
  deviceName: 'iPhone',
  browserName: null,
  lastUsedAt: '2027-01-08T09:00:00Z',
  isCurrent: true,
};
const BROWSER: DeviceSession = {
  ...THIS_PHONE,
  id: 'session-2',
  kind: 'web',
  deviceName: 'Windows',
  browserName: 'Firefox',
  isCurrent: false,
};

async function renderSecurity(setUpServer: (server: MockServer) => void) {
  const context = await renderApp({ route: ['Tabs', { screen: 'Settings' }] });
  setUpServer(context.server);
  await pressButton('Security');
  return context;
}

async function renderDevices(otherSession = BROWSER) {
  const context = await renderSecurity(server =>
    server.respond('get', '/me/sessions', {
      items: [THIS_PHONE, otherSession],
    }),
  );
  await screen.findByText('Last used 08.01.2027');
  context.server.respond('get', '/me/sessions', { items: [THIS_PHONE] });
  return context;
}

it('offers no sign-out for this phone', async () => {
  await renderSecurity(server =>
    server.respond('get', '/me/sessions', { items: [THIS_PHONE] }),
  );

  await screen.findByText('Active now');
  expect(screen.queryByRole('button', { name: /Sign out/ })).toBeNull();
});

it('names a session without a device name by its kind', async () => {
  await renderDevices({
    ...BROWSER,
    kind: 'app',
    deviceName: null,
    browserName: null,
  });

  expect(screen.getByText('Couvert app')).toBeOnTheScreen();
});

it('removes a device that is signed out', async () => {
  const { server } = await renderDevices();
  server.respond('delete', '/me/sessions/{session_id}');

  await pressButton('Sign out, Firefox on Windows');

  await screen.findByText('Device signed out');
  expect(screen.queryByText('Firefox on Windows')).toBeNull();
  expect(
    server.getRequests('delete', '/me/sessions/{session_id}'),
  ).toMatchObject([{ path: '/me/sessions/session-2' }]);
});

it('keeps a device whose sign-out failed', async () => {
  const { server } = await renderDevices();
  server.fail('delete', '/me/sessions/{session_id}', 500, 'internal_error');

  await pressButton('Sign out, Firefox on Windows');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByText('Firefox on Windows')).toBeOnTheScreen();
});

it('signs out all other devices after a confirmation', async () => {
  const { server } = await renderDevices();
  server.respond('delete', '/me/sessions');

  await pressButton('Sign out all other devices');
  await pressButton('Sign out devices');

  await screen.findByText('Other devices signed out');
  expect(screen.queryByText('Firefox on Windows')).toBeNull();
});

it('drops the other devices after a password change', async () => {
  const { server } = await renderDevices();
  server.respond('put', '/me/password');
  await pressButton('Change password');
  await fillFields({
    'Current password': 'old password',
    'New password': 'new password',
  });

  await pressButton('Save');

  await screen.findByText('Active now');
  expect(screen.queryByText('Firefox on Windows')).toBeNull();
});

it('loads the list again after an error', async () => {
  const { server } = await renderSecurity(mockServer =>
    mockServer.fail('get', '/me/sessions', 500, 'internal_error'),
  );
  await screen.findByText(/Something went wrong/);
  server.respond('get', '/me/sessions', { items: [THIS_PHONE] });

  await pressButton('Try again');

  expect(await screen.findByText('Active now')).toBeOnTheScreen();
});
