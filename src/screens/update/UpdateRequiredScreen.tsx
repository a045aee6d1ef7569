import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/ui/Button';
import { StateMessage } from '../../components/ui/StateMessage';
import { useOpenOperatorPage } from '../../hooks/useOpenOperatorPage';
import { spacing } from '../../theme/tokens';

interface UpdateRequiredScreenProps {
  onRetry(): void;
}

export function UpdateRequiredScreen({ onRetry }: UpdateRequiredScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openPage = useOpenOperatorPage();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <StateMessage
        badge={{ icon: 'arrow-up', tone: 'info' }}
        title={t('common.updateRequired.title')}
        body={t('common.updateRequired.body')}
      >
        <Button
          label={t(`common.updateRequired.${platform}`)}
          icon="open-outline"
          onPress={() => openPage(`store/${platform}`)}
        />
        <Button
          label={t('common.tryAgain')}
          variant="text"
          onPress={() => onRetry()}
        />
      </StateMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
});
