import fc from 'fast-check';
import {
  CURRENCIES,
  MAX_AMOUNT,
  formatAmount,
  formatAmountInput,
  formatDecimal,
  parseAmount,
  parseDecimal,
} from './index.js';

const PROPERTY_OPTIONS = { seed: 4217, numRuns: 1000 };

const localeArbitrary = fc.constantFrom(
  'en-US',
  'de-DE',
  'de-CH',
  'fr-FR',
  'pt-BR',
  'en-IN',
  'ar-EG',
  'fa-IR',
  'bn-BD',
  'ja-JP',
);

describe('parseAmount', () => {
  test.each([
    ['64.20', 'USD', 'en-US', 6420],
    ['64,20', 'USD', 'en-US', 6420],
    ['64,2', 'EUR', 'de-DE', 6420],
    ['64.20', 'EUR', 'de-DE', 6420],
    ['2.480,00', 'EUR', 'de-DE', 248000],
    ['2,480.00', 'EUR', 'de-DE', 248000],
    ['2,480', 'USD', 'en-US', 248000],
    ['2.480', 'EUR', 'de-DE', 248000],
    ['2,480', 'KWD', 'de-DE', 2480],
    ['2,480', 'KWD', 'en-US', 2480000],
    ['2\u202f480,50 €', 'EUR', 'fr-FR', 248050],
    ['Fr. 2’480.–', 'CHF', 'de-CH', 248000],
    ['Rs.12,34,567', 'INR', 'en-IN', 123456700],
    ['रु.500', 'INR', 'hi-IN', 50000],
    [' US$ 19 ', 'USD', 'en-US', 1900],
    ['$19 CAD', 'CAD', 'en-US', 1900],
    ['19 euros', 'EUR', 'en-US', 1900],
    ['$.5', 'USD', 'en-US', 50],
    ['19.', 'USD', 'en-US', 1900],
    ['٦٤٫٢٠', 'EGP', 'ar-EG', 6420],
    ['２，４８０円', 'JPY', 'ja-JP', 2480],
    ['2480.00', 'JPY', 'en-US', 2480],
    ['0', 'USD', 'en-US', 0],
  ])('reads %j in %s and %s as %d', (text, currency, locale, expected) => {
    expect(parseAmount(text, { currency, locale })).toBe(expected);
  });

  test.each([
    ['0.375', 'USD', 'at most 2 decimals'],
    ['0,375', 'USD', 'at most 2 decimals'],
    ['2.480', 'USD', 'at most 2 decimals'],
    ['99.5', 'JPY', 'no decimals'],
    ['', 'USD', 'Enter a number'],
    ['free', 'USD', 'Enter a number'],
    ['−5', 'USD', 'negative'],
    ['$-5', 'USD', 'negative'],
    ['40-60', 'USD', 'one number'],
    ['1e3', 'USD', 'one number'],
    ['2k', 'USD', 'without “k”'],
    ['10%', 'USD', 'without “%”'],
    ['€50', 'USD', 'in USD'],
    ['12 50', 'USD', 'commas, points and spaces'],
    ['1.2.3', 'USD', 'commas, points and spaces'],
    ['1,23.45', 'USD', 'commas, points and spaces'],
    ['10000000000000', 'USD', 'too large'],
  ])('rejects %j in %s with %j', (text, currency, expectedMessage) => {
    expect(() => parseAmount(text, { currency, locale: 'en-US' })).toThrow(
      expectedMessage,
    );
  });

  test('rejects oversized input before parsing it', () => {
    expect(() =>
      parseAmount('9'.repeat(1e6), { currency: 'USD', locale: 'en-US' }),
    ).toThrow('too long');
  });

  test.each([
    ['formatAmountInput', formatAmountInput],
    ['formatAmount', formatAmount],
  ])('inverts %s for any amount, currency and locale', (_, format) => {
    const amountArbitrary = fc.oneof(
      fc.nat(999999),
      fc.integer({ min: 0, max: MAX_AMOUNT }),
    );
    const optionsArbitrary = fc.record({
      currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
      locale: localeArbitrary,
    });
    fc.assert(
      fc.property(amountArbitrary, optionsArbitrary, (amount, options) => {
        expect(parseAmount(format(amount, options), options)).toBe(amount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseDecimal', () => {
  test.each([
    ['1.23456', 'at most 4 decimals'],
    ['3 hrs', 'without “hrs”'],
    ['100000000000', 'too large'],
  ])('rejects %j with %j', (text, expectedMessage) => {
    expect(() => parseDecimal(text, { locale: 'en-US' })).toThrow(
      expectedMessage,
    );
  });

  test('rejects a separator that the locale cannot settle', () => {
    expect(() => parseDecimal('1.125', { locale: 'fr-CA' })).toThrow(
      'Enter 1125 or 1,125',
    );
  });

  test('inverts formatDecimal for any quantity and locale', () => {
    fc.assert(
      fc.property(
        fc.nat(999999),
        fc.nat(4),
        localeArbitrary,
        (units, scale, locale) => {
          const value = units / 10 ** scale;
          expect(
            parseDecimal(formatDecimal(value, { locale }), { locale }),
          ).toBe(value);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
