import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import {
  useBanks,
  useStartBankConsent,
  type Bank,
} from '../../api/bankAccounts';
import { AddressRequiredMessage } from '../../components/invoices/AddressRequiredMessage';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { FormContent } from '../../components/ui/FormContent';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListGroupPlaceholder } from '../../components/ui/ListGroupPlaceholder';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { QueryState } from '../../components/ui/QueryState';
import { RadioRow } from '../../components/ui/RadioRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SearchField } from '../../components/ui/SearchField';
import { Section } from '../../components/ui/Section';
import { StateMessage } from '../../components/ui/StateMessage';
import { useToast } from '../../context/ToastContext';
import { useFuzzySearch } from '../../hooks/useFuzzySearch';
import { radii, sizes } from '../../theme/tokens';
import { NoBanksMessage } from './NoBanksMessage';

const SEARCH_KEYS = ['name'];

export function AddBankScreen() {
  const { t } = useTranslation();
  const { needsAddressVerification } = useActiveAccount();
  const banksQuery = useBanks();

  return (
    <Screen>
      <AppBar title={t('banking.addBank.title')} />
      {needsAddressVerification ? (
        <ScrollContent>
          <AddressRequiredMessage />
        </ScrollContent>
      ) : (
        <QueryState query={banksQuery} placeholder={<BankPickerPlaceholder />}>
          {banks =>
            banks.length === 0 ? (
              <NoBanksMessage />
            ) : (
              <BankPicker banks={banks} />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}

interface BankPickerProps {
  banks: Bank[];
}

function BankPicker({ banks }: BankPickerProps) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const consent = useStartBankConsent();
  const [searchText, setSearchText] = useState('');
  const [selectedBankId, setSelectedBankId] = useState<string>();
  const matchingBanks = useFuzzySearch(banks, SEARCH_KEYS, searchText);
  const selectedBank = matchingBanks.find(bank => bank.id === selectedBankId);

  return (
    <>
      <FormContent>
        <SearchField
          placeholder={t('banking.addBank.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {matchingBanks.length === 0 ? (
          <StateMessage
            badge={{ icon: 'search-outline', tone: 'accent' }}
            title={t('banking.addBank.noMatchTitle')}
            body={t('banking.addBank.noMatchBody', {
              action: t('ebanking.title'),
            })}
          />
        ) : (
          <Section title={t('banking.addBank.supported')}>
            <ListGroup
              role="radiogroup"
              aria-label={t('banking.addBank.supported')}
            >
              {matchingBanks.map(bank => (
                <RadioRow
                  key={bank.id}
                  title={bank.name}
                  leading={<Avatar name={bank.name} shape="square" />}
                  isSelected={bank === selectedBank}
                  onPress={() => setSelectedBankId(bank.id)}
                />
              ))}
            </ListGroup>
          </Section>
        )}
        {selectedBank && (
          <InlineAlert
            icon="open-outline"
            title={t('banking.addBank.nextTitle', {
              bankName: selectedBank.name,
            })}
            message={t('banking.addBank.nextBody')}
          />
        )}
      </FormContent>
      <ActionBar>
        <Button
          label={
            selectedBank
              ? t('banking.addBank.continueTo', { bankName: selectedBank.name })
              : t('banking.addBank.choose')
          }
          disabled={!selectedBank}
          isPending={consent.isPending}
          onPress={() =>
            selectedBank &&
            consent.mutate(
              { bankId: selectedBank.id },
              { onError: showErrorToast },
            )
          }
        />
      </ActionBar>
    </>
  );
}

function BankPickerPlaceholder() {
  return (
    <LoadingPlaceholder>
      <PlaceholderBlock height={sizes.field} radius={radii.sm} />
      <ListGroupPlaceholder rowCount={6} />
    </LoadingPlaceholder>
  );
}
