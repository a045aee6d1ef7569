import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  TextInput,
  type ReturnKeyTypeOptions,
  type TextInputProps,
} from 'react-native';

import type { TranslationKey } from '../../i18n/types';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales } from '../../theme/tokens';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// BottomSheetTextInput declares gesture-handler's ref type, but forwards React Native's instance.
const SheetTextInput =
  BottomSheetTextInput as ComponentType<BaseTextInputProps>;

/** An iOS number pad has no return key. React Native adds a button, by default with an English label. */
const RETURN_KEY_LABELS: Partial<Record<ReturnKeyTypeOptions, TranslationKey>> =
  {
    next: 'common.next',
    go: 'common.continue',
    done: 'common.done',
  };

/** An unstyled input. Inside a bottom sheet it keeps the sheet above the keyboard. */
export function BaseTextInput(props: BaseTextInputProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? SheetTextInput : TextInput;
  const returnKeyLabel = RETURN_KEY_LABELS[props.returnKeyType ?? 'default'];

  return (
    <Input
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.foregroundTertiary}
      cursorColor={colors.accentGraphic}
      maxFontSizeMultiplier={maxFontScales.content}
      inputAccessoryViewButtonLabel={returnKeyLabel && t(returnKeyLabel)}
      {...props}
    />
  );
}
