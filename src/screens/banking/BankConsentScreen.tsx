import { StackActions, type NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  useCompleteBankConsent,
  type ConsentResult,
} from '../../api/bankAccounts';
import { isRetryable } from '../../api/retryableErrors';
import { AppBar } from '../../components/ui/AppBar';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useActiveAccountId } from '../../context/ActiveAccountIdContext';
import { useToast } from '../../context/ToastContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { RootScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme/ThemeProvider';
import { AccountPicker } from './AccountPicker';

/** Returns to the screen that needed the bank. After a cold start there is none. */
function createReturnAction({ routes }: NavigationState) {
  const previousRouteName = routes.at(-2)?.name;
  if (previousRouteName === 'Tabs') {
    return StackActions.replace('BankAccounts');
  }
  return StackActions.pop(previousRouteName === 'AddBank' ? 2 : 1);
}

function getFailureKey(result?: ConsentResult, redirectError?: string) {
  if (result?.offeredAccounts) {
    return 'banking.consent.noAccounts';
  }
  return redirectError === 'access_denied'
    ? 'banking.consent.declined'
    : 'banking.consent.bankError';
}

export function BankConsentScreen({
  navigation,
  route,
}: RootScreenProps<'BankConsent'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const activeAccountId = useActiveAccountId();
  const completion = useCompleteBankConsent();
  const { state, code, iss, error: redirectError } = route.params;

  function handleResult({ accountId, bankAccount }: ConsentResult) {
    if (bankAccount) {
      const messageKey =
        accountId === activeAccountId
          ? 'banking.consent.connected'
          : 'banking.consent.connectedElsewhere';
      showToast(t(messageKey, { bankName: bankAccount.bankName }));
      navigation.dispatch(createReturnAction);
    }
  }

  function completeConsent() {
    completion.mutate(
      { state, code, issuer: iss },
      { onSuccess: handleResult },
    );
  }

  const handleRedirect = useEffectEvent(completeConsent);
  useEffect(() => handleRedirect(), [state]);

  const hasFailed = completion.isError || completion.data?.bankAccount === null;
  const redirectMessage = t(getFailureKey(completion.data, redirectError));

  if (completion.data?.offeredAccounts?.length) {
    return (
      <Screen>
        <AppBar title={t('banking.selection.title')} backIcon="close" />
        <AccountPicker
          state={state}
          bankName={completion.data.bankName}
          accounts={completion.data.offeredAccounts}
          onLinked={handleResult}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <AppBar title={t('banking.consent.title')} backIcon="close" />
      <ScrollContent>
        {hasFailed ? (
          <StateMessage
            badge={{ icon: 'close', tone: 'warning' }}
            title={t('banking.consent.failedTitle')}
            body={
              completion.error
                ? getErrorMessage(completion.error)
                : redirectMessage
            }
          >
            {completion.error && isRetryable(completion.error) && (
              <Button
                icon="refresh-outline"
                label={t('common.tryAgain')}
                onPress={completeConsent}
              />
            )}
            <Button
              variant="tinted"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          </StateMessage>
        ) : (
          <StateMessage
            badge={{ icon: 'business-outline', tone: 'accent' }}
            title={t('banking.consent.pending')}
          >
            <ActivityIndicator aria-hidden color={colors.accentGraphic} />
          </StateMessage>
        )}
      </ScrollContent>
    </Screen>
  );
}
