import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import {
  buildInvoiceDetail,
  buildPayment,
  buildScheduledDetail,
} from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import {
  openPaymentConfirmation,
  PAYMENTS_PATH,
} from '../../../../test/openPaymentConfirmation';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';
import { ApiError } from '../../../api/ApiError';

it('names an execution date that has become past while it was open', async () => {
  const { server } = await openPaymentConfirmation();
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

it('reports no failure once a payment with a lost response shows as scheduled', async () => {
  const { server, emitChange } = await openPaymentConfirmation();
  server.timeOut('post', PAYMENTS_PATH);
  await pressButton('Confirm and pay');
  await screen.findByText(/We got no confirmation/);

  await emitChange(buildScheduledDetail());

  await screen.findByRole('button', { name: 'Cancel payment' });
  expect(screen.queryByText(/We got no confirmation/)).not.toBeOnTheScreen();
});

it('reports a payment that a live update showed before its response was lost', async () => {
  const { server, emitChange } = await openPaymentConfirmation();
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

it('repeats the same request after a timeout', async () => {
  const { server, getPaymentBodies } = await openPaymentConfirmation();
  server.timeOut('post', PAYMENTS_PATH);
  await pressButton('Confirm and pay');
  await screen.findByText(/will not be paid twice/);

  await pressButton('Confirm and pay');

  const [firstBody, secondBody] = getPaymentBodies();
  expect(secondBody).toEqual(firstBody);
});

it('cannot be confirmed again after the server has refused it', async () => {
  const { server } = await openPaymentConfirmation();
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
  const { server } = await openPaymentConfirmation();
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
  const { server, services } = await openPaymentConfirmation();
  server.disconnect('post', PAYMENTS_PATH);
  await pressButton('Confirm and pay');
  act(() => services.connectivity.setConnected(false));

  await pressButton('Confirm and pay');

  expect(await screen.findByText(/payment may be scheduled/)).toBeOnTheScreen();
});
