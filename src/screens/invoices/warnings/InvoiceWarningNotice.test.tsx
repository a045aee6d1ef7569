import { screen } from '@testing-library/react-native';

import {
  buildEarlierInvoice,
  buildInvoiceDetail,
  buildInvoiceWarning,
  buildWarningChange,
  buildWarningMail,
} from '../../../../test/factories/payments';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

function renderWarning(
  ...warningArguments: Parameters<typeof buildInvoiceWarning>
) {
  const warnings = [buildInvoiceWarning(...warningArguments)];
  return renderInvoiceDetail({ detail: buildInvoiceDetail({}, { warnings }) });
}

it('explains a duplicate warning after a payment with an unknown outcome', async () => {
  await renderWarning('possible_duplicate', {
    earlierInvoice: null,
    earlierPayment: null,
  });

  expect(screen.getByText(/never confirmed the outcome/)).toBeOnTheScreen();
});

it.each([
  ['Last paid on 18.12.2026', buildEarlierInvoice()],
  ['Scheduled for 18.12.2026', buildEarlierInvoice({ status: 'scheduled' })],
  [
    'Last paid on 18.12.2026 · Aarlicht AG',
    buildEarlierInvoice({ creditorName: 'Aarlicht AG' }),
  ],
])('labels the earlier IBAN "%s"', async (expected, earlierInvoice) => {
  await renderWarning('new_iban', { earlierInvoice });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['From address, verified', true],
  ['From address, not verified', false],
])(
  'labels the sender of a first payment "%s"',
  async (expected, isFromVerified) => {
    await renderWarning('first_payment', {
      mail: buildWarningMail({ isFromVerified }),
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByText('bills@quickmail.example')).toBeOnTheScreen();
  },
);

it('names who changed the amount, with both values', async () => {
  await renderWarning('changed_details');

  expect(
    screen.getByText(
      'Amount changed by Nadia Caflisch from CHF 60.00 to CHF 80.00',
    ),
  ).toBeOnTheScreen();
});

it('shows the IBAN from before a change', async () => {
  const change = buildWarningChange({
    field: 'iban',
    previousValue: 'CH9300762011623852957',
    newValue: 'CH4431999123000889012',
  });

  await renderWarning('changed_details', { changes: [change] });

  expect(screen.getByText('CH93 0076 2011 6238 5295 7')).toBeOnTheScreen();
});

it.each([
  ['60.00', 1],
  ['80.00', 0],
  [null, 0],
])(
  'compares a change to CHF 80.00 with the extracted amount %s',
  async (amount, expectedCount) => {
    const detail = buildInvoiceDetail(
      { extractedValues: { amount } },
      { warnings: [buildInvoiceWarning('changed_details')] },
    );

    await renderInvoiceDetail({ detail });

    expect(screen.queryAllByText(/differs from the original/)).toHaveLength(
      expectedCount,
    );
  },
);

it('names the author of an edit whose fields are unknown', async () => {
  const change = buildWarningChange({
    field: null,
    previousValue: null,
    newValue: null,
  });

  await renderWarning('changed_details', { changes: [change] });

  expect(
    screen.getByText('Details edited by Nadia Caflisch'),
  ).toBeOnTheScreen();
});
