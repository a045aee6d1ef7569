import { useTranslation } from 'react-i18next';
import { AppBar } from '../../../components/ui/AppBar';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { AppLockSection } from './AppLockSection';
import { LoginSection } from './LoginSection';

export function SecurityScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <AppBar title={t('security.title')} />
      <ScrollContent>
        <AppLockSection />
        <LoginSection />
      </ScrollContent>
    </Screen>
  );
}
