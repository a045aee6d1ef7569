import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTaxReturn, useTaxYears } from '../../../api/taxReturns';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppBar } from '../../../components/ui/AppBar';
import { Button } from '../../../components/ui/Button';
import { ListGroupPlaceholder } from '../../../components/ui/ListGroupPlaceholder';
import { LoadingPlaceholder } from '../../../components/ui/LoadingPlaceholder';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { TextLink } from '../../../components/ui/TextLink';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { ExportSheet } from '../ExportSheet';
import { TaxReturnContent } from './TaxReturnContent';
import { TaxYearSheet } from './TaxYearSheet';

export function TaxReturnScreen({
  route,
  navigation,
}: RootScreenProps<'TaxReturn'>) {
  const { t } = useTranslation();
  const { year } = route.params;
  const query = useTaxReturn(year);
  const summaries = useTaxYears().data?.items ?? [];
  const yearSheet = useDisclosure();
  const exportSheet = useDisclosure();
  const documentCount = query.data?.documents.length ?? 0;

  return (
    <Screen>
      <AppBar
        title={t('taxReturn.shortTitle', { year })}
        actions={
          summaries.some(summary => summary.year !== year) && (
            <TextLink
              label={t('taxReturn.otherYears')}
              onPress={yearSheet.open}
              style={styles.yearLink}
            />
          )
        }
      />
      <QueryState
        query={query}
        placeholder={
          <LoadingPlaceholder>
            <ListGroupPlaceholder rowCount={3} />
            <ListGroupPlaceholder rowCount={2} />
          </LoadingPlaceholder>
        }
      >
        {taxReturn => (
          <TaxReturnContent
            year={year}
            taxReturn={taxReturn}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      {documentCount > 0 && (
        <ActionBar>
          <Button
            icon="share-outline"
            label={t('taxReturn.export', { count: documentCount })}
            onPress={exportSheet.open}
          />
        </ActionBar>
      )}
      {yearSheet.isOpen && (
        <TaxYearSheet
          onClose={yearSheet.close}
          summaries={summaries}
          selectedYear={year}
          onSelect={selectedYear =>
            navigation.setParams({ year: selectedYear })
          }
        />
      )}
      {exportSheet.isOpen && (
        <ExportSheet
          onClose={exportSheet.close}
          criteria={{ query: '', filters: { taxYear: year } }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  yearLink: { marginRight: 0, paddingRight: spacing.sm },
});
