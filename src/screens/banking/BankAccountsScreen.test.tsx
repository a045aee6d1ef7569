import { screen } from '@testing-library/react-native';

import { buildBankAccount } from '../../../test/factories/payments';
import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderComponent } from '../../../test/renderComponent';
import type { Account } from '../../api/accounts';
import { BankAccountsScreen } from './BankAccountsScreen';

const BANK_ACCOUNT_PATH = '/bank-accounts/{bank_account_id}';

function renderExpiredBankAccount(account?: Partial<Account>) {
  const server = createMockServer();
  server.respond('get', '/bank-accounts', {
    items: [buildBankAccount({ status: 'expired' })],
  });
  return renderComponent(<BankAccountsScreen />, { server, account });
}

async function removeBankAccount() {
  await pressButton('Actions for Bank Aarhorn');
  await pressButton('Remove');
  await pressButton('Remove bank account');
}

it('reconnects an expired bank account by its id', async () => {
  const { server } = await renderExpiredBankAccount();
  server.respond('post', '/bank-consents', {
    authorizationUrl: 'https://bank.example/consent',
  });

  await pressButton('Reconnect');

  expect(server.getRequests('post', '/bank-consents')).toMatchObject([
    { body: { bankId: 'aarhorn', bankAccountId: 'bank-account-1' } },
  ]);
});

it('removes a bank account after a confirmation', async () => {
  const { server } = await renderExpiredBankAccount();
  await screen.findByText('Bank Aarhorn');
  server.respond('delete', BANK_ACCOUNT_PATH);
  server.respond('get', '/bank-accounts', { items: [] });

  await removeBankAccount();

  expect(await screen.findByText('No bank linked yet')).toBeOnTheScreen();
});

it('explains why a bank account with a pending payment stays', async () => {
  const { server } = await renderExpiredBankAccount();
  server.fail('delete', BANK_ACCOUNT_PATH, 409, 'bank_account_in_use');

  await removeBankAccount();

  expect(await screen.findByText(/still under way/)).toBeOnTheScreen();
});

it('offers a member no action on bank accounts', async () => {
  await renderExpiredBankAccount({
    role: 'member',
    permissions: ['pay_invoices'],
  });

  expect(await screen.findByText('Expired on 04.04.2027')).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /Add bank|Reconnect|Actions for/ }),
  ).toEqual([]);
});
