import { screen, waitFor } from '@testing-library/react-native';

import { ACCOUNT_ID } from '../../../../test/factories/accounts';
import { buildDocument } from '../../../../test/factories/documents';
import {
  buildPaymentReview,
  ELECTRICITY,
  HOTEL,
  PHONE,
} from '../../../../test/factories/paymentReviews';
import { pressButton } from '../../../../test/formActions';
import { renderPaymentReview } from '../../../../test/renderPaymentReview';

it('names a refused payment beside the scheduled one', async () => {
  const { server, buildResult } = await renderPaymentReview();
  const refusal = { code: 'invoice_changed', fieldErrors: {} };
  server.respond('post', '/payments', {
    results: [
      buildResult('invoice-1'),
      { invoiceId: 'invoice-2', payment: null, refusal },
    ],
  });

  await pressButton('Confirm and pay');

  expect(
    await screen.findByText('1 of 2 payments scheduled'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Fonaris.*has just been changed/ }),
  ).toBeOnTheScreen();
});

it("shows the bank's later rejection", async () => {
  const { server, buildResult } = await renderPaymentReview();
  await pressButton('Confirm and pay');
  await screen.findByText('2 payments scheduled');
  const { payment } = buildResult('invoice-2');
  server.respond('post', '/payments/lookup', {
    payments: [{ ...payment, status: 'rejected', bankMessage: 'Closed' }],
    documentsToArchive: [],
  });

  await server.emitAccountEvent({
    type: 'invoice_changed',
    accountId: ACCOUNT_ID,
  });

  expect(
    await screen.findByRole('button', { name: /Fonaris.*Closed/ }),
  ).toBeOnTheScreen();
});

it.each([
  ['awaiting_approval', /executes 1 payment only once you have approved it/],
  ['outcome_unknown', 'Outcome unknown'],
] as const)('shows the notice %s of a payment', async (notice, expected) => {
  const { server, buildResult } = await renderPaymentReview();
  server.respond('post', '/payments/lookup', {
    payments: [{ ...buildResult('invoice-2').payment, notice }],
    documentsToArchive: [],
  });

  await pressButton('Confirm and pay');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('does not call a payment failed when the response is lost', async () => {
  const { server } = await renderPaymentReview();
  server.timeOut('post', '/payments');

  await pressButton('Confirm and pay');

  expect(
    await screen.findByText('2 payments are not confirmed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 payments confirmed')).toBeOnTheScreen();
});

it('retries only the unconfirmed payment, with its client id', async () => {
  const { server, buildResult, schedulePayments, getSentPayments } =
    await renderPaymentReview();
  server.disconnect('post', '/payments');
  server.respond('post', '/payments/lookup', {
    payments: [buildResult('invoice-1').payment],
    documentsToArchive: [],
  });
  await pressButton('Confirm and pay');
  await screen.findByText('1 payment is not confirmed');
  server.respond('post', '/payments', schedulePayments);

  await pressButton('Try again');

  await screen.findByText('2 payments scheduled');
  const [firstRequest, retry] = getSentPayments();
  expect(retry).toEqual([firstRequest[1]]);
});

it('states that nothing was sent when the request is refused whole', async () => {
  const { server } = await renderPaymentReview();
  server.fail('post', '/payments', 403, 'role_forbidden');

  await pressButton('Confirm and pay');

  expect(await screen.findByText('2 payments were not sent')).toBeOnTheScreen();
});

it('sends 26 payments in two requests', async () => {
  const invoices = Array.from({ length: 26 }, (_, index) => ({
    ...ELECTRICITY,
    id: `invoice-${index}`,
  }));
  const { getSentPayments } = await renderPaymentReview({
    review: buildPaymentReview(invoices),
  });

  await pressButton('Confirm and pay');

  await screen.findByText('26 payments scheduled');
  expect(getSentPayments().map(payments => payments.length)).toEqual([25, 1]);
});

it('counts the invoices that were left out', async () => {
  const excluded = [{ invoice: PHONE, reason: 'needs_check' as const }];
  const { server } = await renderPaymentReview({
    review: buildPaymentReview([ELECTRICITY], { excluded }),
  });
  server.respond(
    'post',
    '/payments/review',
    buildPaymentReview([], { excluded }),
  );

  await pressButton('Confirm and pay');

  expect(
    await screen.findByText('1 invoice still needs a check'),
  ).toBeOnTheScreen();
});

it('asks for no check of an invoice that only lacked a bank account', async () => {
  const { server } = await renderPaymentReview({
    review: buildPaymentReview([ELECTRICITY, HOTEL]),
    bankAccounts: [],
    account: { balanceChf: '80.00' },
  });
  server.respond('post', '/payments/review', buildPaymentReview([HOTEL]));

  await pressButton('Confirm and pay');

  expect(await screen.findByText('1 invoice is still open')).toBeOnTheScreen();
});

it('asks to keep the app open while it sends', async () => {
  const { server } = await renderPaymentReview();
  server.hold('post', '/payments');

  await pressButton('Confirm and pay');

  expect(await screen.findByText(/^Keep Couvert open/)).toBeOnTheScreen();
});

it('archives the documents of the paid invoices', async () => {
  const { server } = await renderPaymentReview();
  server.respond('post', '/payments/lookup', {
    payments: [],
    documentsToArchive: ['document-1', 'document-2'].map(id =>
      buildDocument({ id }),
    ),
  });
  server.respond('get', '/tags', { items: [] });
  server.respond('get', '/documents/{document_id}', buildDocument());
  server.respond('patch', '/documents', { undoChanges: [] });
  await pressButton('Confirm and pay');

  await pressButton('Archive 2 documents');
  await pressButton('Archive without tags');

  await waitFor(() =>
    expect(server.getRequests('patch', '/documents')[0].body).toMatchObject({
      changes: [
        { documentId: 'document-1', status: 'archived' },
        { documentId: 'document-2', status: 'archived' },
      ],
    }),
  );
});
