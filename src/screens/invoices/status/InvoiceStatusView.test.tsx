import { screen } from '@testing-library/react-native';

import {
  buildBankAccount,
  buildInvoiceDetail,
  buildPayment,
  buildScheduledDetail,
} from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

const CANCEL_PATH = '/payments/{payment_id}/cancel';

const FAILED_DETAIL = buildInvoiceDetail(
  { status: 'failed', statusDate: '2027-01-11' },
  {
    payment: buildPayment({
      status: 'rejected',
      bankMessage: 'Daily payment limit exceeded.',
      sentAt: '2027-01-11T05:00:00Z',
      settledAt: '2027-01-11T05:04:00Z',
    }),
  },
);

function expectTimeline(expectedSteps: RegExp[]) {
  const steps = screen.getAllByRole('listitem');
  expect(steps).toHaveLength(expectedSteps.length);
  expectedSteps.forEach((expected, index) =>
    expect(steps[index]).toHaveTextContent(expected),
  );
}

it('shows the remaining steps of a pending payment', async () => {
  await renderInvoiceDetail({ detail: buildScheduledDetail() });

  expectTimeline([
    /Confirmed by you.*09:41/,
    /Scheduled/,
    /Sent.*Expected on 15.01.2099/,
    /Paid.*When the bank confirms/,
  ]);
});

it('ends the timeline of a failed payment with the rejection', async () => {
  await renderInvoiceDetail({ detail: FAILED_DETAIL });

  expectTimeline([
    /Confirmed by you/,
    /Sent to your bank.*06:00/,
    /Rejected.*06:04/,
  ]);
});

it('names the member who confirmed the payment', async () => {
  const payment = buildPayment({
    confirmedBy: { id: 'user-2', name: 'Nadia Caflisch' },
  });

  await renderInvoiceDetail({ detail: buildScheduledDetail({ payment }) });

  expect(screen.getByText('Confirmed by Nadia Caflisch')).toBeOnTheScreen();
});

it("quotes the bank's message", async () => {
  await renderInvoiceDetail({ detail: FAILED_DETAIL });

  expect(screen.getByText('Daily payment limit exceeded.')).toBeOnTheScreen();
});

it("shows a rejected payment's own details after the invoice was edited", async () => {
  const invoice = {
    ...FAILED_DETAIL.invoice,
    amount: '70.00',
    iban: 'CH9300762011623852957',
  };

  await renderInvoiceDetail({ detail: { ...FAILED_DETAIL, invoice } });

  expect(screen.getByText(/invoice has been edited since/)).toBeOnTheScreen();
  expect(screen.getByTestId('invoice-header')).toHaveTextContent(/80\.00/);
  expect(screen.getByText('CH44 3199 9123 0008 8901 2')).toBeOnTheScreen();
});

it('promises no resend of a payment that failed on a revoked consent', async () => {
  const payment = buildPayment({
    status: 'rejected',
    bankAccount: buildBankAccount({ status: 'expired' }),
  });

  await renderInvoiceDetail({ detail: { ...FAILED_DETAIL, payment } });

  expect(screen.getByText(/will not be sent again/)).toBeOnTheScreen();
});

it('leads from "Pay again" to the source choice', async () => {
  await renderInvoiceDetail({ detail: FAILED_DETAIL });

  await pressButton('Pay again');

  expect(
    await screen.findByRole('radio', { name: /Bank Aarhorn/ }),
  ).toBeChecked();
});

it('reopens the invoice after a cancellation', async () => {
  const { server, storeDetail } = await renderInvoiceDetail({
    detail: buildScheduledDetail(),
  });
  server.respond('post', CANCEL_PATH, () =>
    storeDetail(buildInvoiceDetail({ version: 3 })),
  );

  await pressButton('Cancel payment');
  await pressButton('Yes, cancel it');

  expect(
    await screen.findByRole('button', { name: 'Pay CHF 80.00' }),
  ).toBeOnTheScreen();
});

it('explains a cancellation that came too late', async () => {
  const { server } = await renderInvoiceDetail({
    detail: buildScheduledDetail(),
  });
  server.fail('post', CANCEL_PATH, 409, 'payment_not_cancellable');

  await pressButton('Cancel payment');
  await pressButton('Yes, cancel it');

  expect(
    await screen.findByText(/can no longer be cancelled/),
  ).toBeOnTheScreen();
});

it('offers no Cancel unless the server allows it', async () => {
  await renderInvoiceDetail({
    detail: buildScheduledDetail({ canCancel: false }),
  });

  expect(
    screen.queryByRole('button', { name: 'Cancel payment' }),
  ).not.toBeOnTheScreen();
});

it('offers Reconnect when the consent of a scheduled payment has expired', async () => {
  const payment = buildPayment({
    bankAccount: buildBankAccount({ status: 'expired' }),
  });

  await renderInvoiceDetail({ detail: buildScheduledDetail({ payment }) });

  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});
