import { useTranslation } from 'react-i18next';
import type { Account } from '../../api/accounts';
import { InlineAlert } from '../ui/InlineAlert';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

interface LoginDeletionOptionProps {
  /** The user's accounts, without the one that is being deleted. */
  otherAccounts: Account[];
  value: boolean;
  onChange: (includesLogin: boolean) => void;
}

function joinNames(accounts: Account[]): string {
  return accounts.map(({ name }) => name).join(', ');
}

/** Offers to delete the login with an account, or names the owned accounts that still need it. */
export function LoginDeletionOption({
  otherAccounts,
  value,
  onChange,
}: LoginDeletionOptionProps) {
  const { t } = useTranslation();
  const ownedAccounts = otherAccounts.filter(
    ({ role, deletionDueAt }) => role === 'owner' && !deletionDueAt,
  );

  if (ownedAccounts.length > 0) {
    return (
      <InlineAlert
        icon="person"
        message={t('accounts.deletion.login.required', {
          names: joinNames(ownedAccounts),
        })}
      />
    );
  }

  const outcome = value ? 'deleted' : 'kept';
  const scope = otherAccounts.length > 0 ? 'withAccess' : 'alone';
  return (
    <ListGroup>
      <SwitchRow
        title={t('accounts.deletion.login.option')}
        subtitle={t(`accounts.deletion.login.${outcome}.${scope}`, {
          names: joinNames(otherAccounts),
        })}
        value={value}
        onValueChange={onChange}
      />
    </ListGroup>
  );
}
