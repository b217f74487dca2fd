import { formatDate } from '../../dates/index.js';
import { formatAmount, formatDecimal } from '../../money/index.js';

const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const MAX_UNBREAKABLE_LENGTH = 600;
const MAX_UNBREAKABLE_LINE_COUNT = 12;

/** Binds the shared formatters to one document's currency and locale. */
export const createFormatters = ({ currency, locale }) => ({
  formatAmount: amount => formatAmount(amount, { currency, locale }),
  formatDate: date => formatDate(date, { locale }),
  formatDecimal: value => formatDecimal(value, { locale }),
  formatPercent: value => `${formatDecimal(value, { locale })}%`,
});

/** Trailing line breaks would otherwise print as blank space or a blank page. */
export const trimText = text => (text ?? '').trim();

/** Stops right-to-left `text` from reordering its neighbors in a joined string. */
export const isolateDirection = text =>
  RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;

/** Long text may break across pages; shorter text moves to the next page whole. */
export const isLongText = text =>
  text.length > MAX_UNBREAKABLE_LENGTH ||
  text.split('\n').length > MAX_UNBREAKABLE_LINE_COUNT;
