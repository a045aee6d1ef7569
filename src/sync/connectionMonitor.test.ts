import { onlineManager } from '@tanstack/react-query';
import { createTestServices } from '../../test/createTestServices';
import { createMockServer } from '../../test/mockServer';
import { ApiError } from '../api/ApiError';
import { createConnectionMonitor } from './connectionMonitor';

function startMonitor() {
  const server = createMockServer();
  const services = createTestServices();
  const monitor = createConnectionMonitor(services);
  return {
    server,
    services,
    monitor,
    stopMonitoring: monitor.startMonitoring(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('goes offline when the device loses its network', () => {
  startMonitor().services.connectivity.setConnected(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('goes offline when a request cannot reach the server', () => {
  startMonitor().monitor.reportError(new ApiError('offline'));

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays online after an error response', () => {
  startMonitor().monitor.reportError(new ApiError('internal_error', 500));

  expect(onlineManager.isOnline()).toBe(true);
});

it('recovers once the health check succeeds', async () => {
  const { server, monitor } = startMonitor();
  server.disconnect('get', '/health');
  monitor.reportError(new ApiError('offline'));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onlineManager.isOnline()).toBe(false);

  server.respond('get', '/health');
  await jest.advanceTimersByTimeAsync(3000);

  expect(onlineManager.isOnline()).toBe(true);
});

it('stays offline while a captive portal answers the health check', async () => {
  const { server, monitor } = startMonitor();
  server.respondAsProxy('get', '/health', 200);

  monitor.reportError(new ApiError('offline'));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onlineManager.isOnline()).toBe(false);
});

it('recovers when a request succeeds while the health check is pending', async () => {
  const { server, monitor } = startMonitor();
  server.hold('get', '/health');
  monitor.reportError(new ApiError('offline'));
  await jest.advanceTimersByTimeAsync(3000);

  monitor.reportSuccess();
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(true);
});

it('stays online after a timeout if the health check succeeds', async () => {
  startMonitor().monitor.reportError(new ApiError('timeout'));
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(true);
});

it('goes offline after a timeout if the health check times out too', async () => {
  const { server, monitor } = startMonitor();
  server.timeOut('get', '/health');

  monitor.reportError(new ApiError('timeout'));
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays offline while the network is down', async () => {
  const { server, services } = startMonitor();
  server.setNetworkAvailable(false);

  services.connectivity.setConnected(false);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onlineManager.isOnline()).toBe(false);
});

it('goes online when the server responds although the device reports no network', async () => {
  startMonitor().services.connectivity.setConnected(false);

  await jest.advanceTimersByTimeAsync(3000);

  expect(onlineManager.isOnline()).toBe(true);
});

it('stays online when the device repeats its stale state', async () => {
  const { services } = startMonitor();
  services.connectivity.setConnected(false);
  await jest.advanceTimersByTimeAsync(3000);

  services.connectivity.setConnected(false);

  expect(onlineManager.isOnline()).toBe(true);
});

it('allows a request at once if the state of the device is stale', async () => {
  const { services, monitor } = startMonitor();
  services.connectivity.setConnected(false);

  expect(await monitor.confirmNetwork()).toBe(true);
});

it('refuses a request while the network is down', async () => {
  const { server, services, monitor } = startMonitor();
  server.setNetworkAvailable(false);
  services.connectivity.setConnected(false);

  expect(await monitor.confirmNetwork()).toBe(false);
});

it('checks the server as soon as the network returns', async () => {
  const { services, monitor } = startMonitor();
  monitor.reportError(new ApiError('offline'));
  services.connectivity.setConnected(false);

  services.connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(true);
});

it('sends no health check after it is stopped', async () => {
  const { server, monitor, stopMonitoring } = startMonitor();
  monitor.reportError(new ApiError('offline'));

  stopMonitoring();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(server.getRequests('get', '/health')).toEqual([]);
});
