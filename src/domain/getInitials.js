const WORD_INITIAL = /(?:^|\s)[^\p{L}\s]*(\p{L})/gu;

/** Returns the first letters of the first `maxCount` words of `name`. */
export const getInitials = (name, maxCount) =>
  Array.from(name.matchAll(WORD_INITIAL), match => match[1])
    .slice(0, maxCount)
    .join('')
    .toUpperCase();
