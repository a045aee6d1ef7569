import { useTranslation } from 'react-i18next';
import { useRequestRedirecting, useStopRedirecting } from '../../api/accounts';
import { type Fact, FactList } from '../../components/accounts/FactList';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListGroup } from '../../components/ui/ListGroup';
import { PropertyRow } from '../../components/ui/PropertyRow';
import { useActiveAccount } from '../../context/ActiveAccountContext';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';

const REDIRECTING_FACTS: Fact[] = [
  {
    icon: 'swap-horizontal-outline',
    textKey: 'settings.redirecting.request.steps.order',
  },
  { icon: 'scan-outline', textKey: 'settings.redirecting.request.steps.scan' },
  {
    icon: 'mail-unread-outline',
    textKey: 'settings.redirecting.request.steps.delivery',
  },
];

export function RequestRedirectingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const request = useRequestRedirecting();
  const onSuccess = useSheetCompletion(
    onClose,
    t('settings.redirecting.request.done'),
  );

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      tone="accent"
      icon="mail-outline"
      title={t('settings.redirecting.request.title')}
      body={t('settings.redirecting.request.body')}
      confirmLabel={t('settings.redirecting.request.confirm')}
      onConfirm={() => request.mutate(undefined, { onSuccess })}
      isPending={request.isPending}
      error={request.error}
    >
      <FactList facts={REDIRECTING_FACTS} />
    </ConfirmSheet>
  );
}

export function StopRedirectingSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { redirectCode } = useActiveAccount();
  const stop = useStopRedirecting();
  const onSuccess = useSheetCompletion(
    onClose,
    t('settings.redirecting.stop.done'),
  );

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="swap-horizontal-outline"
      title={t('settings.redirecting.stop.title')}
      body={t('settings.redirecting.stop.body')}
      confirmLabel={t('settings.redirecting.stop.confirm')}
      cancelLabel={t('settings.redirecting.stop.cancel')}
      onConfirm={() => stop.mutate(undefined, { onSuccess })}
      isPending={stop.isPending}
      error={stop.error}
    >
      <ListGroup>
        <PropertyRow
          label={t('settings.redirecting.code')}
          value={redirectCode}
        />
      </ListGroup>
    </ConfirmSheet>
  );
}
