import { Dimensions } from 'react-native';

const ZERO_WIDTH_SPACE = '\u200B';
const LOCAL_PART_DOT_PATTERN = /\.(?=.*@)/g;
/** The window width, in points, that one character needs, including its share of the margins. */
const WIDTHS_PER_CHARACTER = { text: 11, rowTitle: 14 };

/** Lets a long `email` wrap between its parts. The result is for display, never for copying. */
export function allowEmailWrapping(
  email: string,
  usage: keyof typeof WIDTHS_PER_CHARACTER = 'text',
): string {
  const { width, fontScale } = Dimensions.get('window');
  if (email.length * WIDTHS_PER_CHARACTER[usage] * fontScale <= width) {
    return email;
  }
  return email
    .replace(LOCAL_PART_DOT_PATTERN, `.${ZERO_WIDTH_SPACE}`)
    .replace('@', `${ZERO_WIDTH_SPACE}@`);
}
