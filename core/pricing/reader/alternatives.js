import { createWordSet } from '../words.js';
import { isPrice, markPriceUncertain } from './tokenTypes.js';

const ALTERNATIVE_WORDS = createWordSet('or alternatively otherwise vs versus');

export const isAlternativeWord = token => ALTERNATIVE_WORDS.has(token.word);

const isOption = ({ tokens }) => tokens.some(token => token.word === 'option');

/** True for "replace 900 instead" and "replace 900, either one". */
const endsAsAlternative = ({ tokens }) =>
  /\b(instead|either( one)?)$/.test(
    tokens
      .slice(-2)
      .map(token => token.word)
      .join(' '),
  );

const areAlternatives = (first, second) => {
  if (![first, second].every(clause => clause?.tokens.some(isPrice))) {
    return false;
  }
  const between = [
    ...first.tokens.slice(first.tokens.findIndex(isPrice)),
    ...second.tokens.slice(0, second.tokens.findIndex(isPrice)),
  ];
  // The "or" of "tap 90, repair or replace valve 200" is inside the second item.
  const links = second.startsSegment
    ? [first.tokens.at(-1), second.tokens[0]]
    : between;
  return (
    links.some(isAlternativeWord) ||
    endsAsAlternative(second) ||
    [first, second].every(isOption)
  );
};

/** Leaves both prices of "repair 200 or replace 900" for the owner to choose. */
export const markAlternatives = clauses =>
  clauses.map((clause, index) =>
    areAlternatives(clauses[index - 1], clause) ||
    areAlternatives(clause, clauses[index + 1])
      ? markPriceUncertain(clause)
      : clause,
  );
