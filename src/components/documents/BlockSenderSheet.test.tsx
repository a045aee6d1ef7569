import { screen } from '@testing-library/react-native';
import { createDocumentServer } from '../../../test/documentServer';
import { FULL_ACCESS_PERMISSIONS } from '../../../test/factories/accounts';
import { buildDocument, DOCUMENT_ID } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import type { Account } from '../../api/accounts';

const BLOCK_PATH = '/documents/{document_id}/block-sender';
const MAIL = {
  fromAddress: 'offers@wohnwerk.example',
  isFromVerified: false,
  statedSenderAddress: 'service@firnova.example',
  subject: 'Fwd: Offer',
  body: 'See the attachment.',
  links: [],
  coverNote: null,
};

async function openMenu(canBlockSender: boolean, account?: Partial<Account>) {
  const server = createDocumentServer({
    documents: [buildDocument({ mail: MAIL, canBlockSender })],
  });
  await renderApp({
    server,
    account,
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  await pressButton('More actions');
  await screen.findByRole('button', { name: /Rename/ });
  return server;
}

it('blocks the sender after a confirmation', async () => {
  const server = await openMenu(true);
  server.respond('post', BLOCK_PATH, { address: 'offers@wohnwerk.example' });

  await pressButton(/Block sender/);
  await screen.findByText('Block this sender?');
  await pressButton('Block sender');

  expect(await screen.findByText('Sender blocked')).toBeOnTheScreen();
  expect(server.getRequests('post', BLOCK_PATH)).toHaveLength(1);
});

it('warns before blocking an address that only forwarded the message', async () => {
  await openMenu(true);

  await pressButton(/Block sender/);

  expect(
    await screen.findByText(/only forwarded the e-mail/),
  ).toBeOnTheScreen();
});

it('is not offered for a sender who cannot be blocked', async () => {
  await openMenu(false);

  expect(screen.queryByText('Block sender')).toBeNull();
});

it('is not offered without the permission', async () => {
  await openMenu(true, { permissions: FULL_ACCESS_PERMISSIONS });

  expect(screen.queryByText('Block sender')).toBeNull();
});
