import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildMember } from '../../../test/factories/accounts';
import { buildDocument, buildPartner } from '../../../test/factories/documents';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { ForwardSheet } from './ForwardSheet';

const EMAIL_PATH = '/documents/{document_id}/forward-by-email';
const MEMBER_PATH = '/documents/{document_id}/forward-to-member';

function renderForwardSheet(type: 'private' | 'business', sizeBytes = 1000) {
  const server = createDocumentServer();
  server.respond('get', '/members', {
    items: [
      buildMember({ id: 'self', name: 'Lena Brändli', isCurrentUser: true }),
      buildMember({
        id: 'colleague',
        userId: 'user-2',
        name: 'Nadia Caflisch',
        isCurrentUser: false,
      }),
      buildMember({
        id: 'invitation',
        userId: null,
        name: null,
        status: 'invited',
        isCurrentUser: false,
      }),
    ],
  });
  return renderComponent(
    <ForwardSheet
      onClose={jest.fn()}
      onHandedOver={jest.fn()}
      document={buildDocument({
        sharedFile: { ...buildDocument().sharedFile, sizeBytes },
      })}
    />,
    { server, account: { type } },
  );
}

it('has no member segment in a private account', async () => {
  await renderForwardSheet('private');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(screen.queryByText('To a member')).toBeNull();
});

it('lists only the other active members', async () => {
  await renderForwardSheet('business');

  expect(await screen.findByRole('radio')).toHaveAccessibleName(
    /Nadia Caflisch/,
  );
});

it('asks for a member when none is chosen', async () => {
  await renderForwardSheet('business');

  await pressButton('Forward');

  expect(await screen.findByText('Choose a member.')).toBeOnTheScreen();
});

it('forwards to the chosen member with the message', async () => {
  const { user, server } = await renderForwardSheet('business');
  server.respond('post', MEMBER_PATH);

  await user.press(await screen.findByRole('radio'));
  await fillFields({ 'Message (optional)': 'Please check' });
  await pressButton('Forward to Nadia');

  await screen.findByText('Sent to Nadia Caflisch');
  expect(server.getRequests('post', MEMBER_PATH)[0]?.body).toEqual({
    clientId: expect.any(String),
    userId: 'user-2',
    message: 'Please check',
  });
});

it('sends nothing for an invalid e-mail address', async () => {
  const { server } = await renderForwardSheet('private');

  await fillFields({ 'E-mail': 'trustee@' });
  await pressButton('Forward');

  expect(await screen.findByText(/e-mail address/)).toBeOnTheScreen();
  expect(server.getRequests('post', EMAIL_PATH)).toEqual([]);
});

it('keeps the address when the rate limit is reached', async () => {
  const { server } = await renderForwardSheet('private');
  server.fail('post', EMAIL_PATH, 429, 'rate_limited');

  await fillFields({ 'E-mail': 'trustee@mail.example' });
  await pressButton('Forward');

  expect(await screen.findByText(/Too many/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'trustee@mail.example',
  );
});

it('does not call a queued e-mail sent', async () => {
  const { server } = await renderForwardSheet('private');
  server.respond('post', EMAIL_PATH);

  await fillFields({ 'E-mail': 'trustee@mail.example' });
  await pressButton('Forward');

  expect(
    await screen.findByText(/^Sending to trustee@mail.example/),
  ).toBeOnTheScreen();
});

it.each([
  ['keeps the client id for the same address', 'trustee@mail.example', 1],
  ['changes the client id for another address', 'notary@mail.example', 2],
])('after a timeout, %s', async (_case, secondEmail, expectedIdCount) => {
  const { server } = await renderForwardSheet('private');
  server.timeOut('post', EMAIL_PATH);
  await fillFields({ 'E-mail': 'trustee@mail.example' });
  await pressButton('Forward');
  await screen.findByText(
    'The server is taking too long to answer. Please try again.',
  );
  server.respond('post', EMAIL_PATH);

  await fillFields({ 'E-mail': secondEmail });
  await pressButton('Forward');

  await screen.findByText(/^Sending to/);
  const clientIds = server
    .getRequests('post', EMAIL_PATH)
    .map(({ body }) => (body as { clientId: string }).clientId);
  expect(new Set(clientIds).size).toBe(expectedIdCount);
});

it('names the limit and offers Share for a document that is too large', async () => {
  await renderForwardSheet('private', 19 * 1024 ** 2);

  expect(await screen.findByText(/up to 18 MB/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Share/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

it('forwards a document of any size to a member', async () => {
  await renderForwardSheet('business', 19 * 1024 ** 2);

  expect(await screen.findByRole('radio')).toBeOnTheScreen();
});

describe('recipient suggestions', () => {
  async function renderSuggestions() {
    const server = createDocumentServer({
      partners: [
        buildPartner({ name: 'Treuhand Frei', email: 'info@frei.example' }),
      ],
    });
    server.respond('get', '/recent-recipients', { items: ['eva@example.ch'] });
    await renderComponent(
      <ForwardSheet onClose={jest.fn()} document={buildDocument()} />,
      { server },
    );
    await screen.findByRole('button', { name: 'eva@example.ch' });
  }

  it('fills in the address of a partner', async () => {
    await renderSuggestions();

    await pressButton('Treuhand Frei');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'info@frei.example',
    );
  });

  it('offers only those that match the typed text', async () => {
    await renderSuggestions();

    await fillFields({ 'E-mail': 'treu' });

    expect(screen.queryByRole('button', { name: 'eva@example.ch' })).toBeNull();
  });
});
