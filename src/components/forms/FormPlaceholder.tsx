import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { LoadingPlaceholder, PlaceholderBlock } from '../ui/LoadingPlaceholder';
import { useIntroMarkSize } from './IntroIcon';

/** The loading state of a `FormIntro` above a form card. */
export function FormPlaceholder() {
  const markSize = useIntroMarkSize();

  return (
    <LoadingPlaceholder>
      <View style={styles.intro}>
        <PlaceholderBlock
          width={markSize}
          height={markSize}
          radius={radii.lg}
        />
        <PlaceholderBlock width="70%" height={24} />
        <PlaceholderBlock width="55%" height={14} />
      </View>
      <PlaceholderBlock height={200} radius={radii.lg} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
});
