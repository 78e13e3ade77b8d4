export const escapeLikePattern = (text: string) => text.replace(/[\\%_]/g, '\\$&');

/** A LIKE pattern for text that contains each of `parts`, in that order. */
export const buildContainsPattern = (...parts: string[]) =>
  `%${parts.map(escapeLikePattern).join('%')}%`;
