import { stemmer } from 'stemmer';
import { isMeasuredUnit } from '../units.js';
import { CONJUNCTIONS, createWordSet } from '../words.js';
import { isAlternativeWord } from './alternatives.js';
import { isFirstTier } from './tiers.js';
import { hasPrice, isPrice, isQuantity } from './tokenTypes.js';
import {
  ATTRIBUTE_NOUNS,
  CHARGE_NOUNS,
  CREW_NOUNS,
  SCHEDULE_WORDS,
  SPECIFICATION_WORDS,
  UNIT_NOUNS,
  isSubjectWord,
  isWorkVerb,
} from './vocabulary.js';

// Bounds the cost of joining, which rescans the clause that grows.
const MAX_CLAUSE_TOKENS = 120;
const CORRECTION_WORDS = createWordSet('actually make sorry no wait mean');
const QUALIFIER_OPENINGS = createWordSet(
  'with including incl inc includes which using',
);
// These qualify a price without naming new work: "45 each fitted", "call it 300".
const PRICE_QUALIFIERS = createWordSet(`
  installed fitted supplied laid delivered complete call flat run runs take
  takes long high wide area job sides`);

const namesWork = tokens =>
  tokens.some(
    (token, index) =>
      isSubjectWord(token) &&
      !PRICE_QUALIFIERS.has(token.word) &&
      !SPECIFICATION_WORDS.has(token.word) &&
      !CREW_NOUNS.has(token.word) &&
      !SCHEDULE_WORDS.has(token.word) &&
      !(UNIT_NOUNS.has(token.word) && tokens[index - 1]?.type === 'quantity') &&
      !(
        ATTRIBUTE_NOUNS.has(token.word) &&
        tokens[index - 1]?.type === 'reference'
      ),
  );

const hasType = (clause, ...types) =>
  clause.tokens.some(token => types.includes(token.type));

const findCount = clause =>
  clause.tokens.find(
    token => isQuantity(token) && !token.isSize && !token.isCrew,
  );

const findRate = clause => clause.tokens.find(token => token.type === 'rate');

/** True if one clause has a unit price with no count, and the other has that count. */
const arePriceAndCount = (priced, counted) => {
  const [rate, count] = [findRate(priced), findCount(counted)];
  if (
    !rate ||
    !count ||
    !hasPrice(priced) ||
    findCount(priced) ||
    hasPrice(counted)
  ) {
    return false;
  }
  const pricedNouns = priced.tokens.map(token => stemmer(token.word));
  return (
    rate.unit === count.unit ||
    (rate.unit === 'each' && count.start < rate.start) ||
    (count.nouns ?? []).some(noun => pricedNouns.includes(noun))
  );
};

/** True for the second half of "paint walls, ceiling and trim 900". */
const endsObjectList = ({ tokens }, previous) =>
  !hasPrice(previous) &&
  previous.tokens.some(isWorkVerb) &&
  isSubjectWord(tokens[0]) &&
  !isWorkVerb(tokens[0]) &&
  !CHARGE_NOUNS.has(tokens[0].word) &&
  tokens.some(token => ['and', '&', 'only'].includes(token.word));

const isQualifier = (clause, previous) =>
  QUALIFIER_OPENINGS.has(clause.tokens[0].word) &&
  !(hasPrice(clause) && hasPrice(previous));

/** True if `figures`, which names no work, belongs to `previous`. */
const completesFigures = (figures, previous) => {
  const count = findCount(figures);
  if (hasPrice(figures)) {
    const standsAlone = isMeasuredUnit(count?.unit)
      ? CONJUNCTIONS.has(figures.tokens[0].word)
      : count?.unit && figures.startsSentence;
    return !hasPrice(previous) && !standsAlone;
  }
  if (count) {
    return (
      !findCount(previous) && (!hasPrice(previous) || hasType(previous, 'rate'))
    );
  }
  return !hasPrice(previous) || !figures.tokens.some(token => token.isCrew);
};

/** True if `clause` only adds a price, quantity or detail to `previous`. */
const continuesClause = (clause, previous) => {
  if (previous.tokens.length > MAX_CLAUSE_TOKENS) {
    return false;
  }
  if (!namesWork(clause.tokens)) {
    return completesFigures(clause, previous);
  }
  return (
    !clause.startsSentence &&
    (isQualifier(clause, previous) ||
      endsObjectList(clause, previous) ||
      arePriceAndCount(clause, previous) ||
      arePriceAndCount(previous, clause))
  );
};

/** True for an amount on its own, as in "900 all in" or "make that 150". */
const isLoneAmount = clause =>
  hasPrice(clause) &&
  !namesWork(clause.tokens) &&
  !hasType(clause, 'quantity') &&
  !clause.tokens.some(token => CREW_NOUNS.has(token.word));

/** True for "no, make that 75", but not for the house number in "no 14 £18". */
const isCorrection = ({ tokens }) =>
  tokens.some(
    (token, index) =>
      CORRECTION_WORDS.has(token.word) &&
      tokens[index + 1]?.type !== 'reference',
  );

/** Handles a second amount for an item that is already priced. Returns false if it is neither a correction nor a sum. */
const absorbSecondAmount = (clause, previous) => {
  const price = clause.tokens.find(isPrice);
  const previousIndex = previous.tokens.findIndex(isPrice);
  const previousPrice = previous.tokens[previousIndex];

  if (isCorrection(clause)) {
    previous.tokens[previousIndex] = {
      ...price,
      start: previousPrice.start,
      end: previousPrice.end,
    };
    return true;
  }
  if (clause.tokens.some(isAlternativeWord)) {
    return false;
  }
  // In "taps 3 45 135", the product shows that 45 is the unit price.
  const product = findCount(previous)?.value * previousPrice.value;
  if (product.toFixed(2) === price.value.toFixed(2)) {
    previous.tokens[previousIndex] = { ...previousPrice, isUnitPrice: true };
    return true;
  }
  const isSum =
    hasType(clause, 'total', 'equals') ||
    clause.tokens.some(token => ['so', 'thats'].includes(token.word));
  const endsItem = previousIndex === previous.tokens.length - 1;
  // "Aqua 600 install, $575 all in" has only one price.
  const isInsideName = previousPrice.couldBeName && !endsItem;
  if (isSum && !isInsideName) {
    return true;
  }
  // In "Aqua 5000, $1200" and "windows 16, 8 each", the first number was no price.
  const wasBareNumber =
    !previousPrice.isMoney &&
    !isFirstTier(previous) &&
    (endsItem || isInsideName) &&
    !hasType(previous, 'at');
  // "1 bed 120, 2 bed 150" and "tap 120, 85" may well have two prices.
  const isSecondAmountClearer =
    previousPrice.couldBeName ||
    !clause.startsSegment ||
    price.isMoney ||
    hasType(clause, 'rate');
  if (
    wasBareNumber &&
    isSecondAmountClearer &&
    !CONJUNCTIONS.has(clause.tokens[0].word)
  ) {
    const type =
      hasType(clause, 'rate') && !findCount(previous)
        ? 'quantity'
        : 'reference';
    previous.tokens[previousIndex] = { ...previousPrice, type };
    previous.tokens.push(...clause.tokens);
    return true;
  }
  return false;
};

/** Extends a lump sum over the unpriced work listed before it in its sentence. */
const absorbCoveredWork = clauses => {
  while (clauses.length > 1) {
    const [previous, last] = clauses.slice(-2);
    if (
      last.startsSentence ||
      hasPrice(previous) ||
      last.tokens.length > MAX_CLAUSE_TOKENS
    ) {
      return;
    }
    previous.tokens.push(...clauses.pop().tokens);
  }
};

/** Joins parts such as "mulch, 5 yards, 45 a yard" into one clause for each item. */
export const joinFragments = fragments => {
  const clauses = [];
  for (const fragment of fragments) {
    const previous = clauses.at(-1);
    if (previous && continuesClause(fragment, previous)) {
      previous.tokens.push(...fragment.tokens);
      if (isLoneAmount(fragment) && !hasType(fragment, 'rate', 'at')) {
        absorbCoveredWork(clauses);
      }
      continue;
    }
    const isSecondAmount =
      previous && hasPrice(previous) && isLoneAmount(fragment);
    if (!isSecondAmount || !absorbSecondAmount(fragment, previous)) {
      clauses.push({ ...fragment, tokens: [...fragment.tokens] });
    }
  }
  return clauses.filter(
    clause => namesWork(clause.tokens) || hasType(clause, 'price', 'quantity'),
  );
};
