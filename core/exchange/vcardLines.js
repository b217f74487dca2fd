// ical.js parses vCard 3.0 and 4.0. Android and Outlook write 2.1, whose lines are upgraded here.

// Bounded repetition, because a photo's line can overflow the regex engine's stack.
const USED_PROPERTY =
  /^(?:[\w-]{1,100}\.)?(?:FN|N|ORG|EMAIL|TEL|ADR|NOTE)[;:]/i;
const QUOTED_PRINTABLE = /^[^:]{0,1000}QUOTED-PRINTABLE/i;

/** Joins folded lines, and quoted-printable lines that end with a soft break. */
const unfoldLines = text => {
  const properties = [];
  for (const line of text.split('\n')) {
    const property = properties.at(-1);
    if (property?.isEncoded && property.segments.at(-1).endsWith('=')) {
      property.segments.push(property.segments.pop().slice(0, -1), line);
    } else if (property && /^[ \t]/.test(line)) {
      property.segments.push(line.slice(1));
    } else {
      properties.push({
        segments: [line],
        isEncoded: QUOTED_PRINTABLE.test(line),
      });
    }
  }
  return properties.map(({ segments }) => segments.join(''));
};

/** Decodes `value`, escaping the characters that are structural in vCard 3.0. */
const decodeQuotedPrintable = (value, charset) => {
  const decoder = new TextDecoder(charset);
  return value.replace(/(?:=[\da-f]{2})+/gi, sequence => {
    const bytes = Uint8Array.from(sequence.slice(1).split('='), hex =>
      parseInt(hex, 16),
    );
    return decoder
      .decode(bytes)
      .replace(/[\\;,]/g, '\\$&')
      .replace(/\r\n?|\n/g, '\\n');
  });
};

/** Returns `line` in vCard 3.0 syntax. */
export const upgradeLine = line => {
  const [head] = line.split(':', 1);
  const tail = line.slice(head.length);
  const charset = /CHARSET=([\w-]+)/i.exec(head)?.[1] ?? 'utf-8';
  // "TEL;CELL" becomes "TEL;TYPE=CELL".
  const typedHead = head.replace(/;([^;="]+)(?=;|$)/g, ';TYPE=$1');
  return (
    typedHead +
    (QUOTED_PRINTABLE.test(head) ? decodeQuotedPrintable(tail, charset) : tail)
  );
};

/** Returns the content lines of one card that a client needs. */
export const listContentLines = cardText =>
  unfoldLines(cardText).filter(line => USED_PROPERTY.test(line));
