export * from './dates/index.js';
export * from './errors/index.js';
export * from './ids/index.js';
export * from './money/index.js';
export * from './plans/index.js';
export * from './regions/index.js';
export * from './schemas/index.js';
export * from './text/index.js';
