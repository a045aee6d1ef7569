import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmCode } from '../../api/auth';
import { CodeForm } from '../../components/forms/CodeForm';
import { FormIntro } from '../../components/forms/FormIntro';
import { IntroIcon } from '../../components/forms/IntroIcon';
import { AppBar } from '../../components/ui/AppBar';
import { FormContent } from '../../components/ui/FormContent';
import { Screen } from '../../components/ui/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { ResendCodeLink } from './ResendCodeLink';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>) {
  const { purpose, email, challenge } = route.params;
  const { t } = useTranslation();
  const confirmation = useConfirmCode(purpose);
  const [resendCount, setResendCount] = useState(0);

  return (
    <Screen>
      <AppBar variant="plain" />
      <FormContent>
        <FormIntro
          mark={<IntroIcon icon="mail-unread-outline" />}
          title={t('auth.code.title')}
          subtitle={t('auth.code.sentTo')}
          emphasis={email}
        />
        <CodeForm
          // Each code starts with an empty, focused field.
          key={resendCount}
          autoFocus
          onSubmit={code =>
            confirmation.mutateAsync({
              challengeId: challenge.challengeId,
              code,
            })
          }
        >
          <ResendCodeLink
            challenge={challenge}
            onResent={() => setResendCount(resendCount + 1)}
          />
        </CodeForm>
      </FormContent>
    </Screen>
  );
}
