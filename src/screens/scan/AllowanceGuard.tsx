import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import {
  AllowanceButtons,
  AllowanceMessage,
} from '../../components/uploads/AllowanceMessage';
import { isStarterAllowanceUsed } from '../../sync/uploadQuota';

interface AllowanceGuardProps {
  title: string;
  children: ReactNode;
}

/**
 * Shows the allowance message in place of `children` if the allowance was already used on
 * mount. An allowance that runs out later must not discard the pages captured so far.
 */
export function AllowanceGuard({ title, children }: AllowanceGuardProps) {
  const navigation = useNavigation();
  const isUsed = isStarterAllowanceUsed(useActiveAccount());
  const [wasUsedOnMount] = useState(isUsed);

  if (!isUsed || !wasUsedOnMount) {
    return children;
  }
  return (
    <Screen>
      <AppBar title={title} />
      <ScrollContent>
        <AllowanceMessage />
      </ScrollContent>
      <ActionBar>
        <AllowanceButtons onClose={navigation.goBack} />
      </ActionBar>
    </Screen>
  );
}
