import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { DocumentDetail } from '../../../api/documents';
import { useUnlockDocument } from '../../../api/pageEditing';
import {
  PageNotice,
  SYMBOL_SIZE,
} from '../../../components/documents/PageViewerNotices';
import { useShareDocument } from '../../../components/documents/useShareDocument';
import { currentPasswordSchema } from '../../../components/forms/fieldSchemas';
import { FormPasswordField } from '../../../components/forms/FormFields';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { spacing } from '../../../theme/tokens';

const unlockSchema = z.object({ password: currentPasswordSchema });

interface UnlockFormProps {
  document: DocumentDetail;
}

/** Takes the place of the pages of a password-protected document. */
export function UnlockForm({ document }: UnlockFormProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { shareOriginal, isPending } = useShareDocument(document);
  const unlockDocument = useUnlockDocument(document.id);
  const form = useForm({
    resolver: zodResolver(unlockSchema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmission(form, async values => {
    await unlockDocument.mutateAsync(values);
    showToast(t('editPages.unlock.done'));
  });

  return (
    <PageNotice
      symbol={
        <IconTile
          icon="lock-closed-outline"
          tone="warning"
          shape="circle"
          size={SYMBOL_SIZE}
        />
      }
      title={t('postbox.extraction.titles.password_protected')}
      body={t('editPages.unlock.body')}
    >
      <View style={styles.form}>
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('editPages.unlock.password')}
          hint={t('editPages.unlock.hint')}
          // A password manager would offer to replace the user's login with it.
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={submission.submitForm}
        />
        <SubmitButton
          submission={submission}
          icon="lock-open-outline"
          label={t('editPages.unlock.submit')}
        />
        <Button
          variant="text"
          label={t('postbox.viewer.openOriginal')}
          isPending={isPending}
          onPress={shareOriginal}
        />
      </View>
    </PageNotice>
  );
}

const styles = StyleSheet.create({
  form: {
    alignSelf: 'stretch',
    gap: spacing.row,
    marginHorizontal: -spacing.sm,
  },
});
