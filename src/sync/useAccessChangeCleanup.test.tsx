import { screen, waitFor } from '@testing-library/react-native';
import { JPEG_BYTES } from '../../test/createTestServices';
import { createDocumentServer } from '../../test/documentServer';
import {
  buildAssignedAccount,
  BUSINESS_ACCOUNT_ID,
} from '../../test/factories/accounts';
import { buildDocument, DOCUMENT_ID } from '../../test/factories/documents';
import { fillFields, pressButton } from '../../test/formActions';
import type { MockServer } from '../../test/mockServer';
import { renderApp } from '../../test/renderApp';
import { QUERY_CACHE_STORAGE_KEY } from '../api/queryPersistence';

const TITLE = 'Payslip December';
const FILE_PATH = `offline/${BUSINESS_ACCOUNT_ID}/page.jpg` as const;
const CHANGED_ACCOUNT = { ...buildAssignedAccount(), visibilityVersion: 1 };

/** Opens a document, and waits until the device has stored it. */
async function renderDocument() {
  const server = createDocumentServer({
    documents: [buildDocument({ title: TITLE })],
  });
  const context = await renderApp({
    server,
    accounts: [buildAssignedAccount()],
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  const readCache = () =>
    context.services.keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY);
  await waitFor(() => expect(readCache()).toContain('"history"'));
  await context.services.files.writeBytes(FILE_PATH, JPEG_BYTES);
  return { ...context, readCache };
}

function hideDocument(server: MockServer) {
  server.respond('get', '/documents', { items: [], nextCursor: null });
  server.fail('get', '/documents/{document_id}', 404, 'not_found');
}

async function changeVisibility(server: MockServer) {
  server.respond('get', '/accounts', { items: [CHANGED_ACCOUNT] });
  await server.emitAccountEvent({
    type: 'account_changed',
    accountId: BUSINESS_ACCOUNT_ID,
  });
}

it('erases an open document that the user may no longer see', async () => {
  const { server, readCache } = await renderDocument();
  hideDocument(server);

  await changeVisibility(server);

  await waitFor(() => expect(readCache()).not.toContain(TITLE));
  expect(screen.queryByText(TITLE)).toBeNull();
});

it('erases the cached files of the account', async () => {
  const { server, services } = await renderDocument();

  await changeVisibility(server);

  await waitFor(async () =>
    expect(await services.files.hasFile(FILE_PATH)).toBe(false),
  );
});

it('erases a closed document at the next start after a change while the app was closed', async () => {
  const { server, services, readCache, unmount } = await renderDocument();
  await pressButton('Back');
  unmount();
  hideDocument(server);
  server.respond('get', '/accounts', { items: [CHANGED_ACCOUNT] });

  await renderApp({ server, services, accounts: [CHANGED_ACCOUNT] });

  await waitFor(() => expect(readCache()).not.toContain(TITLE));
});

it('keeps a typed comment on a document that stays visible', async () => {
  const { server, services } = await renderDocument();
  await fillFields({ 'Write a comment': 'Checked' });

  await changeVisibility(server);

  await waitFor(async () =>
    expect(await services.files.hasFile(FILE_PATH)).toBe(false),
  );
  expect(screen.getByDisplayValue('Checked')).toBeOnTheScreen();
});
