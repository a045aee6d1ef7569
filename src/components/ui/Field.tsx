import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';
import { FieldLabel } from './FieldLabel';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

export interface LabeledControlProps extends FieldMessageProps {
  label: string;
  isLabelHidden?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

interface FieldProps extends LabeledControlProps {
  children: ReactNode;
}

/** Places a control between its label and its message. */
export function Field({
  label,
  isLabelHidden = false,
  containerStyle,
  children,
  ...messageProps
}: FieldProps) {
  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      {children}
      <FieldMessage {...messageProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
