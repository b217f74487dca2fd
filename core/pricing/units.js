import { normalizeForSearch } from '../text/index.js';
import { listPhraseEntries } from './words.js';

const TIME_UNITS = {
  min: 'min, mins, minute, minutes',
  hr: 'h, hr, hrs, hour, hours, man hour, man hours, man hrs, labor hours, labour hours',
  day: 'day, days, full days, man days',
  week: 'wk, wks, week, weeks',
  month: 'mo, mth, mths, month, months',
};

const PHYSICAL_UNITS = {
  ft: `ft, ', ’, ′, foot, feet, lf, lft, lin ft, ln ft, linear ft, linear foot,
    linear feet, lineal foot, lineal feet, running foot, running feet, rft`,
  'sq ft': `sq ft, sqft, sf, sft, ft2, ft², sq foot, sq feet, square ft,
    square foot, square feet`,
  yd: 'yd, yds, yard, yards',
  'sq yd': 'sq yd, sq yds, yd2, square yard, square yards',
  'cu yd': 'cu yd, cu yds, cy, yd3, cubic yard, cubic yards, cubic yds',
  m: `m, lm, mtr, mtrs, meter, meters, metre, metres, lin m, linear m,
    linear meter, linear meters, linear metre, linear metres, lineal metre,
    lineal metres, running metre, running metres`,
  'm²': `m², m2, sqm, sq m, sq metre, sq metres, sq meters, square meter,
    square meters, square metre, square metres`,
  'm³': 'm³, m3, cbm, cube, cubes, cubic meter, cubic meters, cubic metre, cubic metres',
  square: 'sq, sqs, square, squares',
  mile: 'mi, mile, miles',
  km: 'km, kms, kilometer, kilometers, kilometre, kilometres',
  gal: 'gal, gals, gallon, gallons',
  qt: 'qt, qts, quart, quarts',
  L: 'l, ltr, ltrs, liter, liters, litre, litres',
  lb: 'lb, lbs, pound, pounds',
  kg: 'kg, kgs, kilo, kilos',
  ton: 'ton, tons, tonne, tonnes',
};

const PACKAGE_UNITS = {
  bag: 'bag, bags',
  box: 'box, boxes',
  bundle: 'bundle, bundles',
  length: 'length, lengths',
  load: 'load, loads',
  pallet: 'pallet, pallets',
  roll: 'roll, rolls',
  sheet: 'sheet, sheets',
  tin: 'tin, tins',
  tube: 'tube, tubes',
};

const COUNTED_UNITS = {
  each: 'pc, pcs, nos',
  flight: 'flight, flights',
  session: 'session, sessions',
  trip: 'trip, trips',
  visit: 'visit, visits',
};

export const UNIT_SPELLINGS = {
  ...TIME_UNITS,
  ...PHYSICAL_UNITS,
  ...PACKAGE_UNITS,
  ...COUNTED_UNITS,
};

const UNITS_BY_SPELLING = new Map([
  ...listPhraseEntries(UNIT_SPELLINGS),
  ...['', 'ea', 'item', 'unit', 'piece'].map(spelling => [spelling, 'each']),
]);

/** Maps any spelling to one unit: "Hours" and "hr" are both "hr". */
export const normalizeUnit = unit => {
  const spelling = normalizeForSearch(unit).replaceAll('.', '');
  return UNITS_BY_SPELLING.get(spelling) ?? spelling;
};

export const isTimeUnit = unit => Object.hasOwn(TIME_UNITS, unit);

export const isPhysicalUnit = unit => Object.hasOwn(PHYSICAL_UNITS, unit);

export const isPackageUnit = unit => Object.hasOwn(PACKAGE_UNITS, unit);

export const isMeasuredUnit = unit => isTimeUnit(unit) || isPhysicalUnit(unit);

/** True for a unit that, unlike hours or miles, does not say what is billed. */
export const isMaterialUnit = unit =>
  !['mile', 'km'].includes(unit) &&
  (isPhysicalUnit(unit) || isPackageUnit(unit));

/** True if a price per `priceUnit` can multiply a quantity in `quantityUnit`. */
export const areUnitsCompatible = (quantityUnit, priceUnit) => {
  const units = [quantityUnit, priceUnit].map(normalizeUnit);
  // Bulk materials are ordered in "yards", meaning cubic yards.
  const isBulkYard = units.includes('yd') && units.includes('cu yd');
  const areCounts = !units.some(isMeasuredUnit) && !units.every(isPackageUnit);
  return units[0] === units[1] || isBulkYard || areCounts;
};
