import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder, PlaceholderBlock } from '../ui/LoadingPlaceholder';

const A4_ASPECT_RATIO = 210 / 297;

export function PagePlaceholder() {
  return (
    <LoadingPlaceholder>
      <View style={styles.page}>
        <PlaceholderBlock height="100%" />
      </View>
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignSelf: 'center',
    maxWidth: '100%',
    aspectRatio: A4_ASPECT_RATIO,
  },
});
