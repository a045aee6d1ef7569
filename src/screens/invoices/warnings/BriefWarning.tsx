import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { joinLabels } from '../../../components/ui/RowText';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface BriefWarningProps {
  title: string;
  cause: string;
}

/** More compact than `InlineAlert`, so that several fit above the confirmation's footer. */
export function BriefWarning({ title, cause }: BriefWarningProps) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="alert"
      aria-label={joinLabels(title, cause)}
      style={styles.warning}
    >
      <Icon name="warning" size={18} color="warning" />
      <View style={styles.texts}>
        <AppText variant="label" weight="semibold" color="warning">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {cause}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radii }) => ({
  warning: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.row,
    borderRadius: radii.md,
    backgroundColor: tones.warning.tint,
  },
  texts: { flex: 1 },
}));
