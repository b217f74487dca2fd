import {
  CONJUNCTIONS,
  DETERMINERS,
  PREPOSITIONS,
  createWordSet,
} from '../words.js';
import { BOUNDARY } from './rewrite.js';
import { isPrice, isQuantity } from './tokenTypes.js';
import {
  isCapitalized,
  isObjectWord,
  isSubjectWord,
  isWorkVerb,
} from './vocabulary.js';

const TITLES = createWordSet('mr mrs ms miss dr');
const CONTACT_WORDS = createWordSet(
  'address call cell client contact customer job mobile number ph phone ring site tel text',
);
const PRICE_SUFFIX_TYPES = ['rate', 'total', 'tax'];

const isConjunction = token =>
  CONJUNCTIONS.has(token.word) && token.type !== 'tax' && !token.isHyphenated;

const listIndexes = (tokens, predicate) =>
  tokens.flatMap((token, index) => (predicate(token) ? [index] : []));

const splitAt = (tokens, indexes) =>
  [0, ...indexes]
    .map((start, index) => tokens.slice(start, indexes[index]))
    .filter(part => part.length > 0);

/** Splits `clauses` into runs, each starting where `startsGroup(clause)` is true. */
export const groupClauses = (clauses, startsGroup) =>
  splitAt(clauses, listIndexes(clauses, startsGroup));

/** Counts the leading tokens that complete a price: "per hour plus VAT x 3". */
const countSuffixTokens = tokens => {
  let count = 0;
  for (;;) {
    const [token = BOUNDARY, next = BOUNDARY] = tokens.slice(count, count + 2);
    if (token.type === 'times' && isQuantity(next)) {
      count += 2;
    } else if (
      PRICE_SUFFIX_TYPES.includes(token.type) ||
      /^([)?]|extra|off)$/.test(token.word)
    ) {
      count += 1;
    } else {
      return count;
    }
  }
};

/** After a segment's last price, finds where unpriced work starts, if it does. */
const findUnpricedItem = (rest, { continues, isRate }) => {
  const [first = BOUNDARY, second] = rest.filter(
    token => token.type !== 'link',
  );
  const isCommand = isWorkVerb(first) && !first.word.endsWith('ed');
  const isReduction = ['less', 'minus'].includes(first.word);
  const startsItem = isCommand || isReduction || (isQuantity(first) && !isRate);
  if (!continues && second && startsItem) {
    return 0;
  }
  const index = rest.findIndex(
    (token, position) =>
      isConjunction(token) &&
      (position === 0 ||
        token.word !== 'and' ||
        isQuantity(rest[position + 1] ?? BOUNDARY)),
  );
  return index === -1 ? rest.length : index;
};

/** Between two prices, finds where the second one's item starts. */
const findPricedItem = (rest, { continues, hasSubject }) => {
  if (!continues) {
    // "75 first hour then 55": only "and" can also occur inside the next item.
    const index = rest.findIndex(token =>
      /^(then|plus|also)$/.test(token.word),
    );
    return index > 0 && !isWorkVerb(rest[0]) ? index : 0;
  }
  return [
    rest.findLastIndex(isConjunction),
    rest.findLastIndex((token, index) => isQuantity(token) && index > 1),
    hasSubject ? 0 : rest.length,
  ].find(index => index !== -1);
};

/**
 * Counts how many of the tokens after a price stay in its clause. `following`
 * runs to the next price, or to the end of the segment if `isLast`.
 */
const countTrailingTokens = (following, { hasSubject, isLast }) => {
  // In "tap 45 total 90", "total" introduces the second amount.
  const end = !isLast && following.at(-1)?.type === 'total' ? -1 : undefined;
  const suffixCount = countSuffixTokens(following.slice(0, end));
  const rest = following.slice(suffixCount);
  const continues =
    !hasSubject || PREPOSITIONS.has(rest[0]?.word) || rest[0]?.word === '(';
  const isRate = following[0]?.type === 'rate';
  const findItem = isLast ? findUnpricedItem : findPricedItem;
  return suffixCount + findItem(rest, { continues, hasSubject, isRate });
};

/** Splits a segment so that each part holds at most one price. */
const splitAtPrices = tokens => {
  const priceIndexes = listIndexes(tokens, isPrice);
  const boundaries = [];
  priceIndexes.forEach((priceIndex, order) => {
    const preceding = tokens.slice(boundaries.at(-1) ?? 0, priceIndex);
    const following = tokens.slice(priceIndex + 1, priceIndexes[order + 1]);
    const trailingCount = countTrailingTokens(following, {
      hasSubject: preceding.some(
        token => isSubjectWord(token) || isQuantity(token),
      ),
      isLast: order === priceIndexes.length - 1,
    });
    boundaries.push(priceIndex + 1 + trailingCount);
  });
  return splitAt(tokens, boundaries);
};

/**
 * Splits "fix the tap and replace the toilet" into two jobs. One price after
 * such a list covers all of it, unless it is a unit price for the last job.
 */
const splitAtConjunctions = tokens => {
  const priceIndex = tokens.findIndex(isPrice);
  const hasPrice = priceIndex !== -1;
  const isUnitPrice =
    tokens[priceIndex - 1]?.type === 'at' ||
    tokens[priceIndex + 1]?.type === 'rate';
  const lastQuantityIndex = tokens.findLastIndex(
    (token, index) => index < priceIndex && isQuantity(token),
  );

  const boundaries = [];
  let hasObject = false;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1] ?? BOUNDARY;
    const distance = lastQuantityIndex - index;
    const startsJob = hasPrice
      ? isUnitPrice && (distance === 1 || (distance === 2 && isWorkVerb(next)))
      : isQuantity(next) ||
        DETERMINERS.has(next.word) ||
        token.word === 'plus' ||
        (isWorkVerb(next) && index + 2 < tokens.length);
    if (isConjunction(token) && hasObject && startsJob) {
      boundaries.push(index);
      hasObject = false;
    } else if (isObjectWord(token)) {
      hasObject = true;
    }
  });
  return splitAt(tokens, boundaries);
};

/** True for the words of "call Dan" or "Mrs Lee", but not the "Leak" of "Leak at 4 Mill Lane". */
const isNameOrLabel = (token, previous, next) =>
  CONTACT_WORDS.has(token.word) ||
  TITLES.has(token.word) ||
  TITLES.has(previous?.word) ||
  (isCapitalized(token) && (previous !== undefined || next?.word !== 'at'));

/** Removes an opening such as "Mrs Lee, 4 Mill Lane:" that says where the job is. */
const dropLeadingContact = tokens => {
  const contactIndex = tokens.findLastIndex(
    (token, index) => token.isContact || TITLES.has(tokens[index - 1]?.word),
  );
  const opening = tokens.slice(0, contactIndex + 1);
  const rest = tokens.slice(contactIndex + 1);
  const namesWork = opening.some(
    (token, index) =>
      isWorkVerb(token) ||
      isPrice(token) ||
      isQuantity(token) ||
      (isSubjectWord(token) &&
        !isNameOrLabel(token, opening[index - 1], opening[index + 1])),
  );
  const pricesOpening = rest.some(isPrice) && !rest.some(isSubjectWord);
  return namesWork || pricesOpening ? tokens : rest;
};

/**
 * Splits tokens into clauses of `{tokens, startsSentence, startsSegment}`, each
 * with at most one price. A segment is the text between two separators.
 */
export const splitClauses = tokens => {
  const separatorIndexes = listIndexes(
    tokens,
    ({ type }) => type === 'separator',
  );
  let startsSentence = true;

  return splitAt(tokens, separatorIndexes).flatMap(segment => {
    startsSentence ||= segment[0].endsSentence === true;
    const content = segment
      .filter(({ type }) => type !== 'separator')
      .map((token, index) =>
        index === 0 ? { ...token, startsSegment: true } : token,
      );
    return splitAtPrices(dropLeadingContact(content))
      .flatMap(splitAtConjunctions)
      .map((clauseTokens, index) => {
        const clause = {
          tokens: clauseTokens,
          startsSentence,
          startsSegment: index === 0,
        };
        startsSentence = false;
        return clause;
      });
  });
};
