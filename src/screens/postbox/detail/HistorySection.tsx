import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { joinDetails } from '../../../components/documents/documentStatus';
import { formatFieldValue } from '../../../components/invoices/formatFieldValue';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Section } from '../../../components/ui/Section';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { formatDateTime } from '../../../utils/dates';
import { FieldChange } from './FieldChange';
import { formatDetail } from './formatDetail';
import { useCollapse } from './useCollapse';

const COLLAPSED_EVENT_COUNT = 4;

type DocumentEvent = DocumentDetail['history'][number];

const EVENT_ICONS: Record<DocumentEvent['kind'], IconName> = {
  received: 'mail-outline',
  renamed: 'text-outline',
  forwarded: 'arrow-redo-outline',
  forwarding_failed: 'alert-circle-outline',
  edited: 'create-outline',
  vat_edited: 'create-outline',
  amount_edited: 'create-outline',
  invoice_declared: 'receipt-outline',
  invoice_checked: 'shield-checkmark-outline',
  invoice_dismissed: 'close-circle-outline',
  invoice_restored: 'receipt-outline',
  marked_paid: 'checkmark-circle-outline',
  marked_unpaid: 'arrow-undo-outline',
  payment_file_exported: 'download-outline',
  qr_bill_exported: 'qr-code-outline',
  payment_scheduled: 'time-outline',
  payment_cancelled: 'close-circle-outline',
  payment_rejected: 'alert-circle-outline',
  paid: 'card-outline',
  reminder_due: 'alarm-outline',
  unlocked: 'lock-open-outline',
  rotated: 'refresh-outline',
  split: 'cut-outline',
  split_off: 'cut-outline',
  processed: 'checkmark',
  archived: 'archive-outline',
  moved_to_postbox: 'mail-open-outline',
  marked_new: 'arrow-undo-outline',
  deleted: 'trash-outline',
  blocked: 'ban-outline',
  restored: 'refresh-outline',
};

/** The `detail` of these events is the amount, which identifies one of several invoices. */
const INVOICE_EVENT_KINDS: DocumentEvent['kind'][] = [
  'vat_edited',
  'amount_edited',
  'invoice_checked',
  'invoice_dismissed',
  'invoice_restored',
  'marked_paid',
  'marked_unpaid',
  'payment_file_exported',
  'qr_bill_exported',
  'payment_scheduled',
  'payment_cancelled',
  'payment_rejected',
  'paid',
];

interface HistorySectionProps {
  events: DocumentEvent[];
}

/** Shows `events`, which arrive oldest first, as a timeline with the newest on top. */
export function HistorySection({ events }: HistorySectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCollapsed, toggleAction } = useCollapse(
    events.length > COLLAPSED_EVENT_COUNT,
  );
  const visibleEvents = events
    .slice(isCollapsed ? -COLLAPSED_EVENT_COUNT : 0)
    .reverse();

  return (
    <Section title={t('postbox.history.title')} action={toggleAction}>
      <Card style={styles.card}>
        {visibleEvents.map(event => (
          <View key={event.id} accessible style={styles.event}>
            <View style={styles.track}>
              <IconTile
                icon={EVENT_ICONS[event.kind]}
                tone={event.kind === 'paid' ? 'success' : 'neutral'}
                shape="circle"
                size={32}
              />
              {event !== visibleEvents.at(-1) && (
                <View style={styles.connector} />
              )}
            </View>
            <View style={styles.texts}>
              <AppText variant="label" weight="medium">
                {event.kind === 'split_off' && event.detail === null
                  ? t('business.access.splitOff')
                  : t(`postbox.history.events.${event.kind}`, {
                      detail: event.detail,
                    })}
              </AppText>
              {event.changes.map(({ field, previousValue, newValue }) => (
                <FieldChange
                  key={field}
                  label={t(`invoices.fields.${field}`)}
                  previousText={formatFieldValue(field, previousValue, t)}
                  newText={formatFieldValue(field, newValue, t)}
                />
              ))}
              {event.detailChanges.map(({ field, previousValue, newValue }) => (
                <FieldChange
                  key={field}
                  label={t(`details.fields.${field}`)}
                  previousText={formatDetail(t, field, previousValue)}
                  newText={formatDetail(t, field, newValue)}
                />
              ))}
              <AppText variant="caption" color="tertiary">
                {joinDetails(
                  INVOICE_EVENT_KINDS.includes(event.kind)
                    ? event.detail
                    : null,
                  event.actorName,
                  formatDateTime(event.createdAt),
                )}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: { gap: 0, paddingBottom: 0, borderRadius: radii.md },
  event: { flexDirection: 'row', gap: spacing.row },
  track: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xxs,
    backgroundColor: colors.border,
  },
  texts: { flex: 1, paddingBottom: spacing.md },
}));
