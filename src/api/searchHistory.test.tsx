import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createDeferred } from '../../test/deferred';
import { createMockServer } from '../../test/mockServer';
import { renderComponent } from '../../test/renderComponent';
import {
  type RecentSearch,
  useRecentSearches,
  useRecordSearch,
} from './searchHistory';

const SEARCH: RecentSearch = { id: 'search-1', query: 'premium', filters: {} };

function SearchCount() {
  const { data: searches } = useRecentSearches();
  const { mutate: recordSearch } = useRecordSearch();
  return (
    <Text
      role="button"
      onPress={() => recordSearch({ query: 'premium', filters: {} })}
    >
      Searches: {searches?.length}
    </Text>
  );
}

it('shows a search that is recorded while the history first loads', async () => {
  const server = createMockServer();
  const firstResponse = createDeferred<{ items: RecentSearch[] }>();
  server.respond('get', '/recent-searches', () => firstResponse.promise);
  const { user } = await renderComponent(<SearchCount />, { server });
  await waitFor(() =>
    expect(server.getRequests('get', '/recent-searches')).toHaveLength(1),
  );
  server.respond('post', '/recent-searches');
  server.respond('get', '/recent-searches', { items: [SEARCH] });

  await user.press(screen.getByRole('button'));
  await waitFor(() =>
    expect(server.getRequests('post', '/recent-searches')).toHaveLength(1),
  );
  firstResponse.resolve({ items: [] });

  expect(await screen.findByText('Searches: 1')).toBeOnTheScreen();
});
