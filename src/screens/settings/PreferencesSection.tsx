import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appearanceSelected } from '../../store/preferencesSlice';
import { spacing } from '../../theme/tokens';
import { LanguageSheet } from './LanguageSheet';

export function PreferencesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const languageSheet = useDisclosure();

  return (
    <Section title={t('settings.preferences')}>
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t('settings.language.title')}
          value={LANGUAGE_NAMES[language]}
          onPress={languageSheet.open}
        />
        <ListRow
          icon="notifications-outline"
          title={t('settings.notifications.title')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <AppearanceRow />
      </ListGroup>
      {languageSheet.isOpen && <LanguageSheet onClose={languageSheet.close} />}
    </Section>
  );
}

function AppearanceRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);

  return (
    <View>
      <ListRow icon="contrast-outline" title={t('settings.appearance.title')} />
      <View style={styles.control}>
        <SegmentedControl
          label={t('settings.appearance.title')}
          options={[
            {
              value: 'light',
              label: t('settings.appearance.light'),
              icon: 'sunny-outline',
            },
            {
              value: 'dark',
              label: t('settings.appearance.dark'),
              icon: 'moon-outline',
            },
            {
              value: 'system',
              label: t('settings.appearance.system'),
              icon: 'phone-portrait-outline',
            },
          ]}
          value={appearance}
          onChange={value => dispatch(appearanceSelected(value))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
