import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { formatFieldValue } from '../../../components/invoices/formatFieldValue';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { formatDateTime } from '../../../utils/dates';
import { BriefWarning } from './BriefWarning';

export type Entry = Schemas['WarningChange'] & {
  field: NonNullable<Schemas['WarningChange']['field']>;
};

interface EnteredDetailsWarningProps {
  /** The values that one user entered for an invoice without a document. */
  entries: Entry[];
  isBrief: boolean;
}

export function EnteredDetailsWarning({
  entries,
  isBrief,
}: EnteredDetailsWarningProps) {
  const { t } = useTranslation();
  const [{ authorName, changedAt }] = entries;
  const title = t('newPayment.enteredBy', {
    name: authorName ?? t('invoices.changedDetails.formerMember'),
  });
  const values = entries.map(({ field, newValue }) => {
    const label = t(
      field === 'iban'
        ? 'invoices.properties.iban'
        : `invoices.fields.${field}`,
    );
    return `${label} ${formatFieldValue(field, newValue, t)}`;
  });

  return isBrief ? (
    <BriefWarning title={title} cause={values.join(' · ')} />
  ) : (
    <InlineAlert
      tone="warning"
      icon="create"
      title={title}
      message={[...values, formatDateTime(changedAt)].join('\n')}
    />
  );
}
