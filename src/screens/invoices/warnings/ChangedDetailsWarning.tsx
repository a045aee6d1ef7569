import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import type { Schemas } from '../../../api/types';
import { formatFieldValue } from '../../../components/invoices/formatFieldValue';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { formatDateTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { BriefWarning } from './BriefWarning';
import { EnteredDetailsWarning, type Entry } from './EnteredDetailsWarning';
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
  const entries = invoice.isManual ? changes.filter(isFirstEntry) : [];
  const authorNames = new Set(entries.map(entry => entry.authorName));

  return (
    <>
      {[...authorNames].map(authorName => (
        <EnteredDetailsWarning
          key={authorName}
          entries={entries.filter(entry => entry.authorName === authorName)}
          isBrief={isBrief}
        />
      ))}
      {changes
        .filter(change => !invoice.isManual || !isFirstEntry(change))
        .map(change => (
          <ChangeNotice
            key={change.field}
            change={change}
            extractedValues={invoice.isManual ? {} : invoice.extractedValues}
            currency={hasCurrencyChanged ? null : invoice.currency}
            isBrief={isBrief}
          />
        ))}
    </>
  );
}

function isFirstEntry(change: Change): change is Entry {
  return change.field !== null && change.previousValue === null;
}

interface ChangeNoticeProps {
  change: Change;
  extractedValues: Invoice['extractedValues'];
  /** The currency of both amounts, or null if it has changed too. */
  currency: Invoice['currency'];
  isBrief: boolean;
}

function ChangeNotice({
  change,
  extractedValues,
  currency,
  isBrief,
}: ChangeNoticeProps) {
  const { t } = useTranslation();
  const { field } = change;
  const name = change.authorName ?? t('invoices.changedDetails.formerMember');
  const timeText = formatDateTime(change.changedAt);

  if (field === null) {
    const title = t('invoices.changedDetails.unknownFields', { name });
    const cause = `${timeText} · ${t('invoices.form.compareWithOriginal')}`;
    return isBrief ? (
      <BriefWarning title={title} cause={cause} />
    ) : (
      <InlineAlert tone="warning" icon="create" title={title} message={cause} />
    );
  }

  const formatValue = (value: string | null) =>
    field === 'amount' && value && currency
      ? formatMoney(value, currency)
      : formatFieldValue(field, value, t);
  const previousValue = formatValue(change.previousValue);
  const newValue = formatValue(change.newValue);
  const title = t('invoices.changedDetails.title', {
    field: t(
      field === 'iban'
        ? 'invoices.properties.iban'
        : `invoices.fields.${field}`,
    ),
    name,
  });
  const valuesText = t('invoices.changedDetails.values', {
    previousValue,
    newValue,
  });
  const hasLongValues = field === 'iban' || field === 'reference';
  const extractedValue = extractedValues[field];
  const message =
    extractedValue && extractedValue !== change.newValue
      ? `${timeText} · ${t('invoices.changedDetails.differs')}`
      : timeText;

  if (isBrief) {
    return <BriefWarning title={title} cause={valuesText} />;
  }
  return (
    <InlineAlert
      tone="warning"
      icon="create"
      title={hasLongValues ? title : `${title}\n${valuesText}`}
      message={message}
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
