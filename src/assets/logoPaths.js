// The Chalkbill mark, in a 100 x 100 view box. After a change, run `npm run icons`.
export const BILL_PATH =
  'M34 21H66a6 6 0 0 1 6 6V79l-7.33-5-7.34 5L50 74l-7.33 5-7.34-5L28 79V27a6 6 0 0 1 6-6Z';
export const TICK_PATH = 'M36 49h5l7 8 16-20';
export const TICK_WIDTH = 5.5;
export const CORNER_RADIUS = 28;
