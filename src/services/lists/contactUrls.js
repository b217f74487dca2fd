import { normalizeDigits } from '@chalkbill/core';

const MIN_PHONE_DIGITS = 3;
const MIN_COMPLETE_NUMBER_DIGITS = 7;

// Stops at an extension, a note or a second number.
const PHONE_NUMBER_PATTERN = /\+?[\s(]*\d[\d\s()./\u2010-\u2015-]*/;
// Numbers copied from a phone's contacts carry invisible direction marks.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

const keepDigits = text => text.replace(/\D/g, '');

/** The first number in `phone` as digits with an optional leading +, or null. */
const getDialableNumber = phone => {
  const text = normalizeDigits(phone.replace(FORMAT_CHARACTER_PATTERN, ''));
  const [match = ''] = text.match(PHONE_NUMBER_PATTERN) ?? [];
  const isInternational = match.startsWith('+');
  // The trunk prefix in "+44 (0)20" is not dialed after a country code.
  const number = isInternational ? match.replace('(0)', '') : match;
  // A slash follows either an area code or a complete first number.
  const leadingDigits = keepDigits(number.split('/')[0]);
  const digits =
    leadingDigits.length >= MIN_COMPLETE_NUMBER_DIGITS
      ? leadingDigits
      : keepDigits(number);
  if (digits.length < MIN_PHONE_DIGITS) {
    return null;
  }
  return isInternational ? `+${digits}` : digits;
};

const createEmailUrl = email =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

const createMapUrl = (address, platform) => {
  // In a geo: query, parentheses would mark a label.
  const query = encodeURIComponent(address.replace(/,?\s*\n\s*/g, ', '))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?q=${query}`
    : `geo:0,0?q=${query}`;
};

/** The URL of each way to reach a client, or null where the detail is missing. */
export const createContactUrls = ({ phone, email, address }, { platform }) => {
  const number = getDialableNumber(phone);
  return {
    call: number ? `tel:${number}` : null,
    text: number ? `sms:${number}` : null,
    email: email ? createEmailUrl(email) : null,
    map: address ? createMapUrl(address, platform) : null,
  };
};
