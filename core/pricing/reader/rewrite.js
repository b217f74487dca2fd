import { listPhraseEntries } from '../words.js';
import { tokenize } from './tokenize.js';

/** Stands for the positions before the first token and after the last. */
export const BOUNDARY = Object.freeze({
  type: 'separator',
  text: '',
  word: '',
});

/**
 * One left-to-right pass. `rule(peek)` sees the current token as `peek(0)`,
 * later ones at positive offsets and already rewritten ones at negative offsets.
 * It returns `{length, ...fields}` to merge `length` tokens into one, or null.
 */
export const rewriteTokens = (tokens, rule) => {
  const output = [];
  let index = 0;
  const peek = offset =>
    (offset < 0 ? output.at(offset) : tokens[index + offset]) ?? BOUNDARY;

  while (index < tokens.length) {
    const match = rule(peek);
    // Every step consumes a token, so the pass always ends.
    if (match?.length > 0) {
      const { length, ...fields } = match;
      output.push({ ...peek(0), end: peek(length - 1).end, ...fields });
      index += length;
    } else {
      output.push(peek(0));
      index += 1;
    }
  }
  return output;
};

export const shiftPeek = (peek, distance) => offset => peek(distance + offset);

/** Lists up to `maxCount` consecutive tokens from `offset` that satisfy `predicate(token, nextToken)`. */
export const peekWhile = (peek, { offset, maxCount }, predicate) => {
  const tokens = [];
  for (let index = offset; index < offset + maxCount; index += 1) {
    if (!predicate(peek(index), peek(index + 1))) {
      break;
    }
    tokens.push(peek(index));
  }
  return tokens;
};

/**
 * Compiles `{value: 'phrase, phrase'}` into a function that returns the longest
 * phrase at `peek(offset)` as `{value, length}`, or undefined.
 */
export const createPhraseMatcher = phrasesByValue => {
  const phrasesByFirstWord = new Map();
  for (const [phrase, value] of listPhraseEntries(phrasesByValue)) {
    const words = tokenize(phrase).map(token => token.word);
    const phrases = phrasesByFirstWord.get(words[0]) ?? [];
    phrases.push({ value, words, length: words.length });
    phrases.sort((first, second) => second.length - first.length);
    phrasesByFirstWord.set(words[0], phrases);
  }
  return (peek, offset = 0) =>
    phrasesByFirstWord
      .get(peek(offset).word)
      ?.find(({ words }) =>
        words.every((word, index) => peek(offset + index).word === word),
      );
};
