import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useAddComment } from '../../../api/documentMutations';
import type { DocumentDetail } from '../../../api/documents';
import { useProfile } from '../../../api/profile';
import { MAX_COMMENT_LENGTH } from '../../../components/documents/inputLimits';
import { IconButton } from '../../../components/ui/IconButton';
import { TextField } from '../../../components/ui/TextField';
import { useUserId } from '../../../context/SessionContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { sizes, spacing } from '../../../theme/tokens';
import { useHasLargeText } from '../../../theme/useHasLargeText';

interface CommentComposerProps {
  document: DocumentDetail;
  inputRef: Ref<TextInput>;
}

export function CommentComposer({ document, inputRef }: CommentComposerProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const hasLargeText = useHasLargeText();
  const authorId = useUserId();
  const authorName = useProfile().data?.name ?? '';
  const addComment = useAddComment(document.id);
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  useDiscardGuard(text !== '' || addComment.isPending, {
    title: t('postbox.comments.discardTitle'),
    body: t('postbox.comments.discardBody'),
  });

  function sendComment() {
    // A request that timed out may have been stored. Its client id makes the retry idempotent.
    const failedBody = addComment.isError ? addComment.variables.body : null;
    const body =
      failedBody?.text === text ? failedBody : { clientId: createUuid(), text };
    const comment = {
      id: body.clientId,
      authorId,
      authorName,
      text,
      createdAt: new Date().toISOString(),
    };
    const commentedDocument: DocumentDetail = {
      ...document,
      comments: [...document.comments, comment],
      commentCount: document.commentCount + 1,
    };

    setDraft('');
    addComment.mutate(
      { body, previous: [document], expected: [commentedDocument] },
      { onError: () => setDraft(laterDraft => `${text} ${laterDraft}`.trim()) },
    );
  }

  return (
    <View style={styles.composer}>
      <TextField
        ref={inputRef}
        label={t('postbox.comments.placeholder')}
        isLabelHidden
        placeholder={
          hasLargeText
            ? t('postbox.actions.comment')
            : t('postbox.comments.placeholder')
        }
        value={draft}
        onChangeText={setDraft}
        error={
          addComment.error && text
            ? getErrorMessage(addComment.error)
            : undefined
        }
        maxLength={MAX_COMMENT_LENGTH}
        autoComplete="off"
        multiline
        numberOfLines={draft === '' ? 1 : undefined}
        containerStyle={styles.field}
      />
      <IconButton
        icon="arrow-up"
        variant={text ? 'filled' : 'muted'}
        label={t('postbox.comments.send')}
        disabled={text === ''}
        isPending={addComment.isPending}
        onPress={sendComment}
        style={styles.sendButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  sendButton: { height: sizes.field },
});
