import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the control, because the platform switch is smaller than a touch target. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      hasChevron={false}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={rowProps.disabled}
            thumbColor={colors.onFill}
            trackColor={{
              false: colors.borderStrong,
              true: colors.accentGraphic,
            }}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
