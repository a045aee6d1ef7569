import { Keyboard, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Field, type LabeledControlProps } from './Field';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './RowText';
import { Touchable } from './Touchable';

interface SelectFieldProps extends LabeledControlProps {
  /** The display text of the current choice. */
  value: string;
  suffix?: string;
  onPress: () => void;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

export function SelectField({
  value,
  suffix,
  onPress,
  leadingIcon,
  trailingIcon = 'chevron-down',
  ...fieldProps
}: SelectFieldProps) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <FieldFrame
        hasWarning={Boolean(fieldProps.warning)}
        hasError={Boolean(fieldProps.error)}
      >
        <Touchable
          aria-label={joinLabels(fieldProps.label, value, suffix)}
          onPress={handlePress}
          style={styles.control}
        >
          {leadingIcon && (
            <Icon name={leadingIcon} size={20} color="tertiary" />
          )}
          <AppText style={styles.value}>
            {value}
            {suffix ? (
              <AppText color="tertiary">{` · ${suffix}`}</AppText>
            ) : null}
          </AppText>
          <Icon name={trailingIcon} size={20} color="tertiary" />
        </Touchable>
      </FieldFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.row,
  },
  value: { flex: 1 },
});
