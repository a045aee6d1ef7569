import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { Account } from '../../api/accounts';
import { useRequestDeletion } from '../../api/deletion';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { addCalendarDays, formatDate, getToday } from '../../utils/dates';
import { formatMoney, toCents } from '../../utils/money';
import { currentPasswordSchema } from '../forms/fieldSchemas';
import { FormPasswordField } from '../forms/FormFields';
import { SubmitFooter } from '../forms/SubmitFooter';
import { AppText } from '../ui/AppText';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { type Fact, FactList } from '../ui/FactList';
import { IconTile } from '../ui/IconTile';
import { InlineAlert } from '../ui/InlineAlert';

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

const formSchema = z.object({ password: currentPasswordSchema });

interface DeletionSheetProps extends SheetProps {
  /** Null deletes the user's login. */
  account: Account | null;
}

export function DeletionSheet({ onClose, account }: DeletionSheetProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const subject = account?.type ?? 'login';
  const title = t(`accounts.deletion.title.${subject}`);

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
            values={{
              date: formatDate(addCalendarDays(getToday(), GRACE_PERIOD_DAYS)),
            }}
            components={{ bold: <AppText weight="semibold" /> }}
          />
        </AppText>
      </View>
      <FactList facts={account ? ACCOUNT_FACTS : LOGIN_FACTS} />
      {account && toCents(account.balanceChf) > 0 && (
        <InlineAlert
          icon="wallet"
          message={t('accounts.deletion.balance', {
            amount: formatMoney(account.balanceChf, 'CHF'),
          })}
        />
      )}
      <DeletionForm accountId={account?.id ?? null} onClose={onClose} />
    </BottomSheet>
  );
}

interface DeletionFormProps {
  accountId: string | null;
  onClose: () => void;
}

function DeletionForm({ accountId, onClose }: DeletionFormProps) {
  const { t } = useTranslation();
  const completeSheet = useSheetCompletion(
    onClose,
    t('accounts.deletion.requested'),
  );
  const request = useRequestDeletion(accountId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmission(form, values =>
    request.mutateAsync(values).then(completeSheet),
  );

  return (
    <>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('accounts.deletion.password')}
        returnKeyType="done"
      />
      <SubmitFooter
        label={t('accounts.deletion.submit')}
        variant="destructive"
        submission={submission}
      >
        <Button
          label={t('accounts.deletion.keep')}
          variant="outlined"
          onPress={onClose}
        />
      </SubmitFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
});
