import { act, screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../test/documentServer';
import {
  buildAccount,
  buildBusinessAccount,
  BUSINESS_ACCOUNT_ID,
} from '../../test/factories/accounts';
import { buildDocument, DOCUMENT_ID } from '../../test/factories/documents';
import { renderApp } from '../../test/renderApp';

async function openDocumentLink(accountId: string) {
  const { server, services } = await renderApp({
    server: createDocumentServer({ documents: [buildDocument()] }),
    accounts: [buildAccount(), buildBusinessAccount()],
  });
  const { links } = services;
  await act(async () =>
    links.emitUrl(
      `${links.prefix}accounts/${accountId}/documents/${DOCUMENT_ID}`,
    ),
  );
  return server;
}

it('opens a linked document in its own account', async () => {
  const server = await openDocumentLink(BUSINESS_ACCOUNT_ID);

  await screen.findByText('History');

  expect(server.getRequests('get', '/documents/{document_id}')).toMatchObject([
    { accountId: BUSINESS_ACCOUNT_ID },
  ]);
});

it('refuses a link into an account of another user', async () => {
  await openDocumentLink('another-account');

  expect(
    await screen.findByText('You no longer have access to this account.'),
  ).toBeOnTheScreen();
});
