import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../assets/Logo';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales, spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { WelcomeArtwork } from './WelcomeArtwork';

const COMPACT_WINDOW_HEIGHT = 640;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasLargeText = useHasLargeText();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <Screen>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBarFill, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <View style={styles.brand}>
            <Logo shape="bare" size={36} />
            <AppText
              variant="title"
              color="onFill"
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              Couvert
            </AppText>
          </View>
          <WelcomeArtwork />
        </View>
        <View
          style={[
            styles.body,
            isCompact && styles.compactBody,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <View style={styles.group}>
            <AppText
              role="heading"
              variant={isCompact || hasLargeText ? 'title' : 'display'}
            >
              {t('auth.welcome.title')}
            </AppText>
            <AppText variant={isCompact ? 'label' : 'body'} color="tertiary">
              {t('auth.welcome.body')}
            </AppText>
          </View>
          <View style={styles.group}>
            <Button
              label={t('auth.register.title')}
              onPress={() => navigation.navigate('Register')}
            />
            <Button
              label={t('auth.signIn.submit')}
              variant="tinted"
              onPress={() => navigation.navigate('SignIn')}
            />
            <View style={styles.assurance}>
              <Icon name="lock-closed" size={14} color="tertiary" />
              <AppText
                variant="caption"
                color="tertiary"
                style={styles.assuranceText}
              >
                {t('auth.welcome.assurance')}
              </AppText>
            </View>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  statusBarFill: { backgroundColor: tones.accent.fill },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, backgroundColor: tones.accent.fill },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
  },
  body: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
  compactBody: { gap: spacing.md, paddingTop: spacing.md },
  group: { gap: spacing.sm },
  assurance: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  assuranceText: { flexShrink: 1 },
}));
