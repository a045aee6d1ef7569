import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Checkbox } from '../../../components/ui/Checkbox';
import { Footnote } from '../../../components/ui/Footnote';
import { IconTile } from '../../../components/ui/IconTile';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { OptionCard } from '../../../components/ui/OptionCard';
import { SheetFooter } from '../../../components/ui/SheetFooter';
import { spacing } from '../../../theme/tokens';
import { InvoiceWarningNotice } from '../warnings/InvoiceWarningNotice';
import { describeQrBillError, type ExportItem } from './exportItems';

const CHECKBOX_WARNING_KINDS = ['possible_duplicate', 'new_iban'] as const;

interface ExportOptionsProps {
  items: ExportItem[];
  onShareQrBill: () => Promise<void>;
  onExportFile: () => void;
  onMarkPaid: () => void;
}

export function ExportOptions({
  items,
  onShareQrBill,
  onExportFile,
  onMarkPaid,
}: ExportOptionsProps) {
  const { t } = useTranslation();
  const count = items.length;
  const qrBillSharing = useMutation({ mutationFn: onShareQrBill });
  const [checkedKinds, setCheckedKinds] = useState<Record<string, boolean>>({});
  const kindsToCheck = CHECKBOX_WARNING_KINDS.filter(kind =>
    items.some(({ warnings }) => warnings.some(item => item.kind === kind)),
  );
  const isBlocked =
    qrBillSharing.isPending || kindsToCheck.some(kind => !checkedKinds[kind]);
  const qrBillError = describeQrBillError(items, t);

  return (
    <>
      <ExportWarnings items={items} />
      {kindsToCheck.map(kind => (
        <Checkbox
          key={kind}
          label={t(
            kind === 'new_iban'
              ? 'invoices.newIban.confirm'
              : 'ebanking.confirmUnpaid',
          )}
          isChecked={Boolean(checkedKinds[kind])}
          isConfirmation
          onChange={isChecked =>
            setCheckedKinds({ ...checkedKinds, [kind]: isChecked })
          }
        />
      ))}
      <View style={styles.group}>
        <OptionCard
          title={t('ebanking.qrBill.title', { count })}
          subtitle={qrBillError ?? t('ebanking.qrBill.subtitle')}
          leading={
            <IconTile
              icon="qr-code-outline"
              tone={qrBillError ? 'neutral' : 'accent'}
              isSolid={!qrBillError}
            />
          }
          isConfirmation
          isPending={qrBillSharing.isPending}
          disabled={isBlocked || qrBillError !== null}
          onPress={() => qrBillSharing.mutate()}
        />
        <OptionCard
          title={t('ebanking.file.title')}
          subtitle={t('ebanking.file.subtitle')}
          leading={<IconTile icon="download-outline" />}
          isConfirmation
          disabled={isBlocked}
          onPress={onExportFile}
        />
      </View>
      <Footnote text={t('ebanking.note', { count })} />
      <SheetFooter error={qrBillSharing.error}>
        <Button
          variant="outlined"
          icon="checkmark-circle-outline"
          label={t('invoices.actions.markPaid')}
          isConfirmation
          disabled={qrBillSharing.isPending}
          onPress={onMarkPaid}
        />
      </SheetFooter>
    </>
  );
}

interface ExportWarningsProps {
  items: ExportItem[];
}

/** The review behind the sheet shows each warning of a selection. */
function ExportWarnings({ items }: ExportWarningsProps) {
  const { t } = useTranslation();
  const count = items.filter(({ warnings }) => warnings.length > 0).length;
  const [{ invoice, warnings }] = items;

  if (count === 0) {
    return null;
  }
  if (items.length > 1) {
    return (
      <InlineAlert
        tone="warning"
        title={t('paySeveral.review.warned', { count })}
        message={t('ebanking.warningsInReview')}
      />
    );
  }
  return (
    <View style={styles.group}>
      {warnings.map(warning => (
        <InvoiceWarningNotice
          key={warning.kind}
          invoice={invoice}
          warning={warning}
          isBrief
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
