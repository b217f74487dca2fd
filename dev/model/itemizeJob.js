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

const listPresetLines = (line, job) => {
  let roomCount = 1;
  return line.description.split(PART_SEPARATOR).flatMap((part, partIndex) => {
    const [measure] = partIndex === 0 ? [line] : readLines(part, job);
    const [item] = listMentionedItems(part, job.trade);
    if (!item) {
      return [];
    }
    const presetLine = createPresetLine(item, job, measure);
    // In "2 bedrooms with ceilings", the ceilings number two as well.
    if (item.unit === 'room' && partIndex === 0) {
      roomCount = presetLine.quantity;
    } else if (
      item.unit === 'room' &&
      presetLine.quantity === 1 &&
      part.endsWith('s')
    ) {
      return /^walls$/i.test(part)
        ? []
        : { ...presetLine, quantity: roomCount };
    }
    return /^walls$/i.test(part) && partIndex > 0 ? [] : presetLine;
  });
};

/** Prices work that no preset covers by the hour. */
const createHourlyLine = (line, job) => {
  const labor = getPreset(job.trade).items.findLast(
    item => item.description === 'Labor' || item.aliases.includes('labor'),
  );
  const hourlyLine = createPresetLine(labor, job, line);
  return {
    ...hourlyLine,
    description: line.description,
    assumption: `${line.description}: about ${hourlyLine.quantity} hours of work`,
  };
};

const expandLine = (line, job) => {
  if (line.priceSource === 'stated') {
    return [toReplyLine(line, job)];
  }
  const presetLines = listPresetLines(line, job);
  if (line.priceSource === 'priceBook' && presetLines.length <= 1) {
    return [toReplyLine(line, job)];
  }
  if (presetLines.length > 0) {
    return presetLines;
  }
  return WORK_REQUEST.test(line.description)
    ? [createHourlyLine(line, job)]
    : [];
};

/** Itemizes `text` with readLines and the presets. `job` is the prompt's data. */
export const itemizeJob = (text, job) => {
  const priceBook = job.priceBook.map(entry => ({
    ...entry,
    unitPrice: toMinorUnits(entry.unitPrice, job.currency),
  }));
  const noteLines = readLines(text, { ...job, priceBook });
  const unusedRefs = [...job.statedPrices];
  const seenDescriptions = new Set();

  return noteLines.flatMap(noteLine =>
    expandLine(noteLine, job).flatMap(line => {
      if (noteLine.priceSource === 'stated') {
        const index = unusedRefs.findIndex(
          stated => stated.unitPrice === line.unitPrice,
        );
        const [stated] = index === -1 ? [] : unusedRefs.splice(index, 1);
        return { ...line, statedPriceRef: stated?.ref ?? null };
      }
      const isRepeated = seenDescriptions.has(line.description);
      seenDescriptions.add(line.description);
      return isRepeated ? [] : line;
    }),
  );
};
