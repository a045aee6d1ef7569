import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  buildPayableInvoice,
  buildPaymentReview,
  ELECTRICITY,
  HOTEL,
  PHONE,
} from '../../../../test/factories/paymentReviews';
import { buildInvoiceWarning } from '../../../../test/factories/payments';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderPaymentReview } from '../../../../test/renderPaymentReview';

it('totals each currency separately', async () => {
  await renderPaymentReview({
    review: buildPaymentReview([ELECTRICITY, HOTEL, PHONE]),
  });

  expect(screen.getByText('CHF 99.95')).toBeOnTheScreen();
  expect(screen.getAllByText('EUR 354.00')).toHaveLength(2);
});

it('pays the reviewed versions from the bank after one prompt', async () => {
  const { getSentPayments, services } = await renderPaymentReview();

  await pressButton('Confirm and pay');

  await screen.findByText('2 payments scheduled');
  expect(services.deviceAuthentication.authenticateUser).toHaveBeenCalledTimes(
    1,
  );
  expect(getSentPayments()).toEqual([
    ['invoice-1', 'invoice-2'].map(invoiceId => ({
      clientId: expect.any(String),
      invoiceId,
      invoiceVersion: 1,
      sourceType: 'bank',
      bankAccountId: 'bank-account-1',
      executionDate: '2099-01-15',
      confirmedWarnings: [],
    })),
  ]);
});

it('sends nothing when the prompt is cancelled', async () => {
  const { getSentPayments, services } = await renderPaymentReview();
  jest
    .mocked(services.deviceAuthentication.authenticateUser)
    .mockResolvedValue(false);

  await pressButton('Confirm and pay');

  expect(getSentPayments()).toEqual([]);
  expect(screen.getByText('Review payments')).toBeOnTheScreen();
});

it('shows a first payment, and confirms it only for its invoice', async () => {
  const warnings = [buildInvoiceWarning('first_payment')];
  const payable = [
    buildPayableInvoice(ELECTRICITY),
    buildPayableInvoice(PHONE, { warnings }),
  ];
  const { getSentPayments } = await renderPaymentReview({
    review: buildPaymentReview([], { payable }),
  });
  expect(screen.getByText(/bills@quickmail.example/)).toBeOnTheScreen();

  await pressButton('Confirm and pay');

  expect(getSentPayments()[0].map(item => item.confirmedWarnings)).toEqual([
    [],
    ['first_payment'],
  ]);
});

describe('warnings of later payments', () => {
  function renderWarnings() {
    const payable = [
      buildPayableInvoice(ELECTRICITY),
      buildPayableInvoice(PHONE, {
        warnings: [buildInvoiceWarning('first_payment')],
      }),
      buildPayableInvoice(HOTEL, {
        warnings: [buildInvoiceWarning('changed_details')],
      }),
    ];
    return renderPaymentReview({ review: buildPaymentReview([], { payable }) });
  }

  it('are listed first, changed details before first payments', async () => {
    await renderWarnings();

    const names = screen.getAllByText(/^(Aarlicht|Fonaris|Hôtel) /);

    expect(names.map(name => name.children[0])).toEqual([
      'Hôtel Belrive SA',
      'Fonaris Telecom AG',
      'Aarlicht Energie AG',
    ]);
  });

  it('are counted beside the confirmation', async () => {
    await renderWarnings();

    expect(screen.getByText('2 payments have a warning')).toBeOnTheScreen();
  });
});

it('names an invoice that is left out, with the reason', async () => {
  await renderPaymentReview({
    review: buildPaymentReview([ELECTRICITY], {
      excluded: [{ invoice: PHONE, reason: 'new_iban' }],
    }),
  });

  expect(
    screen.getByRole('button', {
      name: 'Fonaris Telecom AG, CHF 19.95, New IBAN for this creditor',
    }),
  ).toBeOnTheScreen();
});

it('moves only one payment to the business day before', async () => {
  const payable = [
    buildPayableInvoice(ELECTRICITY, { earlierBusinessDay: '2099-01-14' }),
    buildPayableInvoice(PHONE),
  ];
  const { getSentPayments, server } = await renderPaymentReview({
    review: buildPaymentReview([], { payable }),
  });
  server.respond('get', '/business-day', {
    isBusinessDay: true,
    earlierBusinessDay: null,
  });

  await pressButton('Use Wednesday, 14.01.2099');
  await pressButton('Confirm and pay');

  expect(getSentPayments()[0].map(item => item.executionDate)).toEqual([
    '2099-01-14',
    '2099-01-15',
  ]);
});

it('notes a chosen date that is after the due date', async () => {
  const { server } = await renderPaymentReview();
  server.respond('get', '/business-day', {
    isBusinessDay: true,
    earlierBusinessDay: null,
  });
  await pressButton(/Execution date, Fonaris/);

  await fillFields({ 'Execution date': '2099-01-20' });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByText('20.01.2099')).toBeOnTheScreen();
  expect(screen.getByText('· after the due date')).toBeOnTheScreen();
});

it('leaves EUR out when the transaction account pays', async () => {
  const { getSentPayments } = await renderPaymentReview({
    review: buildPaymentReview([ELECTRICITY, HOTEL]),
    account: { balanceChf: '80.00' },
  });
  await pressButton('Change');

  await userEvent.press(screen.getByRole('radio', { name: /Transaction/ }));

  expect(
    screen.getByText('Can only be paid from a linked bank'),
  ).toBeOnTheScreen();
  await pressButton('Confirm and pay');
  expect(getSentPayments()).toMatchObject([
    [{ invoiceId: 'invoice-1', sourceType: 'transaction' }],
  ]);
});

it('disables the confirmation when the balance covers each bill but not their total', async () => {
  await renderPaymentReview({ account: { balanceChf: '99.90' } });
  await pressButton('Change');

  await userEvent.press(screen.getByRole('radio', { name: /Transaction/ }));

  expect(screen.getByText('Balance too low — top up')).toBeOnTheScreen();
});

it('warns that the slips of one document can be alternatives', async () => {
  await renderPaymentReview({
    review: buildPaymentReview([{ ...ELECTRICITY, slipCount: 2 }]),
  });

  expect(screen.getByText(/can be alternatives/)).toBeOnTheScreen();
});

it('offers no confirmation once every invoice is paid elsewhere', async () => {
  await renderPaymentReview({
    review: buildPaymentReview([], { unavailableInvoiceIds: ['invoice-1'] }),
  });

  expect(screen.getByText('Nothing left to pay')).toBeOnTheScreen();
});
