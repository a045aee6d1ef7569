import { useTranslation } from 'react-i18next';
import { useRequestRedirecting, useStopRedirecting } from '../../api/accounts';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import type { SheetProps } from '../../components/ui/BottomSheet';
import { type Fact, FactList } from '../../components/ui/FactList';
import { ListGroup } from '../../components/ui/ListGroup';
import { MutationSheet } from '../../components/ui/MutationSheet';
import { PropertyRow } from '../../components/ui/PropertyRow';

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

export function RequestRedirectingSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const request = useRequestRedirecting();

  return (
    <MutationSheet
      onClose={onClose}
      tone="accent"
      icon="mail-outline"
      title={t('settings.redirecting.request.title')}
      body={t('settings.redirecting.request.body')}
      confirmLabel={t('settings.redirecting.request.confirm')}
      mutation={request}
      successMessage={t('settings.redirecting.request.done')}
    >
      <FactList facts={REDIRECTING_FACTS} />
    </MutationSheet>
  );
}

export function StopRedirectingSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const { redirectCode } = useActiveAccount();
  const stop = useStopRedirecting();

  return (
    <MutationSheet
      onClose={onClose}
      icon="swap-horizontal-outline"
      title={t('settings.redirecting.stop.title')}
      body={t('settings.redirecting.stop.body')}
      confirmLabel={t('settings.redirecting.stop.confirm')}
      cancelLabel={t('settings.redirecting.stop.cancel')}
      mutation={stop}
      successMessage={t('settings.redirecting.stop.done')}
    >
      <ListGroup>
        <PropertyRow
          label={t('settings.redirecting.code')}
          value={redirectCode}
        />
      </ListGroup>
    </MutationSheet>
  );
}
