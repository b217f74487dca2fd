import {
  applyChanges,
  createDraftingContext,
  groundRevision,
  reviseRequestSchema,
  toRevisionLines,
} from './index.js';

const doors = {
  id: 'doors',
  description: 'Paint doors',
  quantity: 3,
  unit: 'each',
  unitPrice: 8800,
  priceSource: 'stated',
  basePrice: 8000,
  taxRatePct: 0,
};
const primer = {
  ...doors,
  id: 'primer',
  description: 'Primer',
  priceSource: 'suggested',
  basePrice: null,
};
const lines = [doors, primer];

const groundChanges = (instruction, changes) => {
  const request = reviseRequestSchema.parse({
    requestId: 'request',
    trade: 'painting',
    currency: 'USD',
    taxRatePct: 0,
    instruction,
    lines: toRevisionLines(lines),
  });
  return groundRevision(
    JSON.stringify({ changes }),
    createDraftingContext(request),
  );
};

const reviseLines = (instruction, changes) =>
  applyChanges(lines, groundChanges(instruction, changes).changes);

test('adds and removes lines', () => {
  const revised = reviseLines('add the hallway, drop the primer', [
    {
      kind: 'add',
      description: 'Paint hallway',
      quantity: 1,
      unit: 'room',
      unitPrice: 300,
    },
    { kind: 'remove', lineRef: 'L2' },
  ]);

  expect(revised).toMatchObject([
    doors,
    {
      description: 'Paint hallway',
      unitPrice: 30000,
      priceSource: 'suggested',
    },
  ]);
});

test('an untouched line keeps its identity', () => {
  expect(
    reviseLines('drop the primer', [{ kind: 'remove', lineRef: 'L2' }])[0],
  ).toBe(doors);
});

test('a price stated for one line does not reprice another', () => {
  const { changes } = groundChanges('change the primer to 55', [
    { kind: 'update', lineRef: 'L1', unitPrice: 55 },
  ]);

  expect(changes).toEqual([]);
});

test("a new unit that replaces the owner's price raises a notice", () => {
  const { notices } = groundChanges('bill the doors by the hour', [
    { kind: 'update', lineRef: 'L1', unit: 'hr', unitPrice: 60 },
  ]);

  expect(notices).toMatchObject([{ code: 'own-price-replaced' }]);
});

test('a new quantity changes nothing else', () => {
  const [line] = reviseLines('make the doors 6', [
    { kind: 'update', lineRef: 'L1', quantity: 6 },
  ]);

  expect(line).toEqual({ ...doors, quantity: 6 });
});

test('a new quantity is not reported as an unused amount', () => {
  expect(
    groundChanges('make the doors 6', [
      { kind: 'update', lineRef: 'L1', quantity: 6 },
    ]).notices,
  ).toEqual([]);
});

test.each([70, 75])(
  'a stated price replaces a marked-up one when the model answers %d',
  unitPrice => {
    const [line] = reviseLines('doors are 70 each', [
      { kind: 'update', lineRef: 'L1', unitPrice },
    ]);

    expect(line).toEqual({ ...doors, unitPrice: 7000, basePrice: null });
  },
);

test('a stated total is not multiplied by the quantity', () => {
  const [line] = reviseLines('doors 200 in total', [
    { kind: 'update', lineRef: 'L1', unitPrice: 200 },
  ]);

  expect(line).toMatchObject({ quantity: 1, unitPrice: 20000 });
});

test("the model cannot change the owner's price unasked", () => {
  expect(
    groundChanges('make it cheaper', [
      { kind: 'update', lineRef: 'L1', unitPrice: 10 },
    ]),
  ).toMatchObject({
    changes: [],
    notices: [{ code: 'stated-price-restored' }],
  });
});

test('the model can change its own suggestion', () => {
  const [, line] = reviseLines('make it cheaper', [
    { kind: 'update', lineRef: 'L2', unitPrice: 60 },
  ]);

  expect(line).toEqual({ ...primer, unitPrice: 6000 });
});

test.each([
  null,
  { kind: 'remove', lineRef: 'L9' },
  { kind: 'update', lineRef: 'L1', quantity: -1 },
  { kind: 'add', description: 'Hall' },
  { kind: 'rename', lineRef: 'L1' },
])('drops the change %j', change => {
  expect(groundChanges('tidy up', [change])).toMatchObject({
    changes: [],
    notices: [{ code: 'changes-dropped', count: 1 }],
  });
});

test('an edit made while the model answered survives', () => {
  const { changes } = groundChanges('one more door', [
    { kind: 'update', lineRef: 'L1', quantity: 4 },
  ]);

  const [line] = applyChanges(
    [{ ...doors, description: 'Oak doors' }],
    changes,
  );

  expect(line).toMatchObject({ description: 'Oak doors', quantity: 4 });
});
