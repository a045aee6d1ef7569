import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a pull-to-refresh control that spins for the user's pull only, not for background refetches. */
export function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.foregroundTertiary}
      colors={[colors.accentGraphic]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
