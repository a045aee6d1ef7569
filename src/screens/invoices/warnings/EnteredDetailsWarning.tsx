import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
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
  const fieldNames = entries.map(({ field }) =>
    t(
      field === 'iban'
        ? 'invoices.properties.iban'
        : `invoices.fields.${field}`,
    ),
  );
  const cause = `${fieldNames.join(', ')} · ${formatDateTime(changedAt)}`;

  return isBrief ? (
    <BriefWarning title={title} cause={cause} />
  ) : (
    <InlineAlert tone="warning" icon="create" title={title} message={cause} />
  );
}
