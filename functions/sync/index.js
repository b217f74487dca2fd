export { appendActivity } from './appendActivity.js';
export { readRecord } from './storedRecords.js';
export { sync } from './sync.js';
