import { isCurrencyCode } from '../money/index.js';
import { getCurrency } from '../money/currencies.js';
import { getPriceIdentity } from '../pricing/priceBook.js';
import { LIMITS } from '../schemas/limits.js';
import { createImportError, normalizeImportText } from './importFile.js';
import { inferPriceLocale, parsePriceText } from './priceAmounts.js';
import { getFirstCell, readTable } from './readTable.js';
import {
  assertMaxLength,
  createExcerpt,
  createRowError,
  mapRows,
} from './rows.js';

const LAYOUT = {
  // In order of preference. Case, spaces and punctuation are ignored.
  headingsByField: {
    description: [
      'Item Name',
      'Product/Service Name',
      'Product Name',
      'Service Name',
      'Name',
      'Item',
      'Product/Service',
      'Product',
      'Service',
      'Task',
      'Job',
      'Material',
      'Description',
      'Item Description',
      'Sales Description',
      'Bezeichnung',
      'Artikel',
      'Leistung',
      'Beschreibung',
      'Désignation',
      'Descripción',
    ],
    details: [
      'Description',
      'Item Description',
      'Sales Description',
      'Beschreibung',
    ],
    variation: ['Variation Name'],
    price: [
      'Unit Price',
      'Price',
      'Sales Price / Rate',
      'Sales Price',
      'Sale Price',
      'Selling Price',
      'Price Each',
      'Price per Unit',
      'Rate',
      'Unit Rate',
      'Hourly Rate',
      'Preis',
      'Einzelpreis',
      'Prix',
      'Prix unitaire',
      'Precio',
      'Fee',
      'Charge',
      'Amount',
      'Cost',
      'Unit Cost',
    ],
    unit: [
      'Unit',
      'Units',
      'Usage Unit',
      'Unit of Measure',
      'UOM',
      'Per',
      'Einheit',
      'Unité',
      'Unidad',
    ],
    currency: ['Currency', 'Currency Code'],
    archived: ['Archived'],
    active: ['Active', 'Status'],
  },
  hasRequiredColumns: ({ description, price }) =>
    description.length > 0 && price.length > 0,
  missingHeaderMessage:
    "Couldn't find the columns for items and prices. Put the headings Description and Price in the first row, and save the file as “CSV UTF-8”.",
};

const UNIT_SUFFIX = /(?:\/|\bper )\s*(\p{L}.*)$/iu;
const ITEM_CODE = /^[A-Z#._-]*\d[A-Z\d._-]*$/;
// Square's name for the only variation of an item.
const DEFAULT_VARIATION = /^(?:regular)?$/i;

/** A heading such as "Price (EUR)" overrides `currency`; "Price (€)" must agree with it. */
const resolveColumnCurrency = (heading, currency) => {
  const code = heading.match(/\b[A-Z]{3}\b/g)?.find(isCurrencyCode) ?? currency;
  const sign = /\p{Sc}/u.exec(heading)?.[0];
  if (sign && !getCurrency(code).signs.join('').includes(sign)) {
    throw createImportError(
      `The prices in this file are in “${sign}”, not ${code}. Choose their currency, then choose the file again.`,
    );
  }
  return code;
};

const isArchived = (row, { archived, active }) =>
  /^(?:y|yes|true|1)$/i.test(getFirstCell(row, archived)) ||
  /^(?:n|no|false|0|inactive|archived)$/i.test(getFirstCell(row, active));

const readDescription = (row, columns) => {
  const name = getFirstCell(row, columns.description);
  if (name === '') {
    throw createRowError('It has no description.');
  }
  const title =
    (ITEM_CODE.test(name) && getFirstCell(row, columns.details)) || name;
  const variation = getFirstCell(row, columns.variation);
  return DEFAULT_VARIATION.test(variation) ? title : `${title}, ${variation}`;
};

const readCurrency = (row, columns, defaultCurrency) => {
  const currency =
    getFirstCell(row, columns.currency).toUpperCase() || defaultCurrency;
  if (!isCurrencyCode(currency)) {
    throw createRowError(
      `“${createExcerpt(currency)}” isn't a currency code such as USD.`,
    );
  }
  return currency;
};

// Only the preferred column is read, so a blank price never falls back to the cost.
const getPriceCell = (row, columns) => row.cells[columns.price[0]] ?? '';

const readPrice = (row, { columns, defaultCurrency, locale }) => {
  if (isArchived(row, columns)) {
    throw createRowError('It is archived.');
  }
  const description = readDescription(row, columns);
  const currency = readCurrency(row, columns, defaultCurrency);
  const priceCell = getPriceCell(row, columns);
  if (priceCell === '') {
    throw createRowError('It has no price.');
  }
  assertMaxLength(priceCell, LIMITS.shortTextLength, 'price');
  const [priceText, priceUnit = ''] = priceCell.split(UNIT_SUFFIX);
  const unit = priceUnit || getFirstCell(row, columns.unit);
  assertMaxLength(description, LIMITS.descriptionLength, 'description');
  assertMaxLength(unit, LIMITS.unitLength, 'unit');
  const unitPrice = parsePriceText(priceText.trim(), { currency, locale });
  return { description, unit, unitPrice, currency };
};

/** Returns a function that throws a row error if an earlier row priced the same item differently. */
const createConflictCheck = () => {
  const firstRowsByKey = new Map();
  return (price, rowNumber) => {
    const key = getPriceIdentity(price);
    const first = firstRowsByKey.get(key) ?? { price, rowNumber };
    firstRowsByKey.set(key, first);
    if (first.price.unitPrice !== price.unitPrice) {
      throw createRowError(
        `Row ${first.rowNumber} has the same item at another price.`,
      );
    }
  };
};

/**
 * Reads a CSV price list. `currency` applies unless the file names one. `skipped` holds
 * {row, label, reason}. Throws a UserFacingError if the whole text is unusable.
 */
export const readPrices = (text, { currency, locale }) => {
  const { headings, columns, rows } = readTable(
    normalizeImportText(text),
    LAYOUT,
  );
  const context = {
    columns,
    defaultCurrency: resolveColumnCurrency(
      headings[columns.price[0]],
      currency,
    ),
    locale: inferPriceLocale(
      rows.map(row => getPriceCell(row, columns)),
      locale,
    ),
  };
  const assertNoConflict = createConflictCheck();
  const { results, skipped } = mapRows(rows, row => {
    const price = readPrice(row, context);
    assertNoConflict(price, row.number);
    return price;
  });
  return { prices: results, skipped };
};
