import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecentInvoice, TemplateSource } from '../../../api/newPayments';
import type { Partner } from '../../../api/partners';
import { joinDetails } from '../../../components/documents/documentStatus';
import { describeAmount } from '../../../components/invoices/invoiceTexts';
import { formatDate } from '../../../utils/dates';
import { formatIban } from '../../../utils/iban';
import { usePartnerSearch } from '../../partners/usePartnerSearch';

/** Without a query, more would push the partners off the screen. */
const MAX_RECENT_COUNT = 5;

type Creditor = Pick<Partner, 'id' | 'name' | 'kind' | 'iban'> & {
  subtitle: string;
  source: TemplateSource;
};

export interface CreditorEntry {
  creditor: Creditor;
  heading?: string;
  isLast: boolean;
}

/** Returns the rows of the recently paid creditors and of the partners that match `query`. */
export function useCreditorEntries(
  invoices: RecentInvoice[],
  partners: Partner[],
  query: string,
): CreditorEntry[] {
  const { t } = useTranslation();
  const recentCreditors = useMemo(
    () => invoices.map(invoice => describeInvoice(invoice, t)),
    [invoices, t],
  );
  const recentMatches = usePartnerSearch(recentCreditors, query);
  const partnerMatches = usePartnerSearch(partners, query);

  return [
    ...createGroup(
      t('newPayment.recentlyPaid'),
      query.trim() ? recentMatches : recentMatches.slice(0, MAX_RECENT_COUNT),
    ),
    ...createGroup(
      t('partners.title'),
      partnerMatches.map(partner => describePartner(partner, t)),
    ),
  ];
}

function describeInvoice(invoice: RecentInvoice, t: TFunction): Creditor {
  return {
    id: invoice.id,
    name: invoice.creditorName,
    kind: 'company',
    iban: invoice.iban,
    subtitle: joinDetails(
      describeAmount(invoice, t),
      formatDate(invoice.statusDate),
    ),
    source: { sourceInvoiceId: invoice.id },
  };
}

function describePartner(partner: Partner, t: TFunction): Creditor {
  return {
    ...partner,
    subtitle: formatIban(partner.iban ?? '') || t('invoices.properties.noIban'),
    source: { partnerId: partner.id },
  };
}

function createGroup(
  heading: string,
  creditors: readonly Creditor[],
): CreditorEntry[] {
  return creditors.map((creditor, index) => ({
    creditor,
    heading: index === 0 ? heading : undefined,
    isLast: index === creditors.length - 1,
  }));
}
