import { Image, StyleSheet, View } from 'react-native';

import { getDocumentFilePath } from '../../api/documents';
import { useOfflineFile } from '../../hooks/useOfflineFile';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon, type IconName } from '../ui/Icon';

export const THUMBNAIL_SIZE = { width: 44, height: 60 };

interface DocumentThumbnailProps {
  documentId: string;
  renditionVersion: number;
  hasThumbnail?: boolean;
  width?: number;
  /** Shown until the image has loaded, and for a document without one. */
  fallbackIcon?: IconName;
}

export function DocumentThumbnail({
  documentId,
  renditionVersion,
  hasThumbnail = true,
  width = THUMBNAIL_SIZE.width,
  fallbackIcon = 'document-text-outline',
}: DocumentThumbnailProps) {
  const styles = useStyles();
  const { data: uri } = useOfflineFile(
    hasThumbnail ? getDocumentFilePath(documentId, 'thumbnail') : null,
    'webp',
    renditionVersion,
  );
  const height = Math.round(
    (width * THUMBNAIL_SIZE.height) / THUMBNAIL_SIZE.width,
  );

  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      {uri ? (
        <Image
          key={uri}
          source={{ uri }}
          resizeMode="cover"
          accessibilityIgnoresInvertColors
          style={styles.image}
        />
      ) : (
        <Icon name={fallbackIcon} size={20} color="tertiary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xs,
    backgroundColor: colors.surfaceMuted,
  },
  image: { ...StyleSheet.absoluteFill, backgroundColor: colors.paper },
}));
