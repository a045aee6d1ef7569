import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { allowBreakBeforeDomain } from './accountTexts';

export const INTRO_MARK_SIZE = 80;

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
  return (
    <View style={styles.intro}>
      {mark}
      <AppText
        role="heading"
        variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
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
          >{` ${allowBreakBeforeDomain(emphasis)}`}</AppText>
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
