import { waitFor } from '@testing-library/react-native';
import { ACCOUNT_ID } from './factories/accounts';
import type { MockServer } from './mockServer';

/**
 * Emits an event and waits for its one request. The app handles batches of events in order, so it
 * has then finished all earlier batches.
 */
export async function waitForLiveUpdates(server: MockServer) {
  const countRequests = () => server.getRequests('get', '/accounts').length;
  const earlierCount = countRequests();
  await server.emitAccountEvent({
    type: 'account_changed',
    accountId: ACCOUNT_ID,
  });
  await waitFor(() => expect(countRequests()).toBe(earlierCount + 1));
}
