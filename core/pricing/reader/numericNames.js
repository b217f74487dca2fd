import { createWordSet } from '../words.js';
import { isPrice, markPriceUncertain } from './tokenTypes.js';
import { CHARGE_NOUNS, isObjectWord } from './vocabulary.js';

const TAX_FORM_NOUNS = createWordSet(
  'form forms filing return returns prep tax',
);
const VOLTAGE_NOUNS = createWordSet('outlet outlets line circuit receptacle');
const NOUNS_BY_NUMBER = new Map([
  [
    '360',
    createWordSet(`
    feedback review reviews assessment assessments survey appraisal debrief photo
    photos video videos booth camera tour tours virtual panorama spin`),
  ],
  ['301', createWordSet('redirect redirects')],
  ['404', createWordSet('page error errors')],
  ['1040', TAX_FORM_NOUNS],
  ['1099', TAX_FORM_NOUNS],
  ['220', VOLTAGE_NOUNS],
  ['240', VOLTAGE_NOUNS],
]);
const FEE_WORDS = createWordSet('call trip fee charge minimum diagnostic');

/**
 * Reads the number of a well-known name, such as "360 feedback". Between two
 * nouns, as in "headshots 360 video 500", it is ambiguous.
 */
export const readNumericName = peek => {
  if (!NOUNS_BY_NUMBER.get(peek(0).text)?.has(peek(1).word)) {
    return null;
  }
  return {
    type: 'reference',
    hasAmbiguousDigits: isObjectWord(peek(-1)),
    length: 1,
  };
};

const startsWithPrice = ({ tokens }) => isPrice(tokens[0]);

const couldPriceBeName = ({ tokens }, listsPricesFirst) => {
  const index = tokens.findIndex(isPrice);
  const [before, price, after] = [-1, 0, 1].map(
    offset => tokens[index + offset],
  );
  if (!price || !after) {
    return false;
  }
  return (
    (before ? /^(an?|the)$/.test(before.word) : !listsPricesFirst) &&
    !price.isMoney &&
    /^\d+$/.test(price.text) &&
    isObjectWord(after) &&
    !tokens.some(({ word }) => CHARGE_NOUNS.has(word) || FEE_WORDS.has(word))
  );
};

/**
 * A bare number that opens an item, as in "502 gateway fix", may be part of its
 * name. It is a definite price only if another item also has its price first.
 */
export const markPossibleNames = clauses => {
  const listsPricesFirst = clauses.filter(startsWithPrice).length > 1;
  return clauses.map(clause =>
    couldPriceBeName(clause, listsPricesFirst)
      ? markPriceUncertain(clause)
      : clause,
  );
};
