import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Section } from '../../../components/ui/Section';
import { useUserId } from '../../../context/SessionContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { formatShortTimestamp } from '../../../utils/dates';
import { CommentComposer } from './CommentComposer';

interface CommentSectionProps {
  document: DocumentDetail;
  inputRef: Ref<TextInput>;
}

export function CommentSection({ document, inputRef }: CommentSectionProps) {
  const { t } = useTranslation();
  const { comments, deletedAt } = document;

  if (deletedAt && comments.length === 0) {
    return null;
  }
  return (
    <Section
      title={
        comments.length > 0
          ? t('postbox.comments.titleWithTotal', { total: comments.length })
          : t('postbox.comments.title')
      }
    >
      {comments.map(comment => (
        <CommentBubble key={comment.id} comment={comment} />
      ))}
      {!deletedAt && (
        <CommentComposer document={document} inputRef={inputRef} />
      )}
    </Section>
  );
}

interface CommentBubbleProps {
  comment: DocumentDetail['comments'][number];
}

function CommentBubble({ comment }: CommentBubbleProps) {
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
