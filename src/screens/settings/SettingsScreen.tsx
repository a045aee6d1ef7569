import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import {
  ACCOUNT_EVENT_TYPES,
  useInvalidateAfterEvent,
} from '../../api/invalidation';
import { useProfile } from '../../api/profile';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { AccountSwitcher } from '../../components/accounts/AccountSwitcher';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { AppBar } from '../../components/ui/AppBar';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { AccountActions } from './accountActions/AccountActions';
import { DataSection } from './DataSection';
import { HelpSection } from './HelpSection';
import { IdentityCard } from './IdentityCard';
import { ManagementSections } from './ManagementSections';
import { PersonalSection } from './PersonalSection';
import { PlanSection } from './PlanSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const invalidateAfterEvent = useInvalidateAfterEvent();
  const scrollView = useRef<ScrollView>(null);

  useScrollToTop(scrollView);

  function refreshSettings() {
    return Promise.all([
      profileQuery.refetch(),
      invalidateAfterEvent(...ACCOUNT_EVENT_TYPES),
    ]);
  }

  return (
    <Screen>
      <AppBar
        variant="tab"
        title={t('common.tabs.settings')}
        actions={<AccountSwitcher />}
      />
      <ScrollContent ref={scrollView} onRefresh={refreshSettings}>
        <AccountBanners />
        <IdentityCard />
        <PlanSection />
        <ManagementSections />
        <PreferencesSection />
        <PersonalSection />
        <AccountActions />
        <DataSection />
        <HelpSection />
        <SignOutButton variant="outlined" />
      </ScrollContent>
    </Screen>
  );
}
