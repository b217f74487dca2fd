import { computeLineTotal } from '../money/index.js';
import { findSimilarPrice } from '../pricing/matching/priceMatcher.js';
import { countShared, extractTerms } from '../pricing/matching/terms.js';
import { areUnitsCompatible } from '../pricing/units.js';

/** True if the unit price or the total of `line` is an amount of `mention`. */
export const usesAmount = (line, mention) =>
  line.unitPrice !== null &&
  [line.unitPrice, computeLineTotal(line)].some(amount =>
    mention.amounts.includes(amount),
  );

/** Scores the evidence that `line` is the work of each stated price. */
const listPairings = (
  line,
  { statedPrices, trade, currency },
  termsByStated,
) => {
  const terms = extractTerms(line.description);
  const sameWork = findSimilarPrice(statedPrices, terms, { trade, currency });
  return statedPrices.map(stated => {
    const { subjects } = termsByStated.get(stated);
    const sharesSubject = countShared(terms.subjects, subjects) > 0;
    const namesOtherWork =
      sameWork !== null && sameWork !== stated && !sharesSubject;
    const isCited = line.statedPriceRef === stated.ref && !namesOtherWork;
    const isRelated = isCited || sharesSubject;
    const evidence = [
      isCited,
      stated === sameWork,
      isRelated && usesAmount(line, stated),
    ];
    return { line, stated, score: evidence.filter(Boolean).length };
  });
};

/** Pairs lines with stated prices one to one, by citation, wording and amount. */
export const pairStatedPrices = (lines, context) => {
  const termsByStated = new Map(
    context.statedPrices.map(stated => [
      stated,
      extractTerms(stated.description),
    ]),
  );
  const pairings = lines
    .flatMap(line => listPairings(line, context, termsByStated))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  const statedByLine = new Map();
  const pairedPrices = new Set();
  for (const { line, stated } of pairings) {
    if (!statedByLine.has(line) && !pairedPrices.has(stated)) {
      statedByLine.set(line, stated);
      pairedPrices.add(stated);
    }
  }
  return statedByLine;
};

/** True for a rate without a quantity, as in "labor at 90 an hour": the model estimates it. */
export const hasOpenQuantity = ({ basis, quantity, unit, numbers }) =>
  basis === 'rate' && unit !== '' && quantity === 1 && !numbers.includes(1);

/** "3 taps 45" may mean 45 each, as may words in a language that the reader lacks. */
export const isReadAsRate = (line, stated) =>
  stated.basis === 'unmarked' &&
  line.quantity !== 1 &&
  stated.amounts.includes(line.unitPrice) &&
  stated.counts.includes(line.quantity);

/** True if the figures of `line` are a fair reading of what the owner said. */
export const isFaithful = (line, stated) => {
  if (line.unitPrice === null) {
    return false;
  }
  if (stated.basis === 'rate') {
    return (
      line.unitPrice === stated.unitPrice &&
      (line.quantity === stated.quantity ||
        (hasOpenQuantity(stated) && areUnitsCompatible(line.unit, stated.unit)))
    );
  }
  return (
    isReadAsRate(line, stated) ||
    stated.amounts.includes(computeLineTotal(line))
  );
};

/** Returns `line` with the owner's figures, and whether the model had altered them. */
export const enforceStatedPrice = (line, stated) => {
  if (isFaithful(line, stated)) {
    return { line, wasAltered: false };
  }
  const { quantity, unit, unitPrice } = stated;
  const repriced = { ...line, unitPrice };
  return isFaithful(repriced, stated)
    ? { line: repriced, wasAltered: line.unitPrice !== null }
    : { line: { ...repriced, quantity, unit }, wasAltered: true };
};

/** Finds the mention with no definite price whose work and amount `line` uses, or null. */
export const findUnclearMention = (line, { mentions }) => {
  const { subjects } = extractTerms(line.description);
  return (
    mentions.find(
      mention =>
        mention.unitPrice === null &&
        usesAmount(line, mention) &&
        countShared(subjects, extractTerms(mention.description).subjects) > 0,
    ) ?? null
  );
};

/** Lists the owner's mentions of money that none of the grounded `results` accounts for. */
export const listUnusedMentions = (results, { mentions }) =>
  mentions.filter(
    mention =>
      !results.some(({ line, stated }) =>
        mention.unitPrice === null
          ? !stated && usesAmount(line, mention)
          : stated === mention,
      ),
  );
