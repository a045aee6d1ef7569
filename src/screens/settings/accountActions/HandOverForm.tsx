import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useHandOverAccount } from '../../../api/accountChanges';
import type { Member } from '../../../api/members';
import { currentPasswordSchema } from '../../../components/forms/fieldSchemas';
import { FormPasswordField } from '../../../components/forms/FormFields';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { FormContent } from '../../../components/ui/FormContent';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { ListGroup } from '../../../components/ui/ListGroup';
import { RadioRow } from '../../../components/ui/RadioRow';
import { Section } from '../../../components/ui/Section';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { allowEmailWrapping } from '../../../utils/emailWrapping';

const formSchema = z.object({
  memberId: z.string(),
  password: currentPasswordSchema,
});

interface HandOverFormProps {
  admins: Member[];
}

export function HandOverForm({ admins }: HandOverFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const handover = useHandOverAccount();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { memberId: '', password: '' },
  });
  const memberId = form.watch('memberId');
  const submission = useFormSubmission(form, async values => {
    await handover.mutateAsync(values);
    showToast(t('accountActions.handover.done'));
    navigation.goBack();
  });

  return (
    <>
      <FormContent>
        <Section title={t('accountActions.handover.newOwner')}>
          <ListGroup
            role="radiogroup"
            aria-label={t('accountActions.handover.newOwner')}
          >
            {admins.map(({ id, name, email }) => (
              <RadioRow
                key={id}
                title={name ?? email}
                subtitle={allowEmailWrapping(email)}
                isSelected={id === memberId}
                onPress={() => form.setValue('memberId', id)}
              />
            ))}
          </ListGroup>
        </Section>
        <InlineAlert
          tone="warning"
          message={t('accountActions.handover.consequence')}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('accounts.deletion.password')}
          returnKeyType="done"
        />
      </FormContent>
      <SubmitBar
        label={t('accountActions.handover.confirm')}
        note={t('accountActions.handover.note')}
        disabled={!admins.some(({ id }) => id === memberId)}
        submission={submission}
      />
    </>
  );
}
