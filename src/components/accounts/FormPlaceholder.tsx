import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { LoadingPlaceholder, PlaceholderBlock } from '../ui/LoadingPlaceholder';
import { INTRO_MARK_SIZE } from './FormIntro';

/** The loading state of a `FormIntro` above a form card. */
export function FormPlaceholder() {
  return (
    <LoadingPlaceholder>
      <View style={styles.intro}>
        <PlaceholderBlock
          width={INTRO_MARK_SIZE}
          height={INTRO_MARK_SIZE}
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
