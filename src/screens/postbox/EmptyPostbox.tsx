import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountBanners } from '../../components/accounts/AccountBanners';
import { PostboxAddressCard } from '../../components/accounts/PostboxAddressCard';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import type { RefreshHandler } from '../../components/ui/useRefreshControl';
import { AddDocumentButtons } from '../../components/uploads/AddDocumentButtons';
import { spacing } from '../../theme/tokens';

export function EmptyPostbox({ onRefresh }: { onRefresh: RefreshHandler }) {
  const { t } = useTranslation();

  return (
    <ScrollContent onRefresh={onRefresh}>
      <AccountBanners />
      <View style={styles.centered}>
        <View>
          <StateMessage
            illustration="mail"
            title={t('postbox.empty.title')}
            body={t('postbox.empty.body')}
          />
        </View>
        <PostboxAddressCard />
        <AddDocumentButtons />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
