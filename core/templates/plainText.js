// Control characters, lone surrogates and the bidi overrides that can disguise a file's extension.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const UTF8_LENGTH_THRESHOLDS = [0, 0x80, 0x800, 0x10000];

const countCharacterBytes = character =>
  UTF8_LENGTH_THRESHOLDS.filter(
    threshold => character.codePointAt(0) >= threshold,
  ).length;

export const toSingleLine = text =>
  text.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();

export const getMaxLength = (texts, minLength) =>
  Math.max(minLength, ...texts.map(text => text.length));

/** Returns the longest prefix of `text` within `maxBytes` of UTF-8. */
export function truncateToBytes(text, maxBytes) {
  let prefix = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += countCharacterBytes(character);
    if (byteCount > maxBytes) {
      break;
    }
    prefix += character;
  }
  return prefix;
}
