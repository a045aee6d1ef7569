import { Platform, StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Text that shrinks to the available width, for amounts and labels that must not break. */
export function FittedText({ style, ...textProps }: AppTextProps) {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[style, Platform.OS === 'ios' && styles.naturalLineHeight]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // iOS shrinks the font until the height fits too, but keeps a fixed line height. A frame that is
  // rounded below that height never fits, and the font ends at 4 pt.
  naturalLineHeight: { lineHeight: undefined },
});
