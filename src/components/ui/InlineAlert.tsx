import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './RowText';
import { TextLink, type LabeledAction } from './TextLink';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  accent: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const satisfies Record<string, IconName>;

export interface InlineAlertProps {
  tone?: keyof typeof DEFAULT_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole alert a button. */
  onPress?: () => void;
  action?: LabeledAction;
  trailing?: ReactNode;
  /** Content of an inner panel, which has no padding of its own. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function InlineAlert({
  tone = 'accent',
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  onPress,
  action,
  trailing,
  children,
  style,
}: InlineAlertProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const alertStyle = [
    styles.alert,
    { backgroundColor: tones[tone].tint },
    style,
  ];
  const isUrgent = tone === 'danger' || tone === 'warning';
  useAnnouncement(tone === 'danger' ? joinLabels(title, message) : undefined);

  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        {title ? (
          <AppText
            variant={message ? 'body' : 'label'}
            weight="semibold"
            color={tone}
          >
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="label" color="secondary">
            {message}
          </AppText>
        ) : null}
        {children ? <View style={styles.panel}>{children}</View> : null}
        {action && (
          <View style={styles.action}>
            <TextLink {...action} />
          </View>
        )}
      </View>
      {trailing}
    </>
  );

  if (onPress) {
    return (
      <Touchable
        aria-label={joinLabels(title, message)}
        onPress={() => onPress()}
        style={alertStyle}
      >
        {content}
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color={tone} />
        </View>
      </Touchable>
    );
  }
  return (
    <View role={isUrgent ? 'alert' : undefined} style={alertStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  alert: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.row,
    padding: spacing.row,
    borderRadius: radii.md,
  },
  body: { flex: 1, minHeight: 22, justifyContent: 'center', gap: spacing.xxs },
  panel: {
    marginTop: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  action: { alignItems: 'flex-start', paddingTop: 6 },
  chevron: { alignSelf: 'center' },
}));
