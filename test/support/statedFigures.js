import { readLines } from '@chalkbill/core';

export const READER_OPTIONS = {
  currency: 'USD',
  locale: 'en-US',
  trade: 'plumbing',
};

export const readStatedFigures = (text, options) =>
  readLines(text, { ...READER_OPTIONS, ...options })
    .filter(line => line.priceSource === 'stated')
    .map(line => [line.quantity, line.unitPrice]);
