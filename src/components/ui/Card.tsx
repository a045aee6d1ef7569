import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Touchable, type TouchableProps } from './Touchable';

export interface CardProps
  extends ViewProps, Pick<TouchableProps, 'isConfirmation'> {
  variant?: 'default' | 'form' | 'listItem' | 'dashed';
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
}

export function Card({
  variant = 'default',
  onPress,
  onLongPress,
  disabled,
  isConfirmation,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.default, styles[variant], style];

  if (onPress) {
    return (
      <Touchable
        onPress={() => onPress()}
        onLongPress={onLongPress}
        disabled={disabled}
        isConfirmation={isConfirmation}
        style={cardStyle}
        {...viewProps}
      />
    );
  }
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  default: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  form: { gap: spacing.md, boxShadow: shadows.formCard },
  listItem: {
    padding: spacing.row,
    borderRadius: radii.md,
    boxShadow: shadows.listItem,
  },
  dashed: {
    padding: spacing.row,
    borderRadius: radii.md,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
}));
