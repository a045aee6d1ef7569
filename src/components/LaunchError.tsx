import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView, StyleSheet } from 'react-native';

import { ThemeProvider } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { AppBackground } from './AppBackground';
import { Button } from './ui/Button';
import { StateMessage } from './ui/StateMessage';

interface LaunchErrorProps {
  onRetry(): void;
}

/** Replaces the whole app, so it uses none of its providers and no stored preference. */
export function LaunchError({ onRetry }: LaunchErrorProps) {
  const { t } = useTranslation();

  // iOS can launch the app in the background, where a locked phone refuses keychain reads.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        onRetry();
      }
    });
    return () => subscription.remove();
  }, [onRetry]);

  return (
    <ThemeProvider appearance="system">
      <AppBackground>
        <ScrollView contentContainerStyle={styles.content}>
          <StateMessage
            badge={{ icon: 'alert', tone: 'danger' }}
            title={t('common.launchError.title')}
            body={t('common.launchError.body')}
          >
            <Button
              label={t('common.tryAgain')}
              icon="refresh"
              onPress={() => onRetry()}
            />
          </StateMessage>
        </ScrollView>
      </AppBackground>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
});
