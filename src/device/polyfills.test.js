import '../../test/native/hermesGlobals.js';
import './polyfills.js';

test.each([
  ['utf-8', [0xe2, 0x82, 0xac]],
  ['utf-16le', [0xac, 0x20]],
  ['windows-1252', [0x80]],
])('TextDecoder decodes %s', (encoding, bytes) => {
  expect(new TextDecoder(encoding).decode(Uint8Array.from(bytes))).toBe('€');
});
