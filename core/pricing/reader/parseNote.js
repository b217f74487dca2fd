import { MAX_DECIMAL_DIGITS, normalizeDigits } from '../../money/index.js';
import { LIMITS } from '../../schemas/limits.js';
import { markAlternatives } from './alternatives.js';
import { readBreakdown } from './breakdowns.js';
import { splitClauses } from './clauses.js';
import { createCurrencyRule } from './currencyMarks.js';
import { buildDescription } from './description.js';
import { joinFragments } from './fragments.js';
import { readGrammarToken, readUnitWithFraction } from './markers.js';
import { createNumberRule } from './numbers.js';
import { markPossibleNames } from './possibleNames.js';
import { adoptUnitNoun, selectSoleQuantity } from './quantities.js';
import { readRange, readReducedPrice } from './ranges.js';
import { readReference } from './references.js';
import { rewriteTokens } from './rewrite.js';
import { assignRole } from './roles.js';
import { applySharedRates, readListedArticle } from './sharedRates.js';
import { UNREAD, readStatedPrice, toExactAmount } from './statedPrice.js';
import { markStrayNumbers } from './strayNumbers.js';
import { flattenTables } from './tables.js';
import { applyTiers } from './tiers.js';
import { tokenize } from './tokenize.js';
import { isPrice, isQuantity, markPriceUncertain } from './tokenTypes.js';
import { markUncountedRates } from './uncountedRates.js';
import { isReadingDoubtful } from './unmarkedAmounts.js';

const roundQuantity = value => Number(value.toFixed(MAX_DECIMAL_DIGITS));

const readFigures = (tokens, currency) => {
  const hasPrice = tokens.some(isPrice);
  const figures = hasPrice
    ? readStatedPrice(tokens, currency)
    : { ...UNREAD, quantity: selectSoleQuantity(tokens) };
  const quantity = roundQuantity(figures.quantity.value);
  const isUsable =
    quantity > 0 &&
    quantity <= LIMITS.quantity &&
    !(hasPrice && figures.unitPrice === null);
  return isUsable
    ? { ...figures, quantity: adoptUnitNoun(tokens, figures.quantity) }
    : UNREAD;
};

const getListSeparator = ({ tokens: [first, second], startsSentence }) => {
  if (['and', '&'].includes(first.word)) {
    return isQuantity(second) ? 'and' : null;
  }
  return isQuantity(first) && !startsSentence ? ',' : null;
};

const isPossibleCount = token =>
  (isQuantity(token) && !token.isSize) || token.isAmbiguous;

const readItem = (clause, { text, currency, locale }) => {
  const { tokens } = clause;
  const { quantity, unitPrice, basis, isBasisInferred, priceTokens } =
    readFigures(tokens, currency);
  const { unit } = quantity;
  // A range such as "2-3 hours" stays in the description; the line takes its low end.
  const quantityTokens = quantity.tokens.filter(token => !token.isUncertain);
  const usedTokens = [...quantityTokens, ...priceTokens];
  return {
    description: buildDescription(tokens, { usedTokens, unit, text, locale }),
    quantity: roundQuantity(quantity.value),
    unit,
    unitPrice,
    basis,
    isBasisInferred,
    listSeparator: getListSeparator(clause),
    numbers: tokens.flatMap(token => token.value ?? []),
    counts: tokens.filter(isPossibleCount).map(token => token.value),
    amounts: tokens
      .filter(isPrice)
      .map(price => toExactAmount(price.value, currency)),
  };
};

const readCheckedItem = (clause, options) => {
  const item = readItem(clause, options);
  return isReadingDoubtful(item, clause.tokens, options)
    ? readItem(markPriceUncertain(clause), options)
    : item;
};

const isHeading = ({ tokens }) =>
  tokens.at(-1).word === ':' && !tokens.some(isPrice);

/**
 * Parses a note into items, in time linear in its length. Beside `description`
 * and `quantity`, an item has:
 * - `unit`: '' where the note gives no quantity;
 * - `unitPrice`: null unless the note states a definite charge;
 * - `basis`: whether that was given as a 'rate', a 'total', or 'unmarked';
 * - `isBasisInferred`: true if no word such as "each" or "total" gave the basis;
 * - `amounts`: the money that it mentions, whether a charge or not;
 * - `numbers`: every number in it;
 * - `counts`: those of `numbers` that could be its quantity;
 * - `listSeparator`: the 'and' or ',' by which it continues a list of counted items, or null.
 */
export const parseNote = (note, { currency, locale, trade, priceBook }) => {
  const text = flattenTables(normalizeDigits(note));
  const tokens = [
    readUnitWithFraction,
    createNumberRule(locale),
    createCurrencyRule(currency),
    readGrammarToken,
    readReference,
    readRange,
    readReducedPrice,
    assignRole,
    readBreakdown,
    readListedArticle,
  ].reduce(rewriteTokens, tokenize(text));

  const fragments = markPossibleNames(splitClauses(tokens), locale);
  const clauses = [
    joinFragments,
    markStrayNumbers,
    applyTiers,
    markUncountedRates,
    markAlternatives,
  ].reduce((result, applyPass) => applyPass(result), fragments);

  const items = clauses
    .filter(clause => !isHeading(clause))
    .map(clause =>
      readCheckedItem(clause, { text, currency, locale, trade, priceBook }),
    )
    .filter(item => item.description !== '');
  return applySharedRates(items, { trade, currency });
};
