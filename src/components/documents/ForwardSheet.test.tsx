import { screen } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildMember } from '../../../test/factories/accounts';
import { buildDocument } from '../../../test/factories/documents';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { ForwardSheet } from './ForwardSheet';

const EMAIL_PATH = '/documents/{document_id}/forward-by-email';
const MEMBER_PATH = '/documents/{document_id}/forward-to-member';

function renderForwardSheet(type: 'private' | 'business') {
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
    <ForwardSheet onClose={jest.fn()} document={buildDocument()} />,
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
