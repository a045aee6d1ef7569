import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useContentStyle } from './screenLayout';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  onRefresh?: RefreshHandler;
  ref?: Ref<ScrollView>;
}

export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
