const NON_ALPHABET_CHARACTER = /[^A-Za-z0-9+/]/;
const PADDING = /[=]{1,2}$/;

// Searches for an invalid character, because matching megabytes with `+` can
// overflow the regex engine's backtracking stack.
export const isBase64 = text => {
  const unpaddedText = text.replace(PADDING, '');
  return unpaddedText !== '' && !NON_ALPHABET_CHARACTER.test(unpaddedText);
};
