// A spreadsheet evaluates or converts a CSV cell even when it is quoted. A leading apostrophe prevents both.
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const LITERAL = /^(?:true|false|#[a-z/0]+[!?]?)$/i;
// The only words that a number, date or time can contain, as in "1E5", "MAR-0007" and "3 pm".
const NUMERIC_WORD =
  /^(?:[etzap]|[ap]m|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)$/i;

const isNumberOrDate = text =>
  /\d/.test(text) &&
  (text.match(/\p{L}+/gu) ?? []).every(word => NUMERIC_WORD.test(word));

// Ignoring existing apostrophes makes unescapeCell the exact inverse of escapeCell.
const needsEscape = text => {
  const content = text.replace(/^'+/, '');
  return (
    FORMULA_START.test(content) ||
    LITERAL.test(content.trim()) ||
    isNumberOrDate(content)
  );
};

export const escapeCell = text => (needsEscape(text) ? `'${text}` : text);

export const unescapeCell = text =>
  text.startsWith("'") && needsEscape(text) ? text.slice(1) : text;
