import { screen } from '@testing-library/react-native';

import { buildInvoiceDetail } from '../../../../test/factories/payments';
import { fillFields, pressButton } from '../../../../test/formActions';
import {
  INVOICE_PATH,
  renderInvoiceForm,
} from '../../../../test/renderInvoiceForm';

it('saves typed values in normalised form', async () => {
  const { server } = await renderInvoiceForm();
  await pressButton('Edit');
  await fillFields({
    'IBAN / QR-IBAN': 'ch93 0076 2011 6238 5295 7',
    Amount: '1 234,50',
    'Due date': '1.2.2027',
  });

  await pressButton('Save');

  expect(await screen.findByText('Details saved')).toBeOnTheScreen();
  expect(server.getRequests('patch', INVOICE_PATH)).toMatchObject([
    {
      body: {
        version: 1,
        iban: 'CH9300762011623852957',
        amount: '1234.50',
        dueDate: '2027-02-01',
      },
    },
  ]);
});

it.each([
  ['Amount', '1,234', /This amount is ambiguous/],
  ['Amount', 'eighty', /Enter an amount such as/],
  ['Amount', '0', /Enter an amount from 0.01/],
  ['Amount', '1000000', /Enter an amount from 0.01/],
  ['Due date', '31.02.2027', /Enter a date/],
])('does not save the %s "%s"', async (label, text, expectedError) => {
  const { server } = await renderInvoiceForm();
  await pressButton('Edit');
  await fillFields({ [label]: text });

  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(server.getRequests('patch', INVOICE_PATH)).toEqual([]);
});

it('sends only the changed fields', async () => {
  const { server } = await renderInvoiceForm();
  await pressButton('Edit');
  await fillFields({ Amount: '95' });

  await pressButton('Save');

  await screen.findByText('Details saved');
  expect(server.getRequests('patch', INVOICE_PATH)[0]?.body).toEqual({
    version: 1,
    isChecked: true,
    mustBePayable: false,
    amount: '95.00',
  });
});

it("keeps the server's error on a refused reference while another field changes", async () => {
  const { server } = await renderInvoiceForm();
  server.fail('patch', INVOICE_PATH, 422, 'invalid_input', {
    reference: 'invalid_qr_reference',
  });
  await pressButton('Edit');
  await fillFields({ Reference: '123' });
  await pressButton('Save');
  await screen.findByText(/This QR reference is not valid/);

  await fillFields({ Amount: '95' });

  expect(screen.getByText(/This QR reference is not valid/)).toBeOnTheScreen();
});

it('resets an edited value to the extracted one', async () => {
  const { server } = await renderInvoiceForm(
    buildInvoiceDetail({
      amount: '95.00',
      extractedValues: { amount: '1080.00' },
    }),
  );
  await pressButton('Edit');

  await pressButton('Reset to 1’080.00');
  await pressButton('Save');

  await screen.findByText('Details saved');
  expect(server.getRequests('patch', INVOICE_PATH)).toMatchObject([
    { body: { amount: '1080.00' } },
  ]);
});

it('offers no reset for a value that is as extracted', async () => {
  await renderInvoiceForm(
    buildInvoiceDetail({ extractedValues: { amount: '80.00' } }),
  );

  await pressButton('Edit');

  expect(screen.queryByText(/Reset to/)).not.toBeOnTheScreen();
});

it.each(['Mark as paid', 'Not an invoice'])(
  'asks before "%s" discards an edit',
  async actionName => {
    await renderInvoiceForm();
    await pressButton('Edit');
    await fillFields({ Amount: '95.00' });
    await pressButton('More actions');

    await pressButton(actionName);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  },
);

it('keeps the typed text when saving fails', async () => {
  const { server } = await renderInvoiceForm();
  server.fail('patch', INVOICE_PATH, 409, 'invoice_changed');
  await pressButton('Edit');
  await fillFields({ Amount: '95.00' });

  await pressButton('Save');

  expect(
    await screen.findByText(/This invoice has just been changed/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('95.00');
});

it('applies a live update to unedited fields only', async () => {
  const { emitChange } = await renderInvoiceForm();
  await pressButton('Edit');
  await fillFields({ Amount: '95.00' });

  await emitChange(
    buildInvoiceDetail({
      version: 2,
      amount: '70.00',
      creditorTown: 'Baden',
    }),
  );

  expect(await screen.findByDisplayValue('Baden')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('95.00');
});

it.each(['Cancel', 'Back'])(
  'asks before %s discards an edit',
  async buttonName => {
    await renderInvoiceForm();
    await pressButton('Edit');
    await fillFields({ Amount: '95.00' });

    await pressButton(buttonName);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  },
);
