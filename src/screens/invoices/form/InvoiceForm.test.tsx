import { screen } from '@testing-library/react-native';

import {
  buildInvoiceDetail,
  buildInvoiceWarning,
} from '../../../../test/factories/payments';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

const INVOICE_PATH = '/invoices/{invoice_id}';
const UNCERTAIN_DETAIL = buildInvoiceDetail({
  needsCheck: true,
  fieldsToCheck: ['amount'],
});
const INVALID_DETAIL = buildInvoiceDetail(
  { iban: 'CH4431999123000889013', reference: '123', creditorTown: null },
  {
    fieldErrors: {
      iban: 'invalid_iban',
      reference: 'invalid_qr_reference',
      creditorTown: 'required',
    },
  },
);
const QR_IBAN_WITHOUT_REFERENCE = buildInvoiceDetail(
  { reference: null },
  { fieldErrors: { reference: 'qr_reference_required' } },
);

async function renderForm(
  detail = buildInvoiceDetail(),
  savedDetail = buildInvoiceDetail({ version: 2 }),
) {
  const context = await renderInvoiceDetail({ detail });
  context.server.respond('patch', INVOICE_PATH, () =>
    context.storeDetail(savedDetail),
  );
  return context;
}

describe('a QR-bill with an uncertain due date', () => {
  it('marks that field after a tap on the notice', async () => {
    await renderForm(buildInvoiceDetail({ fieldsToCheck: ['dueDate'] }));

    await pressButton(/Please check the due date/);

    expect(screen.getByHintText('Please check')).toHaveDisplayValue(
      '15.01.2099',
    );
  });
});

describe('an uncertain invoice', () => {
  it('asks for a check and marks the uncertain field', async () => {
    await renderForm(UNCERTAIN_DETAIL);

    expect(screen.getByText('Please check the details')).toBeOnTheScreen();
    expect(screen.getByHintText('Please check')).toHaveDisplayValue('80.00');
  });

  it('is saved by Pay, which leads to the source and the date', async () => {
    await renderForm(
      UNCERTAIN_DETAIL,
      buildInvoiceDetail({ version: 2, amount: '86.00' }),
    );
    await fillFields({ Amount: '86.–' });

    await pressButton('Pay CHF 86.00');

    expect(await screen.findByText('Execution date')).toBeOnTheScreen();
    expect(screen.getByText('Pay CHF 86.00')).toBeOnTheScreen();
  });

  it('shows a warning instead of the confirmation', async () => {
    await renderForm(
      UNCERTAIN_DETAIL,
      buildInvoiceDetail(
        { version: 2 },
        { warnings: [buildInvoiceWarning('new_iban')] },
      ),
    );

    await pressButton('Pay CHF 80.00');

    expect(
      await screen.findByText('New IBAN for this creditor'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Confirm payment')).not.toBeOnTheScreen();
  });
});

describe('an invalid invoice', () => {
  it('shows every error on its field after Pay, also without a bank', async () => {
    await renderInvoiceDetail({ detail: INVALID_DETAIL, bankAccounts: [] });

    await pressButton('Pay CHF 80.00');

    expect(
      await screen.findByHintText(/This IBAN is not valid/),
    ).toHaveAccessibleName('IBAN / QR-IBAN');
    expect(
      screen.getByHintText(/This QR reference is not valid/),
    ).toHaveAccessibleName('Reference');
    expect(screen.getByHintText('Fill in this field')).toHaveAccessibleName(
      'Town',
    );
  });

  it("drops the reference's error once the IBAN changes", async () => {
    await renderForm(QR_IBAN_WITHOUT_REFERENCE);
    await pressButton('Pay CHF 80.00');
    await screen.findByText(/A QR-IBAN needs/);

    await fillFields({ 'IBAN / QR-IBAN': 'CH93 0076 2011 6238 5295 7' });

    expect(screen.queryByText(/A QR-IBAN needs/)).not.toBeOnTheScreen();
  });

  it("shows the server's error for the currency", async () => {
    await renderForm(
      buildInvoiceDetail(
        { currency: 'EUR' },
        { fieldErrors: { currency: 'qr_iban_chf_only' } },
      ),
    );

    await pressButton('Pay EUR 80.00');

    expect(
      await screen.findByText(/A QR-IBAN takes CHF only/),
    ).toBeOnTheScreen();
  });

  it('drops an error once the value is corrected', async () => {
    await renderForm(INVALID_DETAIL);
    await pressButton('Pay CHF 80.00');
    await screen.findByText(/This IBAN is not valid/);

    await fillFields({ 'IBAN / QR-IBAN': 'CH44 3199 9123 0008 8901 2' });

    expect(screen.queryByText(/This IBAN is not valid/)).not.toBeOnTheScreen();
  });
});

describe('Edit', () => {
  it('saves typed values in normalised form', async () => {
    const { server } = await renderForm();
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
    const { server } = await renderForm();
    await pressButton('Edit');
    await fillFields({ [label]: text });

    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(server.getRequests('patch', INVOICE_PATH)).toEqual([]);
  });

  it('sends only the changed fields', async () => {
    const { server } = await renderForm();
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
    const { server } = await renderForm();
    server.fail('patch', INVOICE_PATH, 422, 'invalid_input', {
      reference: 'invalid_qr_reference',
    });
    await pressButton('Edit');
    await fillFields({ Reference: '123' });
    await pressButton('Save');
    await screen.findByText(/This QR reference is not valid/);

    await fillFields({ Amount: '95' });

    expect(
      screen.getByText(/This QR reference is not valid/),
    ).toBeOnTheScreen();
  });

  it('resets an edited value to the extracted one', async () => {
    const { server } = await renderForm(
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
    await renderForm(
      buildInvoiceDetail({ extractedValues: { amount: '80.00' } }),
    );

    await pressButton('Edit');

    expect(screen.queryByText(/Reset to/)).not.toBeOnTheScreen();
  });

  it.each(['Mark as paid', 'Not an invoice'])(
    'asks before "%s" discards an edit',
    async actionName => {
      await renderForm();
      await pressButton('Edit');
      await fillFields({ Amount: '95.00' });
      await pressButton('More actions');

      await pressButton(actionName);

      expect(
        await screen.findByText('Discard your changes?'),
      ).toBeOnTheScreen();
    },
  );

  it('keeps the typed text when saving fails', async () => {
    const { server } = await renderForm();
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
    const { emitChange } = await renderForm();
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
      await renderForm();
      await pressButton('Edit');
      await fillFields({ Amount: '95.00' });

      await pressButton(buttonName);

      expect(
        await screen.findByText('Discard your changes?'),
      ).toBeOnTheScreen();
    },
  );
});
