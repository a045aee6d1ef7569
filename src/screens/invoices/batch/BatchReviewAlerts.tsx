import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../../components/ui/InlineAlert';
import { formatDate, toZurichDate } from '../../../utils/dates';
import type { BatchDraft } from './batchDraft';

interface BatchReviewAlertsProps {
  draft: BatchDraft;
}

/** The notices that concern several payments of the review. */
export function BatchReviewAlerts({
  draft: { payments, bankAccount },
}: BatchReviewAlertsProps) {
  const { t } = useTranslation();
  const hasSlipOfSeveral = payments.some(
    ({ invoice }) => invoice.slipCount > 1,
  );
  const isAfterConsent =
    bankAccount !== null &&
    payments.some(
      ({ executionDate }) =>
        executionDate >= toZurichDate(bankAccount.consentExpiresAt),
    );

  return (
    <>
      {hasSlipOfSeveral && (
        <InlineAlert
          tone="warning"
          icon="layers"
          message={t('invoices.slips.explanation')}
        />
      )}
      {isAfterConsent && (
        <InlineAlert
          tone="warning"
          message={t('paySeveral.review.afterConsent', {
            bankName: bankAccount.bankName,
            date: formatDate(bankAccount.consentExpiresAt),
          })}
        />
      )}
    </>
  );
}
