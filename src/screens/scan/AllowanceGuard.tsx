import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import {
  AllowanceButtons,
  AllowanceMessage,
} from '../../components/uploads/AllowanceMessage';
import { useStarterAllowance } from '../../sync/uploadHooks';

interface AllowanceGuardProps {
  title: string;
  isEnabled?: boolean;
  children: ReactNode;
}

/**
 * Shows the allowance message in place of `children` if the allowance was already used on
 * mount. An allowance that runs out later must not discard the pages captured so far.
 */
export function AllowanceGuard({
  title,
  isEnabled = true,
  children,
}: AllowanceGuardProps) {
  const navigation = useNavigation();
  const allowance = useStarterAllowance();
  const isUsed = allowance?.remainingCount === 0;
  const [wasUsedOnMount] = useState(isUsed);

  if (!isEnabled || !isUsed || !wasUsedOnMount) {
    return children;
  }
  return (
    <Screen>
      <AppBar title={title} />
      <ScrollContent>
        <AllowanceMessage allowance={allowance} />
      </ScrollContent>
      <ActionBar>
        <AllowanceButtons onClose={navigation.goBack} />
      </ActionBar>
    </Screen>
  );
}
