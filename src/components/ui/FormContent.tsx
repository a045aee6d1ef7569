import { useContext, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '../../theme/tokens';
import { ScreenLayoutContext, useContentStyle } from './screenLayout';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

/** Keeps the hint or error below the focused field visible. */
const FIELD_MESSAGE_CLEARANCE = spacing.xxl;

interface FormContentProps extends ScrollViewProps {
  onRefresh?: RefreshHandler;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content that keeps the focused field above the keyboard and the `ActionBar`. */
export function FormContent({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: FormContentProps) {
  const { actionBarHeight } = useContext(ScreenLayoutContext);
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={actionBarHeight + FIELD_MESSAGE_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
