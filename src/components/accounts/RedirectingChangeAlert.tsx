import { useTranslation } from 'react-i18next';
import type { Account } from '../../api/accounts';
import { InlineAlert } from '../ui/InlineAlert';

interface RedirectingChangeAlertProps {
  status: Account['redirectStatus'];
}

/** Names what a change of the account's name or address does to its mail redirecting. */
export function RedirectingChangeAlert({
  status,
}: RedirectingChangeAlertProps) {
  const { t } = useTranslation();

  if (status === 'off') {
    return null;
  }
  return (
    <InlineAlert
      tone="warning"
      title={t(`profile.redirecting.${status}.title`)}
      message={t(`profile.redirecting.${status}.message`)}
    />
  );
}
