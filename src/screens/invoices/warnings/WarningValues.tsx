import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Divider } from '../../../components/ui/Divider';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { Property } from '../detail/paymentProperties';

interface WarningValuesProps {
  plain: Property;
  highlighted: Property;
}

/** The inner panel of a warning: one value for context, and the value to check. */
export function WarningValues({ plain, highlighted }: WarningValuesProps) {
  const styles = useStyles();

  return (
    <View style={styles.panel}>
      <View accessible>
        <AppText variant="caption" color="tertiary">
          {plain.label}
        </AppText>
        <AppText variant="label" weight="medium">
          {plain.value}
        </AppText>
      </View>
      <Divider />
      <View accessible>
        <AppText variant="caption" weight="semibold" color="warning">
          {highlighted.label}
        </AppText>
        <AppText variant="label" weight="semibold" style={styles.highlight}>
          {highlighted.value}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  panel: { gap: spacing.sm, padding: spacing.row },
  highlight: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: colors.highlight,
  },
}));
