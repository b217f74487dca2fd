export * from './paymentChanges.js';
