import { screen, waitFor } from '@testing-library/react-native';

import type { TestServices } from '../../../test/createTestServices';
import { createDocumentServer } from '../../../test/documentServer';
import { buildDocument, DOCUMENT_ID } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import { QUERY_CACHE_STORAGE_KEY } from '../../api/queryPersistence';

/** Opens a document that no cached list holds, and closes the app. */
async function openOldDocument() {
  const document = buildDocument({
    title: 'Lease 2019',
    fileName: 'Lease 2019.docx',
    status: 'archived',
    isUnread: false,
  });
  const server = createDocumentServer();
  server.respond('get', '/documents/{document_id}', document);
  const { services, unmount } = await renderApp({
    server,
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  await screen.findByRole('button', { name: 'Page 1 of 3' });
  await waitFor(() =>
    expect(services.keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(
      'Lease 2019',
    ),
  );
  unmount();
  return services;
}

function openArchiveOffline(services: TestServices) {
  services.connectivity.setConnected(false);
  return renderApp({ services, route: ['Tabs', { screen: 'Archive' }] });
}

it('lists and opens a document that is on the phone', async () => {
  await openArchiveOffline(await openOldDocument());
  await screen.findByRole('heading', { name: 'On this phone' });

  await pressButton(/Lease 2019/);

  expect(
    await screen.findByRole('button', { name: 'Page 1 of 3' }),
  ).toBeOnTheScreen();
});

it('shares the cached PDF', async () => {
  const { services } = await openArchiveOffline(await openOldDocument());
  await pressButton(/Lease 2019/);

  await pressButton(/^Share/);

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [[path]] = services.sharing.shareFile.mock.calls;
  expect(path).toMatch(/\/Lease 2019\.pdf$/);
  expect(await services.files.readText(path)).toContain(
    '/documents/document-1/pdf',
  );
});

it('omits a document whose file the operating system has purged', async () => {
  const services = await openOldDocument();
  await services.files.deletePath('offline');

  await openArchiveOffline(services);

  expect(
    await screen.findByText(/This is not saved on your phone yet/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Lease 2019')).not.toBeOnTheScreen();
});
