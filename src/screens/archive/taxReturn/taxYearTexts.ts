import type { TFunction } from 'i18next';

import type { TaxYearSummary } from '../../../api/taxReturns';

export function describeTaxYear(
  t: TFunction,
  { documentCount, missingCount }: TaxYearSummary,
) {
  return {
    documents:
      documentCount > 0
        ? t('archive.documentCount', { count: documentCount })
        : t('taxReturn.noDocuments'),
    missing:
      missingCount > 0
        ? t('taxReturn.missingCount', { count: missingCount })
        : null,
  };
}
