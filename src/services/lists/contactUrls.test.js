import { createContactUrls } from './contactUrls.js';

const createUrls = (fields, platform = 'ios') =>
  createContactUrls(
    { phone: '', email: '', address: '', ...fields },
    { platform },
  );

test.each([
  ['(503) 555-0142', 'tel:5035550142'],
  ['+1 503.555.0142', 'tel:+15035550142'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(+44) 20 7946 0958', 'tel:+442079460958'],
  ['Mobile: 0412 345 678', 'tel:0412345678'],
  ['503-555-0142 ext. 12', 'tel:5035550142'],
  ['503-555-0142 / 503-555-0143', 'tel:5035550142'],
  ['030/12345678', 'tel:03012345678'],
  ['\u202a+1 (503) 555\u20110142\u202c', 'tel:+15035550142'],
  ['٠٥٠ ١٢٣ ٤٥٦٧', 'tel:0501234567'],
])('the phone number %s is dialed as %s', (phone, expected) => {
  expect(createUrls({ phone }).call).toBe(expected);
});

test('a text goes to the dialed number', () => {
  expect(createUrls({ phone: '+1 503 555 0142' }).text).toBe(
    'sms:+15035550142',
  );
});

test('a client with no usable details has no URLs', () => {
  expect(createUrls({ phone: 'ask Sam' })).toEqual({
    call: null,
    text: null,
    email: null,
    map: null,
  });
});

test('reserved characters in an email address are encoded', () => {
  expect(createUrls({ email: 'ann+jobs?cc=x@example.com' }).email).toBe(
    'mailto:ann%2Bjobs%3Fcc%3Dx@example.com',
  );
});

test.each([
  ['ios', 'https://maps.apple.com/?q='],
  ['android', 'geo:0,0?q='],
])('an address is one encoded query on %s', (platform, prefix) => {
  expect(
    createUrls({ address: '#4 Mill & Main (rear)\nKöln' }, platform).map,
  ).toBe(`${prefix}%234%20Mill%20%26%20Main%20%28rear%29%2C%20K%C3%B6ln`);
});
