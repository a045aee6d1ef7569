import { screen } from '@testing-library/react-native';

import {
  buildInvoiceDetail,
  buildInvoiceWarning,
} from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import {
  openPaymentConfirmation,
  PAYMENTS_PATH,
} from '../../../../test/openPaymentConfirmation';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

it('shows everything that is sent to the bank', async () => {
  await openPaymentConfirmation({
    detail: buildInvoiceDetail({ message: 'Contract 7712' }),
  });

  for (const text of [
    'CHF 80.00',
    'to Aarlicht Energie AG',
    'CH44 3199 9123 0008 8901 2',
    '21 00000 00003 13947 14300 09017',
    'Contract 7712',
    'Werkstrasse 4, 5000 Aarau, CH',
    'Bank Aarhorn · 4821',
    'Thursday, 15.01.2099',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('schedules the payment from the bank account for the due date', async () => {
  const { getPaymentBodies } = await openPaymentConfirmation();

  await pressButton('Confirm and pay');

  expect(await screen.findByText('Payment scheduled')).toBeOnTheScreen();
  expect(getPaymentBodies()).toEqual([
    {
      clientId: expect.any(String),
      invoiceVersion: 1,
      sourceType: 'bank',
      bankAccountId: 'bank-account-1',
      executionDate: '2099-01-15',
      confirmedWarnings: [],
    },
  ]);
});

it('states the cut-off of the transaction account', async () => {
  await openPaymentConfirmation({
    bankAccounts: [],
    account: { balanceChf: '80.00' },
  });

  expect(
    await screen.findByText(/business day before its date, or at once/),
  ).toBeOnTheScreen();
});

it('pays from the transaction account without a bank account id', async () => {
  const { getPaymentBodies } = await openPaymentConfirmation({
    bankAccounts: [],
    account: { balanceChf: '80.00' },
  });

  await pressButton('Confirm and pay');

  expect(getPaymentBodies()).toMatchObject([
    { sourceType: 'transaction', bankAccountId: null },
  ]);
});

it('confirms the duplicate warning after "Pay anyway"', async () => {
  const warnings = [buildInvoiceWarning('possible_duplicate')];
  const { getPaymentBodies } = await openPaymentConfirmation({
    detail: buildInvoiceDetail({}, { warnings }),
  });

  await pressButton('Confirm and pay');

  expect(getPaymentBodies()).toMatchObject([
    {
      confirmedWarnings: ['possible_duplicate'],
      duplicateInvoiceId: 'invoice-0',
    },
  ]);
});

it('confirms a first payment and changed details without another step', async () => {
  const warnings = [
    buildInvoiceWarning('first_payment'),
    buildInvoiceWarning('changed_details'),
  ];
  const { getPaymentBodies } = await openPaymentConfirmation({
    detail: buildInvoiceDetail({}, { warnings }),
  });

  await pressButton('Confirm and pay');

  expect(getPaymentBodies()).toMatchObject([
    { confirmedWarnings: ['first_payment', 'changed_details'] },
  ]);
});

it('repeats every warning', async () => {
  const warnings = [
    buildInvoiceWarning('possible_duplicate'),
    buildInvoiceWarning('new_iban'),
    buildInvoiceWarning('first_payment'),
    buildInvoiceWarning('changed_details'),
  ];
  const { user } = await renderInvoiceDetail({
    detail: buildInvoiceDetail({}, { warnings }),
  });
  await user.press(await screen.findByRole('checkbox', { disabled: false }));

  await pressButton('Pay anyway');

  for (const name of [
    /You may already have paid this bill/,
    /New IBAN for this creditor.*CH93 0076/,
    /First payment to this IBAN.*not verified.*quickmail/,
    /Amount changed by Nadia Caflisch.*60.00/,
  ]) {
    expect(await screen.findByRole('alert', { name })).toBeOnTheScreen();
  }
});

it.each([
  ['The invoice has been paid', { status: 'paid', canEdit: false }],
  ['The payment has been cancelled in the meantime', { status: 'open' }],
] as const)(
  'closes with "%s" if the response has that status',
  async (expected, invoice) => {
    const { server, storeDetail } = await openPaymentConfirmation();
    server.respond('post', PAYMENTS_PATH, () =>
      storeDetail(buildInvoiceDetail(invoice)),
    );

    await pressButton('Confirm and pay');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('Confirm payment')).not.toBeOnTheScreen();
  },
);

it('sends nothing when device authentication is cancelled', async () => {
  const { services, getPaymentBodies } = await openPaymentConfirmation();
  services.deviceAuthentication.authenticateUser.mockResolvedValue(false);

  await pressButton('Confirm and pay');

  expect(services.deviceAuthentication.authenticateUser).toHaveBeenCalledWith({
    title: 'Pay CHF\u00A080.00',
    cancelLabel: 'Cancel',
  });
  expect(getPaymentBodies()).toEqual([]);
});

it('confirms neither a version nor a warning that arrives while it is open', async () => {
  const { emitChange, getPaymentBodies } = await openPaymentConfirmation();
  await emitChange(
    buildInvoiceDetail(
      { version: 2 },
      { warnings: [buildInvoiceWarning('new_iban')] },
    ),
  );
  await screen.findByText('New IBAN for this creditor', {
    includeHiddenElements: true,
  });

  await pressButton('Confirm and pay');

  expect(getPaymentBodies()).toMatchObject([
    { invoiceVersion: 1, confirmedWarnings: [] },
  ]);
});
