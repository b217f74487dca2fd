import {
  areUnitsCompatible,
  getPreset,
  listMentionedItems,
  quickAddsFor,
  readLines,
  toMajorUnits,
  toMinorUnits,
} from '@chalkbill/core';

// The reader keeps "walls and ceiling" together; a draft prices each on its own.
const PART_SEPARATOR = / (?:and|with|including|plus|&) |, /i;
const WORK_REQUEST =
  /\b(install|fit|fix|repair|replace|remove|build|clean|paint|move|make|design|set up|sort|help|service|write|edit|hang|put)/i;
const SENTENCE = /\w (a|an|the|for|of|in|and) \w/i;
const AREA_UNITS = ['sq ft', 'square'];
const PLURAL = /[^\Ws]s\b/;

const toMajorUnitsOrNull = (amount, currency) =>
  amount === null ? null : toMajorUnits(amount, currency);

/** Builds a reply line from a preset item, in the quantity of `measure` where its unit fits. */
export const createPresetLine = (item, job, measure = { unit: '' }) => {
  const { description, unit, typicalQuantity = 1 } = item;
  const { typicalPrice } = quickAddsFor(job.trade, job.currency).find(
    quickAdd => quickAdd.description === description,
  );
  const isMeasured =
    measure.unit !== '' &&
    measure.quantity !== 1 &&
    areUnitsCompatible(measure.unit, unit);
  const isQuantityAssumed = !isMeasured && typicalQuantity > 1;
  return {
    description,
    quantity: isMeasured ? measure.quantity : typicalQuantity,
    unit,
    unitPrice: toMajorUnitsOrNull(typicalPrice, job.currency),
    statedPriceRef: null,
    priceBookRef: null,
    assumption: isQuantityAssumed
      ? `${description}: about ${typicalQuantity} ${
          unit === 'each' ? 'in all' : unit
        }`
      : item.assumption,
  };
};

const toReplyLine = ({ description, quantity, unit, unitPrice }, job) => ({
  description,
  quantity,
  unit,
  unitPrice: toMajorUnitsOrNull(unitPrice, job.currency),
  statedPriceRef: null,
  priceBookRef: null,
});

const isMeasuredIn = (line, unit) => line?.unit === unit && line.quantity > 1;

/** Reads a size such as "24 square" or "12x16" in the job's text as a quantity in `unit`; null if it has none. */
const findMeasure = (noteLines, unit, job) =>
  noteLines
    .map(line =>
      isMeasuredIn(line, unit)
        ? line
        : // The reader takes a size for the quantity once a rate names its unit.
          readLines(`${line.description} at 1 per ${unit}`, job).at(-1),
    )
    .find(line => isMeasuredIn(line, unit)) ?? null;

const listPresetLines = (line, job, noteLines) => {
  // A room's price already covers its walls.
  const parts = line.description
    .split(PART_SEPARATOR)
    .filter((part, index) => index === 0 || part !== 'walls');
  const countedPart = parts.find(part => PLURAL.test(part)) ?? parts[0];
  const [countedItem] = listMentionedItems(countedPart, job.trade);

  return parts.flatMap(part => {
    const [item] = listMentionedItems(part, job.trade);
    if (!item) {
      return [];
    }
    // In "2 bedrooms with ceilings", the ceilings number two as well.
    const isPerRoom =
      countedItem?.unit === 'room' && item.unit === 'room' && PLURAL.test(part);
    const sharesCount =
      line.quantity !== 1 && (part === countedPart || isPerRoom);
    const measure = sharesCount ? line : readLines(part, job)[0];
    const area =
      AREA_UNITS.includes(item.unit) && !isMeasuredIn(measure, item.unit)
        ? findMeasure([line, ...noteLines], item.unit, job)
        : null;
    return createPresetLine(item, job, area ?? measure);
  });
};

/** Prices work that no preset covers by the hour, in a trade that has an hourly rate. */
const createHourlyLine = (line, job) => {
  const labor = getPreset(job.trade).items.findLast(
    item => item.description === 'Labor' || item.aliases.includes('labor'),
  );
  if (!labor) {
    return toReplyLine(line, job);
  }
  const hourlyLine = createPresetLine(labor, job, line);
  return {
    ...hourlyLine,
    description: line.description,
    assumption:
      line.unit === 'hr'
        ? null
        : `${line.description}: about ${hourlyLine.quantity} hours of work`,
  };
};

const expandLine = (line, job, noteLines) => {
  if (line.priceSource === 'stated') {
    return [toReplyLine(line, job)];
  }
  const presetLines = listPresetLines(line, job, noteLines);
  if (line.priceSource === 'priceBook' && presetLines.length <= 1) {
    return [toReplyLine(line, job)];
  }
  const omitsHours =
    line.unit === 'hr' && presetLines.every(({ unit }) => unit !== 'hr');
  if (presetLines.length > 0 && !omitsHours) {
    return presetLines;
  }
  const asksForWork =
    omitsHours ||
    WORK_REQUEST.test(line.description) ||
    (noteLines.length === 1 && SENTENCE.test(line.description));
  return asksForWork ? [createHourlyLine(line, job)] : [];
};

/** Itemizes `text` with readLines and the presets. `job` is the prompt's data. */
export const itemizeJob = (text, job) => {
  const priceBook = job.priceBook.map(entry => ({
    ...entry,
    unitPrice: toMinorUnits(entry.unitPrice, job.currency),
  }));
  const noteLines = readLines(text, { ...job, priceBook });
  const unusedRefs = [...job.statedPrices];
  const seenKeys = new Set();

  return noteLines.flatMap(noteLine =>
    expandLine(noteLine, job, noteLines).flatMap(line => {
      if (noteLine.priceSource === 'stated') {
        const index = unusedRefs.findIndex(
          stated => stated.unitPrice === line.unitPrice,
        );
        const [stated] = index === -1 ? [] : unusedRefs.splice(index, 1);
        return { ...line, statedPriceRef: stated?.ref ?? null };
      }
      const key = `${line.quantity} ${line.description}`;
      const isRepeated = seenKeys.has(key);
      seenKeys.add(key);
      return isRepeated ? [] : line;
    }),
  );
};
