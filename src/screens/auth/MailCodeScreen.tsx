import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../api/auth';
import type { Schemas } from '../../api/types';
import { CodeForm } from '../../components/forms/CodeForm';
import { FormIntro } from '../../components/forms/FormIntro';
import { IntroIcon } from '../../components/forms/IntroIcon';
import { AppBar } from '../../components/ui/AppBar';
import { FormContent } from '../../components/ui/FormContent';
import { Screen } from '../../components/ui/Screen';
import { ResendCodeLink } from './ResendCodeLink';

interface MailCodeScreenProps {
  title: string;
  email: string;
  challenge: Challenge;
  onSubmit: (confirmation: Schemas['CodeConfirmation']) => Promise<unknown>;
}

/** Asks for the code of `challenge`, which was sent to `email`. */
export function MailCodeScreen({
  title,
  email,
  challenge,
  onSubmit,
}: MailCodeScreenProps) {
  const { t } = useTranslation();
  const [resendCount, setResendCount] = useState(0);

  return (
    <Screen>
      <AppBar variant="plain" />
      <FormContent>
        <FormIntro
          mark={<IntroIcon icon="mail-unread-outline" />}
          title={title}
          subtitle={t('auth.code.sentTo')}
          emphasis={email}
        />
        <CodeForm
          // Each code starts with an empty, focused field.
          key={resendCount}
          autoFocus
          onSubmit={code =>
            onSubmit({ challengeId: challenge.challengeId, code })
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
