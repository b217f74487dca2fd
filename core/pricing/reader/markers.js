import { stemmer } from 'stemmer';
import { UNIT_SPELLINGS, isMeasuredUnit, isTimeUnit } from '../units.js';
import { createWordSet } from '../words.js';
import { createPhraseMatcher, peekWhile } from './rewrite.js';
import { matchAddedFraction } from './spokenNumbers.js';
import { isBareNumber } from './tokenTypes.js';
import {
  SIZED_NOUNS,
  isPlural,
  isSizeWord,
  isSubjectWord,
} from './vocabulary.js';

const matchUnit = createPhraseMatcher(UNIT_SPELLINGS);

const matchMarker = createPhraseMatcher({
  at: 'at, @',
  times: 'x, ×, *, times, qty, quantity',
  equals: '=, equals, comes to, came to, works out at, works out to',
  link: '-, –, —, :, ->, →, =>, ~, …',
  total: `total, in total, totaling, totalling, grand total, subtotal,
    total due, total amount, total to pay, all in,
    all up, all together, altogether, in all, the lot, the pair, for both, for the two,
    the whole job, the whole thing, the whole lot, for everything, for the job,
    flat rate, flat fee, fixed price, lump sum, combined`,
  tax: `plus vat, + vat, ex vat, excl vat, inc vat, incl vat, including vat,
    plus gst, + gst, ex gst, inc gst, incl gst, including gst, plus hst, + hst,
    plus tax, + tax, before tax, including tax, incl tax`,
  free: 'no charge, no cost, free of charge, for free, foc, n/c, on the house',
});

const matchRateWord = createPhraseMatcher({
  each: 'each, ea, apiece, a piece, a pop, a go, a time, each one, per each, /ea, /each, each way',
  person: 'pp, a head, per head',
  hr: 'ph, p/h, p/hr, phr, hourly, hourly rate',
  day: 'day rate, daily rate',
  month: 'pcm',
  'sq ft': 'psf',
  'm²': 'psm, p/m2',
});

// "2 more hours" is a measure; in "call-out 80 extra hours 45", 80 is a price.
const UNIT_MODIFIERS = createWordSet('more extra additional full billable');
const MAX_MODIFIED_COUNT = 24;
const RATE_PREPOSITIONS = createWordSet('per / a an');
const SENTENCE_SEPARATORS = new Set(['\n', '.', ';', '!', '•', '·', '|']);

/** Reads the "30 min" of "1 hr 30 min" or the "30" of "1h30", in hours. */
const readMinutes = (peek, offset) => {
  const start = offset + (peek(offset).word === 'and' ? 1 : 0);
  const { type, value, isJoined, isMoney } = peek(start);
  const hasUnit = /^(m|mins?|minutes)$/.test(peek(start + 1).word);
  return type === 'number' && !isMoney && value < 60 && (hasUnit || isJoined)
    ? { value: value / 60, length: start - offset + (hasUnit ? 2 : 1) }
    : null;
};

/** True where the measure describes the thing that follows: "50 gallon tank". */
const isSize = (peek, { unit, length }) => {
  const nouns = peekWhile(peek, { offset: length, maxCount: 4 }, isSubjectWord);
  const { word } = peek(length - 1);
  const isSingular = isSizeWord(word) || /^(hour|day|week|month)$/.test(word);
  return (
    unit === 'min' ||
    peek(1).isHyphenated === true ||
    (isSingular && nouns.length > 0 && !/^labou?r$/.test(nouns[0].word)) ||
    (!isTimeUnit(unit) && nouns.some(noun => SIZED_NOUNS.has(noun.word)))
  );
};

/** Reads a number with its unit: "2.5 hrs", "3 extra hours". */
const readMeasure = peek => {
  const number = peek(0);
  if (number.type !== 'number' || number.isMoney) {
    return null;
  }
  // "2no. radiators", as in British schedules of work.
  if (peek(1).word === 'no' && (peek(1).isJoined || isPlural(peek(2)))) {
    return { type: 'quantity', length: 2 };
  }
  const offset =
    UNIT_MODIFIERS.has(peek(1).word) && number.value <= MAX_MODIFIED_COUNT
      ? 2
      : 1;
  const match = matchUnit(peek, offset);
  if (!match) {
    return null;
  }
  const unit = match.value;
  // In "capacitor 180 trip charge 60", "trip" starts the next item.
  if (!isMeasuredUnit(unit) && number.value > 1 && !isPlural(peek(offset))) {
    return null;
  }
  const length = offset + match.length;
  const minutes = unit === 'hr' ? readMinutes(peek, length) : null;
  return {
    type: 'quantity',
    value: number.value + (minutes?.value ?? 0),
    length: length + (minutes?.length ?? 0),
    unit,
    unitText: peek(length - 1).text,
    isAdditional: /^(more|extra|additional)$/.test(peek(1).word),
    isSize: isMeasuredUnit(unit) && isSize(peek, { unit, length }),
  };
};

/** Reads "each", "per hour", "/sq ft" or "a door". */
const readRate = peek => {
  const followsNumber = ['number', 'quantity', 'rate', 'tax'].includes(
    peek(-1).type,
  );
  const rateWord = matchRateWord(peek);
  if (rateWord) {
    return { type: 'rate', unit: rateWord.value, length: rateWord.length };
  }
  const { type, word, isJoined } = peek(0);
  const isAmperes = word === 'a' && isJoined;
  if (
    type === 'number' ||
    isAmperes ||
    !RATE_PREPOSITIONS.has(word) ||
    !(followsNumber || word === 'per')
  ) {
    return null;
  }
  const unit = matchUnit(peek, 1);
  if (unit) {
    const noun = stemmer(peek(1).word);
    return { type: 'rate', unit: unit.value, noun, length: 1 + unit.length };
  }
  if (
    word === 'per' &&
    followsNumber &&
    peek(1).type !== 'word' &&
    peek(1).type !== 'number'
  ) {
    return { type: 'rate', unit: 'each', length: 1 };
  }
  // "45 a door" is a rate; "45 a new door" and "45 / door 60" start an item.
  const endsPhrase = !isSubjectWord(peek(2)) || peek(2).word === 'x';
  const isRateNoun = word === 'per' || (word === '/' ? isJoined : endsPhrase);
  return isRateNoun && isSubjectWord(peek(1))
    ? {
        type: 'rate',
        unit: peek(1).word,
        noun: stemmer(peek(1).word),
        length: 2,
      }
    : null;
};

/** Reads "per 100", "per thousand bricks" or "per half hour", but not "per 6 ft panel". */
const readBatchRate = peek => {
  if (peek(0).word !== 'per' || !isBareNumber(peek(1))) {
    return null;
  }
  const rate = { type: 'rate', batchSize: peek(1).value };
  const unit = matchUnit(peek, 2);
  if (unit) {
    const length = 2 + unit.length;
    return isSubjectWord(peek(length))
      ? null
      : { ...rate, unit: unit.value, length };
  }
  return isSubjectWord(peek(2)) && !isPlural(peek(2))
    ? null
    : { ...rate, unit: 'each', length: 2 };
};

const readSeparator = peek => {
  const { word, isJoined } = peek(0);
  if (word === ',' || (word === '/' && !isJoined)) {
    return { type: 'separator', length: 1 };
  }
  if (/^[a-z]\)$/.test(word + peek(1).word) && peek(-1).type === 'separator') {
    return { type: 'separator', length: 2, endsSentence: true };
  }
  return SENTENCE_SEPARATORS.has(word)
    ? { type: 'separator', length: 1, endsSentence: true }
    : null;
};

const readMarker = peek => {
  const { word } = peek(0);
  const marker = matchMarker(peek);
  const isFinalWord =
    peek(1).word === 'then' || !['word', 'number'].includes(peek(1).type);
  if (
    marker?.value === 'free' ||
    (word === 'free' && isFinalWord && !peek(0).isHyphenated)
  ) {
    const length = marker?.length ?? 1;
    return { type: 'number', word: '', value: 0, isMoney: true, length };
  }
  if (
    ['flat', 'fixed'].includes(word) &&
    peek(-1).type === 'number' &&
    !isSubjectWord(peek(1))
  ) {
    return { type: 'total', length: 1 };
  }
  return marker && { type: marker.value, length: marker.length };
};

/** Rewrite rule: recognizes measures, rates, price markers and separators. */
export const readGrammarToken = peek =>
  readMeasure(peek) ??
  readBatchRate(peek) ??
  readRate(peek) ??
  readMarker(peek) ??
  readSeparator(peek);

/**
 * Rewrite rule for "an hour and a half" and "day and a half". It runs before
 * numbers are read, which would otherwise take "a half" for a number of its own.
 */
export const readUnitWithFraction = peek => {
  const offset = ['a', 'an', 'one', '1'].includes(peek(0).word) ? 1 : 0;
  const unit = matchUnit(peek, offset);
  const fraction = unit && matchAddedFraction(peek, offset + unit.length);
  const isRate = ['/', 'per'].includes(peek(-1).word);
  if (!fraction || isRate || isPlural(peek(offset))) {
    return null;
  }
  const length = offset + unit.length + fraction.length;
  return {
    type: 'quantity',
    word: '',
    value: 1 + Number(fraction.value),
    unit: unit.value,
    unitText: peek(offset).text,
    length,
  };
};
