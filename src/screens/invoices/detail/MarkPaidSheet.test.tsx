import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';
import { getToday } from '../../../utils/dates';

async function openSheet() {
  const { server } = await renderInvoiceDetail();
  server.respond('post', '/invoices/mark-paid', undefined);
  server.respond('post', '/invoices/mark-unpaid', undefined);
  await pressButton('More actions');
  await pressButton('Mark as paid');
  return server;
}

it('marks the invoice as paid today by default', async () => {
  const server = await openSheet();

  await pressButton('Save');

  await screen.findByText('Marked as paid');
  expect(server.getRequests('post', '/invoices/mark-paid')[0].body).toEqual({
    invoiceIds: ['invoice-1'],
    paidDate: getToday(),
  });
});

it('refuses a date after today', async () => {
  await openSheet();
  await fillFields({ 'Paid on': '01.01.2099' });

  await pressButton('Save');

  expect(
    await screen.findByText('Choose today or an earlier date'),
  ).toBeOnTheScreen();
});

it('undoes the marking from the toast', async () => {
  await openSheet();
  await pressButton('Save');

  await pressButton('Undo');

  expect(
    await screen.findByText('The invoice is open again'),
  ).toBeOnTheScreen();
});
