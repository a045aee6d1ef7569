import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { FittedText } from './FittedText';

/** The domain with its `@`, or one part of the name with its dot. */
const ADDRESS_PART_PATTERN = /@.*|[^.@]+\.*|\.+/g;

interface EmailTextProps extends Pick<AppTextProps, 'variant' | 'weight'> {
  email: string;
  isCentered?: boolean;
}

/** An e-mail address that wraps after a dot or before the `@`, and never inside its domain. */
export function EmailText({ email, isCentered, ...textProps }: EmailTextProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={email}
      style={[styles.address, isCentered && styles.centered]}
    >
      {email.match(ADDRESS_PART_PATTERN)?.map((part, index) => {
        const PartText = part.startsWith('@') ? FittedText : AppText;
        return (
          <PartText key={index} {...textProps} style={styles.part}>
            {part}
          </PartText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  centered: { justifyContent: 'center' },
  part: { maxWidth: '100%' },
});
