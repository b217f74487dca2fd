import {
  createSearchMatcher,
  normalizeForSearch,
  readLines,
  toMajorUnits,
} from '@chalkbill/core';
import { itemizeJob } from './itemizeJob.js';

const VERBS = {
  remove:
    'drop|remove|delete|skip|lose|cancel|forget|no|take (?:off|out)|leave (?:off|out)|get rid of',
  update: 'change|make|set|update|raise|lower|increase|reduce',
  add: 'add|include|throw in',
};
const ANY_VERB = Object.values(VERBS).join('|');
const REQUEST_SEPARATOR = new RegExp(
  `[,.;](?:\\s|$)|\\n|\\b(?:and|then|but|also) (?=(?:${ANY_VERB})\\b)`,
  'i',
);
const REQUEST_PATTERN = new RegExp(
  `^(?:please )?(?:(?<remove>${VERBS.remove})|(?<update>${VERBS.update})|(?<add>${VERBS.add})) (?:the )?(?<rest>.+)`,
  'i',
);

const PLURAL_ENDING = /e?s\b/g;

const UNCHANGED = {
  lineRef: null,
  description: null,
  quantity: null,
  unit: null,
  unitPrice: null,
  statedPriceRef: null,
  priceBookRef: null,
};

/** Finds the existing line that `text` names, directly or through a preset's other words. */
const findLine = (text, job) => {
  const [presetLine] = itemizeJob(text, job);
  const matchesText = createSearchMatcher(text.replace(PLURAL_ENDING, ''));
  return (
    job.lines.find(line =>
      matchesText(normalizeForSearch(`${line.description} ${line.unit}`)),
    ) ?? job.lines.find(line => line.description === presetLine?.description)
  );
};

const readUpdate = (text, job) => {
  const [update] = readLines(text, job);
  const target = update && findLine(update.description, job);
  if (!target) {
    return null;
  }
  const isPriceStated = update.priceSource === 'stated';
  return {
    ...UNCHANGED,
    kind: 'update',
    lineRef: target.ref,
    quantity: isPriceStated && update.quantity === 1 ? null : update.quantity,
    unitPrice: isPriceStated
      ? toMajorUnits(update.unitPrice, job.currency)
      : null,
  };
};

const readChanges = (request, job) => {
  const {
    remove,
    add,
    update,
    rest = request,
  } = REQUEST_PATTERN.exec(request)?.groups ?? {};
  if (remove) {
    const target = findLine(rest, job);
    return target
      ? [{ ...UNCHANGED, kind: 'remove', lineRef: target.ref }]
      : [];
  }
  const change = add ? null : readUpdate(rest, job);
  if (change || update) {
    return change ?? [];
  }
  return itemizeJob(rest, job).map(line => ({
    ...UNCHANGED,
    ...line,
    kind: 'add',
  }));
};

/** Answers a revision prompt: "add …", "drop …" and "change … to …". */
export const answerRevision = job => ({
  changes: job.jobText
    .split(REQUEST_SEPARATOR)
    .flatMap(request => readChanges(request.trim(), job)),
});
