// Only known English nouns: abbreviations and other languages print as typed.
const COUNTABLE_UNITS = new Set(
  `bag box bundle coat day door episode flight gallon hour item length liter
  litre load meter metre mile minute month night page pallet person piece post
  roll room section session sheet square tin ton tonne trip tube unit vent video
  visit week window word yard year zone`.split(/\s+/),
);

/** Returns `unit` as it reads after `quantity`: "1 room", "2 rooms", "2 sq ft". */
export const formatUnit = (unit, quantity) => {
  if (quantity > 1 && COUNTABLE_UNITS.has(unit)) {
    return unit.endsWith('x') ? `${unit}es` : `${unit}s`;
  }
  return unit;
};
