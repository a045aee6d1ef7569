import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { BriefWarning } from './BriefWarning';

const TITLE_KEYS = {
  possible_duplicate: 'invoices.duplicate.title',
  new_iban: 'invoices.newIban.title',
  first_payment: 'invoices.firstPayment.title',
} as const;

interface HiddenCauseWarningProps {
  kind: keyof typeof TITLE_KEYS;
  isBrief: boolean;
}

/** A warning whose cause is mail that the member may not see. */
export function HiddenCauseWarning({ kind, isBrief }: HiddenCauseWarningProps) {
  const { t } = useTranslation();
  const title = t(TITLE_KEYS[kind]);
  const cause = t(`business.access.hiddenCause.${kind}`);

  return isBrief ? (
    <BriefWarning title={title} cause={cause} />
  ) : (
    <InlineAlert tone="warning" title={title} message={cause} />
  );
}
