const WORD_INITIAL_PATTERN = /(?:^|\s)[^\s\p{L}\p{N}]*([\p{L}\p{N}])/gu;

/** Returns the upper-case initials of the first two words of `name`. */
export function getInitials(name: string): string {
  return Array.from(name.matchAll(WORD_INITIAL_PATTERN), match => match[1])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
