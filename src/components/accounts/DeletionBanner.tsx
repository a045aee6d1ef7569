import { useTranslation } from 'react-i18next';
import { getDeletionScope, useCancelDeletion } from '../../api/deletion';
import { useToast } from '../../context/ToastContext';
import { countDaysUntil, formatDate, toZurichDate } from '../../utils/dates';
import { InlineAlert } from '../ui/InlineAlert';

interface DeletionBannerProps {
  /** Null stands for the user's login. */
  accountId: string | null;
  dueAt: string;
  canCancel: boolean;
  /** Whether the login is deleted on the same day. Cancelling then keeps both. */
  includesLogin?: boolean;
}

export function DeletionBanner({
  accountId,
  dueAt,
  canCancel,
  includesLogin = false,
}: DeletionBannerProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const cancellation = useCancelDeletion(accountId);
  const scope = getDeletionScope(accountId, includesLogin);

  // The purge is postponed while a payment is unsettled or a balance remains.
  const isPostponed = countDaysUntil(toZurichDate(dueAt)) < 0;

  function cancelDeletion() {
    cancellation
      .mutateAsync()
      .then(() => showToast(t('accounts.deletion.cancelled')), showErrorToast);
  }

  return (
    <InlineAlert
      tone="warning"
      icon="trash"
      title={
        isPostponed
          ? t('accounts.deletion.postponed')
          : t(`accounts.deletion.dueDate.${scope}`, {
              date: formatDate(dueAt),
            })
      }
      message={canCancel ? undefined : t('accounts.deletion.ownerOnly')}
      action={
        canCancel
          ? { label: t('accounts.deletion.cancel'), onPress: cancelDeletion }
          : undefined
      }
    />
  );
}
