import { useTranslation } from 'react-i18next';

import type { Account } from '../../api/accounts';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { AccountAvatar } from '../../components/accounts/AccountAvatar';
import { describeAccount } from '../../components/accounts/accountTexts';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { ListGroup } from '../../components/ui/ListGroup';
import { RadioRow } from '../../components/ui/RadioRow';
import { SelectField } from '../../components/ui/SelectField';
import { useDisclosure } from '../../hooks/useDisclosure';

interface UploadAccountFieldProps {
  accounts: Account[];
  onSelect(accountId: string): void;
}

export function UploadAccountField({
  accounts,
  onSelect,
}: UploadAccountFieldProps) {
  const { t } = useTranslation();
  const selectedAccount = useActiveAccount();
  const sheet = useDisclosure();

  function selectAccount(accountId: string) {
    sheet.close();
    onSelect(accountId);
  }

  return (
    <>
      <SelectField
        label={t('shareIn.account')}
        value={selectedAccount.name}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet onClose={sheet.close} title={t('shareIn.account')}>
          <ListGroup role="radiogroup">
            {accounts.map(account => (
              <RadioRow
                key={account.id}
                title={account.name}
                subtitle={describeAccount(account, t)}
                leading={<AccountAvatar account={account} size={40} />}
                isSelected={account.id === selectedAccount.id}
                onPress={() => selectAccount(account.id)}
              />
            ))}
          </ListGroup>
        </BottomSheet>
      )}
    </>
  );
}
