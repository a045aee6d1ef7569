import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface YearSwitcherProps {
  year: number;
  /** The years that can be selected, the latest first. */
  years: number[];
  onChange: (year: number) => void;
}

export function YearSwitcher({ year, years, onChange }: YearSwitcherProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const index = years.indexOf(year);

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="chevron-back"
        iconSize={18}
        color="accent"
        label={t('totals.previousYear')}
        disabled={index === years.length - 1}
        onPress={() => onChange(years[index + 1])}
        style={styles.button}
      />
      <AppText variant="label" weight="semibold" aria-live="polite">
        {year}
      </AppText>
      <IconButton
        icon="chevron-forward"
        iconSize={18}
        color="accent"
        label={t('totals.nextYear')}
        disabled={index === 0}
        onPress={() => onChange(years[index - 1])}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  // The touch target stays 44 wide and high.
  button: { margin: -spacing.xs },
}));
