import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';

export function PersonalSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('profile.title')}>
      <ListGroup>
        <ListRow
          icon="person-outline"
          title={t('profile.name.title')}
          onPress={() => navigation.navigate('ChangeName')}
        />
        <ListRow
          icon="mail-outline"
          title={t('profile.email.title')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('security.title')}
          onPress={() => navigation.navigate('Security')}
        />
      </ListGroup>
    </Section>
  );
}
