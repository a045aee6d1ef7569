import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { FieldOrigin, Invoice } from '../../../api/invoices';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { useOfflineFile } from '../../../hooks/useOfflineFile';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';

/** A third of the pixels that the server renders. */
const IMAGE_SIZE = { width: 260, height: 58 };

interface PageExcerptProps {
  document: NonNullable<Invoice['document']>;
  origin: FieldOrigin;
}

function getExcerptPath(documentId: string, { pageNumber, box }: FieldOrigin) {
  const query = Object.entries({ pageNumber, ...box })
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return `/documents/${documentId}/excerpt?${query}`;
}

/** The strip of the page that a value was read from. It is absent if it cannot be loaded. */
export function PageExcerpt({ document, origin }: PageExcerptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { field, pageNumber } = origin;
  const { data: uri, isError } = useOfflineFile(
    getExcerptPath(document.id, origin),
    'jpg',
    document.renditionVersion,
  );

  if (isError) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('bills.excerpt.open', {
        field: t(`invoices.fields.${field}`),
        pageNumber,
      })}
      onPress={() =>
        navigation.navigate('DocumentViewer', {
          documentId: document.id,
          pageNumber,
        })
      }
      style={styles.frame}
    >
      <View style={styles.strip}>
        {uri ? (
          <Image
            testID="page-excerpt"
            source={{ uri }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            style={styles.image}
          />
        ) : (
          <View style={styles.placeholder} />
        )}
      </View>
      <View style={styles.link}>
        {!isNarrow && (
          <AppText variant="caption" color="onPaper">
            {t('bills.excerpt.original')}
          </AppText>
        )}
        <Icon name="expand-outline" size={16} color="onPaper" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sm,
    backgroundColor: colors.paper,
  },
  strip: { ...IMAGE_SIZE, flexShrink: 1, justifyContent: 'center' },
  image: { width: '100%', height: '100%' },
  placeholder: {
    width: '60%',
    height: 18,
    marginLeft: spacing.sm,
    borderRadius: radii.xs,
    backgroundColor: colors.border,
    opacity: 0.4,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
}));
