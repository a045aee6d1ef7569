import { useTranslation } from 'react-i18next';
import { useRefetchSessions } from '../../../api/sessions';
import { AppBar } from '../../../components/ui/AppBar';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { AppLockSection } from './AppLockSection';
import { DeviceSection } from './DeviceSection';
import { LoginSection } from './LoginSection';

export function SecurityScreen() {
  const { t } = useTranslation();
  const refetchSessions = useRefetchSessions();

  return (
    <Screen>
      <AppBar title={t('security.title')} />
      <ScrollContent onRefresh={refetchSessions}>
        <AppLockSection />
        <LoginSection />
        <DeviceSection />
      </ScrollContent>
    </Screen>
  );
}
