import {
  TRADES,
  UserFacingError,
  buildDraftPrompt,
  createDraftingContext,
  createPrice,
  generateRequestSchema,
  getPreset,
  groundDraft,
  selectRelevantPrices,
  toMinorUnits,
} from '@chalkbill/core';
import { getMedian } from '../bench/timing.js';
import {
  areFiguresEquivalent,
  listExpectedLines,
  listStatedLines,
} from './scoring.js';

const PRICE_BOOK_CASES_PER_TRADE = 3;
const DROP_CODES = ['lines-dropped', 'lines-truncated'];

const sum = values => values.reduce((total, value) => total + value, 0);

/** Gives an owner every preset at a price of their own, then asks for some in other words. */
const listPriceBookCases = trade => {
  const currency = 'USD';
  const { items } = getPreset(trade);
  const prices = items.map(({ description, unit, usdPrice }, index) => {
    // The odd cents tell the entries apart.
    const unitPrice = toMinorUnits(usdPrice, currency) + index + 1;
    return createPrice({ description, unit, unitPrice, currency }, 0);
  });
  return items
    .map((item, index) => ({ text: item.aliases.at(-1), price: prices[index] }))
    .filter(({ text }) => text)
    .slice(0, PRICE_BOOK_CASES_PER_TRADE)
    .map(({ text, price }) => ({
      trade,
      currency,
      text,
      priceBook: selectRelevantPrices(prices, text, { trade, currency }),
      expectedUnitPrice: price.unitPrice,
    }));
};

const runCase = async (draftingModel, testCase) => {
  const context = createDraftingContext(
    generateRequestSchema.parse({
      ...testCase,
      requestId: 'eval',
      taxRatePct: 0,
    }),
  );
  const startTime = performance.now();
  try {
    const { content, usage } = await draftingModel.completePrompt(
      buildDraftPrompt(context),
    );
    const durationMs = performance.now() - startTime;
    return { ...groundDraft(content, context), testCase, usage, durationMs };
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    return { lines: [], notices: [], testCase, hasFailed: true };
  }
};

const runCases = async (draftingModel, testCases) => {
  const results = [];
  for (const testCase of testCases) {
    results.push(await runCase(draftingModel, testCase));
  }
  return results;
};

const countKeptPrices = ({ testCase, lines }) => {
  const unmatched = new Set(listStatedLines(lines));
  return listExpectedLines(testCase).filter(expected =>
    unmatched.delete(
      [...unmatched].find(line => areFiguresEquivalent(line, expected)),
    ),
  ).length;
};

const isPriceBookHit = ({ testCase, lines }) =>
  lines.some(
    line =>
      line.priceSource === 'priceBook' &&
      line.unitPrice === testCase.expectedUnitPrice,
  );

const formatMedian = values =>
  values.length > 0 ? Math.round(getMedian(values)) : 'not reported';

/** Drafts every note through `draftingModel` and returns the figures by name. */
export const evaluateEndpoint = async (draftingModel, notes) => {
  const noteResults = await runCases(draftingModel, notes);
  const priceBookResults = await runCases(
    draftingModel,
    TRADES.flatMap(listPriceBookCases),
  );
  const results = [...noteResults, ...priceBookResults];
  const notices = results.flatMap(result => result.notices);
  const statedCount = sum(notes.map(note => note.expectedLines.length));
  const keptCount = sum(noteResults.map(countKeptPrices));
  const hitCount = priceBookResults.filter(isPriceBookHit).length;
  const failureCount = results.filter(result => result.hasFailed).length;

  return {
    'Stated prices kept': `${keptCount} of ${statedCount}`,
    'Stated prices that grounding restored': notices.filter(
      ({ code }) => code === 'stated-price-restored',
    ).length,
    'Price-book hits': `${hitCount} of ${priceBookResults.length}`,
    'Lines dropped': sum(
      notices
        .filter(({ code }) => DROP_CODES.includes(code))
        .map(({ count }) => count),
    ),
    'Failed requests': `${failureCount} of ${results.length}`,
    'Median time (ms)': formatMedian(
      results.flatMap(result => result.durationMs ?? []),
    ),
    'Median prompt tokens': formatMedian(
      results.flatMap(result => result.usage?.prompt_tokens ?? []),
    ),
    'Median completion tokens': formatMedian(
      results.flatMap(result => result.usage?.completion_tokens ?? []),
    ),
  };
};
