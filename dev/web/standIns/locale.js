// A browser does not expose the region's currency as a phone does.
const CURRENCY_BY_REGION = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  JP: 'JPY',
  US: 'USD',
};

// navigator.language can be an invalid tag on Linux, such as "en-US@posix".
const getLocale = () => new Intl.NumberFormat().resolvedOptions().locale;

const getRegion = () => new Intl.Locale(getLocale()).maximize().region;

const getCurrency = () => CURRENCY_BY_REGION[getRegion()] ?? null;

export const locale = { getLocale, getRegion, getCurrency };
