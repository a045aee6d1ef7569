import { useTranslation } from 'react-i18next';
import { useConfirmCode } from '../../api/auth';
import type { RootScreenProps } from '../../navigation/types';
import { MailCodeScreen } from './MailCodeScreen';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>) {
  const { purpose, email, challenge } = route.params;
  const { t } = useTranslation();
  const confirmation = useConfirmCode(purpose);

  return (
    <MailCodeScreen
      title={t('auth.code.title')}
      email={email}
      challenge={challenge}
      onSubmit={confirmation.mutateAsync}
    />
  );
}
