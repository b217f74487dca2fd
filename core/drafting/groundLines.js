import { createDraftLine } from '../pricing/draftLines.js';
import { canApplyPrice, lookUpPrice } from '../pricing/lookUpPrice.js';
import { findPresetItem } from '../pricing/matching/presetMatcher.js';
import { countShared, extractTerms } from '../pricing/matching/terms.js';
import { areUnitsCompatible } from '../pricing/units.js';
import { LIMITS } from '../schemas/index.js';
import {
  createReadAsRateNotice,
  createRestoredPriceNotice,
  createUnclearAmountNotice,
  createUnknownEntryNotice,
} from './notices.js';
import {
  enforceStatedPrice,
  findUnclearMention,
  hasOpenQuantity,
  isReadAsRate,
  pairStatedPrices,
} from './statedPrices.js';

const joinDescriptions = (first, second) =>
  first.description.includes(second.description)
    ? first.description
    : `${first.description}; ${second.description}`.slice(
        0,
        LIMITS.descriptionLength,
      );

const groundStatedLine = (modelLine, stated, context) => {
  const { line, wasAltered } = enforceStatedPrice(modelLine, stated);
  return {
    line: createDraftLine({ ...line, priceSource: 'stated' }),
    notices: [
      ...(wasAltered ? [createRestoredPriceNotice(line)] : []),
      ...(isReadAsRate(line, stated)
        ? [createReadAsRateNotice(line, context)]
        : []),
    ],
  };
};

/** True if the presets know both descriptions, as different jobs on different things. */
const areUnrelatedJobs = (line, entry, { trade }) => {
  const [lineTerms, entryTerms] = [line, entry].map(({ description }) =>
    extractTerms(description),
  );
  const [lineItem, entryItem] = [lineTerms, entryTerms].map(terms =>
    findPresetItem(terms, { trade }),
  );
  return (
    lineItem !== null &&
    entryItem !== null &&
    lineItem !== entryItem &&
    countShared(lineTerms.subjects, entryTerms.subjects) === 0
  );
};

/** True if `modelLine` is another counted item of "2 taps and 6 valves at 22 each". */
const sharesRate = (modelLine, sibling, { unpricedCounts }) =>
  sibling.stated.basis === 'rate' &&
  sibling.modelLine.quantity === sibling.stated.quantity &&
  sibling.modelLine.description !== modelLine.description &&
  [...unpricedCounts, ...sibling.stated.counts].includes(modelLine.quantity);

/** Prices a line for which the owner stated nothing: price book first, then a suggestion. */
export const groundUnstatedLine = (modelLine, context) => {
  const cited = context.priceBook.find(
    entry =>
      entry.ref === modelLine.priceBookRef &&
      areUnitsCompatible(modelLine.unit, entry.unit) &&
      canApplyPrice(modelLine, entry) &&
      !areUnrelatedJobs(modelLine, entry, context),
  );
  const known = cited
    ? { unit: cited.unit, unitPrice: cited.unitPrice, priceSource: 'priceBook' }
    : lookUpPrice(modelLine, context);
  if (known?.priceSource === 'priceBook') {
    return { line: createDraftLine({ ...modelLine, ...known }), notices: [] };
  }
  const unitPrice = modelLine.unitPrice ?? known?.unitPrice ?? null;
  return {
    line: createDraftLine({
      ...modelLine,
      unitPrice,
      priceSource: 'suggested',
    }),
    notices: modelLine.priceBookRef
      ? [createUnknownEntryNotice(modelLine)]
      : [],
  };
};

/** Keeps the model's reading of an amount that the reader left unclear, as a suggestion; null if it uses none. */
const groundUnclearLine = (modelLine, context) => {
  const mention = findUnclearMention(modelLine, context);
  return (
    mention && {
      line: createDraftLine({ ...modelLine, priceSource: 'suggested' }),
      notices: [createUnclearAmountNotice(mention)],
    }
  );
};

/**
 * Enforces stated, then price book, then suggested on validated model lines.
 * Returns `{modelLine, line, stated, notices}` for each line that remains.
 */
export const groundLines = (modelLines, context) => {
  const statedByLine = pairStatedPrices(modelLines, context);
  const resultsByRef = new Map(
    [...statedByLine].map(([modelLine, stated]) => [
      stated.ref,
      { modelLine, stated, ...groundStatedLine(modelLine, stated, context) },
    ]),
  );

  return modelLines.flatMap(modelLine => {
    if (statedByLine.has(modelLine)) {
      return resultsByRef.get(statedByLine.get(modelLine).ref);
    }
    const sibling = resultsByRef.get(modelLine.statedPriceRef);
    if (!sibling) {
      return {
        modelLine,
        stated: null,
        ...(groundUnclearLine(modelLine, context) ??
          groundUnstatedLine(modelLine, context)),
      };
    }
    const { stated } = sibling;
    if (hasOpenQuantity(stated)) {
      return {
        modelLine,
        stated,
        ...groundStatedLine(modelLine, stated, context),
      };
    }
    if (sharesRate(modelLine, sibling, context)) {
      const sharedRate = { ...stated, quantity: modelLine.quantity };
      return {
        modelLine,
        stated,
        ...groundStatedLine(modelLine, sharedRate, context),
      };
    }
    // The model split one stated amount over several lines; it is billed once.
    sibling.line.description = joinDescriptions(sibling.line, modelLine);
    return [];
  });
};
