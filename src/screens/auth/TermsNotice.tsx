import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { TextLink } from '../../components/ui/TextLink';
import { useOpenOperatorPage } from '../../hooks/useOpenOperatorPage';
import { spacing } from '../../theme/tokens';

const PAGES = ['terms', 'privacy', 'help'] as const;

/** Belongs to each form that creates a login. The server records the acceptance with the login. */
export function TermsNotice() {
  const { t } = useTranslation();
  const openPage = useOpenOperatorPage();

  return (
    <View>
      <AppText variant="label" color="tertiary">
        {t('legal.acceptance')}
      </AppText>
      <View style={styles.links}>
        {PAGES.map(page => (
          <TextLink
            key={page}
            role="link"
            label={t(`legal.pages.${page}`)}
            onPress={() => openPage(page)}
            style={styles.link}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  // Keeps the touch targets of wrapped links apart.
  link: { marginVertical: 0 },
});
