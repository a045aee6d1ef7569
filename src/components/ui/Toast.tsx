import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useIsContentHidden } from '../../context/AppLockContext';
import type { ToastAction } from '../../context/ToastContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const VISIBLE_DURATION_MS = 4000;

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'secondary' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

export type ToastContent = {
  kind: keyof typeof ICONS;
  /** A text, or an error whose translated message is shown. */
  message: unknown;
  action?: ToastAction;
};

interface ToastProps {
  content: ToastContent;
  onHide: () => void;
}

export function Toast({ content, onHide }: ToastProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const getErrorMessage = useErrorMessage();
  const isContentHidden = useIsContentHidden();
  const { kind, message, action } = content;
  const text = typeof message === 'string' ? message : getErrorMessage(message);

  useEffect(() => {
    if (isContentHidden) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onHide, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, text, onHide, isContentHidden]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      pointerEvents="box-none"
      style={[styles.toast, !hasLargeText && styles.row]}
    >
      {/* The toast is dark in both themes. */}
      <ThemeProvider appearance="dark">
        <View
          accessible
          role="alert"
          style={[styles.message, !hasLargeText && styles.flexible]}
        >
          <Icon {...ICONS[kind]} size={20} />
          <AppText variant="label" weight="medium" style={styles.flexible}>
            {text}
          </AppText>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="small"
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={hasLargeText && styles.stackedAction}
          />
        )}
      </ThemeProvider>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(
  ({ isDark, colors, radii, shadows, sizes }) => ({
    toast: {
      minHeight: sizes.field,
      marginVertical: spacing.row,
      borderRadius: radii.md,
      backgroundColor: isDark ? colors.surfaceRaised : colors.foreground,
      boxShadow: shadows.dragged,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    message: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.row,
      pointerEvents: 'none',
    },
    flexible: { flex: 1 },
    stackedAction: { alignSelf: 'flex-end' },
  }),
);
