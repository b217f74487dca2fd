import { stemmer } from 'stemmer';
import {
  areUnitsCompatible,
  isMeasuredUnit,
  isPhysicalUnit,
  isTimeUnit,
} from '../units.js';
import { DETERMINERS } from '../words.js';
import { MIN_MODEL_NUMBER } from './roles.js';
import { isPrice, isQuantity } from './tokenTypes.js';
import {
  CREW_NOUNS,
  UNIT_NOUNS,
  isCapitalized,
  isObjectWord,
  isPlural,
} from './vocabulary.js';

const AREA_UNITS = ['sq ft', 'm²'];
// "200 sq ft at 3 a foot" abbreviates the unit of the quantity.
const ABBREVIATED_UNITS = {
  ft: ['sq ft'],
  m: ['m²', 'm³'],
  yd: ['sq yd'],
  square: ['sq ft', 'm²'],
};

export const WHOLE_JOB = Object.freeze({ value: 1, unit: '', tokens: [] });

const toSelection = (token, unit) => ({
  value: token.value,
  unit: token.unit ?? unit,
  tokens: [token],
});

const sumValues = tokens => tokens.reduce((sum, token) => sum + token.value, 0);

const listCounts = tokens =>
  tokens.filter(token => isQuantity(token) && !token.isSize);

/** Finds the quantity that a price per hour, foot or other measure multiplies. */
const selectMeasure = (tokens, unit) => {
  const quantities = tokens.filter(isQuantity);
  const measures = quantities.filter(
    token =>
      token.unit &&
      (areUnitsCompatible(token.unit, unit) ||
        ABBREVIATED_UNITS[unit]?.includes(token.unit)),
  );
  if (measures.length > 1 && isTimeUnit(unit)) {
    // "3 hrs Monday and 4 hrs Tuesday at 50 an hour"
    return { value: sumValues(measures), unit, tokens: [] };
  }
  if (measures.length > 0) {
    // In "6 ft fence, 120 ft at 32 a foot", the smaller measure is a size.
    return toSelection(measures.reduce((a, b) => (b.value > a.value ? b : a)));
  }
  const minutes = quantities.find(token => token.unit === 'min');
  if (minutes && unit === 'hr') {
    return { value: minutes.value / 60, unit, tokens: [minutes] };
  }
  const dimensions = tokens.find(token => token.area);
  if (dimensions && AREA_UNITS.includes(unit)) {
    return { value: dimensions.area, unit, tokens: [] };
  }
  const factor = quantities.find(token => token.nouns?.length === 0);
  return factor ? toSelection(factor, unit) : { value: 1, unit, tokens: [] };
};

/** Counts the things named in "the oven, fridge and hob". A plural among them has no known count, which gives 1. */
const countListedObjects = tokens => {
  const words = tokens.filter(token => !DETERMINERS.has(token.word));
  if (words.some(isPlural)) {
    return 1;
  }
  const laterObjects = words.filter((token, index) => {
    const followsAnd = ['and', '&'].includes(words[index - 1]?.word);
    const previous = words[index - (followsAnd ? 2 : 1)];
    return (
      (followsAnd || token.startsSegment) &&
      previous !== undefined &&
      [previous, token].every(isObjectWord)
    );
  });
  return laterObjects.length + 1;
};

/** Finds a quantity that no count gives: "5 page website at 200 a page", "oven and fridge 40 each". */
const selectImpliedCount = (tokens, rate) => {
  const attribute = tokens.find(
    (token, index) =>
      token.isAttribute && stemmer(tokens[index + 1]?.word ?? '') === rate.noun,
  );
  const listedCount =
    rate.unit === 'each'
      ? countListedObjects(tokens.slice(0, tokens.findIndex(isPrice)))
      : 1;
  return {
    value: attribute?.value ?? listedCount,
    unit: rate.unit,
    tokens: [],
  };
};

/** True for the later number of "4 sheets 7/16 OSB", "6 Rain Bird 5000 heads" and "4 posts 900 words each". */
const describesEarlierCount = (tokens, count) => {
  const index = tokens.indexOf(count);
  return (
    !Number.isInteger(count.value) ||
    (isCapitalized(tokens[index - 1]) && count.value >= MIN_MODEL_NUMBER) ||
    (count.nouns?.length === 1 && tokens[index + 2]?.type === 'rate')
  );
};

const listCountedThings = tokens =>
  listCounts(tokens)
    .filter(count => !isMeasuredUnit(count.unit) && !count.isCrew)
    .filter(
      (count, index) => index === 0 || !describesEarlierCount(tokens, count),
    );

/** True for the 6 ft of "8 cedars 6 ft at 79". */
const couldBeSize = (count, thing) =>
  thing?.start < count.start &&
  thing.nouns?.length > 0 &&
  Number.isInteger(thing.value) &&
  thing.value !== count.value &&
  (!count.unit || isPhysicalUnit(count.unit));

/** Finds the quantity that "each", "per door", "at" or "x" refers to. */
const selectCount = (tokens, rate) => {
  const counts = listCounts(tokens);
  const priceIndex = tokens.findIndex(isPrice);
  const isBesideOperator = token =>
    token === tokens[priceIndex - 2] &&
    ['at', 'times'].includes(tokens[priceIndex - 1].type);
  const things = listCountedThings(tokens);
  // "outlets 12 switches 6 all at 22"
  if (things.length > 1 && tokens[priceIndex - 2]?.word === 'all') {
    return { value: sumValues(things), unit: 'each', tokens: [] };
  }
  const tiedCount =
    counts.find(
      token =>
        rate?.noun &&
        (token.unit === rate.unit || token.nouns?.includes(rate.noun)),
    ) ??
    (rate && things.length === 1 ? things[0] : undefined) ??
    counts.find(
      token => isBesideOperator(token) && !couldBeSize(token, things[0]),
    );
  const count = tiedCount ?? counts.find(token => !token.isCrew) ?? counts[0];
  if (count) {
    // "2 rooms 6 windows at 20" does not say which count the price multiplies.
    const isAmbiguous =
      !tiedCount && (things.length > 1 || counts.some(isBesideOperator));
    return { ...toSelection(count, rate?.unit ?? 'each'), isAmbiguous };
  }
  return rate ? selectImpliedCount(tokens, rate) : WHOLE_JOB;
};

/** Finds a second factor: the crew in "2 men 4 hrs at 35 each", the weeks in "2 hrs a week for 4 weeks". */
const findMultiplier = (tokens, selection, rates) => {
  const [selected] = selection.tokens;
  const others = listCounts(tokens).filter(token => token !== selected);
  const index = tokens.indexOf(selected);
  if (index === -1) {
    return undefined;
  }
  const factor = others.find(token => {
    const laterIndex = Math.max(index, tokens.indexOf(token));
    return tokens[laterIndex - 1].type === 'times';
  });
  if (factor && !isPhysicalUnit(factor.unit)) {
    return factor;
  }
  const otherRates = tokens.filter(
    token => token.type === 'rate' && token.unit !== selection.unit,
  );
  const period = others.find(token =>
    otherRates.some(rate => rate.unit === token.unit),
  );
  const isPerWorker = [...rates, tokens[index + 1]].some(
    token =>
      token?.type === 'rate' &&
      (token.unit === 'each' ||
        CREW_NOUNS.has(token.noun) ||
        CREW_NOUNS.has(`${token.unit}s`)),
  );
  return (
    period ??
    (isTimeUnit(selection.unit) && isPerWorker
      ? others.find(token => !isMeasuredUnit(token.unit))
      : undefined)
  );
};

/**
 * Selects the quantity for a unit price, as `{value, unit, tokens}`. `tokens`
 * are those that the description no longer needs.
 */
export const selectRateQuantity = (tokens, rates) => {
  const measuredRate = rates.find(rate => isMeasuredUnit(rate.unit));
  const selection = measuredRate
    ? selectMeasure(tokens, measuredRate.unit)
    : selectCount(tokens, rates[0]);
  const multiplier = findMultiplier(tokens, selection, rates);
  return multiplier
    ? { ...selection, value: selection.value * multiplier.value, tokens: [] }
    : selection;
};

/** Selects the clause's only quantity; with none or several, the line is one job. */
export const selectSoleQuantity = tokens => {
  const counts = listCounts(tokens).filter(token => !token.isCrew);
  return counts.length === 1 && !counts[0].isUncertain
    ? toSelection(counts[0], 'each')
    : WHOLE_JOB;
};

/** True for a count that follows the item's name, as in "website, 5 pages". */
export const isTrailingCount = (tokens, { tokens: [count] }) =>
  count !== undefined &&
  !count.unit &&
  tokens.slice(0, tokens.indexOf(count)).some(isObjectWord);

/** Makes the noun of "carpets, 3 rooms" the unit, so that the description is "Carpets". */
export const adoptUnitNoun = (tokens, selection) => {
  if (!isTrailingCount(tokens, selection)) {
    return selection;
  }
  const noun = tokens[tokens.indexOf(selection.tokens[0]) + 1];
  return UNIT_NOUNS.has(noun?.word)
    ? {
        ...selection,
        unit: noun.word.replace(/s$/, ''),
        tokens: [...selection.tokens, noun],
      }
    : selection;
};
