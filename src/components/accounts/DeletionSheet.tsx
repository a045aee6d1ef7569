import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Account, useAccounts } from '../../api/accounts';
import { useIsAccountShared } from '../../api/documents';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { addCalendarDays, formatDate, getToday } from '../../utils/dates';
import { formatMoney, toCents } from '../../utils/money';
import { AppText } from '../ui/AppText';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { type Fact, FactList } from '../ui/FactList';
import { IconTile } from '../ui/IconTile';
import { InlineAlert } from '../ui/InlineAlert';
import { Section } from '../ui/Section';
import { SheetFooter } from '../ui/SheetFooter';
import { DeletionPasswordSheet } from './DeletionPasswordSheet';
import { LoginDeletionOption } from './LoginDeletionOption';

const GRACE_PERIOD_DAYS = 30;

const ACCOUNT_FACTS: Fact[] = [
  { icon: 'documents-outline', textKey: 'accounts.deletion.scope.documents' },
  { icon: 'receipt-outline', textKey: 'accounts.deletion.scope.invoices' },
  { icon: 'people-outline', textKey: 'accounts.deletion.scope.partners' },
];

const LOGIN_FACTS: Fact[] = [
  { icon: 'person-outline', textKey: 'accounts.deletion.scope.profile' },
  { icon: 'briefcase-outline', textKey: 'accounts.deletion.scope.memberships' },
];

interface DeletionSheetProps extends SheetProps {
  /** Null deletes the user's login. */
  account: Account | null;
}

export function DeletionSheet({ onClose, account }: DeletionSheetProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const otherAccounts =
    useAccounts().data?.filter(({ id }) => id !== account?.id) ?? [];
  const [includesLogin, setIncludesLogin] = useState(
    account?.type === 'private' && otherAccounts.length === 0,
  );
  const passwordSheet = useDisclosure();
  const subject = account?.type ?? 'login';
  const title = t(`accounts.deletion.title.${subject}`);
  const date = formatDate(addCalendarDays(getToday(), GRACE_PERIOD_DAYS));

  if (passwordSheet.isOpen) {
    return (
      <DeletionPasswordSheet
        title={title}
        formattedDueDate={date}
        accountId={account?.id ?? null}
        includesLogin={includesLogin}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet onClose={onClose} title={title} isHeaderHidden>
      <View style={styles.header}>
        {!isNarrow && (
          <IconTile
            icon="trash-outline"
            tone="danger"
            shape="circle"
            size={64}
          />
        )}
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="tertiary" align="center">
          <Trans
            i18nKey={`accounts.deletion.body.${subject}`}
            values={{ date }}
            components={{ bold: <AppText weight="semibold" /> }}
          />
        </AppText>
      </View>
      {account && (
        <LoginDeletionOption
          otherAccounts={otherAccounts}
          value={includesLogin}
          onChange={setIncludesLogin}
        />
      )}
      <Section title={t('accounts.deletion.scope.title')}>
        <FactList facts={account ? ACCOUNT_FACTS : LOGIN_FACTS} />
      </Section>
      {account?.type === 'private' && <HouseholdDeletionAlert />}
      {account?.balanceChf && toCents(account.balanceChf) > 0 && (
        <InlineAlert
          icon="wallet"
          message={t('accounts.deletion.balance', {
            amount: formatMoney(account.balanceChf, 'CHF'),
          })}
        />
      )}
      <SheetFooter>
        <Button
          label={t('accounts.deletion.submit')}
          variant="destructive"
          onPress={passwordSheet.open}
        />
        <Button
          label={t('accounts.deletion.keep')}
          variant="outlined"
          onPress={onClose}
        />
      </SheetFooter>
    </BottomSheet>
  );
}

function HouseholdDeletionAlert() {
  const { t } = useTranslation();
  const isShared = useIsAccountShared();

  return (
    isShared && (
      <InlineAlert
        tone="warning"
        icon="people"
        message={t('business.household.deletion')}
      />
    )
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
});
