import { encode } from 'uqr';
import { formatAmountInput } from '../../money/index.js';
import { formatIban } from '../../regions/index.js';
import { toSingleLine, truncateToBytes } from '../plainText.js';
import { trimText } from './formatters.js';

const WEB_LINK = /^https?:\/\/\S+$/i;

// Limits of the EPC069-12 SEPA transfer code. Its payload limit also keeps a
// link's code small enough to print beside the totals.
const MAX_PAYLOAD_BYTES = 331;
const MAX_SEPA_AMOUNT = 99999999999;
const MAX_SEPA_NAME_LENGTH = 70;

const QUIET_ZONE_MODULES = 4;
const MIN_MODULE_PX = 2;
const MIN_WIDTH_PX = 104;

function buildSepaPayload({ businessSnapshot, number }, amount) {
  const name = [...toSingleLine(businessSnapshot.name)]
    .slice(0, MAX_SEPA_NAME_LENGTH)
    .join('');
  return [
    'BCD',
    '002', // version
    '1', // UTF-8
    'SCT',
    '', // BIC
    name,
    businessSnapshot.iban.replace(/\s/g, '').toUpperCase(),
    `EUR${formatAmountInput(amount, { currency: 'EUR', locale: 'en-US' })}`,
    '', // purpose code
    '', // structured reference
    toSingleLine(number),
  ].join('\n');
}

/** Draws each horizontal run of dark modules as one rectangle. */
function buildModulePath(moduleRows) {
  return moduleRows
    .flatMap((modules, y) =>
      [...modules.map(Number).join('').matchAll(/1+/g)].map(
        run => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`,
      ),
    )
    .join('');
}

function encodeQrCode(payload, caption) {
  if (truncateToBytes(payload, MAX_PAYLOAD_BYTES) !== payload) {
    return null;
  }
  const { size, data } = encode(payload, {
    ecc: 'M',
    border: QUIET_ZONE_MODULES,
  });
  const width = Math.max(MIN_WIDTH_PX, size * MIN_MODULE_PX);
  return { size, width, caption, path: buildModulePath(data) };
}

function buildQrCode(document, href, amountDue) {
  if (href) {
    return encodeQrCode(href, 'Scan to pay online');
  }
  const isSepaTransfer =
    document.businessSnapshot.iban &&
    document.currency === 'EUR' &&
    amountDue <= MAX_SEPA_AMOUNT;
  return isSepaTransfer
    ? encodeQrCode(
        buildSepaPayload(document, amountDue),
        'Scan with your banking app',
      )
    : null;
}

/** Returns the "How to pay" block, or null if nothing is due or no method is saved. */
export function buildPayment(document, { amountDue }) {
  const { paymentInstructions, paymentLink, iban } = document.businessSnapshot;
  const instructions = trimText(paymentInstructions);
  const linkText = toSingleLine(paymentLink ?? '');
  if (amountDue === 0 || !(instructions || linkText || iban)) {
    return null;
  }
  const href = WEB_LINK.test(linkText) ? linkText : null;
  return {
    instructions,
    iban: iban ? formatIban(iban) : null,
    link: linkText ? { text: linkText, href } : null,
    qrCode: buildQrCode(document, href, amountDue),
  };
}
