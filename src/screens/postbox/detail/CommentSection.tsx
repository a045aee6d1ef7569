import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { CommentBubble } from '../../../components/documents/CommentBubble';
import { Section } from '../../../components/ui/Section';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { CommentComposer } from './CommentComposer';

interface CommentSectionProps {
  document: DocumentDetail;
  inputRef: Ref<TextInput>;
}

export function CommentSection({ document, inputRef }: CommentSectionProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const { comments, deletedAt } = document;
  const canComment = canChange && !deletedAt;

  if (!canComment && comments.length === 0) {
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
      {canComment && (
        <CommentComposer document={document} inputRef={inputRef} />
      )}
    </Section>
  );
}
