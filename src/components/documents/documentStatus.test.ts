import i18next from 'i18next';

import {
  buildDocument,
  buildInvoiceChip,
} from '../../../test/factories/documents';
import type { DocumentSummary } from '../../api/documents';
import { initializeI18n } from '../../i18n/initializeI18n';
import { getStatusLabels } from './documentStatus';

beforeAll(() => initializeI18n('en'));

it.each<[string, Partial<DocumentSummary>]>([
  ['E-mail · 3 pages', {}],
  ['Being read …', { extractionStatus: 'pending' }],
  ['Password-protected', { extractionStatus: 'password_protected' }],
  ['Invoice · CHF 248.65', { invoice: buildInvoiceChip() }],
  ['Invoice', { invoice: buildInvoiceChip({ amount: null }) }],
  ['CHF 42.50', { receiptAmount: { amount: '42.50', currency: 'CHF' } }],
  ['3 invoices', { invoice: buildInvoiceChip({ invoiceCount: 3 }) }],
  [
    'Paid · CHF 248.65, Processed',
    { invoice: buildInvoiceChip({ status: 'paid' }), status: 'processed' },
  ],
  [
    'For Nadia Caflisch',
    { assignee: { id: 'user-2', name: 'Nadia Caflisch' } },
  ],
])('labels a row as "%s"', (expected, overrides) => {
  const labels = getStatusLabels(i18next.t, buildDocument(overrides)).map(
    ({ label }) => label,
  );

  expect(labels.join(', ').replace(/\u00A0/g, ' ')).toBe(expected);
});
