import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useSetHintDismissed,
  type MissingCertificate,
} from '../../../api/taxReturns';
import { useOpenDocument } from '../../../components/documents/useOpenDocument';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useToast } from '../../../context/ToastContext';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { formatDate } from '../../../utils/dates';
import { TAX_THUMBNAIL_SIZE } from './TaxDocumentRow';

interface MissingCertificatesProps {
  year: number;
  certificates: MissingCertificate[];
  /** Whether the section lists the dismissed hints or the others. */
  isDismissed: boolean;
}

/** The senders with fewer certificates for `year` than for the year before. */
export function MissingCertificates({
  year,
  certificates,
  isDismissed,
}: MissingCertificatesProps) {
  const { t } = useTranslation();
  const canChange = useHasPermission('change_content');
  const styles = useStyles();
  const { showToast, showErrorToast } = useToast();
  const openDocument = useOpenDocument();
  const { mutateAsync: setDismissed } = useSetHintDismissed(year);
  const [menuItem, setMenuItem] = useState<MissingCertificate | null>(null);
  const items = certificates.filter(item => item.isDismissed === isDismissed);

  function restoreHint(documentId: string) {
    setDismissed({ documentId, isDismissed: false }).catch(showErrorToast);
  }

  function dismissHint(documentId: string) {
    setDismissed({ documentId, isDismissed: true }).then(
      () =>
        showToast(t('taxReturn.missing.dismissed'), {
          label: t('common.undo'),
          onPress: () => restoreHint(documentId),
        }),
      showErrorToast,
    );
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <Section
      title={
        isDismissed
          ? t('taxReturn.missing.dismissedTitle', { total: items.length })
          : t('taxReturn.missing.title', { total: items.length })
      }
    >
      <ListGroup>
        {items.map(item => (
          <ListRow
            key={item.documentId}
            title={item.senderName}
            subtitle={
              item.receivedCount > 0
                ? t('taxReturn.missing.partial', {
                    received: item.receivedCount,
                    expected: item.expectedCount,
                  })
                : t('taxReturn.missing.lastDate', {
                    date: formatDate(item.lastDate),
                  })
            }
            leading={
              <View
                style={[styles.placeholder, !isDismissed && styles.warning]}
              >
                <Icon
                  name={isDismissed ? 'remove' : 'hourglass-outline'}
                  size={18}
                  color={isDismissed ? 'tertiary' : 'warning'}
                />
              </View>
            }
            indicator={
              canChange && (
                <Icon name="ellipsis-horizontal" size={20} color="tertiary" />
              )
            }
            hasChevron={!canChange}
            onPress={() =>
              canChange ? setMenuItem(item) : openDocument(item.documentId)
            }
          />
        ))}
      </ListGroup>
      {!isDismissed && (
        <AppText variant="caption" color="tertiary" style={styles.explanation}>
          {t('taxReturn.missing.explanation', { year, previousYear: year - 1 })}
        </AppText>
      )}
      {menuItem && (
        <ActionSheet
          onClose={() => setMenuItem(null)}
          title={menuItem.senderName}
          actions={[
            {
              icon: 'document-text-outline',
              label: t('taxReturn.missing.open'),
              onPress: () => openDocument(menuItem.documentId),
            },
            isDismissed
              ? {
                  icon: 'hourglass-outline',
                  label: t('taxReturn.missing.restore'),
                  onPress: () => restoreHint(menuItem.documentId),
                }
              : {
                  icon: 'close-circle-outline',
                  label: t('taxReturn.missing.dismiss', { year }),
                  onPress: () => dismissHint(menuItem.documentId),
                },
          ]}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radii }) => ({
  placeholder: {
    ...TAX_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.xs,
  },
  warning: {
    borderColor: tones.warning.fill,
    backgroundColor: tones.warning.tint,
  },
  explanation: { paddingHorizontal: spacing.xs },
}));
