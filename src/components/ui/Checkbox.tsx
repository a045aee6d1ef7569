import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface CheckboxProps extends Pick<TouchableProps, 'isConfirmation'> {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isChecked,
  isConfirmation,
  onChange,
}: CheckboxProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      isConfirmation={isConfirmation}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckboxIndicator isChecked={isChecked} />
      <AppText variant="label" weight="medium" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface CheckboxIndicatorProps {
  isChecked: boolean;
}

export function CheckboxIndicator({ isChecked }: CheckboxIndicatorProps) {
  const styles = useStyles();

  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={16} color="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, tones, spacing, radii, sizes }) => ({
    row: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.row,
    },
    label: { flex: 1 },
    box: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.borderStrong,
      borderRadius: radii.xs,
    },
    checked: {
      borderColor: tones.accent.fill,
      backgroundColor: tones.accent.fill,
    },
  }),
);
