import { stemmer } from 'stemmer';
import { normalizeForSearch } from '../../text/index.js';
import { FILLER_WORDS, createWordSet, listPhraseEntries } from '../words.js';
import {
  ACTION_SYNONYMS,
  NUMERAL_SYNONYMS,
  SUBJECT_SYNONYMS,
} from './synonyms.js';

const STOP_WORDS = new Set([
  ...FILLER_WORDS,
  ...createWordSet(`
    up out off down away back old existing fresh whole entire job work fee
    hourly today tomorrow again too upstairs downstairs customer customers
    client clients white grey gray blue cream black beige few couple each total`),
]);

const stemPhrase = phrase => phrase.split(' ').map(stemmer).join(' ');

const CANONICAL_TERMS = new Map(
  listPhraseEntries({
    ...ACTION_SYNONYMS,
    ...SUBJECT_SYNONYMS,
    ...NUMERAL_SYNONYMS,
  }).map(([phrase, term]) => [stemPhrase(phrase), term]),
);

const WORD_PATTERN =
  /[\p{L}\p{M}][\p{L}\p{M}\d]*|\d+(?: \d\/\d+|[./]\d+)?|[,;:.(\n]/gu;

/** Lists canonical terms in order, with null for a stop word or punctuation. */
const listTerms = text => {
  const words = normalizeForSearch(text).match(WORD_PATTERN) ?? [];
  const stems = words.map(stemmer);
  const terms = [];
  for (let index = 0; index < words.length; index += 1) {
    const compound = CANONICAL_TERMS.get(`${stems[index]} ${stems[index + 1]}`);
    if (compound) {
      terms.push(compound);
      index += 1;
    } else if (STOP_WORDS.has(words[index]) || /^\p{P}/u.test(words[index])) {
      terms.push(null);
    } else {
      terms.push(CANONICAL_TERMS.get(stems[index]) ?? stems[index]);
    }
  }
  return terms;
};

/**
 * Reduces a description to what identifies the work. `head` is the last
 * subject of the first noun phrase: "seat" in "replace toilet seat upstairs".
 * `leadingSubjects` are all the subjects of that phrase.
 */
export const extractTerms = text => {
  const actions = new Set();
  const subjects = new Set();
  const numerals = new Set();
  const leadingSubjects = [];
  let isHeadFinal = false;

  for (const term of listTerms(text)) {
    if (Object.hasOwn(ACTION_SYNONYMS, term)) {
      actions.add(term);
    } else if (/^\d/.test(term)) {
      numerals.add(term);
    } else if (term) {
      subjects.add(term);
      if (!isHeadFinal) {
        leadingSubjects.push(term);
      }
      continue;
    }
    isHeadFinal = leadingSubjects.length > 0;
  }
  const head = leadingSubjects.at(-1) ?? null;
  return { actions, subjects, numerals, leadingSubjects, head };
};

export const countShared = (first, second) =>
  [...first].filter(term => second.has(term)).length;

const isFitting = actions => actions.has('install') || actions.has('replace');

export const areActionsCompatible = (first, second) =>
  first.size === 0 ||
  second.size === 0 ||
  countShared(first, second) > 0 ||
  (isFitting(first) && isFitting(second));

/** Ranks how much of `query` the `name` accounts for. */
export const scoreOverlap = (query, name) =>
  2 * countShared(name.subjects, query.subjects) +
  countShared(name.actions, query.actions) +
  (name.subjects.has(query.head) ? 1 : 0);

/** Returns the first candidate with the highest positive score, or null. */
export const findBest = (candidates, getScore) => {
  let best = null;
  let bestScore = 0;
  for (const candidate of candidates) {
    const score = getScore(candidate);
    if (score > bestScore) {
      best = candidate;
      bestScore = score;
    }
  }
  return best;
};
