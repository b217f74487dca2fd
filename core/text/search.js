// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Folds case, accents, apostrophes and repeated whitespace. */
export const normalizeForSearch = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʼ]/g, '')
    .replace(/[ßæœøđðþłıς]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/\s+/g, ' ')
    .trim();

/** Returns a predicate: true if its normalized text contains every word of `query`. */
export const createSearchMatcher = query => {
  const words = normalizeForSearch(query).split(' ');
  return normalizedText => words.every(word => normalizedText.includes(word));
};
