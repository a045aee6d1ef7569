import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import type { Schemas } from '../../../api/types';
import { formatFieldValue } from '../../../components/invoices/formatFieldValue';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { formatDateTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { BriefWarning } from './BriefWarning';
import { WarningValues } from './WarningValues';

type Change = Schemas['WarningChange'];

interface ChangedDetailsWarningProps {
  invoice: Invoice;
  changes: Change[];
  isBrief: boolean;
}

export function ChangedDetailsWarning({
  invoice,
  changes,
  isBrief,
}: ChangedDetailsWarningProps) {
  const hasCurrencyChanged = changes.some(({ field }) => field === 'currency');

  return changes.map(change => (
    <ChangeNotice
      key={change.field}
      change={change}
      currency={hasCurrencyChanged ? null : invoice.currency}
      isBrief={isBrief}
    />
  ));
}

interface ChangeNoticeProps {
  change: Change;
  /** The currency of both amounts, or null if it has changed too. */
  currency: Invoice['currency'];
  isBrief: boolean;
}

function ChangeNotice({ change, currency, isBrief }: ChangeNoticeProps) {
  const { t } = useTranslation();
  const { field, authorName, changedAt } = change;

  function formatValue(value: string | null): string {
    return field === 'amount' && value && currency
      ? formatMoney(value, currency)
      : formatFieldValue(field, value, t);
  }

  const previousValue = formatValue(change.previousValue);
  const newValue = formatValue(change.newValue);
  const title = t('invoices.changedDetails.title', {
    field: t(
      field === 'iban'
        ? 'invoices.properties.iban'
        : `invoices.fields.${field}`,
    ),
    name: authorName ?? t('invoices.changedDetails.formerMember'),
  });
  const valuesText = t('invoices.changedDetails.values', {
    previousValue,
    newValue,
  });
  const hasLongValues = field === 'iban' || field === 'reference';

  if (isBrief) {
    return <BriefWarning title={title} cause={valuesText} />;
  }
  return (
    <InlineAlert
      tone="warning"
      icon="create"
      title={hasLongValues ? title : `${title}\n${valuesText}`}
      message={formatDateTime(changedAt)}
    >
      {hasLongValues && (
        <WarningValues
          plain={{
            label: t('invoices.changedDetails.before'),
            value: previousValue,
          }}
          highlighted={{
            label: t('invoices.changedDetails.now'),
            value: newValue,
          }}
        />
      )}
    </InlineAlert>
  );
}
