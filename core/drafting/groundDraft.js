import { listMentionedItems } from '../pricing/matching/presetMatcher.js';
import { countShared, extractTerms } from '../pricing/matching/terms.js';
import { normalizeForSearch } from '../text/index.js';
import { MAX_ASSUMPTIONS, MAX_DRAFT_LINES, MAX_EXTRAS } from './context.js';
import { groundLines, groundUnstatedLine } from './groundLines.js';
import { readModelLine } from './modelLines.js';
import {
  createInvalidLinesNotice,
  createTruncatedNotice,
  createUndescribedLineNotice,
  createUnusedAmountNotice,
} from './notices.js';
import { parseDraftReply } from './replies.js';
import { listUnusedMentions } from './statedPrices.js';

const MAX_ASSUMPTION_LENGTH = 200;
const MAX_SCOPE_LENGTH = 1000;
const COMPUTED_LINE =
  /^((sales )?tax|vat|gst|hst|(sub|grand )?total|deposit|discount|balance)( due| paid)?\P{L}*$/iu;

const truncateText = (text, maxLength) =>
  [...text.trim()].slice(0, maxLength).join('');

/** True for a tax, total or deposit line that the model added; the app computes those. */
const isComputedLine = ({ line, stated }) =>
  !stated && COMPUTED_LINE.test(line.description);

const namesWork = text => {
  const { actions, subjects } = extractTerms(text);
  return actions.size + subjects.size > 0;
};

/** Lists the lines of an invoice that nothing in the job's text calls for. */
const listUndescribedWork = (
  results,
  { documentType, photos, jobText, trade },
) => {
  // Work that a photo shows cannot be checked against the text.
  if (documentType !== 'invoice' || photos.length > 0) {
    return [];
  }
  const normalizedText = normalizeForSearch(jobText);
  const presetNames = listMentionedItems(jobText, trade).map(
    item => item.description,
  );
  const { subjects } = extractTerms([jobText, ...presetNames].join('\n'));

  return results.filter(({ modelLine, stated }) => {
    const quote = normalizeForSearch(modelLine.quote ?? '');
    const isQuoted = namesWork(quote) && normalizedText.includes(quote);
    const lineTerms = extractTerms(modelLine.description);
    return (
      !stated && !isQuoted && countShared(lineTerms.subjects, subjects) === 0
    );
  });
};

const groundExtras = (values, lines, context) => {
  if (context.documentType === 'invoice' || lines.length === 0) {
    return [];
  }
  const descriptions = new Set(
    lines.map(line => normalizeForSearch(line.description)),
  );
  const extras = [];
  for (const value of values.slice(0, MAX_DRAFT_LINES)) {
    const modelLine = readModelLine(value, context.currency);
    const description = modelLine && normalizeForSearch(modelLine.description);
    if (
      modelLine &&
      !descriptions.has(description) &&
      extras.length < MAX_EXTRAS
    ) {
      descriptions.add(description);
      extras.push(groundUnstatedLine(modelLine, context).line);
    }
  }
  return extras;
};

/** Turns the model's reply `content` into a draft whose prices our code has checked. */
export const groundDraft = (content, context) => {
  const reply = parseDraftReply(content);
  const candidates = reply.lines.slice(0, MAX_DRAFT_LINES);
  const modelLines = candidates.flatMap(
    value => readModelLine(value, context.currency) ?? [],
  );
  const truncatedCount = reply.lines.length - candidates.length;

  const groundedResults = groundLines(modelLines, context);
  const allResults = groundedResults.filter(result => !isComputedLine(result));
  const computedCount = groundedResults.length - allResults.length;
  const invalidCount = candidates.length - modelLines.length + computedCount;
  const undescribed = listUndescribedWork(allResults, context);
  const results = allResults.filter(result => !undescribed.includes(result));
  const lines = results.map(result => result.line);

  return {
    lines,
    notices: [
      ...(truncatedCount > 0 ? [createTruncatedNotice(truncatedCount)] : []),
      ...(invalidCount > 0 ? [createInvalidLinesNotice(invalidCount)] : []),
      ...undescribed.map(result => createUndescribedLineNotice(result.line)),
      ...results.flatMap(result => result.notices),
      ...listUnusedMentions(results, context).map(mention =>
        createUnusedAmountNotice(mention, context),
      ),
    ],
    assumptions: reply.assumptions
      .map(assumption => truncateText(assumption, MAX_ASSUMPTION_LENGTH))
      .filter(Boolean)
      .slice(0, MAX_ASSUMPTIONS),
    scopeOfWork: truncateText(reply.scopeOfWork, MAX_SCOPE_LENGTH),
    extras: groundExtras(reply.extras, lines, context),
  };
};
