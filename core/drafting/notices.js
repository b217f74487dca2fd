import { formatAmount } from '../money/index.js';
import { formatCount } from '../text/index.js';

const MAX_QUOTED_LENGTH = 60;

export const EMPTY_DRAFT_MESSAGE = "Couldn't build items — try adding detail.";

export const EMPTY_REVISION_MESSAGE =
  "Couldn't tell what to change — try naming the line.";

const quoteDescription = description =>
  description.length > MAX_QUOTED_LENGTH
    ? `“${[...description].slice(0, MAX_QUOTED_LENGTH).join('')}…”`
    : `“${description}”`;

export const createInvalidLinesNotice = count => ({
  code: 'lines-dropped',
  count,
  message: `Left out ${formatCount(count, 'line')} that the AI got wrong.`,
});

export const createInvalidChangesNotice = count => ({
  code: 'changes-dropped',
  count,
  message: `Left out ${formatCount(count, 'change')} that couldn't be made.`,
});

export const createTruncatedNotice = count => ({
  code: 'lines-truncated',
  count,
  message: `The AI wrote too much. Left out the last ${formatCount(
    count,
    'line',
  )}.`,
});

export const createUndescribedLineNotice = line => ({
  code: 'line-not-described',
  message: `Left ${quoteDescription(
    line.description,
  )} off the invoice, because you didn't mention it.`,
});

export const createRestoredPriceNotice = line => ({
  code: 'stated-price-restored',
  message: `The AI changed your figures for ${quoteDescription(
    line.description,
  )}. We kept yours.`,
});

export const createReadAsRateNotice = (line, { currency, locale }) => {
  const amount = formatAmount(line.unitPrice, { currency, locale });
  return {
    code: 'amount-read-as-rate',
    message: `We took ${amount} as the price of one for ${quoteDescription(
      line.description,
    )}. Change it if you meant the total.`,
  };
};

export const createUnclearAmountNotice = mention => ({
  code: 'amount-unclear',
  message: `We weren't sure how to bill ${quoteDescription(
    mention.description,
  )}. Check that line.`,
});

export const createReplacedPriceNotice = line => ({
  code: 'own-price-replaced',
  message: `${quoteDescription(
    line.description,
  )} has a new unit, so your price no longer fits. Check the new one.`,
});

export const createUnknownEntryNotice = line => ({
  code: 'unknown-price-entry',
  message: `No saved price fits ${quoteDescription(
    line.description,
  )}. Check its price.`,
});

export const createUnusedAmountNotice = (mention, { currency, locale }) => {
  const [amount] = mention.amounts;
  const subject =
    mention.unitPrice === null
      ? quoteDescription(mention.description)
      : `${formatAmount(amount, { currency, locale })} for ${quoteDescription(
          mention.description,
        )}`;
  return {
    code: 'stated-amount-unused',
    message: `You mentioned ${subject}, but no line uses it.`,
  };
};
