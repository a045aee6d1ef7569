import { Dimensions } from 'react-native';

const ZERO_WIDTH_SPACE = '\u200B';
const LOCAL_PART_DOT_PATTERN = /\.(?=.*@)/g;
/** The window width, in points, that one character needs, including its share of the margins. */
const WIDTH_PER_CHARACTER = 11;

/** Lets a long `email` wrap between its parts. The result is for display, never for copying. */
export function allowEmailWrapping(email: string): string {
  const { width, fontScale } = Dimensions.get('window');
  if (email.length * WIDTH_PER_CHARACTER * fontScale <= width) {
    return email;
  }
  return email
    .replace(LOCAL_PART_DOT_PATTERN, `.${ZERO_WIDTH_SPACE}`)
    .replace('@', `${ZERO_WIDTH_SPACE}@`);
}
