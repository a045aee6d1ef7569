import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentSummary } from '../../api/documents';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from '../ui/AppText';
import { Card, type CardProps } from '../ui/Card';
import { CheckboxIndicator } from '../ui/Checkbox';
import { joinLabels } from '../ui/RowText';
import { StatusPill } from '../ui/StatusPill';
import { EXTRACTION_ICONS, getStatusLabels } from './documentStatus';
import { DocumentThumbnail } from './DocumentThumbnail';
import { IconLabel } from './IconLabel';

export const DOCUMENT_ROW_HEIGHT = 90;

interface DocumentListItemProps extends CardProps {
  document: DocumentSummary;
  receivedLabel: string;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
}

/** A document in the postbox. */
export function DocumentListItem({
  document,
  receivedLabel,
  isSelected,
  ...cardProps
}: DocumentListItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  const { isUnread, commentCount, senderName, title } = document;
  const statusLabels = getStatusLabels(t, document);

  const accessibleName = joinLabels(
    isUnread ? t('postbox.unread') : null,
    senderName,
    title,
    receivedLabel,
    ...statusLabels.map(status => status.label),
    commentCount > 0
      ? t('postbox.comments.count', { count: commentCount })
      : null,
  );

  const receivedText = (
    <AppText
      variant="caption"
      weight={isUnread ? 'semibold' : 'regular'}
      color={isUnread ? 'accent' : 'tertiary'}
    >
      {receivedLabel}
    </AppText>
  );

  return (
    <Card
      variant="listItem"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibleName}
      style={[styles.card, isSelected && styles.selectedCard]}
      {...cardProps}
    >
      <View>
        <View style={isSelected !== undefined && styles.dimmed}>
          <DocumentThumbnail
            documentId={document.id}
            renditionVersion={document.renditionVersion}
            hasThumbnail={document.hasThumbnail}
            fallbackIcon={EXTRACTION_ICONS[document.extractionStatus]}
          />
        </View>
        {isSelected !== undefined && (
          <View style={styles.checkboxOverlay}>
            <View style={styles.checkbox}>
              <CheckboxIndicator isChecked={isSelected} />
            </View>
          </View>
        )}
      </View>
      <View style={styles.flexible}>
        <View style={styles.line}>
          {isUnread && <View style={styles.unreadDot} />}
          <AppText
            weight={isUnread ? 'bold' : 'medium'}
            numberOfLines={lineCount}
            style={styles.flexible}
          >
            {senderName ?? title}
          </AppText>
          {!hasLargeText && receivedText}
        </View>
        {senderName !== null && (
          <AppText
            variant="label"
            weight={isUnread ? 'medium' : 'regular'}
            color={isUnread ? 'secondary' : 'tertiary'}
            numberOfLines={lineCount}
          >
            {title}
          </AppText>
        )}
        {hasLargeText && receivedText}
        <View style={[styles.line, styles.statusLine]}>
          <View style={styles.statusLabels}>
            {statusLabels.map(status =>
              status.tone ? (
                <StatusPill key={status.icon} {...status} />
              ) : (
                <IconLabel key={status.icon} {...status} />
              ),
            )}
          </View>
          {commentCount > 0 && (
            <IconLabel icon="chatbubble-outline" label={String(commentCount)} />
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radii }) => ({
  card: {
    minHeight: DOCUMENT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingVertical: 10,
  },
  selectedCard: {
    borderColor: colors.accentGraphic,
    backgroundColor: tones.accent.tint,
  },
  dimmed: { opacity: 0.3 },
  checkboxOverlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { borderRadius: radii.sm, backgroundColor: colors.background },
  flexible: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.accentGraphic,
  },
  statusLine: { minHeight: 22, marginTop: spacing.xxs },
  statusLabels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
}));
