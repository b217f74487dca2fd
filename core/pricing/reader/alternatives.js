import { createWordSet } from '../words.js';
import { groupClauses } from './clauses.js';
import {
  hasPrice,
  isPrice,
  joinWords,
  markPriceUncertain,
} from './tokenTypes.js';
import { isSubjectWord } from './vocabulary.js';

const ALTERNATIVE_WORDS = createWordSet('or alternatively otherwise vs versus');
const GRADE_WORDS = createWordSet(`
  good better best basic budget economy standard mid premium deluxe bronze silver
  gold platinum`);
const CHOICE_CUES = [
  /\b(options|choices|(pick|choose) (one|from|between))\b/,
  /\bwhich (one|you|u|do|would)\b/,
  /\b(to (pick|choose|decide)|which)( \W)?$/,
  /(?<!of )\b(your|their|clients?|customers?) (choice|pick)\b/,
  /\b(have a think|depending (on )?(what|which))\b/,
  /\bup to (you|them|her|him)\b/,
  /\beither (?!way|side|end)/,
];
// These are due whichever alternative the client takes.
const VISIT_FEE =
  /\b(call ?out|service call|(trip|visit|visiting) (charge|fee)|diagnos\w+)\b/;

export const isAlternativeWord = token => ALTERNATIVE_WORDS.has(token.word);

/** True for "option B" and "premium 1500". */
const isOptionLabel = ({ tokens }) =>
  tokens.some(token => /^(option|opt)$/.test(token.word)) ||
  GRADE_WORDS.has(tokens.find(isSubjectWord)?.word);

const hasChoiceCue = ({ tokens }) => {
  const phrase = joinWords(tokens);
  return CHOICE_CUES.some(cue => cue.test(phrase));
};

/** True for "replace 900 instead" and "replace 900, either one". */
const endsAsAlternative = ({ tokens }) =>
  /\b(instead|either( one)?)$/.test(joinWords(tokens.slice(-2)));

const areAlternatives = ([first, second]) => {
  const between = [
    ...first.tokens.slice(first.tokens.findIndex(isPrice)),
    ...second.tokens.slice(0, second.tokens.findIndex(isPrice)),
  ];
  // The "or" of "tap 90, repair or replace valve 200" is inside the second item.
  const links = second.startsSegment
    ? [first.tokens.at(-1), second.tokens.find(({ type }) => type !== 'link')]
    : between;
  return links.some(isAlternativeWord) || endsAsAlternative(second);
};

/** Lists the pairs of priced clauses that a word such as "or" joins. */
const listJoinedPairs = pricedClauses =>
  pricedClauses
    .slice(1)
    .map((clause, index) => [pricedClauses[index], clause])
    .filter(areAlternatives);

/** Lists the clauses from the first of several labels such as "option A" to the end of the note. */
const listLabeledClauses = clauses =>
  clauses.filter(isOptionLabel).length > 1
    ? clauses.slice(clauses.findIndex(isOptionLabel))
    : [];

/**
 * Lists the clauses of each sentence that offers a choice. If one has fewer than
 * two prices ("Or tile 3400.", "Client to pick."), the choice spans the note.
 */
const listClausesInChoice = (clauses, joinedClauses) => {
  const sentences = groupClauses(
    clauses,
    clause => clause.startsSentence,
  ).filter(sentence =>
    sentence.some(clause => joinedClauses.has(clause) || hasChoiceCue(clause)),
  );
  return sentences.some(sentence => sentence.filter(hasPrice).length < 2)
    ? clauses
    : sentences.flat();
};

/** Leaves every price of "vinyl 2200, laminate 2800 or tile 3400" for the owner to choose. */
export const markAlternatives = clauses => {
  const pricedClauses = clauses.filter(hasPrice);
  if (pricedClauses.length < 2) {
    return clauses;
  }
  const joinedClauses = new Set(listJoinedPairs(pricedClauses).flat());
  const possibleAlternatives = new Set(
    [
      ...listLabeledClauses(clauses),
      ...listClausesInChoice(clauses, joinedClauses),
    ].filter(({ tokens }) => !VISIT_FEE.test(joinWords(tokens))),
  );
  return clauses.map(clause =>
    joinedClauses.has(clause) || possibleAlternatives.has(clause)
      ? markPriceUncertain(clause)
      : clause,
  );
};
