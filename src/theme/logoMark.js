// Drawn on a 100 x 100 canvas. After a change, run `npm run icons`.
export const LOGO_MARK = {
  billPath:
    'M34 21H66a6 6 0 0 1 6 6V79l-7.33-5-7.34 5L50 74l-7.33 5-7.34-5L28 79V27a6 6 0 0 1 6-6Z',
  tickPath: 'M36 49h5l7 8 16-20',
  tickWidth: 5.5,
  cornerRadius: 28,
};
