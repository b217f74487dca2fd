// Code point of zero in each script that phone keyboards offer digits for:
// Arabic, Persian, nine Indic scripts, Thai, Lao, Tibetan, Myanmar, Khmer, full-width.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0xff10,
];

const INVISIBLE_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const toAsciiDigit = character => {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
};

/** Converts digits of other scripts to ASCII and removes text-direction marks. */
export const normalizeDigits = text =>
  text.replace(INVISIBLE_MARKS, '').replace(/[\u0660-\uff19]/g, toAsciiDigit);
