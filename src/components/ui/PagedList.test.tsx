import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createDeferred } from '../../../test/deferred';
import { ACCOUNT_ID } from '../../../test/factories/accounts';
import { buildDocument } from '../../../test/factories/documents';
import { createMockServer, type MockServer } from '../../../test/mockServer';
import { renderComponent } from '../../../test/renderComponent';
import { type DocumentPage, useDocuments } from '../../api/documents';
import { PagedList } from './PagedList';

/** Longer than the viewport, so that the list does not reach its end by itself. */
const FIRST_PAGE: DocumentPage = {
  items: Array.from({ length: 100 }, (_, index) =>
    buildDocument({ id: `letter-${index}` }),
  ),
  nextCursor: 'last-page',
};
const LAST_PAGE: DocumentPage = { items: [buildDocument()], nextCursor: null };

function DocumentList() {
  const query = useDocuments('postbox');
  return (
    query.data && (
      <>
        <Text>Rows: {query.data.length}</Text>
        <PagedList
          query={query}
          data={query.data}
          keyExtractor={document => document.id}
          renderItem={({ item }) => <Text>{item.id}</Text>}
        />
      </>
    )
  );
}

function respondWithPages(
  server: MockServer,
  firstPage: DocumentPage | Promise<DocumentPage> = FIRST_PAGE,
) {
  server.respond('get', '/documents', ({ query }) =>
    query.cursor ? LAST_PAGE : firstPage,
  );
}

async function renderFirstPage() {
  const server = createMockServer();
  respondWithPages(server);
  await renderComponent(<DocumentList />, { server });
  await screen.findByText('Rows: 100');
  return server;
}

function startRefetch(server: MockServer) {
  return server.emitAccountEvent({
    type: 'document_changed',
    accountId: ACCOUNT_ID,
  });
}

function scrollToEnd() {
  fireEvent(
    screen.UNSAFE_getByProps({ onEndReachedThreshold: 1 }),
    'endReached',
  );
}

it('loads the next page if the end is reached during a refetch', async () => {
  const server = await renderFirstPage();
  const refetchResponse = createDeferred<DocumentPage>();
  respondWithPages(server, refetchResponse.promise);
  await startRefetch(server);
  await screen.findByRole('progressbar');

  scrollToEnd();
  refetchResponse.resolve(FIRST_PAGE);

  expect(await screen.findByText('Rows: 101')).toBeOnTheScreen();
});

it('loads the next page if a refetch cancels its request', async () => {
  const server = await renderFirstPage();
  server.hold('get', '/documents');
  scrollToEnd();
  await waitFor(() =>
    expect(server.getRequests('get', '/documents')).toHaveLength(2),
  );
  respondWithPages(server);

  await startRefetch(server);

  expect(await screen.findByText('Rows: 101')).toBeOnTheScreen();
});
