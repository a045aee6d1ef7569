const WORD_INITIAL_PATTERN = /(?:^|\s)[^\s\p{L}\p{N}]*([\p{L}\p{N}])/gu;

/** Returns the first two initials of `name`. Lower-case words count only if all words are. */
export function getInitials(name: string): string {
  const initials = Array.from(
    name.matchAll(WORD_INITIAL_PATTERN),
    ([, initial = '']) => initial,
  );
  const capitals = initials.filter(
    initial => initial === initial.toUpperCase(),
  );
  return (capitals.length > 0 ? capitals : initials)
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
