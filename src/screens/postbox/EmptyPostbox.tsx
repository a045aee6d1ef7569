import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { PostboxAddressCard } from '../../components/accounts/PostboxAddressCard';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { MessageText, StateMessage } from '../../components/ui/StateMessage';
import type { RefreshHandler } from '../../components/ui/useRefreshControl';
import { AddDocumentButtons } from '../../components/uploads/AddDocumentButtons';
import { useHasPermission } from '../../hooks/useHasPermission';
import { spacing } from '../../theme/tokens';

/** Below this window height the illustration would push Scan and Upload out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

interface EmptyPostboxProps {
  onRefresh: RefreshHandler;
}

export function EmptyPostbox({ onRefresh }: EmptyPostboxProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const { height } = useWindowDimensions();
  const { mailRefusal, access } = useActiveAccount();
  const texts =
    access === 'full'
      ? {
          title: mailRefusal
            ? t('postboxAddress.refusal.emptyPostbox')
            : t('postbox.empty.title'),
          body: t('postbox.empty.body'),
        }
      : {
          title: t(`business.access.emptyPostbox.${access}`),
          body: t(`business.access.notes.${access}`),
        };

  return (
    <ScrollContent onRefresh={onRefresh}>
      <AccountBanners />
      <View style={styles.centered}>
        <View style={styles.message}>
          {height < MIN_HEIGHT_FOR_ILLUSTRATION ? (
            <MessageText {...texts} />
          ) : (
            <StateMessage illustration="mail" {...texts} />
          )}
        </View>
        {access === 'full' && <PostboxAddressCard />}
        {canChange && <AddDocumentButtons />}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  // A larger maxWidth wraps the English body at the hyphen of "e-mails".
  message: { alignSelf: 'center', width: '100%', maxWidth: 296 },
});
