import { useTranslation } from 'react-i18next';

import type { TaxYearSummary } from '../../../api/taxReturns';
import { joinDetails } from '../../../components/documents/documentStatus';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { ListGroup } from '../../../components/ui/ListGroup';
import { RadioRow } from '../../../components/ui/RadioRow';
import { describeTaxYear } from './taxYearTexts';

interface TaxYearSheetProps extends SheetProps {
  summaries: TaxYearSummary[];
  selectedYear: number;
  onSelect: (year: number) => void;
}

export function TaxYearSheet({
  summaries,
  selectedYear,
  onSelect,
  onClose,
}: TaxYearSheetProps) {
  const { t } = useTranslation();
  const title = t('details.fields.taxYear');

  return (
    <BottomSheet onClose={onClose} title={title}>
      <ListGroup role="radiogroup" aria-label={title}>
        {summaries.map(summary => {
          const { documents, missing } = describeTaxYear(t, summary);
          return (
            <RadioRow
              key={summary.year}
              title={String(summary.year)}
              subtitle={joinDetails(documents, missing)}
              isSelected={summary.year === selectedYear}
              onPress={() => {
                onClose();
                onSelect(summary.year);
              }}
            />
          );
        })}
      </ListGroup>
    </BottomSheet>
  );
}
