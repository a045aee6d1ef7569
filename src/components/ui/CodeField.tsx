import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales } from '../../theme/tokens';
import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Field } from './Field';
import { FieldFrame } from './FieldFrame';

export interface CodeFieldProps extends BaseTextInputProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when the last digit is entered. */
  onComplete?: (code: string) => void;
  error?: string;
  length?: number;
}

/** One invisible input over a row of cells, so that paste and one-time-code autofill work. */
export function CodeField({
  label,
  value,
  onChangeText,
  onComplete,
  onBlur,
  error,
  length = 6,
  ...inputProps
}: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(value.length, length - 1) : null;

  // The input has no maxLength, which would truncate a pasted "123 456" before this runs.
  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, length);
    onChangeText(code);
    if (code.length === length && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <Field label={label} isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <FieldFrame
              key={index}
              isFocused={index === focusedIndex}
              hasError={Boolean(error)}
              style={styles.cell}
            >
              <AppText
                variant="title"
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {value.charAt(index)}
              </AppText>
              {isFocused && index === value.length && (
                <View style={styles.caret} />
              )}
            </FieldFrame>
          ))}
        </View>
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: 56 },
  caret: { width: 2, height: 22, backgroundColor: colors.accentGraphic },
  // iOS excludes views with an opacity below 0.01 from hit testing.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
