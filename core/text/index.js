export { createSearchMatcher, normalizeForSearch } from './search.js';
