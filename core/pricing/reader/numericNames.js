import { createWordSet } from '../words.js';
import { isObjectWord } from './vocabulary.js';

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
