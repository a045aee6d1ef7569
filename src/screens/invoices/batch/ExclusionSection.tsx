import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../../components/ui/Divider';
import { Section } from '../../../components/ui/Section';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { Exclusion } from './batchDraft';
import { InvoiceIssueRow } from './InvoiceIssueRow';

interface ExclusionSectionProps {
  exclusions: Exclusion[];
}

/** Names the selected invoices that the confirmation does not pay. */
export function ExclusionSection({ exclusions }: ExclusionSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Section title={t('paySeveral.review.excluded')}>
      <View style={styles.group}>
        {exclusions.map(({ invoice, reason }, index) => (
          <Fragment key={invoice.id}>
            {index > 0 && <Divider isInset />}
            <InvoiceIssueRow
              invoice={invoice}
              issue={t(`paySeveral.reasons.${reason}`)}
              tone="warning"
            />
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ tones, radii }) => ({
  group: { borderRadius: radii.md, backgroundColor: tones.warning.tint },
}));
