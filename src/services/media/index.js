export * from './mediaRecords.js';
