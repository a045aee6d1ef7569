import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface FieldFrameProps {
  isFocused?: boolean;
  hasWarning?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The border is a separate layer, so that a change of its width does not move the content. */
export function FieldFrame({
  isFocused,
  hasWarning,
  hasError,
  style,
  children,
}: FieldFrameProps) {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <View
        style={[
          styles.border,
          (isFocused || hasWarning || hasError) && styles.emphasized,
          hasWarning && !isFocused && styles.warning,
          hasError && styles.error,
        ]}
      />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii, sizes }) => ({
  frame: { minHeight: sizes.field },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  emphasized: {
    borderWidth: 2,
    borderColor: colors.accentGraphic,
    backgroundColor: colors.background,
  },
  warning: { borderColor: tones.warning.fill },
  error: { borderColor: tones.danger.fill },
}));
