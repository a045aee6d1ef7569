import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from '../ui/AppText';
import { joinLabels } from '../ui/RowText';
import { StatusPill } from '../ui/StatusPill';
import { getStatusLabels } from './documentStatus';
import { IconLabel } from './IconLabel';
import { ThumbnailCard, type ThumbnailCardProps } from './ThumbnailCard';

export const DOCUMENT_ROW_HEIGHT = 90;

interface DocumentListItemProps extends ThumbnailCardProps {
  receivedLabel: string;
}

/** A document in the postbox. */
export function DocumentListItem({
  document,
  receivedLabel,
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
    <ThumbnailCard
      document={document}
      aria-label={accessibleName}
      style={styles.card}
      {...cardProps}
    >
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
    </ThumbnailCard>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: {
    minHeight: DOCUMENT_ROW_HEIGHT,
    alignItems: 'center',
    paddingVertical: 10,
  },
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
