const definePrice = (description, unit, unitPrice, useCount) => ({
  description,
  unit,
  unitPrice,
  useCount,
});

export const DEMO_PRICES = {
  bedroom: definePrice('Paint bedroom walls, two coats', 'room', 48000, 14),
  walls: definePrice('Paint interior walls', 'sq ft', 240, 11),
  preparation: definePrice('Patch, sand and prime', 'hr', 6500, 12),
  paint: definePrice('Low-VOC interior paint', 'gal', 5800, 10),
  trim: definePrice('Paint baseboards and trim', 'ft', 225, 8),
  ceiling: definePrice('Paint ceiling', 'room', 19000, 6),
  door: definePrice('Paint door and frame', 'each', 9500, 5),
  siding: definePrice('Paint exterior siding', 'sq ft', 285, 3),
  washing: definePrice('Pressure wash', 'job', 27500, 3),
  cabinet: definePrice('Spray cabinet door', 'each', 11000, 2),
  deck: definePrice('Sand and stain deck', 'sq ft', 375, 2),
};
