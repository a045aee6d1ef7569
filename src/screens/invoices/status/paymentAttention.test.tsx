import { screen } from '@testing-library/react-native';

import {
  buildInvoiceDetail,
  buildPayment,
  buildScheduledDetail,
} from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import { createMockServer } from '../../../../test/mockServer';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';
import type { Payment } from '../../../api/payments';

const SETTLEMENT_PATH = '/payments/{payment_id}/settle';
const E_BANKING_URL = 'https://bank.example/login';
const ACCEPTED = { acceptedAt: '2026-12-01T08:42:00Z' };
const OVERDUE = {
  ...ACCEPTED,
  createdAt: '2026-12-01T08:41:00Z',
  executionDate: '2026-12-15',
  isOverdue: true,
};

async function renderPayment(payment: Partial<Payment>, canSettle = false) {
  const server = createMockServer();
  server.respond('get', '/banks', {
    items: [
      { id: 'aarhorn', name: 'Bank Aarhorn', eBankingUrl: E_BANKING_URL },
    ],
  });
  server.respond('post', SETTLEMENT_PATH, buildInvoiceDetail());
  const detail = buildScheduledDetail({
    payment: buildPayment(payment),
    canCancel: false,
    canSettle,
  });
  return renderInvoiceDetail({ server, detail });
}

async function renderSettlement(outcome: RegExp) {
  const context = await renderPayment(OVERDUE, true);
  await pressButton('Record the outcome');
  await context.user.press(screen.getByRole('radio', { name: outcome }));
  return context;
}

it('asks for the approval after the submission', async () => {
  await renderPayment({ ...ACCEPTED, notice: 'awaiting_approval' });

  const [, submission, approval] = screen.getAllByRole('listitem');
  expect(submission).toHaveTextContent(/Sent to your bank.*09:42/);
  expect(approval).toHaveTextContent(
    /Approve in your e-banking.*Bank Aarhorn pays only if you approve it before 15.01.2099/,
  );
});

it('says that the date of a payment that awaits approval has passed', async () => {
  await renderPayment({ ...OVERDUE, notice: 'awaiting_approval' });

  expect(screen.getByText(/execution date has passed/)).toBeOnTheScreen();
});

it('says that an overdue payment can still be submitted', async () => {
  await renderPayment({ ...OVERDUE, acceptedAt: null });

  expect(
    screen.getByText(/keeps trying. Cancel it before you pay another way/),
  ).toBeOnTheScreen();
});

it('opens the e-banking of the bank', async () => {
  const { services } = await renderPayment({ notice: 'awaiting_approval' });

  await pressButton('Open e-banking');

  expect(services.links.openInBrowser).toHaveBeenCalledWith(E_BANKING_URL);
});

it('does not claim that a payment with an unknown outcome was sent', async () => {
  await renderPayment({ notice: 'outcome_unknown' });

  expect(screen.getByText('Outcome unknown')).toBeOnTheScreen();
  expect(screen.queryByText('Sent to your bank')).not.toBeOnTheScreen();
});

it('warns against paying an overdue transaction account payment again', async () => {
  await renderPayment({
    ...OVERDUE,
    sourceType: 'transaction',
    bankAccount: null,
  });

  expect(screen.getByText(/Do not pay it again/)).toBeOnTheScreen();
});

it('says that a manually settled payment has no confirmation', async () => {
  await renderPayment({
    status: 'executed',
    settledAt: '2027-01-11T09:00:00Z',
    isSettledManually: true,
  });

  expect(screen.getByText(/not confirmed by the bank/)).toBeOnTheScreen();
});

it('records nothing before an outcome is chosen', async () => {
  await renderPayment(OVERDUE, true);

  await pressButton('Record the outcome');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it.each([
  [/^Paid/, '2026-12-15'],
  [/^Not paid/, null],
])('records %s with the paid date %s', async (outcome, paidDate) => {
  const { server } = await renderSettlement(outcome);

  await pressButton('Save');

  expect(server.getRequests('post', SETTLEMENT_PATH)).toMatchObject([
    { body: { paidDate } },
  ]);
});

it('explains that the bank has reported the outcome meanwhile', async () => {
  const { server } = await renderSettlement(/^Not paid/);
  server.fail('post', SETTLEMENT_PATH, 409, 'payment_not_settleable');

  await pressButton('Save');

  expect(
    await screen.findByText(/status of this payment has changed/),
  ).toBeOnTheScreen();
});
