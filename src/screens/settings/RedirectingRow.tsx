import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { Button } from '../../components/ui/Button';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { StatusPill } from '../../components/ui/StatusPill';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOpenWebApp } from '../../hooks/useOpenWebApp';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import {
  RequestRedirectingSheet,
  StopRedirectingSheet,
} from './RedirectingSheets';

const STATUS_TONES = {
  off: 'neutral',
  requested: 'warning',
  active: 'success',
} as const;

export function RedirectingRow() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const account = useActiveAccount();
  const openWebApp = useOpenWebApp();
  const requestSheet = useDisclosure();
  const stopSheet = useDisclosure();

  function getStateProps(): Partial<ListRowProps> {
    const status = account.redirectStatus;
    const statusLabel = t(`settings.redirecting.status.${status}`);
    const lockedPill = !isNarrow && (
      <StatusPill icon="lock-closed" label={statusLabel} />
    );
    const statusPill = (
      <StatusPill tone={STATUS_TONES[status]} label={statusLabel} />
    );
    const description = t(`settings.redirecting.description.${status}`);
    const subtitle = account.redirectAddress
      ? `${description}\n${t('settings.redirecting.address', account.redirectAddress)}`
      : description;

    if (!account.planAllowsRedirecting) {
      return {
        subtitle: t('common.upgradeInWebApp'),
        trailing: lockedPill,
        onPress: account.permissions.includes('manage_plan')
          ? openWebApp
          : undefined,
      };
    }
    if (!account.permissions.includes('manage_redirecting')) {
      return { subtitle, trailing: statusPill };
    }
    if (status !== 'off') {
      return { subtitle, trailing: statusPill, onPress: stopSheet.open };
    }
    if (account.needsAddressVerification) {
      return {
        subtitle: t('accounts.verification.required'),
        trailing: lockedPill,
        onPress: () => navigation.navigate('AddressVerification'),
      };
    }
    return {
      subtitle,
      action: (
        <Button
          label={t('settings.redirecting.activate')}
          size="small"
          onPress={requestSheet.open}
        />
      ),
    };
  }

  return (
    <>
      <ListRow
        icon="swap-horizontal-outline"
        title={t('settings.redirecting.title')}
        {...getStateProps()}
      />
      {requestSheet.isOpen && (
        <RequestRedirectingSheet onClose={requestSheet.close} />
      )}
      {stopSheet.isOpen && <StopRedirectingSheet onClose={stopSheet.close} />}
    </>
  );
}
