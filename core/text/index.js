export { matchesSearch, normalizeForSearch } from './search.js';
