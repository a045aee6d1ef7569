import { screen } from '@testing-library/react-native';
import { createDocumentServer } from '../../../../test/documentServer';
import {
  buildAccount,
  FULL_ACCESS_PERMISSIONS,
} from '../../../../test/factories/accounts';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import type { Account } from '../../../api/accounts';

const SENDER = { address: 'offers@wohnwerk.example' };
const NEW_ADDRESS = 'lena.braendli.p4w8zz@couvert.example';

function renderScreen(senders = [SENDER], account?: Partial<Account>) {
  const server = createDocumentServer();
  server.respond('get', '/blocked-senders', { items: senders });
  return renderApp({ server, account, route: ['PostboxAddress'] });
}

it('explains blocking while the list is empty', async () => {
  await renderScreen([]);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('loads the blocked senders again after a failure', async () => {
  const server = createDocumentServer();
  server.fail('get', '/blocked-senders', 409, 'conflict');
  await renderApp({ server, route: ['PostboxAddress'] });
  await screen.findByRole('button', { name: 'Try again' });
  server.respond('get', '/blocked-senders', { items: [SENDER] });

  await pressButton('Try again');

  expect(await screen.findByLabelText(SENDER.address)).toBeOnTheScreen();
});

it('lists a sender after blocking it', async () => {
  const { server } = await renderScreen([]);
  await pressButton('Add');
  server.respond('post', '/blocked-senders', SENDER);
  server.respond('get', '/blocked-senders', { items: [SENDER] });

  await fillFields({ 'Sender’s e-mail': SENDER.address });
  await pressButton('Block sender');

  expect(await screen.findByLabelText(SENDER.address)).toBeOnTheScreen();
  expect(server.getRequests('post', '/blocked-senders')[0].body).toEqual(
    SENDER,
  );
});

it('keeps a member’s address in the field, with the reason', async () => {
  const { server } = await renderScreen([]);
  server.fail('post', '/blocked-senders', 422, 'invalid_input', {
    address: 'sender_is_member',
  });

  await pressButton('Add');
  await fillFields({ 'Sender’s e-mail': 'nadia@lindhorn.example' });
  await pressButton('Block sender');

  expect(await screen.findByText(/address of a member/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('nadia@lindhorn.example')).toBeOnTheScreen();
});

it('removes a sender after unblocking it', async () => {
  const { server } = await renderScreen();
  await screen.findByLabelText(SENDER.address);
  server.respond('post', '/blocked-senders/unblock');
  server.respond('get', '/blocked-senders', { items: [] });

  await pressButton(`Unblock, ${SENDER.address}`);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('names the consequence before it replaces the address', async () => {
  const { server } = await renderScreen();

  await pressButton('Get a new address');

  expect(await screen.findByText(/stops working at once/)).toBeOnTheScreen();
  expect(server.getRequests('post', '/account/postbox-address')).toEqual([]);
});

it('shows the new address after the confirmation', async () => {
  const { server } = await renderScreen();
  server.respond(
    'post',
    '/account/postbox-address',
    buildAccount({ postboxEmail: NEW_ADDRESS }),
  );

  await pressButton('Get a new address');
  await pressButton('Replace address');

  expect(await screen.findByLabelText(NEW_ADDRESS)).toBeOnTheScreen();
});

it('is read-only for a member without permissions', async () => {
  await renderScreen([SENDER], { permissions: FULL_ACCESS_PERMISSIONS });

  await screen.findByLabelText(SENDER.address);

  expect(
    screen.queryByRole('button', { name: /^Add$|Unblock|new address/ }),
  ).toBeNull();
});
