import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomSheet, type SheetProps } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { FieldRow } from '../../components/ui/FieldRow';
import { IconButton } from '../../components/ui/IconButton';
import type { ScanPage } from '../../store/uploadQueueSlice';
import { spacing } from '../../theme/tokens';
import { PageThumbnail } from './PageThumbnail';
import { PHOTO_ASPECT_RATIO, type PageAction } from './scanPages';

const MAX_IMAGE_HEIGHT_FRACTION = 0.56;

interface PageSheetProps extends SheetProps {
  pages: ScanPage[];
  index: number;
  dispatch: Dispatch<PageAction>;
}

/** Enlarges the page at `index`, and lets the user move it without a drag gesture. */
export function PageSheet({ pages, index, dispatch, onClose }: PageSheetProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const imageWidth = Math.min(
    width - 2 * spacing.md,
    height * MAX_IMAGE_HEIGHT_FRACTION * PHOTO_ASPECT_RATIO,
  );
  const { path } = pages[index];

  return (
    <BottomSheet
      onClose={onClose}
      title={t('scan.page', { number: index + 1 })}
    >
      <View style={styles.image}>
        <PageThumbnail page={pages[index]} width={imageWidth} />
        <IconButton
          variant="overlay"
          icon="refresh-outline"
          label={t('scan.review.rotatePage', { number: index + 1 })}
          onPress={() => dispatch({ type: 'rotate', path })}
          style={styles.rotateButton}
        />
      </View>
      {pages.length > 1 && (
        <FieldRow>
          <Button
            size="small"
            variant="tinted"
            label={t('scan.review.moveEarlier')}
            disabled={index === 0}
            onPress={() => dispatch({ type: 'move', path, index: index - 1 })}
          />
          <Button
            size="small"
            variant="tinted"
            label={t('scan.review.moveLater')}
            disabled={index === pages.length - 1}
            onPress={() => dispatch({ type: 'move', path, index: index + 1 })}
          />
        </FieldRow>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  image: { alignSelf: 'center' },
  rotateButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
