import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { Icon } from './Icon';

export interface LabeledControlProps extends FieldMessageProps {
  label: string;
  isLabelHidden?: boolean;
  /** `label` shows a short `warning` beside the label, and `icon` only its icon. */
  warningPosition?: 'below' | 'label' | 'icon';
  containerStyle?: StyleProp<ViewStyle>;
}

interface FieldProps extends LabeledControlProps {
  children: ReactNode;
}

/** Places a control between its label and its message. */
export function Field({
  label,
  isLabelHidden = false,
  warning,
  warningPosition = 'below',
  containerStyle,
  children,
  ...messageProps
}: FieldProps) {
  const isWarningBelow = warningPosition === 'below';

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <FieldLabel>{label}</FieldLabel>
          {warning && !isWarningBelow ? (
            <LabelWarning
              text={warning}
              isIconOnly={warningPosition === 'icon'}
            />
          ) : null}
        </View>
      )}
      {children}
      <FieldMessage
        {...messageProps}
        warning={isWarningBelow ? warning : undefined}
      />
    </View>
  );
}

interface LabelWarningProps {
  text: string;
  isIconOnly: boolean;
}

function LabelWarning({ text, isIconOnly }: LabelWarningProps) {
  const icon = <Icon name="warning" size={14} color="warning" />;

  return isIconOnly ? (
    <View accessible role="img" aria-label={text}>
      {icon}
    </View>
  ) : (
    <View style={styles.warning}>
      {icon}
      <AppText variant="caption" weight="medium" color="warning">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
