import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../../test/documentServer';
import {
  buildDocument,
  DOCUMENT_ID,
} from '../../../../test/factories/documents';
import { pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import type { DocumentDetail } from '../../../api/documents';
import type { Schemas } from '../../../api/types';

const EDIT_PATH = '/documents/{document_id}/page-edits';

async function openMenu(overrides: Partial<DocumentDetail> = {}) {
  const server = createDocumentServer({
    documents: [buildDocument({ renditionVersion: 2, ...overrides })],
  });
  server.respond('post', EDIT_PATH);
  const context = await renderApp({
    server,
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  await pressButton('More actions');
  const listBodies = () =>
    server
      .getRequests('post', EDIT_PATH)
      .map(({ body }) => body as Schemas['PageEdit']);
  return { ...context, listBodies };
}

async function openEditor() {
  const context = await openMenu();
  await pressButton('Edit pages');
  await screen.findByText('Document 1');
  return context;
}

async function failToSaveSplit() {
  const context = await openEditor();
  context.server.fail('post', EDIT_PATH, 500, 'internal_error');
  await pressButton('Split after page 1');
  await pressButton('Save as 2 documents');
  await screen.findByText(
    'Something went wrong on our side. Please try again.',
  );
  context.server.respond('post', EDIT_PATH);
  return context;
}

it('has nothing to save at first', async () => {
  await openEditor();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('sends the rotations and splits of the version that it shows', async () => {
  const { listBodies } = await openEditor();
  await pressButton('Rotate page 2');
  await pressButton('Rotate page 2');
  await pressButton('Split after page 2');

  await pressButton('Save as 2 documents');

  await screen.findByText('Split into 2 documents');
  expect(listBodies()).toMatchObject([
    { renditionVersion: 2, rotations: [0, 180, 0], splitAfterPages: [2] },
  ]);
});

it('removes a split', async () => {
  await openEditor();
  await pressButton('Split after page 1');

  await pressButton('Remove the split after page 1');

  expect(screen.queryByText('Document 2')).not.toBeOnTheScreen();
});

it('retries with the same client id', async () => {
  const { listBodies } = await failToSaveSplit();

  await pressButton('Save as 2 documents');

  await screen.findByText('Split into 2 documents');
  const [first, second] = listBodies();
  expect(second.clientId).toBe(first.clientId);
});

it('sends a changed edit with a new client id', async () => {
  const { listBodies } = await failToSaveSplit();
  await pressButton('Split after page 2');

  await pressButton('Save as 3 documents');

  await screen.findByText('Split into 3 documents');
  const [first, second] = listBodies();
  expect(second.clientId).not.toBe(first.clientId);
});

it('keeps the edit when saving fails', async () => {
  await failToSaveSplit();

  expect(screen.getByText('Document 2')).toBeOnTheScreen();
});

it('asks before it discards an edit', async () => {
  await openEditor();
  await pressButton('Rotate page 1');

  await pressButton('Close');

  expect(await screen.findByText(/^Discard.*\?$/)).toBeOnTheScreen();
});

it('is not offered for a document whose pages cannot be edited', async () => {
  await openMenu({ canEditPages: false });

  await screen.findByText('Edit tags');

  expect(screen.queryByText('Edit pages')).not.toBeOnTheScreen();
});
