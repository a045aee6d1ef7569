import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';

export function LoginSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('security.login')}>
      <ListGroup>
        <ListRow
          icon="key-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
    </Section>
  );
}
