import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Field, type LabeledControlProps } from './Field';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps
  extends BaseTextInputProps, LabeledControlProps {
  leadingIcon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  warning,
  warningPosition,
  error,
  containerStyle,
  leadingIcon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      warning={warning}
      warningPosition={warningPosition}
      error={error}
      containerStyle={containerStyle}
    >
      <FieldFrame
        isFocused={isFocused}
        hasWarning={Boolean(warning)}
        hasError={Boolean(error)}
      >
        {leadingIcon && (
          <View style={styles.leading}>
            <Icon name={leadingIcon} size={20} color="tertiary" />
          </View>
        )}
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? warning ?? hint}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </FieldFrame>
    </Field>
  );
}

const useStyles = createThemedStyles(
  ({ colors, spacing, sizes, typography }) => ({
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.field,
      padding: spacing.row,
      fontSize: typography.body.fontSize,
      letterSpacing: typography.body.letterSpacing,
      color: colors.foreground,
    },
    multiline: { maxHeight: 3 * sizes.field, textAlignVertical: 'top' },
    leading: { paddingLeft: spacing.row, marginRight: -spacing.xs },
    trailing: {
      minWidth: sizes.touchTarget,
      alignItems: 'center',
      marginLeft: -spacing.row,
    },
  }),
);
