import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBankAccounts } from '../../../api/bankAccounts';
import { TopUpSheet } from '../../../components/invoices/TopUpSheet';
import { useCanManageBanks } from '../../../components/invoices/useCanManageBanks';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { PaymentDraft } from './paymentDraft';

interface PaymentBlockerHintProps {
  blocker: NonNullable<PaymentDraft['blocker']>;
}

/** Shows why Pay is disabled, and links to the action that enables it. */
export function PaymentBlockerHint({ blocker }: PaymentBlockerHintProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (blocker) {
    case 'addressUnverified':
      return (
        <InlineAlert
          tone="warning"
          title={t('invoices.blockers.verifyAddress')}
          onPress={() => navigation.navigate('AddressVerification')}
        />
      );
    case 'noSource':
      return <MissingSourceHint />;
    case 'invalidDate':
      return (
        <InlineAlert tone="danger" title={t('invoices.blockers.chooseDate')} />
      );
    case 'balanceBlocked':
      return <TopUpHint title={t('invoices.blockers.balanceBlocked')} />;
    case 'balanceTooLow':
      return <TopUpHint title={t('errors.codes.insufficient_balance')} />;
  }
}

interface TopUpHintProps {
  title: string;
}

function TopUpHint({ title }: TopUpHintProps) {
  const topUpSheet = useDisclosure();

  return (
    <>
      <InlineAlert tone="danger" title={title} onPress={topUpSheet.open} />
      {topUpSheet.isOpen && <TopUpSheet onClose={topUpSheet.close} />}
    </>
  );
}

function MissingSourceHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageBanks = useCanManageBanks();
  const { data: bankAccounts } = useBankAccounts();

  if (bankAccounts === undefined) {
    return null;
  }
  if (bankAccounts.some(bankAccount => bankAccount.status === 'active')) {
    return <InlineAlert title={t('invoices.blockers.chooseSource')} />;
  }
  if (!canManageBanks) {
    return <InlineAlert title={t('invoices.blockers.askAdmin')} />;
  }
  return bankAccounts.length === 0 ? (
    <InlineAlert
      title={t('invoices.blockers.linkBank')}
      onPress={() => navigation.navigate('AddBank')}
    />
  ) : (
    <InlineAlert
      tone="warning"
      title={t('invoices.blockers.renewConsent')}
      onPress={() => navigation.navigate('BankAccounts')}
    />
  );
}
