import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { getPageThumbnailPath } from '../../../api/pageEditing';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { TextLink } from '../../../components/ui/TextLink';
import { useOfflineFile } from '../../../hooks/useOfflineFile';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';

const A4_ASPECT_RATIO = 210 / 297;
const BORDER_WIDTH = 1;

interface EditablePageProps {
  document: DocumentDetail;
  pageNumber: number;
  /** Clockwise, in degrees. */
  rotation: number;
  width: number;
  onRotate: () => void;
}

export function EditablePage({
  document,
  pageNumber,
  rotation,
  width,
  onRotate,
}: EditablePageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const thumbnail = useOfflineFile(
    getPageThumbnailPath(document.id, pageNumber),
    'jpg',
    document.renditionVersion,
  );
  const frameWidth = width - 2 * (spacing.row + BORDER_WIDTH);
  const frame = { width: frameWidth, height: frameWidth / A4_ASPECT_RATIO };
  const isSideways = rotation % 180 !== 0;

  return (
    <View style={[styles.card, { width }]}>
      <View style={[styles.frame, frame]}>
        {thumbnail.data && (
          <Image
            key={thumbnail.data}
            source={{ uri: thumbnail.data }}
            resizeMode="contain"
            accessible
            alt={t('editPages.preview', { number: pageNumber, rotation })}
            accessibilityIgnoresInvertColors
            style={[
              isSideways ? { width: frame.height, height: frame.width } : frame,
              { transform: [{ rotate: `${rotation}deg` }] },
            ]}
          />
        )}
        {thumbnail.isPending && (
          <Icon name="document-text-outline" color="tertiary" />
        )}
        {thumbnail.isError && (
          <IconButton
            icon="cloud-offline-outline"
            color="tertiary"
            label={t('editPages.reloadPage', { number: pageNumber })}
            onPress={() => thumbnail.refetch()}
          />
        )}
      </View>
      <View style={styles.caption}>
        <AppText variant="label" weight="semibold">
          {t('scan.page', { number: pageNumber })}
        </AppText>
        <TextLink
          icon="refresh-outline"
          label={t('editPages.rotate')}
          aria-label={t('editPages.rotatePage', { number: pageNumber })}
          onPress={onRotate}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  card: {
    gap: spacing.row,
    padding: spacing.row,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.xs,
    backgroundColor: colors.surfaceMuted,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
}));
