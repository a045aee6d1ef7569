import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { allowEmailWrapping } from '../../utils/emailWrapping';
import { AppText } from '../ui/AppText';

const LONG_TITLE_LENGTH = 40;

interface FormIntroProps {
  mark: ReactNode;
  title: string;
  subtitle: string;
  /** Ends the subtitle in bold, such as the address that a code was sent to. */
  emphasis?: string;
  children?: ReactNode;
}

/** A centred mark, title and subtitle above a form card. */
export function FormIntro({
  mark,
  title,
  subtitle,
  emphasis,
  children,
}: FormIntroProps) {
  const isTitleCompact = useHasLargeText() || title.length > LONG_TITLE_LENGTH;

  return (
    <View style={styles.intro}>
      {mark}
      <AppText
        role="heading"
        variant={isTitleCompact ? 'heading' : 'title'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText
        variant="label"
        color="tertiary"
        align="center"
        style={styles.subtitle}
      >
        {subtitle}
        {emphasis && (
          <AppText
            variant="label"
            weight="semibold"
            color="secondary"
          >{` ${allowEmailWrapping(emphasis)}`}</AppText>
        )}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
  title: { alignSelf: 'stretch', marginTop: spacing.row },
  subtitle: { alignSelf: 'stretch' },
});
