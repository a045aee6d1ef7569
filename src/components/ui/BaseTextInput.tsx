import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales } from '../../theme/tokens';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// BottomSheetTextInput declares gesture-handler's ref type, but forwards React Native's instance.
const SheetTextInput =
  BottomSheetTextInput as ComponentType<BaseTextInputProps>;

/** An unstyled input. Inside a bottom sheet it keeps the sheet above the keyboard. */
export function BaseTextInput(props: BaseTextInputProps) {
  const { colors, isDark } = useTheme();
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? SheetTextInput : TextInput;

  return (
    <Input
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.foregroundTertiary}
      cursorColor={colors.accentGraphic}
      maxFontSizeMultiplier={maxFontScales.content}
      {...props}
    />
  );
}
