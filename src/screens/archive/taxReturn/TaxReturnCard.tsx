import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTaxYears } from '../../../api/taxReturns';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { joinLabels } from '../../../components/ui/RowText';
import { spacing } from '../../../theme/tokens';
import { getToday, getYear } from '../../../utils/dates';
import { describeTaxYear } from './taxYearTexts';

/** Opens the tax return of the latest year that has ended. The counts appear once they load. */
export function TaxReturnCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useTaxYears();
  const year = data?.currentYear ?? getYear(getToday()) - 1;
  const summary = data?.items.find(item => item.year === year);
  const title = t('taxReturn.title', { year });
  const counts = summary && describeTaxYear(t, summary);

  return (
    <Card
      variant="listItem"
      aria-label={joinLabels(title, counts?.documents, counts?.missing)}
      onPress={() => navigation.navigate('TaxReturn', { year })}
      style={styles.card}
    >
      <IconTile icon="calculator-outline" size={44} isSolid />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        {counts && (
          <AppText variant="label" color="tertiary">
            {counts.documents}
            {counts.missing && ' · '}
            <AppText variant="label" weight="medium" color="warning">
              {counts.missing}
            </AppText>
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="tertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  texts: { flex: 1 },
});
