import { createDraftLine } from '../pricing/draftLines.js';
import { lookUpPrice } from '../pricing/lookUpPrice.js';
import { areUnitsCompatible } from '../pricing/units.js';
import { LIMITS } from '../schemas/index.js';
import {
  createRestoredPriceNotice,
  createUnknownEntryNotice,
} from './notices.js';
import {
  enforceStatedPrice,
  hasOpenQuantity,
  pairStatedPrices,
} from './statedPrices.js';

const joinDescriptions = (first, second) =>
  first.description.includes(second.description)
    ? first.description
    : `${first.description}; ${second.description}`.slice(
        0,
        LIMITS.descriptionLength,
      );

const groundStatedLine = (modelLine, stated) => {
  const { line, wasAltered } = enforceStatedPrice(modelLine, stated);
  return {
    line: createDraftLine({ ...line, priceSource: 'stated' }),
    notices: wasAltered ? [createRestoredPriceNotice(line)] : [],
  };
};

/** Prices a line for which the owner stated nothing: price book first, then a suggestion. */
export const groundUnstatedLine = (modelLine, context) => {
  const cited = context.priceBook.find(
    entry =>
      entry.ref === modelLine.priceBookRef &&
      areUnitsCompatible(modelLine.unit, entry.unit),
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

/**
 * Enforces stated, then price book, then suggested on validated model lines.
 * Returns `{modelLine, line, stated, notices}` for each line that remains.
 */
export const groundLines = (modelLines, context) => {
  const statedByLine = pairStatedPrices(modelLines, context);
  const resultsByRef = new Map(
    [...statedByLine].map(([modelLine, stated]) => [
      stated.ref,
      { modelLine, stated, ...groundStatedLine(modelLine, stated) },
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
        ...groundUnstatedLine(modelLine, context),
      };
    }
    const { stated } = sibling;
    if (hasOpenQuantity(stated)) {
      return { modelLine, stated, ...groundStatedLine(modelLine, stated) };
    }
    // "12 outlets and 6 switches at 22 each" gives one rate to two lines.
    const sharesRate =
      stated.basis === 'rate' && sibling.modelLine.quantity === stated.quantity;
    if (sharesRate) {
      const sharedRate = { ...stated, quantity: modelLine.quantity };
      return { modelLine, stated, ...groundStatedLine(modelLine, sharedRate) };
    }
    // The model split one stated amount over several lines; it is billed once.
    sibling.line.description = joinDescriptions(sibling.line, modelLine);
    return [];
  });
};
