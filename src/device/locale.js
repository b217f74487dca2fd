import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import { isCurrencyCode } from '@chalkbill/core';

// The library reports Latin America (419) as "UN", which Intl would format as Spain.
const REGION_SUBTAGS = { UN: '419' };

/** Read once, so that an amount is parsed in the format that displayed it. */
export const createLocale = () => {
  const [{ languageCode }] = getLocales();
  const [currency] = getCurrencies();
  const region = getCountry();

  return {
    // The number format follows the phone's region, not the region of its language.
    getLocale: () => `${languageCode}-${REGION_SUBTAGS[region] ?? region}`,
    getRegion: () => region,
    getCurrency: () => (isCurrencyCode(currency) ? currency : null),
  };
};
