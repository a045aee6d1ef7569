import { AppText, type AppTextProps } from './AppText';

/** Text that shrinks to the available width, for amounts and labels that must not break. */
export function FittedText(props: AppTextProps) {
  return <AppText numberOfLines={1} adjustsFontSizeToFit {...props} />;
}
