import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../test/factories/accounts';
import { pressButton } from '../../test/formActions';
import { createMockServer } from '../../test/mockServer';
import { renderComponent } from '../../test/renderComponent';
import { QUERY_CACHE_STORAGE_KEY } from '../api/queryPersistence';
import { PlanSection } from '../screens/settings/PlanSection';

function renderStandardPlan() {
  return renderComponent(<PlanSection />, {
    account: { plan: 'standard', planAllowsRedirecting: true },
  });
}

async function activateRedirecting() {
  await pressButton('Activate');
  await pressButton('Activate redirecting');
}

async function closeAppWithCache() {
  const { services, unmount } = await renderStandardPlan();
  await waitFor(() =>
    expect(services.keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(
      'standard',
    ),
  );
  unmount();
  return services;
}

it('persists a change that directly precedes the unmount of the app', async () => {
  let queryClient!: QueryClient;
  function QueryClientConsumer() {
    queryClient = useQueryClient();
    return null;
  }
  const { services, unmount } = await renderComponent(<QueryClientConsumer />);
  // The write of the second value is throttled, so it runs after the unmount.
  queryClient.setQueryData(['example'], 'first value');
  queryClient.setQueryData(['example'], 'second value');

  unmount();

  await waitFor(() =>
    expect(services.keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(
      'second value',
    ),
  );
});

it('shows cached data after an offline restart', async () => {
  const services = await closeAppWithCache();
  services.connectivity.setConnected(false);

  await renderComponent(<PlanSection />, { services });

  expect(screen.getByText('Standard')).toBeOnTheScreen();
});

it('shows cached data before any request returns', async () => {
  const services = await closeAppWithCache();
  const server = createMockServer();
  server.hold('get', '/accounts');

  await renderComponent(<PlanSection />, { services, server });

  expect(screen.getByText('Standard')).toBeOnTheScreen();
});

it('fails an offline write at once and never sends it later', async () => {
  const { server, services } = await renderStandardPlan();
  await act(async () => services.connectivity.setConnected(false));

  await activateRedirecting();
  await screen.findByText("You're offline");
  await act(async () => services.connectivity.setConnected(true));

  expect(server.getRequests('post', '/account/redirecting')).toEqual([]);
});

it('reloads the plan and the permissions after a 403', async () => {
  const { server } = await renderStandardPlan();
  server.fail('post', '/account/redirecting', 403, 'plan_upgrade_required');
  server.respond('get', '/accounts', { items: [buildAccount()] });

  await activateRedirecting();
  await pressButton('Cancel');

  expect(await screen.findByText('Free')).toBeOnTheScreen();
});
