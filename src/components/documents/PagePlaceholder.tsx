import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder, PlaceholderBlock } from '../ui/LoadingPlaceholder';
import { A4_ASPECT_RATIO } from './PageFrame';

export function PagePlaceholder() {
  return (
    <LoadingPlaceholder style={styles.placeholder}>
      <View style={styles.page}>
        <PlaceholderBlock height="100%" />
      </View>
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingVertical: 0 },
  page: {
    flex: 1,
    alignSelf: 'center',
    maxWidth: '100%',
    aspectRatio: A4_ASPECT_RATIO,
  },
});
