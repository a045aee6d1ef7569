import { act, screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../test/documentServer';
import {
  ACCOUNT_ID,
  buildAccount,
  buildBusinessAccount,
  BUSINESS_ACCOUNT_ID,
} from '../../test/factories/accounts';
import { buildDocument, DOCUMENT_ID } from '../../test/factories/documents';
import { pressButton } from '../../test/formActions';
import { renderApp, type RenderAppOptions } from '../../test/renderApp';
import { navigationRef } from './navigationRef';

async function renderWithDocument(options?: RenderAppOptions) {
  const context = await renderApp({
    server: createDocumentServer({ documents: [buildDocument()] }),
    accounts: [buildAccount(), buildBusinessAccount()],
    ...options,
  });
  const { links } = context.services;

  async function openDocumentLink(accountId: string) {
    await act(async () =>
      links.emitUrl(
        `${links.prefix}accounts/${accountId}/documents/${DOCUMENT_ID}`,
      ),
    );
  }

  return { ...context, openDocumentLink };
}

async function renderWithTypedForm() {
  const context = await renderWithDocument({
    route: ['CreateBusinessAccount'],
  });
  await context.user.paste(
    await screen.findByLabelText('Business name'),
    'Lindhorn',
  );
  return context;
}

async function renderWithTypedSheet() {
  const context = await renderWithDocument({
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  await pressButton('Forward');
  await context.user.paste(await screen.findByLabelText(/^Message/), 'Please');
  return context;
}

it('opens a linked document in its own account', async () => {
  const { server, openDocumentLink } = await renderWithDocument();

  await openDocumentLink(BUSINESS_ACCOUNT_ID);

  await screen.findByText('History');
  expect(server.getRequests('get', '/documents/{document_id}')).toMatchObject([
    { accountId: BUSINESS_ACCOUNT_ID },
  ]);
});

it('refuses a link into an account of another user', async () => {
  const { openDocumentLink } = await renderWithDocument();

  await openDocumentLink('another-account');

  expect(
    await screen.findByText('You no longer have access to this account.'),
  ).toBeOnTheScreen();
});

it('opens a link into an account that the cached list lacks', async () => {
  const { server, openDocumentLink } = await renderWithDocument({
    accounts: [buildAccount()],
  });
  server.respond('get', '/accounts', {
    items: [buildAccount(), buildBusinessAccount()],
  });

  await openDocumentLink(BUSINESS_ACCOUNT_ID);

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

it('closes a sheet that would cover the linked screen', async () => {
  const { openDocumentLink } = await renderWithDocument();
  await pressButton('Add');
  await screen.findByText(/Paper letters/);

  await openDocumentLink(ACCOUNT_ID);

  await waitFor(() => expect(screen.queryByText(/Paper letters/)).toBeNull());
});

it('leaves a sheet with typed text open', async () => {
  const { openDocumentLink } = await renderWithTypedSheet();

  await openDocumentLink(ACCOUNT_ID);

  expect(screen.getByDisplayValue('Please')).toBeOnTheScreen();
});

describe('a link into another account', () => {
  it('keeps the typed text of a screen unless the user discards it', async () => {
    const { openDocumentLink } = await renderWithTypedForm();
    await openDocumentLink(BUSINESS_ACCOUNT_ID);

    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Lindhorn')).toBeOnTheScreen();
  });

  it('keeps the typed text of a sheet unless the user discards it', async () => {
    const { openDocumentLink } = await renderWithTypedSheet();
    await openDocumentLink(BUSINESS_ACCOUNT_ID);

    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Please')).toBeOnTheScreen();
  });

  it('opens once the user discards the typed text', async () => {
    const { openDocumentLink } = await renderWithTypedForm();
    await openDocumentLink(BUSINESS_ACCOUNT_ID);

    await pressButton('Discard');

    await screen.findByText('History');
    expect(navigationRef.getCurrentRoute()?.name).toBe('DocumentDetail');
  });
});
