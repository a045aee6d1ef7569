import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeInvoice } from '../../../components/invoices/invoiceTexts';
import { AppText } from '../../../components/ui/AppText';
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
  excludedCount: number;
  onShareQrBill: () => Promise<void>;
  onExportFile: () => void;
  onMarkPaid: () => void;
}

export function ExportOptions({
  items,
  excludedCount,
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
      {items.map(item => (
        <ItemWarnings
          key={item.invoice.id}
          item={item}
          hasCreditorName={count > 1}
        />
      ))}
      {excludedCount > 0 && (
        <InlineAlert
          tone="warning"
          title={t('ebanking.excluded', { count: excludedCount })}
        />
      )}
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
          hasChevron={false}
          isPending={qrBillSharing.isPending}
          disabled={isBlocked || qrBillError !== null}
          onPress={() => qrBillSharing.mutate()}
        />
        <OptionCard
          title={t('ebanking.file.title')}
          subtitle={t('ebanking.file.subtitle')}
          leading={<IconTile icon="download-outline" />}
          isConfirmation
          hasChevron={false}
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

interface ItemWarningsProps {
  item: ExportItem;
  hasCreditorName: boolean;
}

function ItemWarnings({
  item: { invoice, warnings },
  hasCreditorName,
}: ItemWarningsProps) {
  const { t } = useTranslation();

  if (warnings.length === 0) {
    return null;
  }
  return (
    <View style={styles.warnings}>
      {hasCreditorName && (
        <AppText variant="label" weight="medium" color="secondary">
          {describeInvoice(invoice, t)}
        </AppText>
      )}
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
  warnings: { gap: spacing.xs },
  group: { gap: spacing.sm },
});
