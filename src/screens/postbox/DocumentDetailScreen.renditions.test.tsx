import { screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildDocument, DOCUMENT_ID } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import type { DocumentDetail } from '../../api/documents';

async function renderDetail(overrides: Partial<DocumentDetail>) {
  const context = await renderApp({
    server: createDocumentServer({ documents: [buildDocument(overrides)] }),
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  await screen.findByRole('button', { name: 'Page 1 of 3' });
  return context;
}

it('caches a replaced PDF under the path of its version', async () => {
  await renderDetail({ renditionVersion: 2 });

  await pressButton('Show full screen');

  expect(await screen.findByTestId('pdf-view')).toHaveProp(
    'uri',
    expect.stringMatching(/_documents_document-1_pdf_v2\.pdf$/),
  );
});

it('shares the clean PDF of a camera scan', async () => {
  const { services } = await renderDetail({
    sharedFile: {
      isOriginal: false,
      fileName: 'Lease.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 180_000,
    },
  });

  await pressButton('Share');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  expect(services.files.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: expect.stringMatching(/\/documents\/document-1\/pdf$/),
    }),
  );
});
