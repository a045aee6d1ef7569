import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { PRESSED_OPACITY } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /**
   * Marks a control that confirms a warning, a payment or a deletion. It is disabled, with an
   * unchanged appearance, while a press could be the second half of a double tap.
   */
  isConfirmation?: boolean;
}

/** A `Pressable` with the button role and the app's pressed state. */
export function Touchable({
  style,
  isConfirmation,
  ...pressableProps
}: TouchableProps) {
  if (isConfirmation) {
    return <GuardedTouchable style={style} {...pressableProps} />;
  }
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

function GuardedTouchable({ disabled, ...touchableProps }: TouchableProps) {
  const isGuarded = useDoubleTapGuard(
    touchableProps['aria-label'],
    Boolean(disabled),
  );

  return <Touchable disabled={disabled || isGuarded} {...touchableProps} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
