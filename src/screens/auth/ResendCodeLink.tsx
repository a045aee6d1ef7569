import { useTranslation } from 'react-i18next';
import { type Challenge, useResendCode } from '../../api/auth';
import { AppText } from '../../components/ui/AppText';
import { TextLink } from '../../components/ui/TextLink';
import { useToast } from '../../context/ToastContext';
import { useCountdown } from '../../hooks/useCountdown';

function formatMinutesAndSeconds(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

interface ResendCodeLinkProps {
  challenge: Challenge;
  onResent: () => void;
}

/** Counts down the server's resend delay, then offers a new code. */
export function ResendCodeLink({ challenge, onResent }: ResendCodeLinkProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const resend = useResendCode();
  const { remainingSeconds, restartCountdown } = useCountdown(
    challenge.resendAfterSeconds,
  );

  function resendCode() {
    resend.mutate(challenge.challengeId, {
      onSuccess: () => {
        restartCountdown();
        onResent();
        showToast(t('auth.code.resent'));
      },
      onError: showErrorToast,
    });
  }

  if (remainingSeconds > 0) {
    return (
      <AppText variant="label" color="tertiary" align="center">
        {t('auth.code.resendIn', {
          time: formatMinutesAndSeconds(remainingSeconds),
        })}
      </AppText>
    );
  }
  return (
    <TextLink
      label={t('auth.code.resend')}
      disabled={resend.isPending}
      onPress={resendCode}
    />
  );
}
