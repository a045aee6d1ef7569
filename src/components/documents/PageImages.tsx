import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';

import type { DocumentDetail } from '../../api/documents';
import { Touchable } from '../ui/Touchable';
import { usePageImage } from './pageFiles';
import { PagePlaceholder } from './PagePlaceholder';

interface PageImageProps {
  document: DocumentDetail;
  pageNumber: number;
  pageCount: number;
  onPress(): void;
}

interface PageImagesProps extends PageImageProps {
  onPageChange(pageNumber: number): void;
}

/** Swipes horizontally through the pages. Only page `pageNumber` and its neighbours are loaded. */
export function PageImages({
  pageNumber,
  onPageChange,
  ...imageProps
}: PageImagesProps) {
  const [width, setWidth] = useState(0);
  const pageNumbers = Array.from(
    { length: imageProps.pageCount },
    (_, index) => index + 1,
  );

  function handleScroll({
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent) {
    // The offset leaves the content during a bounce, and a hidden view has no width.
    const pageIndex = Math.round(contentOffset.x / layoutMeasurement.width);
    if (pageIndex >= 0 && pageIndex < pageNumbers.length) {
      onPageChange(pageIndex + 1);
    }
  }

  return (
    <ScrollView
      testID="page-images"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
    >
      {pageNumbers.map(number => (
        <View key={number} style={[styles.slot, { width }]}>
          {Math.abs(number - pageNumber) <= 1 && (
            <PageImage pageNumber={number} {...imageProps} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

function PageImage({
  document,
  pageNumber,
  pageCount,
  onPress,
}: PageImageProps) {
  const { t } = useTranslation();
  const { data: uri } = usePageImage(document, pageNumber);

  if (!uri) {
    return <PagePlaceholder />;
  }
  return (
    <Touchable
      aria-label={t('postbox.viewer.pagePosition', { pageNumber, pageCount })}
      onPress={onPress}
      style={styles.page}
    >
      <Image
        source={{ uri }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        style={styles.page}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { height: '100%' },
  page: { flex: 1 },
});
