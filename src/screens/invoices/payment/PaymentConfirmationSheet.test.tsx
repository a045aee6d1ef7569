import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import {
  buildInvoiceDetail,
  buildInvoiceWarning,
  buildPayment,
  buildScheduledDetail,
} from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';
import { ApiError } from '../../../api/ApiError';

const PAYMENTS_PATH = '/invoices/{invoice_id}/payments';

async function openConfirmation(
  options: Parameters<typeof renderInvoiceDetail>[0] = {},
) {
  const context = await renderInvoiceDetail(options);
  context.server.respond('post', PAYMENTS_PATH, () =>
    context.storeDetail(buildScheduledDetail()),
  );
  await pressButton(/^Pay (CHF|anyway)/);
  const getPaymentBodies = () =>
    context.server
      .getRequests('post', PAYMENTS_PATH)
      .map(request => request.body);
  return { ...context, getPaymentBodies };
}

it('shows everything that is sent to the bank', async () => {
  await openConfirmation({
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
  const { getPaymentBodies } = await openConfirmation();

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

it('pays from the transaction account without a bank account id', async () => {
  const { getPaymentBodies } = await openConfirmation({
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
  const { getPaymentBodies } = await openConfirmation({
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
  const { getPaymentBodies } = await openConfirmation({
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

it('names an execution date that has become past while it was open', async () => {
  const { server } = await openConfirmation();
  server.fail('post', PAYMENTS_PATH, 422, 'invalid_input', {
    executionDate: 'execution_date_in_past',
  });

  await pressButton('Confirm and pay');

  expect(
    await screen.findByText(/This execution date has passed/),
  ).toBeOnTheScreen();
});

it('shows the rejection that a retry of "Pay again" returns', async () => {
  const buildFailedDetail = (id: string, bankMessage: string) =>
    buildInvoiceDetail(
      { status: 'failed' },
      { payment: buildPayment({ id, status: 'rejected', bankMessage }) },
    );
  const { server, storeDetail } = await renderInvoiceDetail({
    detail: buildFailedDetail('payment-1', 'Limit exceeded.'),
  });
  server.timeOut('post', PAYMENTS_PATH);
  await pressButton('Pay again');
  await pressButton('Pay CHF 80.00');
  await pressButton('Confirm and pay');
  await screen.findByText(/will not be paid twice/);
  server.respond('post', PAYMENTS_PATH, () =>
    storeDetail(buildFailedDetail('payment-2', 'Account closed.')),
  );

  await pressButton('Confirm and pay');

  expect(await screen.findByText('Account closed.')).toBeOnTheScreen();
  expect(screen.getByText('The payment was rejected')).toBeOnTheScreen();
});

it.each([
  ['The invoice has been paid', { status: 'paid', canEdit: false }],
  ['The payment has been cancelled in the meantime', { status: 'open' }],
] as const)(
  'closes with "%s" if the response has that status',
  async (expected, invoice) => {
    const { server, storeDetail } = await openConfirmation();
    server.respond('post', PAYMENTS_PATH, () =>
      storeDetail(buildInvoiceDetail(invoice)),
    );

    await pressButton('Confirm and pay');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('Confirm payment')).not.toBeOnTheScreen();
  },
);

it('reports no failure once a payment with a lost response shows as scheduled', async () => {
  const { server, emitChange } = await openConfirmation();
  server.timeOut('post', PAYMENTS_PATH);
  await pressButton('Confirm and pay');
  await screen.findByText(/We got no confirmation/);

  await emitChange(buildScheduledDetail());

  await screen.findByRole('button', { name: 'Cancel payment' });
  expect(screen.queryByText(/We got no confirmation/)).not.toBeOnTheScreen();
});

it('reports a payment that a live update showed before its response was lost', async () => {
  const { server, emitChange } = await openConfirmation();
  let loseResponse = () => {};
  server.respond(
    'post',
    PAYMENTS_PATH,
    () =>
      new Promise((_resolve, reject) => {
        loseResponse = () =>
          reject(new AxiosError('Timeout', AxiosError.ECONNABORTED));
      }),
  );
  await pressButton('Confirm and pay');
  await emitChange(buildScheduledDetail());
  await screen.findByRole('button', { name: 'Cancel payment' });

  await act(async () => loseResponse());

  expect(await screen.findByText('Payment scheduled')).toBeOnTheScreen();
});

it('sends nothing when device authentication is cancelled', async () => {
  const { services, getPaymentBodies } = await openConfirmation();
  services.deviceAuthentication.authenticateUser.mockResolvedValue(false);

  await pressButton('Confirm and pay');

  expect(services.deviceAuthentication.authenticateUser).toHaveBeenCalledWith({
    title: 'Pay CHF\u00A080.00',
    cancelLabel: 'Cancel',
  });
  expect(getPaymentBodies()).toEqual([]);
});

it('repeats the same request after a timeout', async () => {
  const { server, getPaymentBodies } = await openConfirmation();
  server.timeOut('post', PAYMENTS_PATH);
  await pressButton('Confirm and pay');
  await screen.findByText(/will not be paid twice/);

  await pressButton('Confirm and pay');

  const [firstBody, secondBody] = getPaymentBodies();
  expect(secondBody).toEqual(firstBody);
});

it('confirms neither a version nor a warning that arrives while it is open', async () => {
  const { emitChange, getPaymentBodies } = await openConfirmation();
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

it('cannot be confirmed again after the server has refused it', async () => {
  const { server } = await openConfirmation();
  server.fail('post', PAYMENTS_PATH, 409, 'consent_expired');

  await pressButton('Confirm and pay');

  expect(
    await screen.findByText(/connection to your bank has expired/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Confirm and pay' }),
  ).toBeDisabled();
});

it('reports a failure that arrives after it was closed', async () => {
  const { server } = await openConfirmation();
  let rejectRequest = (_error: ApiError) => {};
  server.respond(
    'post',
    PAYMENTS_PATH,
    () =>
      new Promise((_resolve, reject) => {
        rejectRequest = reject;
      }),
  );
  await pressButton('Confirm and pay');
  await pressButton('Back');

  await act(async () => rejectRequest(new ApiError('timeout')));

  expect(await screen.findByText(/payment may be scheduled/)).toBeOnTheScreen();
});

it('does not claim that nothing was paid after the connection dropped', async () => {
  const { server, services } = await openConfirmation();
  server.disconnect('post', PAYMENTS_PATH);
  await pressButton('Confirm and pay');
  act(() => services.connectivity.setConnected(false));

  await pressButton('Confirm and pay');

  expect(await screen.findByText(/payment may be scheduled/)).toBeOnTheScreen();
});
