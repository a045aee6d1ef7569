import { screen } from '@testing-library/react-native';

import {
  buildMovement,
  TOP_UP_INSTRUCTIONS,
} from '../../../test/factories/payments';
import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderComponent } from '../../../test/renderComponent';
import type { Account } from '../../api/accounts';
import type { Movement } from '../../api/transactionAccount';
import { TransactionAccountScreen } from './TransactionAccountScreen';

function renderMovements(movements: Movement[], account?: Partial<Account>) {
  const server = createMockServer();
  server.respond('get', '/transaction-account/movements', {
    items: movements,
    nextCursor: null,
  });
  server.respond(
    'get',
    '/transaction-account/top-up-instructions',
    TOP_UP_INSTRUCTIONS,
  );
  return renderComponent(<TransactionAccountScreen />, { server, account });
}

it('shows the balance', async () => {
  await renderMovements([], { balanceChf: '1050.00' });

  expect(await screen.findByText('CHF 1’050.00')).toBeOnTheScreen();
});

it('names the top-up that ends the hold after an uncovered reversal', async () => {
  await renderMovements([], {
    balanceChf: '20.05',
    uncoveredReversalChf: '150.00',
  });

  expect(await screen.findByText('Balance on hold')).toBeOnTheScreen();
  expect(screen.getByText(/Top up at least CHF 129.95/)).toBeOnTheScreen();
});

it('has one heading per month', async () => {
  await renderMovements([
    buildMovement({ id: 'movement-3', date: '2027-01-07' }),
    buildMovement({ id: 'movement-2', date: '2027-01-05' }),
    buildMovement({ id: 'movement-1', date: '2026-12-02' }),
  ]);

  const headings = await screen.findAllByRole('heading', { name: /20\d\d/ });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

it.each([
  ['topup', '300.00', 'Top-up · 02.12.2026', '+300.00'],
  ['topup', '-300.00', 'Top-up reversed · 02.12.2026', '−300.00'],
  ['payment', '-64.90', 'Payment · 02.12.2026', '−64.90'],
  ['refund', '64.90', 'Refund · 02.12.2026', '+64.90'],
] as const)(
  'describes a %s of %s',
  async (kind, amount, expectedSubtitle, expectedAmount) => {
    await renderMovements([buildMovement({ kind, amount })]);

    expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
  },
);

it.each([
  ['Copy IBAN', 'CH1130997000100200884'],
  ['Copy reference', '900000000000000042718003516'],
])('"%s" copies the value without spaces', async (buttonName, expectedText) => {
  const { services } = await renderMovements([]);
  await pressButton('Top up by bank transfer');

  await pressButton(buttonName);

  expect(services.clipboard.copyText).toHaveBeenCalledWith(expectedText);
});

it('asks for the address verification before a top-up', async () => {
  await renderMovements([], { needsAddressVerification: true });

  await pressButton('Top up by bank transfer');

  expect(
    await screen.findByText('Verify your address first'),
  ).toBeOnTheScreen();
});

it('keeps the balance of a disabled account, and offers no top-up', async () => {
  await renderMovements([buildMovement()], {
    balanceChf: '50.00',
    isTransactionAccountEnabled: false,
  });

  expect(await screen.findByText('CHF 50.00')).toBeOnTheScreen();
  expect(screen.getByText(/no longer offered/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Top up by/ })).toBeNull();
});
