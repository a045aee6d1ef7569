import { screen } from '@testing-library/react-native';

import {
  buildInvoiceDetail,
  buildInvoiceWarning,
} from '../../../../test/factories/payments';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';
import { renderInvoiceForm } from '../../../../test/renderInvoiceForm';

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

describe('a QR-bill with an uncertain due date', () => {
  it('marks that field after a tap on the notice', async () => {
    await renderInvoiceForm(buildInvoiceDetail({ fieldsToCheck: ['dueDate'] }));

    await pressButton(/Please check the due date/);

    expect(screen.getByHintText('Please check')).toHaveDisplayValue(
      '15.01.2099',
    );
  });
});

describe('an uncertain invoice', () => {
  it('asks for a check and marks the uncertain field', async () => {
    await renderInvoiceForm(UNCERTAIN_DETAIL);

    expect(screen.getByText('Please check the details')).toBeOnTheScreen();
    expect(screen.getByHintText('Please check')).toHaveDisplayValue('80.00');
  });

  it('is saved by Pay, which leads to the source and the date', async () => {
    await renderInvoiceForm(
      UNCERTAIN_DETAIL,
      buildInvoiceDetail({ version: 2, amount: '86.00' }),
    );
    await fillFields({ Amount: '86.–' });

    await pressButton('Pay CHF 86.00');

    expect(await screen.findByText('Execution date')).toBeOnTheScreen();
    expect(screen.getByText('Pay CHF 86.00')).toBeOnTheScreen();
  });

  it('shows a warning instead of the confirmation', async () => {
    await renderInvoiceForm(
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
    await renderInvoiceForm(QR_IBAN_WITHOUT_REFERENCE);
    await pressButton('Pay CHF 80.00');
    await screen.findByText(/A QR-IBAN needs/);

    await fillFields({ 'IBAN / QR-IBAN': 'CH93 0076 2011 6238 5295 7' });

    expect(screen.queryByText(/A QR-IBAN needs/)).not.toBeOnTheScreen();
  });

  it("shows the server's error for the currency", async () => {
    await renderInvoiceForm(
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
    await renderInvoiceForm(INVALID_DETAIL);
    await pressButton('Pay CHF 80.00');
    await screen.findByText(/This IBAN is not valid/);

    await fillFields({ 'IBAN / QR-IBAN': 'CH44 3199 9123 0008 8901 2' });

    expect(screen.queryByText(/This IBAN is not valid/)).not.toBeOnTheScreen();
  });
});
