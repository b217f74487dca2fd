import { createDraftLine } from '../pricing/draftLines.js';
import { countShared, extractTerms } from '../pricing/matching/terms.js';
import { areUnitsCompatible } from '../pricing/units.js';
import { LIMITS } from '../schemas/index.js';
import { MAX_DRAFT_LINES } from './context.js';
import { groundLines, groundUnstatedLine } from './groundLines.js';
import { readModelLine } from './modelLines.js';
import {
  createInvalidChangesNotice,
  createReplacedPriceNotice,
  createRestoredPriceNotice,
  createUnusedAmountNotice,
} from './notices.js';
import { parseRevisionReply } from './replies.js';
import {
  isFaithful,
  listUnusedMentions,
  pairStatedPrices,
  usesAmount,
} from './statedPrices.js';

/** Lists the stated prices that can apply to `line`: all but those that name only other lines. */
const listApplicablePrices = (line, { statedPrices, subjectsByLineRef }) =>
  statedPrices.filter(stated => {
    const { subjects } = extractTerms(stated.description);
    const isNamed = lineSubjects => countShared(subjects, lineSubjects) > 0;
    return (
      isNamed(subjectsByLineRef.get(line.ref)) ||
      ![...subjectsByLineRef.values()].some(isNamed)
    );
  });

/** Decides the price of an updated line. Only the owner's words change the owner's price. */
const priceUpdatedLine = (before, modelLine, context) => {
  const withPrice = (unitPrice, priceSource) =>
    createDraftLine({ ...modelLine, unitPrice, priceSource });
  const notices = [createRestoredPriceNotice(modelLine)];
  const keepsUnit = areUnitsCompatible(modelLine.unit, before.unit);
  const keepsPrice = modelLine.unitPrice === before.unitPrice;
  const unchanged = withPrice(before.unitPrice, before.priceSource);

  if (keepsPrice && keepsUnit && !modelLine.statedPriceRef) {
    return { line: unchanged, notices: [] };
  }
  const statedPrices = listApplicablePrices(before, context);
  const used = statedPrices.find(stated =>
    stated.basis === 'total'
      ? isFaithful(modelLine, stated)
      : usesAmount(modelLine, stated),
  );
  if (used) {
    return {
      line: withPrice(modelLine.unitPrice, 'stated'),
      stated: used,
      notices: [],
    };
  }
  const stated = pairStatedPrices([modelLine], {
    ...context,
    statedPrices,
  }).get(modelLine);
  if (stated) {
    const { quantity, unit } = stated.basis === 'total' ? stated : modelLine;
    const line = { ...withPrice(stated.unitPrice, 'stated'), quantity, unit };
    return { line, stated, notices };
  }
  const isOwnersPrice = ['stated', 'priceBook'].includes(before.priceSource);
  if (isOwnersPrice && keepsUnit) {
    return { line: unchanged, notices: keepsPrice ? [] : notices };
  }
  const result = groundUnstatedLine(modelLine, context);
  return isOwnersPrice
    ? { ...result, notices: [createReplacedPriceNotice(result.line)] }
    : result;
};

/** Applies the non-null fields of an update to `before`; null if one is invalid. */
const readUpdatedLine = (value, before, currency) => {
  const modelLine = readModelLine(
    {
      ...value,
      // The existing description may be empty or longer than a model's may be.
      description: value.description ?? before.ref,
      quantity: value.quantity ?? before.quantity,
      unit: value.unit ?? before.unit,
      unitPrice: value.unitPrice ?? null,
    },
    currency,
  );
  return (
    modelLine && {
      ...modelLine,
      description: value.description
        ? modelLine.description
        : before.description,
      unitPrice: modelLine.unitPrice ?? before.unitPrice,
    }
  );
};

/** Grounds updates and removals. A line takes only the first valid change that names it. */
const groundEdits = (values, context) => {
  const uneditedLines = new Map(context.lines.map(line => [line.ref, line]));
  const subjectsByLineRef = new Map(
    context.lines.map(line => [
      line.ref,
      extractTerms(line.description).subjects,
    ]),
  );
  const editContext = { ...context, subjectsByLineRef };
  return values.flatMap(value => {
    const before = uneditedLines.get(value?.lineRef);
    if (before && value.kind === 'remove') {
      uneditedLines.delete(before.ref);
      return { before, line: null, notices: [] };
    }
    const modelLine =
      before &&
      value.kind === 'update' &&
      readUpdatedLine(value, before, context.currency);
    if (!modelLine) {
      return [];
    }
    uneditedLines.delete(before.ref);
    return { before, ...priceUpdatedLine(before, modelLine, editContext) };
  });
};

const toChanges = ({ before, line }) => {
  if (!before) {
    return { kind: 'add', after: line };
  }
  const target = { lineId: before.id, before: createDraftLine(before) };
  if (!line) {
    return { kind: 'remove', ...target };
  }
  const isChanged = Object.keys(line).some(
    field => line[field] !== before[field],
  );
  return isChanged ? { kind: 'update', ...target, after: line } : [];
};

/** Turns the model's reply `content` into a validated list of changes to `context.lines`. */
export const groundRevision = (content, context) => {
  const values = parseRevisionReply(content).changes;
  const edits = groundEdits(values, context);

  const removedCount = edits.filter(edit => !edit.line).length;
  const freeLineCount = LIMITS.lineCount - context.lines.length + removedCount;
  const addedLines = values
    .filter(value => value?.kind === 'add')
    .flatMap(value => readModelLine(value, context.currency) ?? [])
    .slice(0, Math.min(MAX_DRAFT_LINES, freeLineCount));
  const droppedCount = values.length - edits.length - addedLines.length;

  const results = [...edits, ...groundLines(addedLines, context)];
  const pricedResults = results.filter(result => result.line);
  // In "make the doors 6", the reader takes the new quantity for a price.
  const unusedMentions = listUnusedMentions(pricedResults, context).filter(
    ({ numbers }) =>
      !edits.some(edit => edit.line?.quantity === numbers.at(-1)),
  );

  return {
    changes: results.flatMap(toChanges),
    notices: [
      ...(droppedCount > 0 ? [createInvalidChangesNotice(droppedCount)] : []),
      ...results.flatMap(result => result.notices),
      ...unusedMentions.map(mention =>
        createUnusedAmountNotice(mention, context),
      ),
    ],
  };
};
