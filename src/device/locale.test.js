import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import { createLocale } from './locale.js';

test.each([
  ['en', 'DE', 'en-DE'],
  ['fr', 'CA', 'fr-CA'],
  ['es', 'UN', 'es-419'],
])('language %s in region %s is %s', (languageCode, region, expected) => {
  getLocales.mockReturnValueOnce([{ languageCode, countryCode: 'US' }]);
  getCountry.mockReturnValueOnce(region);

  expect(createLocale().getLocale()).toBe(expected);
});

test.each([
  [['GBP', 'USD'], 'GBP'],
  [['XXX'], null],
])('currencies %j suggest %s', (currencies, expected) => {
  getCurrencies.mockReturnValueOnce(currencies);

  expect(createLocale().getCurrency()).toBe(expected);
});
