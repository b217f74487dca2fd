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

/** True if every word of `query` occurs in `normalizedText`, in any order. */
export const matchesSearch = (normalizedText, query) =>
  normalizeForSearch(query)
    .split(' ')
    .every(word => normalizedText.includes(word));
