import { Image } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { ScanPage } from '../../store/uploadQueueSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PHOTO_ASPECT_RATIO } from './scanPages';

interface PageThumbnailProps {
  page: ScanPage;
  width: number;
}

/** A page on its side is scaled down, so that it keeps within `width`. */
export function PageThumbnail({ page, width }: PageThumbnailProps) {
  const styles = useStyles();
  const { files } = useServices();
  const scale = page.rotation % 180 === 0 ? 1 : PHOTO_ASPECT_RATIO;

  return (
    <Image
      source={{ uri: files.getUri(page.path) }}
      accessibilityIgnoresInvertColors
      style={[
        styles.image,
        {
          width,
          height: width / PHOTO_ASPECT_RATIO,
          transform: [{ rotate: `${page.rotation}deg` }, { scale }],
        },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  image: { borderRadius: radii.xs, backgroundColor: colors.border },
}));
