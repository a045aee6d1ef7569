import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useAuthenticateUser } from '../../../context/AppLockContext';
import { useAuthenticationMethod } from '../../../hooks/useAuthenticationMethod';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { appLockSwitched } from '../../../store/preferencesSlice';
import { formatLockDelay, LockDelaySheet } from './LockDelaySheet';

export function AppLockSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isAppLockEnabled, appLockDelaySeconds } = useAppSelector(
    state => state.preferences,
  );
  const authenticateUser = useAuthenticateUser();
  const method = useAuthenticationMethod();
  const delaySheet = useDisclosure();

  const { runAction: switchAppLock } = useDeviceAction(
    async (isEnabled: boolean) => {
      const isAuthenticated = await authenticateUser({
        title: t('appLock.title'),
        cancelLabel: t('common.cancel'),
      });
      if (isAuthenticated) {
        dispatch(appLockSwitched(isEnabled));
      }
    },
    t('appLock.failed'),
  );

  return (
    <Section title={t('appLock.section')}>
      <ListGroup>
        <SwitchRow
          icon="lock-closed-outline"
          title={t('appLock.title')}
          subtitle={method && t(`appLock.methods.${method}`)}
          value={isAppLockEnabled}
          disabled={method === 'none' && !isAppLockEnabled}
          onValueChange={switchAppLock}
        />
        {isAppLockEnabled && (
          <ListRow
            icon="timer-outline"
            title={t('appLock.delay.title')}
            value={formatLockDelay(appLockDelaySeconds, t)}
            onPress={delaySheet.open}
          />
        )}
      </ListGroup>
      {delaySheet.isOpen && <LockDelaySheet onClose={delaySheet.close} />}
    </Section>
  );
}
