import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useSelectBankAccounts,
  type ConsentResult,
  type OfferedAccount,
} from '../../api/bankAccounts';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CheckboxIndicator } from '../../components/ui/Checkbox';
import { ErrorAlert } from '../../components/ui/ErrorAlert';
import { Footnote } from '../../components/ui/Footnote';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Section } from '../../components/ui/Section';
import { formatIban } from '../../utils/iban';

interface AccountPickerProps {
  state: string;
  bankName: string;
  accounts: OfferedAccount[];
  onLinked: (result: ConsentResult) => void;
}

/** Asks which of a consent's accounts to link. Those that it would renew are preselected. */
export function AccountPicker({
  state,
  bankName,
  accounts,
  onLinked,
}: AccountPickerProps) {
  const { t } = useTranslation();
  const selection = useSelectBankAccounts();
  const [ibans, setIbans] = useState(() =>
    accounts.filter(account => account.isLinked).map(account => account.iban),
  );

  function toggleIban(iban: string) {
    setIbans(
      ibans.includes(iban)
        ? ibans.filter(selected => selected !== iban)
        : [...ibans, iban],
    );
  }

  return (
    <>
      <ScrollContent>
        <AppText color="secondary">
          {t('banking.selection.introduction')}
        </AppText>
        <Section title={bankName}>
          <ListGroup>
            {accounts.map(({ iban, name }) => (
              <ListRow
                key={iban}
                role="checkbox"
                aria-checked={ibans.includes(iban)}
                title={name ?? t('banking.selection.unnamed')}
                subtitle={formatIban(iban)}
                numberOfLines={2}
                hasChevron={false}
                indicator={
                  <CheckboxIndicator isChecked={ibans.includes(iban)} />
                }
                onPress={() => toggleIban(iban)}
              />
            ))}
          </ListGroup>
        </Section>
        <Footnote text={t('banking.selection.footnote')} />
      </ScrollContent>
      <ActionBar>
        {selection.error && <ErrorAlert error={selection.error} />}
        <Button
          label={
            ibans.length === 0
              ? t('banking.selection.choose')
              : t('banking.selection.confirm', { count: ibans.length })
          }
          disabled={ibans.length === 0}
          isPending={selection.isPending}
          onPress={() =>
            selection.mutate({ state, ibans }, { onSuccess: onLinked })
          }
        />
      </ActionBar>
    </>
  );
}
