import {
  accountEmailSchema,
  newPasswordSchema,
  oneTimeCodeSchema,
} from './accountFields.js';

test('an account address is trimmed and lower-cased', () => {
  expect(accountEmailSchema.parse(' Ana@Example.COM ')).toBe('ana@example.com');
});

test.each(['012345', ' 012 345 ', '012-345', '٠١٢٣٤٥'])(
  'the code %j parses as 012345',
  text => {
    expect(oneTimeCodeSchema.parse(text)).toBe('012345');
  },
);

test.each(['', '12345', '1234567', '12345a'])(
  'the code %j is refused',
  text => {
    expect(() => oneTimeCodeSchema.parse(text)).toThrow(/6-digit/);
  },
);

test('a new password needs 8 characters', () => {
  expect(() => newPasswordSchema.parse('1234567')).toThrow(/at least 8/);
});
