export { compareStrings } from './compareStrings.js';
export { formatCount } from './formatCount.js';
export { formatUnit } from './formatUnit.js';
export { isBase64 } from './isBase64.js';
export { joinNonEmpty } from './joinNonEmpty.js';
export { memoizeFactory } from './memoizeFactory.js';
export { createSearchMatcher, normalizeForSearch } from './search.js';
export { toDataUri } from './toDataUri.js';
