import fc from 'fast-check';
import { allocateAmount } from './arithmetic.js';
import {
  MAX_AMOUNT,
  computeDeposit,
  computeTotals,
  sumAmounts,
} from './index.js';

const QST = { name: 'QST', ratePct: 9.975 };

const createLine = (quantity, unitPrice, taxRatePct = null) => ({
  quantity,
  unitPrice,
  taxRatePct,
});

test('applies the discount before tax', () => {
  expect(
    computeTotals({
      lines: [createLine(2, 15000)],
      discount: 2000,
      taxRatePct: 10,
    }),
  ).toMatchObject({
    subtotal: 30000,
    taxable: 28000,
    tax: 2800,
    total: 30800,
  });
});

test('rounds up a half cent of tax that floating point rounds down', () => {
  expect(
    computeTotals({ lines: [createLine(1, 3000)], taxRatePct: 4.35 }).tax,
  ).toBe(131);
});

test('rounds each line exactly before summing', () => {
  expect(
    computeTotals({
      lines: [
        createLine(1.005, 100),
        createLine(2.3, 1325),
        createLine(8.7, 1245),
      ],
    }),
  ).toMatchObject({
    lineTotals: [101, 3048, 10832],
    subtotal: 13981,
  });
});

test('rounds tax to whole units in a currency without decimals', () => {
  expect(
    computeTotals({ lines: [createLine(7, 1285)], taxRatePct: 10 }),
  ).toMatchObject({ tax: 900, total: 9895 });
});

test('rounds tax once per rate, not once per line', () => {
  const lines = [createLine(1, 5), createLine(1, 5), createLine(1, 5, 10)];
  expect(computeTotals({ lines, taxRatePct: 10 }).tax).toBe(2);
});

test('spreads the discount over rates by largest remainder', () => {
  const lines = [
    createLine(1, 10000, 0),
    createLine(1, 20000, 5),
    createLine(1, 30000),
  ];
  expect(
    computeTotals({ lines, discount: 1000, taxRatePct: 20, taxName: 'VAT' })
      .taxes,
  ).toEqual([
    { name: 'VAT', ratePct: 20, base: 29500, amount: 5900 },
    { name: 'VAT', ratePct: 5, base: 19667, amount: 983 },
    { name: 'VAT', ratePct: 0, base: 9833, amount: 0 },
  ]);
});

test('lists no tax rows when nothing is taxed', () => {
  expect(
    computeTotals({ lines: [createLine(1, 100)], taxRatePct: 0 }).taxes,
  ).toEqual([]);
});

test('takes a percentage discount from the subtotal', () => {
  expect(
    computeTotals({ lines: [createLine(1, 9999)], discountPct: 12.5 }),
  ).toMatchObject({ discount: 1250, total: 8749 });
});

test('does not compound the second tax', () => {
  const { taxes } = computeTotals({
    lines: [createLine(1, 10000)],
    taxRatePct: 5,
    secondTax: QST,
  });
  expect(taxes.map(row => row.amount)).toEqual([500, 998]);
});

test('exempts an untaxed line from the second tax', () => {
  const lines = [createLine(1, 10000), createLine(1, 4000, 0)];
  expect(computeTotals({ lines, taxRatePct: 5, secondTax: QST }).total).toBe(
    15498,
  );
});

test('extracts both taxes from prices that include tax', () => {
  expect(
    computeTotals({
      lines: [createLine(1, 11498)],
      taxRatePct: 5,
      secondTax: QST,
      pricesIncludeTax: true,
    }),
  ).toMatchObject({
    taxable: 10000,
    tax: 1498,
    total: 11498,
  });
});

test('rejects a discount above the subtotal', () => {
  expect(() =>
    computeTotals({ lines: [createLine(1, 100)], discount: 101 }),
  ).toThrow('more than the subtotal');
});

test('rejects a total that cannot be held exactly', () => {
  expect(() =>
    computeTotals({ lines: [createLine(1, MAX_AMOUNT)], taxRatePct: 1 }),
  ).toThrow('too large');
});

test.each([
  [null, 0],
  [{ pct: 30 }, 30002],
  [{ amount: 25000 }, 25000],
  [{ amount: 200000 }, 100005],
])('the deposit %j on 1,000.05 is %d', (deposit, expected) => {
  expect(computeDeposit(deposit, 100005)).toBe(expected);
});

describe('for any document', () => {
  const rateArbitrary = fc.oneof(
    fc.constantFrom(0, 5, 20, 100),
    fc.nat(1e6).map(units => units / 1e4),
  );
  const lineArbitrary = fc.record({
    quantity: fc.integer({ min: 1, max: 1e7 }).map(units => units / 1e4),
    unitPrice: fc.oneof(fc.nat(50), fc.nat(1e9)),
    taxRatePct: fc.option(rateArbitrary, { freq: 2 }),
  });
  const documentArbitrary = fc.record({
    lines: fc.array(lineArbitrary),
    taxRatePct: rateArbitrary,
    discountPct: fc.option(rateArbitrary),
    secondTax: fc.option(
      rateArbitrary.map(ratePct => ({ name: 'PST', ratePct })),
    ),
    pricesIncludeTax: fc.boolean(),
  });
  const assertForAnyDocument = predicate =>
    fc.assert(fc.property(documentArbitrary, predicate), {
      seed: 16931,
      numRuns: 500,
    });

  const multiplyExactly = (amount, factor, divisor) => {
    const numerator = BigInt(amount) * BigInt(Math.round(factor * 1e4));
    const denominator = BigInt(divisor * 1e4);
    return Number((2n * numerator + denominator) / (2n * denominator));
  };

  test('a single rate agrees with an independent BigInt calculation', () => {
    assertForAnyDocument(document => {
      const { taxRatePct, discountPct } = document;
      const lines = document.lines.map(line =>
        createLine(line.quantity, line.unitPrice),
      );
      const subtotal = sumAmounts(
        lines.map(line => multiplyExactly(line.unitPrice, line.quantity, 1)),
      );
      const taxable =
        subtotal - multiplyExactly(subtotal, discountPct ?? 0, 100);
      expect(computeTotals({ lines, taxRatePct, discountPct }).total).toBe(
        taxable + multiplyExactly(taxable, taxRatePct, 100),
      );
    });
  });

  test('every figure is a non-negative safe integer', () => {
    assertForAnyDocument(document => {
      const { lineTotals, taxes, ...sums } = computeTotals(document);
      const figures = [
        ...lineTotals,
        ...Object.values(sums),
        ...taxes.flatMap(row => [row.base, row.amount]),
      ];
      expect(
        figures.filter(figure => !Number.isSafeInteger(figure) || figure < 0),
      ).toEqual([]);
    });
  });

  test('line order does not affect the taxes', () => {
    assertForAnyDocument(document => {
      const reversed = { ...document, lines: document.lines.toReversed() };
      expect(computeTotals(reversed).taxes).toEqual(
        computeTotals(document).taxes,
      );
    });
  });

  test('the bases of the first tax sum to the taxable amount', () => {
    assertForAnyDocument(document => {
      const { taxes, taxable } = computeTotals(document);
      fc.pre(taxes.length > 0);
      expect(
        sumAmounts(
          taxes.filter(row => row.name === 'Tax').map(row => row.base),
        ),
      ).toBe(taxable);
    });
  });

  test('a discount share never exceeds its weight', () => {
    assertForAnyDocument(document => {
      const { discount, lineTotals } = computeTotals(document);
      expect(
        allocateAmount(discount, lineTotals).filter(
          (share, index) => share > lineTotals[index],
        ),
      ).toEqual([]);
    });
  });
});
