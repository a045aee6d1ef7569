import { screen, waitFor } from '@testing-library/react-native';

import openApi from '../../server/openapi.json';
import { createDeferred } from '../../test/deferred';
import { createDocumentServer } from '../../test/documentServer';
import { ACCOUNT_ID } from '../../test/factories/accounts';
import { buildDocument, buildSearchHit } from '../../test/factories/documents';
import { waitForLiveUpdates } from '../../test/liveUpdates';
import type { MockServer } from '../../test/mockServer';
import { emitSocketEvent } from '../../test/mockSocket';
import { renderApp } from '../../test/renderApp';
import type { DocumentPage } from './documents';
import type { ApiPath } from './types';

const PAGE_COUNT = 4;

function buildLetter(index: number) {
  return buildDocument({
    id: `letter-${index}`,
    title: `Letter ${index}`,
    receivedAt: `2026-01-09T07:${59 - index}:00Z`,
  });
}

/** Returns the page at `cursor`, which has one of `items`. */
function getPage<Item>(items: Item[], cursor: unknown = 0) {
  const index = Number(cursor);
  return {
    items: items.slice(index, index + 1),
    nextCursor: index + 1 < items.length ? String(index + 1) : null,
  };
}

async function renderLoadedPages() {
  const letters = Array.from({ length: PAGE_COUNT }, (_, index) =>
    buildLetter(index),
  );
  const server = createDocumentServer({ documents: letters });
  server.respond('get', '/documents', ({ query }) =>
    getPage(letters, query.cursor),
  );
  server.respond('post', '/search', ({ body }) =>
    getPage(
      letters.map(letter => buildSearchHit(letter)),
      (body as { cursor?: string }).cursor,
    ),
  );
  server.respond('get', '/documents/unread-count', () => ({
    assignedCount: null,
    count: letters.filter(letter => letter.isUnread).length,
  }));
  const context = await renderApp({ server });
  await screen.findByText('Letter 3');
  return { ...context, letters };
}

function emitDocumentEvent(server: MockServer, resourceId: string) {
  return server.emitAccountEvent({
    type: 'document_changed',
    accountId: ACCOUNT_ID,
    resourceId,
  });
}

/** The upcoming dates are refetched by a timer of their own, not for each event. */
function countReads(server: MockServer) {
  const paths = Object.keys(openApi.paths).filter(
    path => path !== '/me/upcoming-dates',
  ) as ApiPath<'get'>[];
  return [
    ...paths.flatMap(path => server.getRequests('get', path)),
    ...server.getRequests('post', '/search'),
  ].length;
}

it('sends two requests for an event, with four pages of a list and of a search loaded', async () => {
  const { server, user, letters } = await renderLoadedPages();
  await user.press(screen.getByRole('tab', { name: 'Archive' }));
  await user.paste(await screen.findByRole('searchbox'), 'letter');
  await screen.findByText('4 results');
  const earlierRequestCount = countReads(server);
  letters[2] = { ...letters[2], title: 'Renamed' };

  await emitDocumentEvent(server, 'letter-2');
  await screen.findByText('Renamed');
  await waitForLiveUpdates(server);

  // The document and the unread count, and the request of `waitForLiveUpdates`.
  expect(countReads(server) - earlierRequestCount).toBe(2 + 1);
});

it('updates the unread dot and the unread count', async () => {
  const { server, letters } = await renderLoadedPages();
  letters[1] = { ...letters[1], isUnread: true };

  await emitDocumentEvent(server, 'letter-1');

  expect(
    await screen.findByRole('button', { name: /^Unread.*Letter 1/ }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('tab', { name: /1 unread/ }),
  ).toBeOnTheScreen();
});

it('removes the row of a document that no longer exists', async () => {
  const { server } = await renderLoadedPages();
  server.fail('get', '/documents/{document_id}', 404, 'document_not_found');

  await emitDocumentEvent(server, 'letter-1');

  await waitFor(() =>
    expect(screen.queryByText('Letter 1')).not.toBeOnTheScreen(),
  );
});

it('refetches the list if the document cannot be read', async () => {
  const { server, letters } = await renderLoadedPages();
  server.fail('get', '/documents/{document_id}', 500, 'internal_error');
  letters[1] = { ...letters[1], title: 'Renamed' };

  await emitDocumentEvent(server, 'letter-1');

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

it('refetches the list in place of more than ten documents', async () => {
  const { server, letters } = await renderLoadedPages();
  letters[1] = { ...letters[1], title: 'Renamed' };

  for (let index = 0; index < 11; index++) {
    emitSocketEvent('account_event', {
      type: 'document_changed',
      accountId: ACCOUNT_ID,
      resourceId: `letter-${index}`,
    });
  }
  await screen.findByText('Renamed');

  expect(server.getRequests('get', '/documents/{document_id}')).toEqual([]);
});

it('refetches every page after a reconnection', async () => {
  const { letters } = await renderLoadedPages();
  letters[3] = { ...letters[3], title: 'Renamed' };

  emitSocketEvent('connect');

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

it('keeps a change that arrives while the next page loads', async () => {
  const server = createDocumentServer({
    documents: [{ ...buildLetter(0), title: 'Renamed' }],
  });
  const nextPage = createDeferred<DocumentPage>();
  server.respond('get', '/documents', ({ query }) =>
    query.cursor
      ? nextPage.promise
      : { items: [buildLetter(0)], nextCursor: '1' },
  );
  await renderApp({ server });
  await waitFor(() =>
    expect(server.getRequests('get', '/documents').at(-1)?.query.cursor).toBe(
      '1',
    ),
  );
  emitSocketEvent('account_event', {
    type: 'account_changed',
    accountId: ACCOUNT_ID,
  });
  await emitDocumentEvent(server, 'letter-0');
  await waitFor(() =>
    expect(server.getRequests('get', '/accounts')).toHaveLength(2),
  );

  nextPage.resolve({ items: [buildLetter(1)], nextCursor: null });
  await screen.findByText('Letter 1');

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});
