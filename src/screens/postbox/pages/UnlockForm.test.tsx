import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../../test/documentServer';
import {
  buildDocument,
  DOCUMENT_ID,
} from '../../../../test/factories/documents';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import type { DocumentDetail } from '../../../api/documents';

const UNLOCK_PATH = '/documents/{document_id}/unlock';

function renderLockedDocument(overrides: Partial<DocumentDetail> = {}) {
  const document = buildDocument({
    extractionStatus: 'password_protected',
    hasViewerPdf: false,
    ...overrides,
  });
  return renderApp({
    server: createDocumentServer({ documents: [document] }),
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
}

it('shows the pages once the password is accepted', async () => {
  const { server } = await renderLockedDocument();
  await fillFields({ 'Document password': ' 1988' });
  server.respond('post', UNLOCK_PATH);
  server.respond('get', '/documents/{document_id}', buildDocument());

  await pressButton('Unlock');

  expect(
    await screen.findByRole('button', { name: 'Page 1 of 3' }),
  ).toBeOnTheScreen();
  expect(server.getRequests('post', UNLOCK_PATH)[0].body).toEqual({
    password: ' 1988',
  });
});

it('shows a wrong password on its field', async () => {
  const { server } = await renderLockedDocument();
  server.fail('post', UNLOCK_PATH, 422, 'invalid_input', {
    password: 'wrong_document_password',
  });
  await fillFields({ 'Document password': 'wrong' });

  await pressButton('Unlock');

  expect(
    await screen.findByText('This password does not open the file.'),
  ).toBeOnTheScreen();
});

it('is absent in the trash', async () => {
  await renderLockedDocument({
    deletedAt: '2027-01-09T08:00:00Z',
    purgeAt: '2027-02-08T08:00:00Z',
  });

  await screen.findByText('This file is password-protected');

  expect(screen.queryByText('Unlock')).not.toBeOnTheScreen();
});
