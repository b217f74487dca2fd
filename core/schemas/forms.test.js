import {
  createTestProfile,
  getFieldErrors,
} from '../../test/support/bookkeeping.js';
import {
  clientFormSchema,
  createPaymentFormSchema,
  createProfileFormSchema,
  emailSchema,
  toClientFormValues,
  toProfileFormValues,
} from './index.js';

const locale = 'en-US';

describe('profile form', () => {
  const profile = createTestProfile({
    nextInvoiceNo: 42,
    iban: 'DE89370400440532013000',
  });
  const schema = createProfileFormSchema({ locale, profile });
  const values = toProfileFormValues(profile, { locale });

  test('leaves the profile unchanged by opening and saving', () => {
    expect({ ...profile, ...schema.parse(values) }).toEqual(profile);
  });

  test.each([
    [
      'iban',
      'iban: gb82\u00a0west 1234-5698 7654 32',
      'GB82WEST12345698765432',
    ],
    ['iban', ' ', ''],
    ['paymentLink', 'pay.example.com/harbor', 'https://pay.example.com/harbor'],
    ['nextInvoiceNo', '0310', 310],
    ['defaultDueDays', '', null],
    ['defaultDueDays', '0', 0],
    ['businessIds', [{ label: 'EIN', value: '' }], []],
  ])('reads %s %j as %j', (field, input, expected) => {
    expect(schema.parse({ ...values, [field]: input })[field]).toEqual(
      expected,
    );
  });

  test.each([
    ['name', ' ', 'business name'],
    ['iban', 'DE89370400440532013001', 'IBAN'],
    ['paymentLink', 'ftp://example.com', 'web address'],
    ['paymentLink', 'pay me', 'web address'],
    ['nextInvoiceNo', '41', '42 or higher'],
    ['nextInvoiceNo', '50.5', 'whole number'],
  ])('rejects %s %j', (field, input, expectedMessage) => {
    expect(getFieldErrors(schema, { ...values, [field]: input })).toEqual({
      [field]: expect.stringContaining(expectedMessage),
    });
  });

  test('requires a name for a second tax', () => {
    expect(
      getFieldErrors(schema, {
        ...values,
        secondTax: { name: '', ratePct: '7' },
      }),
    ).toEqual({ 'secondTax.name': 'Enter the name of this tax.' });
  });
});

test('a client needs only a name', () => {
  expect(getFieldErrors(clientFormSchema, toClientFormValues())).toEqual({
    name: "Enter the client's name.",
  });
});

test.each([
  "o'neill+jobs@example.co.uk",
  'r&d@example.com',
  ' ann@example.com ',
])('accepts the email address %j', text => {
  expect(emailSchema.parse(text)).toBe(text.trim());
});

test.each([
  '',
  'ann@example',
  'ann..lee@example.com',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('rejects the email address %j', text => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['0', 'Enter an amount greater than 0.'],
  ['80.01', 'You can refund up to $80.00.'],
])('a refund of %j shows %j', (amount, expected) => {
  const schema = createPaymentFormSchema({
    currency: 'USD',
    locale,
    maxAmount: 8000,
  });
  expect(
    getFieldErrors(schema, {
      amount,
      date: '2027-03-10',
      method: 'cash',
      note: '',
    }),
  ).toEqual({ amount: expected });
});
