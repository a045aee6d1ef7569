import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentDetail } from '../../api/documents';
import { useUserId } from '../../context/SessionContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { formatShortTimestamp } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';

interface CommentBubbleProps {
  comment: DocumentDetail['comments'][number];
}

export function CommentBubble({ comment }: CommentBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwnComment = comment.authorId === useUserId();
  const authorName = comment.authorName ?? t('postbox.comments.deletedAuthor');

  return (
    <View accessible style={styles.comment}>
      <Avatar name={authorName} size={32} isSolid={isOwnComment} />
      <View style={styles.bubble}>
        <View style={styles.header}>
          <AppText
            variant="label"
            weight="semibold"
            numberOfLines={1}
            style={styles.author}
          >
            {authorName}
          </AppText>
          <AppText variant="caption" color="tertiary">
            {formatShortTimestamp(comment.createdAt)}
          </AppText>
        </View>
        <AppText variant="label" color="secondary" selectable>
          {comment.text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  comment: { flexDirection: 'row', gap: spacing.sm },
  bubble: {
    flex: 1,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  author: { flexGrow: 1 },
}));
