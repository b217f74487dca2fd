import { isBase64 } from './isBase64.js';

test.each(['aZ9+/AAA', 'AAA=', 'AA=='])('accepts %j', text => {
  expect(isBase64(text)).toBe(true);
});

test.each(['', '==', 'A===', 'AA=A', 'AA AA', 'AAAA\n', 'AA-_'])(
  'refuses %j',
  text => {
    expect(isBase64(text)).toBe(false);
  },
);
