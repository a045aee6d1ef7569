import { noop } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../../assets/Logo';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { useAuthenticateUser } from '../../context/AppLockContext';
import { useAuthenticationMethod } from '../../hooks/useAuthenticationMethod';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

interface LockScreenProps {
  isInForeground: boolean;
  onSignOut(): void;
}

export function LockScreen({ isInForeground, onSignOut }: LockScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const authenticateUser = useAuthenticateUser();
  const method = useAuthenticationMethod();
  const [hasFailed, setHasFailed] = useState(false);
  const hasPrompted = useRef(false);

  function unlockApp() {
    setHasFailed(false);
    authenticateUser({
      title: t('appLock.prompt'),
      cancelLabel: t('common.cancel'),
    }).catch(() => setHasFailed(true));
  }

  // Only once: on Android, a cancelled prompt can itself return the app to the foreground.
  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) {
      hasPrompted.current = true;
      unlockApp();
    }
  });

  useEffect(() => {
    if (isInForeground) {
      Keyboard.dismiss();
      promptOnce();
    }
  }, [isInForeground]);
  // Back would otherwise close the hidden screen or sheet.
  useHardwareBack(true, noop);

  return (
    <View style={styles.screen}>
      {/* The offline bar of a hidden screen may have set another style. */}
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + spacing.md,
            paddingBottom: Math.max(insets.bottom, spacing.md),
          },
        ]}
      >
        <View style={styles.message}>
          <Logo shape="circle" size={80} />
          <AppText
            role="heading"
            variant="title"
            align="center"
            style={styles.title}
          >
            {t('appLock.screen.title')}
          </AppText>
          <AppText color="tertiary" align="center">
            {t('appLock.screen.body')}
          </AppText>
        </View>
        {hasFailed && (
          <InlineAlert tone="danger" message={t('appLock.failed')} />
        )}
        <Button
          icon="lock-open-outline"
          label={
            method === 'faceId' || method === 'touchId'
              ? t(`appLock.screen.unlockWith.${method}`)
              : t('appLock.screen.unlock')
          }
          onPress={unlockApp}
        />
        {/* Unlike the button in Settings, this keeps unsent uploads for the next sign-in. */}
        <Button
          variant="text"
          label={t('accounts.signOut.action')}
          onPress={onSignOut}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { marginTop: spacing.row },
}));
